import type { series as english } from '../en/series';
import type { Translation } from '../Translation';

export const series: Translation<typeof english> = {
  title: 'Series',
  part: '{{name}}, parte {{number}}',
  parts_one: '{{count, number}} parte',
  parts_other: '{{count, number}} partes',
  since: 'desde el {{date}}',
  coverage_one: '{{book}}: {{covered}} de {{count}} capítulo',
  coverage_other: '{{book}}: {{covered}} de {{count}} capítulos',
  first: 'Escribir la primera parte',
  next: 'Siguiente parte',
  nextFrom: 'Siguiente parte: {{passage}}',
  open: 'Abrir la serie',
  search: 'Buscar una serie',
  fromTag: 'De una etiqueta',
  whichTag: 'Crear serie de una etiqueta',
  ofTag: 'Crear una serie con sus notas',
  filed_zero: 'Ninguna nota entró en «{{name}}». Las que ya tienen serie siguen en ella.',
  filed_one: '{{count, number}} nota entró en «{{name}}»',
  filed_other: '{{count, number}} notas entraron en «{{name}}»',
  manage: 'Renombrar, combinar o eliminar',
  send: 'Imprimir o exportar',
  export: 'Exportar en Markdown',
  booklet: {
    print: 'Imprimir como cuadernillo',
    detail: 'Con contenido e índice de pasajes',
    contents: 'Contenido',
    index: 'Pasajes y las partes que los citan',
  },
  none: {
    title: 'Aún no hay series',
    message: 'Una serie mantiene sermones o estudios en orden y empieza el siguiente con un toque.',
  },
  empty: {
    title: 'Aún no hay partes',
    message: 'Escribe la primera parte, o selecciona notas en el Cuaderno y elige Serie.',
  },
  missing: {
    title: 'Esta serie no está aquí',
    message: 'Puede que se haya eliminado. Sus notas siguen en tu Cuaderno.',
  },
};
