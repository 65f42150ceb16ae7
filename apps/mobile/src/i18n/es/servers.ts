import type { servers as english } from '../en/servers';
import type { Translation } from '../Translation';

export const servers: Translation<typeof english> = {
  server: 'Servidor',
  change: 'Cambiar',
  changeServer: 'Cambiar de servidor',
  which: '¿Qué servidor?',
  noneYet:
    'Una cuenta se guarda en un servidor, como el de tu iglesia. Pide la dirección o una invitación a quien lo administra.',
  choose: 'Elegir un servidor',
  address: 'Dirección o invitación',
  addressHint: 'Escribe la dirección que te dio tu iglesia o pega el enlace de una invitación.',
  backTo: 'Volver a {{host}}',
  question: '¿Usar este servidor?',
  trust:
    'Quien lo administra recibe la contraseña que escribas y puede leer las notas de tu cuenta allí. Continúa solo si conoces esta dirección.',
  use: 'Usar este servidor',
  otherTitle: 'Este enlace es de otro servidor',
  signedIn:
    'Tu sesión es de {{host}}. Abre el enlace en el navegador, o cierra sesión en Perfil y vuelve a abrirlo.',
  openInBrowser: 'Abrir en el navegador',
  otherInvitation:
    'Esta invitación es de {{host}}, y tu cuenta está en otro servidor. Ábrela en el navegador.',
  badLink: 'No se puede abrir este enlace',
  unchosen: 'una dirección que elijas',
  problems: {
    'not-an-address': 'Esa no es la dirección de un servidor. Se parece a notas.example.org.',
    'not-https': 'La app necesita una dirección que empiece con https. Usa esta en el navegador.',
    silent: 'Nada respondió por HTTPS en esa dirección. Revisa la dirección y tu conexión.',
    foreign:
      'Lo que respondió no es un servidor de esta app, o es demasiado antiguo. Revisa la dirección y si este wifi pide iniciar sesión.',
  },
};
