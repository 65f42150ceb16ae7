import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  title: 'Sincronización',
  mark: {
    saved: 'Guardado',
    'on-device': 'Guardado en el dispositivo',
    refused: 'Sin sincronizar',
    'in-account': 'Guardado en tu cuenta',
    sending: 'Enviando…',
    'storage-failing': 'No se guardó',
    label: 'Sincronización: {{state}}',
  },
  shortMark: { 'on-device': 'En dispositivo', 'in-account': 'En tu cuenta' },
  state: {
    idle: 'Todo está guardado en tu cuenta.',
    sending: 'Enviando tus últimos cambios.',
    refused: 'El servidor rechazó algunos cambios. Siguen en este dispositivo.',
    full: 'Tu cuenta está llena. Lo que escribas se queda en este dispositivo y se enviará solo cuando elimines algunas notas o fotos.',
    'server-full':
      'El servidor se quedó sin espacio. Lo que escribas se queda en este dispositivo y se envía solo cuando haya espacio. Avisa a quien administra el servidor.',
    'full-for-photos':
      'Tu cuenta no tiene espacio para más fotos. Se quedan en este dispositivo y se enviarán cuando quites otras. Tus textos se siguen sincronizando.',
    'photos-waiting':
      'Algunas fotos aún no se han enviado. Están guardadas en este dispositivo y se enviarán solas.',
    'no-account': 'No tienes cuenta, así que tu trabajo está solo en este dispositivo.',
    network:
      'Sin conexión. Sigue escribiendo: todo queda guardado en este dispositivo y se enviará automáticamente.',
    timeout:
      'La conexión es muy lenta. Lo que escribes queda guardado en este dispositivo y se enviará por partes.',
    'foreign-reply':
      'Respondió algo que no es el servidor. Puede que esta red wifi pida iniciar sesión. Lo que escribes queda guardado en este dispositivo.',
    server:
      'El servidor está ocupado o caído. Lo que escribes queda guardado en este dispositivo y se enviará automáticamente.',
    unauthorized: 'Tu sesión terminó. Sigue escribiendo e inicia sesión de nuevo para sincronizar.',
    storage:
      'Este dispositivo no puede guardar: su almacenamiento está lleno o falla. Copia tu texto a otro lugar y libera espacio antes de cerrar la app.',
    'account-only':
      'El almacenamiento de este dispositivo está lleno o falla, así que lo que escribes se guarda solo en tu cuenta. Mantén la conexión y libera espacio.',
    damaged:
      'Parte de lo guardado en este dispositivo se dañó. Pueden faltar cambios que aún no se habían enviado.',
  },
  damaged: {
    title: 'Dañado en este dispositivo',
    keep: 'Guardar lo que queda como una nota nueva',
    illegible: 'Si había cambios sin enviar, no se pudieron recuperar',
  },
  syncNow: 'Sincronizar ahora',
  signIn: 'Iniciar sesión',
  waiting: 'Pendiente de envío',
  refused: 'Rechazado',
  more_one: 'y {{count, number}} más',
  more_other: 'y {{count, number}} más',
  photos_one: '{{count, number}} foto',
  photos_other: '{{count, number}} fotos',
  storage: {
    title: 'Almacenamiento',
    used: '{{used, number}} MB de {{quota, number}} MB en uso',
    ofPhotos: 'Las fotos ocupan {{photos, number}} MB',
    full: 'No hay espacio para más fotos. Quita algunas para añadir otras.',
    unknown: 'El uso de tu cuenta se muestra cuando hay conexión',
    keepAll: 'Guardar todas las fotos en este dispositivo',
    keepAllDetail:
      'Se ven sin conexión. Si no, las de otros dispositivos se descargan al abrirlas.',
    signOut_one:
      '{{count, number}} foto existe solo en este dispositivo. Si cierras sesión, se borra. Usa «Exportar todas las notas en Markdown» para conservarla.',
    signOut_other:
      '{{count, number}} fotos existen solo en este dispositivo. Si cierras sesión, se borran. Usa «Exportar todas las notas en Markdown» para conservarlas.',
  },
  deletion: '{{kind}} · eliminación',
  share: 'Compartir con un grupo',
  unshare: 'Dejar de compartir',
  kinds: {
    notes: 'Nota',
    noteVersions: 'Historial',
    tags: 'Etiqueta',
    speakers: 'Predicador',
    lists: 'Lista',
    series: 'Serie',
    templates: 'Plantilla',
    customPlans: 'Plan de lectura',
    planProgress: 'Progreso de lectura',
    savedThemes: 'Tema guardado',
    preferences: 'Preferencias',
  },
  refusal: {
    serverFull: 'Aún no hay espacio en el servidor',
    full: 'No hay espacio para esto en tu cuenta',
    tooLarge: 'Es demasiado grande para enviarlo. Acórtalo o mueve una parte a otro lugar.',
    noAccess: 'Ya no tienes acceso',
    invalid: 'Una parte es demasiado larga o no es válida. Edítalo y se enviará de nuevo.',
  },
  conflicts: {
    notice_one: 'Dos dispositivos cambiaron el mismo fragmento.',
    notice_other: 'Dos dispositivos cambiaron los mismos {{count, number}} fragmentos.',
    review: 'Revisar',
    title: 'Elige qué conservar',
    kind: {
      pair: 'Esta frase se cambió en dos dispositivos. Por ahora, la nota tiene las dos versiones.',
      joined: 'Un dispositivo cambió esta frase mientras el otro le añadía palabras.',
      deleted:
        'Un dispositivo eliminó esta frase mientras el otro la cambiaba. Por ahora se queda.',
      title:
        'Cada dispositivo le puso un título distinto a esta nota. Por ahora tiene la primera versión.',
    },
    together: 'Juntas, como está la nota ahora:',
    keepThis: 'Conservar esta',
    keepThat: 'Conservar esta otra',
    keepBoth: 'Conservar las dos',
    delete: 'Eliminar la frase',
    after_one: 'Después de esta queda una',
    after_other: 'Después de esta quedan {{count, number}}',
  },
  history: {
    title: 'Historial',
    empty: 'Aún no hay versiones anteriores',
    noneHere: 'No hay versiones en este dispositivo',
    explanation:
      'Se guarda una versión antes de cada sesión de escritura, de cada frase borrada y de cada combinación. Quedan las 50 más recientes.',
    obstacles: {
      offline:
        'Sin conexión. Estas son las versiones de este dispositivo; el servidor puede tener más.',
      'signed-out':
        'Tu sesión terminó. Hasta que vuelvas a iniciarla, solo se muestran las versiones de este dispositivo.',
      server:
        'El servidor no responde. Estas son las versiones de este dispositivo; allí puede haber más.',
    },
    gone: 'Esta nota ya no está aquí',
    reasons: {
      sitting: 'Antes de una sesión de escritura',
      deletion: 'Antes de un borrado',
      deletions: 'Antes de varios borrados',
      merge: 'Antes de combinar dos dispositivos',
      restore: 'Antes de restaurar una versión',
    },
    mergeSide: 'Antes de combinar dos dispositivos: copia {{side}} de 2',
    with: 'Con «{{words}}»',
    without: 'Sin «{{words}}»',
    gathered_one: 'Al final se añade una frase borrada antes en esta sesión de escritura.',
    gathered_other:
      'Al final se añaden {{count, number}} frases borradas antes en esta sesión de escritura.',
    changes: 'Qué cambió después',
    text: 'Texto completo',
    view: 'Vista',
    lookedThen: 'Cómo se veía',
    looksNow: 'Cómo se ve ahora',
    same: 'La nota dice lo mismo hoy.',
    removed: 'Quitado después',
    added: 'Añadido después',
    unchanged_one: '{{count, number}} línea sin cambios',
    unchanged_other: '{{count, number}} líneas sin cambios',
    restore: 'Restaurar esta versión',
    restored: 'Versión restaurada. El texto anterior está en el historial.',
  },
  trash: {
    title: 'Eliminadas recientemente',
    deleted: 'Nota eliminada',
    empty: 'No has eliminado nada últimamente',
    explanation:
      'Las notas, etiquetas, series y predicadores que eliminas quedan en este dispositivo durante 30 días.',
    daysLeft_one: 'Queda {{count}} día',
    daysLeft_other: 'Quedan {{count}} días',
    restore: 'Restaurar',
    restoreNote: 'Restaurar {{title}}',
    restored: 'De vuelta en tu Cuaderno',
    erase: 'Borrar',
    eraseAll: 'Borrar todo',
    eraseTitle_one: '¿Borrar esta nota para siempre?',
    eraseTitle_other: '¿Borrar {{count, number}} notas para siempre?',
    eraseItems_one: '¿Borrar este elemento para siempre?',
    eraseItems_other: '¿Borrar {{count, number}} elementos para siempre?',
    eraseMessage: 'No se puede deshacer.',
  },
};
