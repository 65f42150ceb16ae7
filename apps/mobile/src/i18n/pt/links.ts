import type { links as english } from '../en/links';
import type { Translation } from '../Translation';

export const links: Translation<typeof english> = {
  insert: 'Link para uma nota',
  lookUp: 'Consultar uma nota',
  search: 'Buscar palavras ou passagem',
  none: 'Nenhuma outra nota foi encontrada.',
  linkTo: 'Criar link para {{title}}',
  view: 'Ver {{title}}',
  edit: 'Abrir para editar',
  copy: 'Copiar texto',
  allOnPassage: 'Ver em Passagens',
  backlinks_one: '{{count, number}} nota aponta para esta',
  backlinks_other: '{{count, number}} notas apontam para esta',
  absent: {
    title: 'Nota não encontrada',
    message: 'Ela pode ter sido excluída ou ainda não ter chegado a este aparelho.',
  },
};
