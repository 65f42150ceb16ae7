import type { notifications as english } from '../en/notifications';
import type { Translation } from '../Translation';

export const notifications: Translation<typeof english> = {
  heading: 'Grupos e amigos',
  offer: 'Saiba quando alguém publicar ou responder a você.',
  turnOn: 'Ativar avisos',
  turnedOn: 'Notificações ativadas. Ajuste no menu de cada grupo.',
  here: 'Notificações neste aparelho',
  generic:
    'Elas nunca mostram nomes nem o que foi escrito, e novidades seguidas chegam num aviso só.',
  perGroup: 'O menu de cada grupo tem as opções dele.',
  about: 'Avisar sobre',
  all: 'Tudo',
  allDetail: 'Novas publicações, pedidos de oração e respostas para mim',
  replies: 'Só respostas para mim',
  repliesDetail: 'Nas minhas publicações e onde eu respondi',
  none: 'Nada',
  noneDetail: 'As novidades continuam marcadas no app',
  friendRequests: 'Pedidos de amizade',
  notLoaded: 'Suas opções não carregaram. Confira a conexão e toque para tentar de novo.',
  notSaved: 'A mudança não foi confirmada. Confira a conexão e escolha de novo.',
  needsAccount: 'No navegador, o lembrete precisa de uma conta.',
  needsHttps: 'Este servidor não tem HTTPS, então o navegador não pode mostrar notificações dele.',
  needsHomeScreen:
    'Para receber avisos aqui, toque em Compartilhar, depois em Adicionar à Tela de Início, e entre na sua conta por lá.',
  unsupported:
    'Este navegador não mostra notificações. Abra o caderno no Chrome, Firefox ou Safari.',
  blocked: 'Este navegador bloqueia as notificações do caderno. Permita nas configurações do site.',
  settling: 'Configurando…',
  failed:
    'Não foi possível confirmar as notificações. Confira a conexão e toque para tentar de novo.',
};
