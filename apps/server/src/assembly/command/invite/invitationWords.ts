import type { Language } from '@notebook/model';

interface InvitationWords {
  lead: string;
  steps: string[];
  code: string;
  help: string;
}

export const invitationWords: Record<Language, InvitationWords> = {
  en: {
    lead: 'Your sermon and study notes. Free, private, and it works without a signal.',
    steps: [
      'Point your phone’s camera at the square, or type the address.',
      'iPhone: in Safari, tap Share, then Add to Home Screen. Android: in Chrome, open the menu, then Add to Home screen.',
      'Open the new icon and create your account.',
    ],
    code: 'Invite code',
    help: 'Help',
  },
  pt: {
    lead: 'Suas notas de sermões e estudos. Gratuito, privado e funciona sem sinal.',
    steps: [
      'Aponte a câmera do celular para o quadrado, ou digite o endereço.',
      'iPhone: no Safari, toque em Compartilhar e em Adicionar à Tela de Início. Android: no Chrome, abra o menu e toque em Adicionar à tela inicial.',
      'Abra o novo ícone e crie sua conta.',
    ],
    code: 'Código de convite',
    help: 'Ajuda',
  },
  es: {
    lead: 'Tus notas de sermones y estudios. Gratis, privado y funciona sin señal.',
    steps: [
      'Apunta la cámara del teléfono al cuadro, o escribe la dirección.',
      'iPhone: en Safari, toca Compartir y Añadir a pantalla de inicio. Android: en Chrome, abre el menú y toca Añadir a pantalla de inicio.',
      'Abre el nuevo icono y crea tu cuenta.',
    ],
    code: 'Código de invitación',
    help: 'Ayuda',
  },
};
