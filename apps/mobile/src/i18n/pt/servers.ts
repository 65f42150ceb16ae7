import type { servers as english } from '../en/servers';
import type { Translation } from '../Translation';

export const servers: Translation<typeof english> = {
  server: 'Servidor',
  change: 'Trocar',
  changeServer: 'Trocar de servidor',
  which: 'Qual servidor?',
  noneYet:
    'Uma conta fica em um servidor, como o da sua igreja. Peça o endereço ou um convite a quem cuida dele.',
  choose: 'Escolher um servidor',
  address: 'Endereço ou convite',
  addressHint: 'Digite o endereço que sua igreja informou ou cole o link de um convite.',
  backTo: 'Voltar para {{host}}',
  question: 'Usar este servidor?',
  trust:
    'Quem cuida dele recebe a senha que você digitar e pode ler as notas da sua conta lá. Só continue se você conhece este endereço.',
  use: 'Usar este servidor',
  otherTitle: 'Este link é de outro servidor',
  signedIn:
    'Você está com uma conta de {{host}}. Abra o link no navegador, ou saia da conta no Perfil e abra-o de novo.',
  openInBrowser: 'Abrir no navegador',
  otherInvitation:
    'Este convite é de {{host}}, e sua conta está em outro servidor. Abra-o no navegador.',
  badLink: 'Não é possível abrir este link',
  unchosen: 'um endereço que você escolher',
  problems: {
    'not-an-address': 'Isso não é o endereço de um servidor. Ele se parece com notas.example.org.',
    'not-https': 'O app precisa de um endereço que comece com https. Use este no navegador.',
    silent: 'Nada respondeu por HTTPS nesse endereço. Confira o endereço e sua conexão.',
    foreign:
      'O que respondeu não é um servidor deste app, ou é antigo demais. Confira o endereço e se este Wi-Fi pede login.',
  },
};
