import type { tools as english } from '../en/tools';
import type { Translation } from '../Translation';

export const tools: Translation<typeof english> = {
  passage: 'Pasaje',
  addToNote: 'Añadir a la nota abierta',
  newNote: 'Escribir una nota',
  tooManyReferences:
    'Una nota admite hasta {{limit}} referencias elegidas. Escribe las demás en el texto.',
  name: 'Nombre',
  search: 'Buscar un nombre',
  noMatch: 'Ningún nombre coincide.',
  color: 'Color',
  colors: {
    '0': 'Verde',
    '1': 'Ámbar',
    '2': 'Añil',
    '3': 'Rosa',
    '4': 'Azul',
    '5': 'Violeta',
    '6': 'Oliva',
    '7': 'Gris',
  },
  merge: 'Combinar con…',
  mergeTitle: 'Combinar «{{name}}» con',
  merged: '«{{name}}» ahora es «{{into}}»',
  deleteDetail_one:
    'Al eliminar, se quita de {{count, number}} nota. Puedes restaurar durante 30 días.',
  deleteDetail_other:
    'Al eliminar, se quita de {{count, number}} notas. Puedes restaurar durante 30 días.',
  deleted: '«{{name}}» está en Eliminadas recientemente. Sus notas se conservan.',
  taken: 'Ese nombre ya está en uso. Para unir los dos, combínalos.',
  tags: {
    title: 'Etiquetas',
    add: 'Nueva etiqueta',
    empty: 'Aún no hay etiquetas',
    explanation: 'Las etiquetas ordenan las notas a tu manera: sermones, estudios, oraciones.',
  },
  series: { add: 'Nueva serie' },
  speakers: {
    title: 'Predicadores',
    add: 'Nuevo predicador',
    empty: 'Aún no hay predicadores',
    explanation: 'Anota quién habló en cada nota y encuentra todo lo que dijo.',
  },
};
