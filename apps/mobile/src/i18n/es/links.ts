import type { links as english } from '../en/links';
import type { Translation } from '../Translation';

export const links: Translation<typeof english> = {
  insert: 'Enlazar una nota',
  lookUp: 'Consultar una nota',
  search: 'Buscar palabras o un pasaje',
  none: 'No se encontró ninguna otra nota.',
  linkTo: 'Enlazar {{title}}',
  view: 'Ver {{title}}',
  edit: 'Abrir para editar',
  copy: 'Copiar texto',
  allOnPassage: 'Ver en Pasajes',
  backlinks_one: '{{count, number}} nota enlaza con esta',
  backlinks_other: '{{count, number}} notas enlazan con esta',
  absent: {
    title: 'Nota no encontrada',
    message: 'Puede que se haya eliminado o que aún no haya llegado a este dispositivo.',
  },
};
