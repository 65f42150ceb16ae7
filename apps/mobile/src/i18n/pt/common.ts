import type { common as english } from '../en/common';
import type { Translation } from '../Translation';

export const common: Translation<typeof english> = {
  appName: 'Caderno de Estudo Bíblico',
  add: 'Adicionar',
  back: 'Voltar',
  cancel: 'Cancelar',
  clear: 'Limpar',
  close: 'Fechar',
  copied: 'Copiado',
  notCopied: 'Nada foi copiado. Tente de novo, ou selecione o texto e copie.',
  copy: 'Copiar',
  delete: 'Excluir',
  dismiss: 'Dispensar',
  done: 'Pronto',
  loading: 'Carregando…',
  more: 'Mais',
  notNow: 'Agora não',
  offline: 'Sem conexão',
  open: 'Abrir',
  rename: 'Renomear',
  save: 'Salvar',
  today: 'Hoje',
  tryAgain: 'Tentar de novo',
  undo: 'Desfazer',
  untitled: 'Sem título',
  yesterday: 'Ontem',
  notes_one: '{{count, number}} nota',
  notes_other: '{{count, number}} notas',
  notes_zero: 'Nenhuma nota',
  tooLong_one: '{{count, number}} caractere a mais',
  tooLong_other: '{{count, number}} caracteres a mais',
  places: {
    label: 'Seções',
    notes: 'Caderno',
    reading: 'Leitura',
    themes: 'Temas',
    lists: 'Listas',
    groups: 'Grupos',
    tools: 'Ferramentas',
    profile: 'Perfil',
    waiting_one: '{{place}}, {{count}} novidade',
    waiting_other: '{{place}}, {{count}} novidades',
  },
  notFound: {
    title: 'Esta página não existe',
    message: 'O link pode estar incompleto. Suas notas continuam onde você as deixou.',
    action: 'Abrir o Caderno',
  },
  otherTab: {
    title: 'Aberto em outra aba',
    message:
      'O caderno funciona em uma aba por vez, para que uma nunca apague o que a outra escreveu.',
    action: 'Usar aqui',
  },
  notLoaded: {
    title: 'Não foi possível carregar esta tela',
    message: 'Verifique a conexão e tente de novo. Você pode continuar escrevendo no Caderno.',
  },
  cannotOpen: {
    title: 'Não foi possível abrir o caderno',
    message:
      'O armazenamento deste aparelho está cheio ou bloqueado, ou foi gravado por uma versão mais nova do app. Nada foi apagado. Libere espaço, permita os dados do site ou atualize o app e tente de novo.',
  },
  needsHttps:
    'Aqui você escreve e sincroniza normalmente, mas abrir o caderno sem conexão exige HTTPS.',
  serverDown: {
    title: 'O servidor não está respondendo',
    tryLater: 'O servidor está ocupado ou fora do ar. Tente de novo em alguns minutos.',
    lastView: 'O servidor está ocupado ou fora do ar. Mostrando o que há neste aparelho.',
    loadsLater: 'Sua conexão funciona. Isto será carregado assim que o servidor voltar.',
  },
  update: {
    message: 'Há uma nova versão pronta.',
    action: 'Atualizar',
  },
  languages: {
    en: 'English',
    pt: 'Português',
    es: 'Español',
  },
};
