import type { themes as english } from '../en/themes';
import type { Translation } from '../Translation';

export const themes: Translation<typeof english> = {
  search: 'Buscar temas',
  all: 'Todos',
  savedFilter: 'Guardados',
  save: 'Guardar',
  saved: 'Guardado',
  copy: 'Copiar a una lista',
  copied: 'Copiado. Esta lista es tuya: cámbiala como quieras.',
  offline: 'Sin conexión. Estos son los temas guardados en este dispositivo.',
  showAll: 'Mostrar todos los temas',
  choose: {
    title: 'Elige un tema',
    message: 'Cada uno reúne pasajes para estudiar, guardar o copiar a una lista propia.',
  },
  nonePublished: {
    title: 'Aún no hay temas',
    message: 'No hay ninguno publicado por ahora. Puedes reunir tus propios pasajes en Listas.',
  },
  noneSaved: {
    title: 'Ningún tema guardado',
    message: 'Abre un tema y guárdalo para encontrarlo aquí.',
  },
  noneFound: {
    title: 'No se encontraron temas',
    message: 'Prueba con otra palabra o con un libro de la Biblia.',
  },
  missing: {
    title: 'Este tema no está disponible',
    message:
      'Ya no está publicado o aún no ha llegado a este dispositivo. Las listas que copiaste de él siguen igual.',
  },
};
