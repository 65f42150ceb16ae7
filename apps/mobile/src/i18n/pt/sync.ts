import type { sync as english } from '../en/sync';
import type { Translation } from '../Translation';

export const sync: Translation<typeof english> = {
  title: 'Sincronização',
  mark: {
    saved: 'Salvo',
    'on-device': 'Salvo neste aparelho',
    refused: 'Não sincronizado',
    'in-account': 'Salvo na sua conta',
    sending: 'Enviando…',
    'storage-failing': 'Não foi salvo',
    label: 'Sincronização: {{state}}',
  },
  shortMark: { 'on-device': 'No aparelho', 'in-account': 'Na sua conta' },
  state: {
    idle: 'Tudo está salvo na sua conta.',
    sending: 'Enviando suas últimas alterações.',
    refused: 'O servidor recusou algumas alterações. Elas continuam neste aparelho.',
    full: 'Sua conta está cheia. O que você escrever fica neste aparelho e é enviado sozinho quando você excluir algumas notas ou fotos.',
    'server-full':
      'O servidor está sem espaço. O que você escrever fica neste aparelho e é enviado sozinho quando houver espaço. Avise quem cuida do servidor.',
    'full-for-photos':
      'Sua conta não tem espaço para mais fotos. Elas ficam neste aparelho e são enviadas quando você remover outras. Seus textos continuam sincronizando.',
    'photos-waiting':
      'Algumas fotos ainda não foram enviadas. Elas estão salvas neste aparelho e serão enviadas sozinhas.',
    'no-account': 'Você está sem conta, então o que você escreve fica só neste aparelho.',
    network:
      'Sem conexão. Continue escrevendo: tudo fica salvo neste aparelho e será enviado automaticamente.',
    timeout:
      'A conexão está muito lenta. Tudo fica salvo neste aparelho e será enviado aos poucos.',
    'foreign-reply':
      'Quem respondeu não foi o servidor. Talvez este Wi-Fi peça um login. Tudo fica salvo neste aparelho.',
    server:
      'O servidor está ocupado ou fora do ar. Tudo fica salvo neste aparelho e será enviado automaticamente.',
    unauthorized: 'Sua sessão terminou. Continue escrevendo e entre de novo para sincronizar.',
    storage:
      'Este aparelho não consegue salvar: o armazenamento está cheio ou com falha. Copie seu texto para outro lugar e libere espaço antes de fechar o app.',
    'account-only':
      'O armazenamento deste aparelho está cheio ou com falha, então o que você escreve é salvo só na sua conta. Continue online e libere espaço.',
    damaged:
      'Parte do que estava salvo neste aparelho foi danificada. Podem faltar alterações que ainda não tinham sido enviadas.',
  },
  damaged: {
    title: 'Danificado neste aparelho',
    keep: 'Guardar o que restou como uma nova nota',
    illegible: 'Se havia alterações não enviadas, não foi possível recuperá-las',
  },
  syncNow: 'Sincronizar agora',
  signIn: 'Entrar',
  waiting: 'Aguardando envio',
  refused: 'Recusado',
  more_one: 'e mais {{count, number}}',
  more_other: 'e mais {{count, number}}',
  photos_one: '{{count, number}} foto',
  photos_other: '{{count, number}} fotos',
  storage: {
    title: 'Armazenamento',
    used: '{{used, number}} MB de {{quota, number}} MB em uso',
    ofPhotos: 'As fotos ocupam {{photos, number}} MB',
    full: 'Não há espaço para mais fotos. Remova algumas para adicionar outras.',
    unknown: 'O uso da sua conta aparece quando há conexão',
    keepAll: 'Manter todas as fotos neste aparelho',
    keepAllDetail:
      'Elas aparecem sem conexão. Sem isto, as de outros aparelhos são baixadas quando você as abre.',
    signOut_one:
      '{{count, number}} foto existe só neste aparelho. Se sair, ela é apagada. Use “Exportar todas as notas em Markdown” para guardá-la.',
    signOut_other:
      '{{count, number}} fotos existem só neste aparelho. Se sair, elas são apagadas. Use “Exportar todas as notas em Markdown” para guardá-las.',
  },
  deletion: '{{kind}} · exclusão',
  share: 'Compartilhar com um grupo',
  unshare: 'Parar de compartilhar',
  kinds: {
    notes: 'Nota',
    noteVersions: 'Histórico',
    tags: 'Etiqueta',
    speakers: 'Pregador',
    lists: 'Lista',
    series: 'Série',
    templates: 'Modelo',
    customPlans: 'Plano de leitura',
    planProgress: 'Progresso de leitura',
    savedThemes: 'Tema salvo',
    preferences: 'Preferências',
  },
  refusal: {
    serverFull: 'Ainda não há espaço no servidor',
    full: 'Não há espaço para isto na sua conta',
    tooLarge: 'É grande demais para enviar. Encurte ou mova uma parte para outro lugar.',
    noAccess: 'Você não tem mais acesso',
    invalid: 'Uma parte é longa demais ou inválida. Edite, e o envio é refeito.',
  },
  conflicts: {
    notice_one: 'Dois aparelhos alteraram o mesmo trecho.',
    notice_other: 'Dois aparelhos alteraram os mesmos {{count, number}} trechos.',
    review: 'Revisar',
    title: 'Escolha o que manter',
    kind: {
      pair: 'Esta frase foi alterada em dois aparelhos. Por enquanto, a nota tem as duas versões.',
      joined: 'Um aparelho alterou esta frase enquanto o outro acrescentou palavras a ela.',
      deleted: 'Um aparelho excluiu esta frase enquanto o outro a alterou. Por enquanto, ela fica.',
      title:
        'Cada aparelho deu um título diferente a esta nota. Por enquanto, vale a primeira versão.',
    },
    together: 'Juntas, como a nota está agora:',
    keepThis: 'Manter esta',
    keepThat: 'Manter esta outra',
    keepBoth: 'Manter as duas',
    delete: 'Excluir a frase',
    after_one: 'Depois desta, falta uma',
    after_other: 'Depois desta, faltam {{count, number}}',
  },
  history: {
    title: 'Histórico',
    empty: 'Ainda não há versões anteriores',
    noneHere: 'Nenhuma versão neste aparelho',
    explanation:
      'Uma versão é guardada antes de cada sessão de escrita, de cada frase excluída e de cada junção. Ficam as 50 mais recentes.',
    obstacles: {
      offline: 'Sem conexão. Estas são as versões deste aparelho; o servidor pode ter mais.',
      'signed-out':
        'Sua sessão terminou. Até você entrar de novo, só aparecem as versões deste aparelho.',
      server: 'O servidor não responde. Estas são as versões deste aparelho; ele pode ter mais.',
    },
    gone: 'Esta nota não está mais aqui',
    reasons: {
      sitting: 'Antes de uma sessão de escrita',
      deletion: 'Antes de uma exclusão',
      deletions: 'Antes de várias exclusões',
      merge: 'Antes de juntar dois aparelhos',
      restore: 'Antes de restaurar uma versão',
    },
    mergeSide: 'Antes de juntar dois aparelhos: cópia {{side}} de 2',
    with: 'Com “{{words}}”',
    without: 'Sem “{{words}}”',
    gathered_one: 'Uma frase excluída antes nesta sessão de escrita foi acrescentada no fim.',
    gathered_other:
      '{{count, number}} frases excluídas antes nesta sessão de escrita foram acrescentadas no fim.',
    changes: 'O que mudou depois',
    text: 'Texto completo',
    view: 'Visualização',
    lookedThen: 'Como aparecia',
    looksNow: 'Como aparece agora',
    same: 'A nota diz o mesmo hoje.',
    removed: 'Removido depois',
    added: 'Acrescentado depois',
    unchanged_one: '{{count, number}} linha sem alteração',
    unchanged_other: '{{count, number}} linhas sem alteração',
    restore: 'Restaurar esta versão',
    restored: 'Versão restaurada. O texto anterior está no histórico.',
  },
  trash: {
    title: 'Excluídas recentemente',
    deleted: 'Nota excluída',
    empty: 'Nada foi excluído recentemente',
    explanation:
      'Notas, etiquetas, séries e pregadores excluídos ficam neste aparelho por 30 dias.',
    daysLeft_one: 'Resta {{count}} dia',
    daysLeft_other: 'Restam {{count}} dias',
    restore: 'Restaurar',
    restoreNote: 'Restaurar {{title}}',
    restored: 'De volta ao seu Caderno',
    erase: 'Apagar',
    eraseAll: 'Apagar tudo',
    eraseTitle_one: 'Apagar esta nota para sempre?',
    eraseTitle_other: 'Apagar {{count, number}} notas para sempre?',
    eraseItems_one: 'Apagar este item para sempre?',
    eraseItems_other: 'Apagar {{count, number}} itens para sempre?',
    eraseMessage: 'Não é possível desfazer.',
  },
};
