import type { suspension as english } from '../en/suspension';
import type { Translation } from '../Translation';

export const suspension: Translation<typeof english> = {
  deleting: 'Esta nota está compartida con {{names}}. Al eliminarla, también desaparece de allí.',
  deletingReplies_one:
    'Su respuesta queda oculta, y vuelve si restauras la nota y la compartes de nuevo en un plazo de {{days}} días.',
  deletingReplies_other:
    'Sus {{count, number}} respuestas quedan ocultas, y vuelven si restauras la nota y la compartes de nuevo en un plazo de {{days}} días.',
  was: {
    deletion: 'Esta nota estuvo compartida con {{name}} hasta que se eliminó.',
    restore:
      'Esta nota estaba compartida con {{name}} en la copia de seguridad con la que se restauró el servidor.',
  },
  repliesReturn_one: 'Su respuesta vuelve si la compartes de nuevo.',
  repliesReturn_other: 'Sus {{count, number}} respuestas vuelven si la compartes de nuevo.',
  held: 'Tus grupos no ven esta nota: «{{word}}» no se permite en ellos. Volverá cuando lo cambies.',
  shareAgain: 'Compartir de nuevo',
  keepPrivate: 'No compartir',
  keepPrivateTitle: '¿Eliminar las respuestas?',
  keepPrivateWhy_one: 'Si no compartes de nuevo, la respuesta oculta se elimina para siempre.',
  keepPrivateWhy_other:
    'Si no compartes de nuevo, las {{count, number}} respuestas ocultas se eliminan para siempre.',
  deleteReplies: 'Eliminar respuestas',
  review: {
    ask_one:
      'El servidor se restauró desde una copia de seguridad. Una nota que compartiste queda oculta hasta que la confirmes.',
    ask_other:
      'El servidor se restauró desde una copia de seguridad. Tus {{count, number}} notas compartidas quedan ocultas hasta que las confirmes.',
    open: 'Revisar',
    title: '¿Compartirlas de nuevo?',
    why: 'La copia puede incluir notas que ya habías dejado de compartir. Las que compartas de nuevo vuelven con sus respuestas.',
    all: 'Seleccionar todas',
  },
  group: {
    row: { you: 'Espera tu confirmación', other: 'En pausa hasta que se confirme' },
    confirmTitle: '¿Son estos los miembros?',
    confirmWhy:
      'El servidor se restauró desde una copia de seguridad, así que pueden haber vuelto personas que se fueron o a las que quitaste. Quítalas y confirma. Quien falte necesita el nuevo código de invitación.',
    confirm: 'Confirmar miembros',
    friendTitle: '¿Sigue tu amistad con {{name}}?',
    friendWhy:
      'El servidor se restauró desde una copia de seguridad, lo que puede devolver una amistad ya terminada. Las notas compartidas aparecen cuando los dos confirmen. Si había terminado, quita a esta persona desde el menú de arriba.',
    confirmFriend: 'Sí, sigue',
    pausedTitle: 'En pausa por ahora',
    paused: {
      owner:
        'El servidor se restauró desde una copia de seguridad. Las notas volverán a aparecer cuando el responsable del grupo confirme a sus miembros.',
      friend:
        'El servidor se restauró desde una copia de seguridad. Las notas compartidas volverán a aparecer cuando la otra persona también confirme.',
      operator:
        'El servidor se restauró desde una copia de seguridad y el responsable dejó el grupo. Pide a quien administra este servicio que confirme a sus miembros.',
    },
  },
};
