import type { templates as english } from '../en/templates';
import type { Translation } from '../Translation';

export const templates: Translation<typeof english> = {
  title: 'Plantillas',
  named: 'Plantilla: {{name}}',
  more: 'Opciones de {{name}}',
  save: 'Guardar esta nota como plantilla',
  saveDetail: 'Guarda el texto, sin las fotos. Si ya tienes una con ese nombre, la reemplaza.',
  saved: 'Plantilla «{{name}}» guardada',
  replaced: 'Plantilla «{{name}}» reemplazada',
  deleted: 'Plantilla «{{name}}» eliminada',
  appended: 'Se añadió «{{name}}» al final de la nota',
  taken: 'Otra plantilla ya tiene ese nombre.',
  isDefault: 'Las notas nuevas empiezan con esta',
  makeDefault: 'Empezar las notas nuevas con esta',
  clearDefault: 'Empezar las notas nuevas en blanco',
};
