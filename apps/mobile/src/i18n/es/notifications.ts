import type { notifications as english } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof english> = {
  heading: 'Grupos y amigos',
  offer: 'Entérate cuando alguien publique o te responda.',
  turnOn: 'Activar avisos',
  turnedOn: 'Notificaciones activadas. Ajústalas en el menú de cada grupo.',
  here: 'Notificaciones en este dispositivo',
  generic:
    'Nunca muestran nombres ni lo que se escribió, y las novedades seguidas llegan en un solo aviso.',
  perGroup: 'El menú de cada grupo tiene sus opciones.',
  about: 'Avisarme de',
  all: 'Todo',
  allDetail: 'Publicaciones nuevas, peticiones de oración y respuestas para mí',
  replies: 'Solo respuestas para mí',
  repliesDetail: 'En mis publicaciones y donde respondí',
  none: 'Nada',
  noneDetail: 'Las novedades se siguen marcando en la app',
  friendRequests: 'Solicitudes de amistad',
  notLoaded: 'Tus opciones no se cargaron. Revisa la conexión y toca para reintentar.',
  notSaved: 'El cambio no se confirmó. Revisa la conexión y elige de nuevo.',
  needsAccount: 'En el navegador, el recordatorio necesita una cuenta.',
  needsHttps:
    'Este servidor no tiene HTTPS, así que el navegador no puede mostrar sus notificaciones.',
  needsHomeScreen:
    'Para recibir avisos aquí, toca Compartir, luego Agregar a Inicio, e inicia sesión allí.',
  unsupported:
    'Este navegador no muestra notificaciones. Abre el cuaderno en Chrome, Firefox o Safari.',
  blocked:
    'Este navegador bloquea las notificaciones del cuaderno. Permítelas en los ajustes del sitio.',
  settling: 'Configurando…',
  failed: 'No se pudieron confirmar las notificaciones. Revisa la conexión y toca para reintentar.',
};
