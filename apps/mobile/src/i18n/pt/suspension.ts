import type { suspension as english } from '../en/suspension';
import type { Translation } from '../Translation';

export const suspension: Translation<typeof english> = {
  deleting: 'Esta nota está compartilhada com {{names}}. Ao excluí-la, ela também sai de lá.',
  deletingReplies_one:
    'A resposta fica oculta e volta se você restaurar a nota e compartilhá-la de novo em até {{days}} dias.',
  deletingReplies_other:
    'As {{count, number}} respostas ficam ocultas e voltam se você restaurar a nota e compartilhá-la de novo em até {{days}} dias.',
  was: {
    deletion: 'Esta nota estava compartilhada com {{name}} até ser excluída.',
    restore:
      'Esta nota estava compartilhada com {{name}} no backup usado para restaurar o servidor.',
  },
  repliesReturn_one: 'A resposta volta se você compartilhá-la de novo.',
  repliesReturn_other: 'As {{count, number}} respostas voltam se você compartilhá-la de novo.',
  held: 'Seus grupos não veem esta nota: “{{word}}” não é permitido neles. Ela volta quando você alterar isso.',
  shareAgain: 'Compartilhar de novo',
  keepPrivate: 'Não compartilhar',
  keepPrivateTitle: 'Excluir as respostas?',
  keepPrivateWhy_one:
    'Se você não compartilhar de novo, a resposta oculta será excluída para sempre.',
  keepPrivateWhy_other:
    'Se você não compartilhar de novo, as {{count, number}} respostas ocultas serão excluídas para sempre.',
  deleteReplies: 'Excluir respostas',
  review: {
    ask_one:
      'O servidor foi restaurado de um backup. Uma nota que você compartilhou fica oculta até você confirmar.',
    ask_other:
      'O servidor foi restaurado de um backup. Seus {{count, number}} compartilhamentos ficam ocultos até você confirmar.',
    open: 'Revisar',
    title: 'Compartilhar de novo?',
    why: 'O backup pode incluir notas que você já tinha deixado de compartilhar. As que você compartilhar de novo voltam com as respostas.',
    all: 'Selecionar todas',
  },
  group: {
    row: { you: 'Aguardando sua confirmação', other: 'Em pausa até a confirmação' },
    confirmTitle: 'Os membros estão certos?',
    confirmWhy:
      'O servidor foi restaurado de um backup, então quem tinha saído ou sido removido pode ter voltado. Remova essas pessoas e confirme. Quem estiver faltando precisa do novo código de convite.',
    confirm: 'Confirmar membros',
    friendTitle: 'A amizade com {{name}} continua?',
    friendWhy:
      'O servidor foi restaurado de um backup, o que pode trazer de volta uma amizade desfeita. As notas entre vocês aparecem quando os dois confirmarem. Se ela tinha terminado, remova a pessoa pelo menu acima.',
    confirmFriend: 'Sim, continua',
    pausedTitle: 'Em pausa por enquanto',
    paused: {
      owner:
        'O servidor foi restaurado de um backup. As notas voltam a aparecer aqui quando o líder do grupo confirmar os membros.',
      friend:
        'O servidor foi restaurado de um backup. As notas entre vocês voltam a aparecer quando a outra pessoa também confirmar.',
      operator:
        'O servidor foi restaurado de um backup, e o líder saiu do grupo. Peça a quem administra este serviço que confirme os membros.',
    },
  },
};
