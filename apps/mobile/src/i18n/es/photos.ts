import type { photos as english } from '../en/photos';
import type { Translation } from '../Translation';

export const photos: Translation<typeof english> = {
  photo: 'Foto',
  take: 'Tomar una foto',
  choose: 'Añadir fotos',
  viewer: 'Fotos',
  place: '{{place, number}} de {{count, number}}',
  previous: 'Foto anterior',
  next: 'Foto siguiente',
  save: 'Guardar foto',
  caption: 'Pie de foto',
  rotate: 'Girar',
  remove: 'Quitar foto',
  removed: 'Foto quitada',
  offline: 'Esta foto se verá cuando vuelva la conexión.',
  absent: 'Esta foto aún no llegó del dispositivo que la añadió, o ya no se conserva.',
  unreadable:
    'No se pudo leer ese archivo como imagen. Prueba con un JPEG o PNG, o con una captura de pantalla.',
  deviceFull:
    'No hay espacio para la foto en este dispositivo. Libera espacio e inténtalo de nuevo.',
  notHere: 'Una foto aún no está en este dispositivo. Inténtalo de nuevo cuando tengas conexión.',
  notCopied: 'La nota no se copió.',
  notPicked: 'No se pudo tomar o abrir la foto. Inténtalo de nuevo.',
  denied: 'Para tomar fotos, permite la cámara en los ajustes del dispositivo.',
  settings: 'Ajustes',
  leftOut_one: '{{count, number}} foto quedó fuera, porque no se pudo descargar.',
  leftOut_other: '{{count, number}} fotos quedaron fuera, porque no se pudieron descargar.',
};
