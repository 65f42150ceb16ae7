import type { keeping as english } from '../en/keeping';
import type { Translation } from '../Translation';

export const keeping: Translation<typeof english> = {
  warning: 'Solo este navegador tiene tus notas, listas y lecturas, y puede borrarlas.',
  earlyWarning: 'Este navegador puede borrar tus notas tras una semana sin visitas.',
  action: 'Conservarlas',
  title: 'Conserva tus notas',
  why: 'Un navegador puede borrar lo que un sitio guardó, cuando falta espacio o tras un tiempo sin visitas. Safari lo hace a los siete días.',
  account: {
    title: 'Crea una cuenta',
    message: 'Es gratis. Tus notas van contigo y llegan también a tus otros dispositivos.',
  },
  install: {
    title: 'O instala el cuaderno',
    message: 'Tus notas van con él, y es más probable que el navegador las conserve.',
    action: 'Instalar',
  },
  offer: {
    title: 'Instalar el cuaderno',
    message: 'Abre el cuaderno con un toque, incluso sin señal.',
    signIn:
      'Abre el cuaderno desde allí e inicia sesión. Todo lo que ya se sincronizó estará allí.',
  },
  homeScreen: {
    title: 'O pásalo a la pantalla de inicio',
    message: 'Allí el cuaderno se conserva, pero empieza vacío. Lleva tus notas así:',
    export: 'Exporta tus notas a un archivo, con el botón de abajo.',
    add: 'En el menú Compartir del navegador, elige Agregar a Inicio (en un Mac, Agregar al Dock).',
    import: 'Abre el cuaderno desde allí, toca Importar notas y elige el archivo.',
  },
  startThere: {
    title: 'O empieza en la pantalla de inicio',
    message:
      'Allí el cuaderno se conserva. En el menú Compartir del navegador, elige Agregar a Inicio (en un Mac, Agregar al Dock) y escribe en esa app.',
  },
  copy: {
    title: 'O guarda una copia',
    message: 'Exporta un archivo de vez en cuando. Importar notas lo trae de vuelta.',
  },
  arriving: {
    notice: '¿Escribiste notas en el navegador? Esta app aún no las tiene.',
    action: 'Traerlas',
    title: 'Trae tus notas',
    why: 'Esta app y el navegador guardan sus notas por separado.',
    open: 'Abre el cuaderno en el navegador donde las escribiste.',
    export: 'En Perfil, elige {{export}}.',
    import: 'Vuelve aquí e importa ese archivo.',
    signIn: 'Tengo una cuenta',
  },
};
