import type { Language } from '@notebook/model';

export type MailKind = 'verify-email' | 'reset-password' | 'no-password' | 'email-changed';

interface Words {
  subject: string;
  /** A link, where the mail has one, stands between the two paragraphs. */
  opening: string;
  closing: string;
}

export const senderNames: Record<Language, string> = {
  en: 'Bible Study Notebook',
  pt: 'Caderno de Estudo Bíblico',
  es: 'Cuaderno de Estudio Bíblico',
};

// Nothing a user typed goes into a mail: anyone can sign up with another person's address.
export const mailWords: Record<MailKind, Record<Language, Words>> = {
  'verify-email': {
    en: {
      subject: 'Confirm your email',
      opening: 'Open this link to confirm your email. It works once, for three days.',
      closing: 'If you did not ask for this, you can ignore it.',
    },
    pt: {
      subject: 'Confirme seu e-mail',
      opening: 'Abra este link para confirmar seu e-mail. Ele vale uma vez, por três dias.',
      closing: 'Se você não fez este pedido, pode ignorar esta mensagem.',
    },
    es: {
      subject: 'Confirma tu correo',
      opening: 'Abre este enlace para confirmar tu correo. Sirve una vez, durante tres días.',
      closing: 'Si no lo pediste, puedes ignorar este mensaje.',
    },
  },
  'reset-password': {
    en: {
      subject: 'Choose a new password',
      opening: 'Open this link to choose a new password. It works once, for an hour.',
      closing: 'If you did not ask for this, you can ignore it. Your password stays the same.',
    },
    pt: {
      subject: 'Escolha uma nova senha',
      opening: 'Abra este link para escolher uma nova senha. Ele vale uma vez, por uma hora.',
      closing: 'Se você não fez este pedido, ignore esta mensagem. Sua senha continua a mesma.',
    },
    es: {
      subject: 'Elige una contraseña nueva',
      opening:
        'Abre este enlace para elegir una contraseña nueva. Sirve una vez, durante una hora.',
      closing: 'Si no lo pediste, ignora este mensaje. Tu contraseña sigue siendo la misma.',
    },
  },
  'no-password': {
    en: {
      subject: 'How you sign in',
      opening: 'Someone asked to reset your password, but you sign in with Apple or Google.',
      closing: 'Sign in that way. You can then add a password in Profile.',
    },
    pt: {
      subject: 'Como você entra',
      opening: 'Alguém pediu para redefinir sua senha, mas você entra com a Apple ou o Google.',
      closing: 'Entre dessa forma. Depois você pode criar uma senha no Perfil.',
    },
    es: {
      subject: 'Cómo inicias sesión',
      opening: 'Alguien pidió restablecer tu contraseña, pero inicias sesión con Apple o Google.',
      closing: 'Entra de esa forma. Después puedes crear una contraseña en Perfil.',
    },
  },
  'email-changed': {
    en: {
      subject: 'Your email was changed',
      opening: 'Your account now uses another email address.',
      closing: 'If this was not you, open Profile, change it back and change your password.',
    },
    pt: {
      subject: 'Seu e-mail foi alterado',
      opening: 'Sua conta agora usa outro endereço de e-mail.',
      closing: 'Se não foi você, abra o Perfil, volte ao endereço anterior e troque sua senha.',
    },
    es: {
      subject: 'Tu correo cambió',
      opening: 'Tu cuenta ahora usa otra dirección de correo.',
      closing:
        'Si no fuiste tú, abre Perfil, vuelve a la dirección anterior y cambia tu contraseña.',
    },
  },
};
