import type { scripture as english } from '../en/scripture';
import type { Translation } from '../Translation';

export const scripture: Translation<typeof english> = {
  chip: {
    open: 'Abrir {{passage}}',
    options: 'Opciones de {{passage}}',
    notes: 'Notas sobre este pasaje',
    addToList: 'Añadir a una lista',
  },
  earlierNotes_one: '{{count, number}} nota anterior',
  earlierNotes_other: '{{count, number}} notas anteriores',
  correct: {
    action: 'Corregir',
    label: 'Corregir: no es {{passage}}',
    use: 'Usar este pasaje',
  },
  related: {
    title: 'Pasajes relacionados',
    none: 'No hay referencias cruzadas para este pasaje.',
    failed:
      'No se pudieron cargar las referencias cruzadas. Conéctate una vez y se quedarán en este dispositivo.',
    credit:
      'Referencias cruzadas de OpenBible.info (openbible.info/labs/cross-references), CC BY 4.0; abreviadas y con otro formato.',
  },
  dismissed: {
    title: 'Marcadas como texto normal',
    hint: 'En esta nota no cuentan como referencias.',
    none: 'Ya no queda nada marcado en esta nota.',
    restore: 'Restaurar',
    restoreLabel: 'Restaurar {{passage}} como referencia',
  },
  found: { on: 'Sobre este pasaje', mention: 'Se menciona en' },
  picker: {
    named: 'Pasajes por nombre',
    title: 'Elige un pasaje',
    search: 'Libro o referencia, como Ro 8:28',
    old: 'Antiguo Testamento',
    new: 'Nuevo Testamento',
    noBook: 'Ningún libro ni pasaje se llama así. Prueba con las primeras letras.',
    inLongerCanon: '{{book}} está en las Biblias con los libros deuterocanónicos.',
    useLongerCanon: 'Usar los 73 libros',
    otherBook: 'Elegir otro libro',
    otherChapter: 'Elegir otro capítulo',
    chapter: 'Capítulo',
    verseStart: 'Del versículo',
    verseEnd: 'Al versículo',
    chapterNumber: 'Capítulo {{number}}',
    verseNumber: 'Versículo {{number}}',
    chooseChapter: 'Elige el capítulo',
    chooseVerses: 'Los versículos son opcionales: toca el primero y luego el último',
  },
  problem: {
    chapters_one: '{{book}} solo tiene {{count}} capítulo.',
    chapters_other: '{{book}} solo tiene {{count}} capítulos.',
    fromOne: 'Los capítulos y versículos son números enteros, desde 1.',
    backwards: 'El pasaje termina antes de empezar.',
  },
  which: {
    title: '¿Qué Biblia lees?',
    choose: 'Elegir',
    protestant: 'Protestante o evangélica',
    catholic: 'Católica',
    where: 'Dónde se abren los pasajes',
    later: 'Puedes cambiarlo en Perfil.',
  },
  missing: {
    title: 'Tu app de la Biblia no está instalada',
    message: 'Ninguna app de este dispositivo pudo abrir {{passage}}.',
    web: 'Abrir en un lector web',
    choose: 'Elegir otra app',
  },
  app: {
    title: 'App de la Biblia',
    apps: 'Apps',
    readers: 'Lectores web',
    installed: 'Instalada',
    translation: 'Traducción',
    catholic: 'Incluye los libros deuterocanónicos',
    thisDevice: 'Solo en este dispositivo',
    thisDeviceDetail: 'Tus otros dispositivos conservan su elección',
  },
  custom: {
    title: 'Enlace personalizado',
    detail: 'Para cualquier otra app o sitio',
    label: 'Plantilla de enlace',
    hint: 'Usa {book} (el nombre en inglés) o {code} (como JHN), {chapter} y {verse}. Para el final de un pasaje, añade {endChapter} y {endVerse}.',
    example: 'https://example.org/{book}/{chapter}/{verse}',
    try: 'Probar',
    didNotOpen: 'Ninguna app de este dispositivo pudo abrir ese enlace.',
    'no-scheme': 'Empieza con https:// o con el esquema de la app.',
    'forbidden-scheme':
      'Ese tipo de enlace no está permitido. Usa https:// o el esquema de una app de la Biblia.',
    'no-book': 'Pon {book} o {code} donde va el libro.',
    'unknown-placeholder':
      'Solo se pueden rellenar {book}, {code}, {chapter}, {verse}, {endChapter} y {endVerse}.',
  },
};
