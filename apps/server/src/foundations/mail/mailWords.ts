import type { Language } from '@notebook/model';

export type MailKind =
  'verify-email' | 'reset-password' | 'no-password' | 'no-account' | 'report-filed';

export interface Words {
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

const reportsCommand = 'bible-study-notebook reports';

// Nothing a user typed goes into a mail: anyone can sign up with another person's address.
export const mailWords: Record<MailKind, Record<Language, Words>> = {
  'verify-email': {
    en: {
      subject: 'Confirm your email',
      opening: 'Open this link to confirm your email. It works for three days.',
      closing: 'If you did not ask for this, you can ignore it.',
    },
    pt: {
      subject: 'Confirme seu e-mail',
      opening: 'Abra este link para confirmar seu e-mail. Ele vale por três dias.',
      closing: 'Se você não fez este pedido, pode ignorar esta mensagem.',
    },
    es: {
      subject: 'Confirma tu correo',
      opening: 'Abre este enlace para confirmar tu correo. Sirve durante tres días.',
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
  'report-filed': {
    en: {
      subject: 'A report awaits you',
      opening:
        'Someone reported a post or a person on the server that you run. To read the report, run this there:',
      closing: reportsCommand,
    },
    pt: {
      subject: 'Há uma denúncia para você',
      opening:
        'Alguém denunciou uma publicação ou uma pessoa no servidor que você administra. Para ler a denúncia, execute nele:',
      closing: reportsCommand,
    },
    es: {
      subject: 'Tienes una denuncia pendiente',
      opening:
        'Alguien denunció una publicación o a una persona en el servidor que administras. Para leer la denuncia, ejecuta allí:',
      closing: reportsCommand,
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
  'no-account': {
    en: {
      subject: 'No account has this email',
      opening: 'Someone asked to reset a password for this address, but no account has it.',
      closing: 'If it was you, try your other addresses. If not, you can ignore this.',
    },
    pt: {
      subject: 'Nenhuma conta usa este e-mail',
      opening: 'Alguém pediu para redefinir a senha deste endereço, mas nenhuma conta o usa.',
      closing: 'Se foi você, tente seus outros endereços. Se não, pode ignorar esta mensagem.',
    },
    es: {
      subject: 'Ninguna cuenta usa este correo',
      opening:
        'Alguien pidió restablecer la contraseña de esta dirección, pero ninguna cuenta la usa.',
      closing:
        'Si fuiste tú, prueba con tus otras direcciones. Si no, puedes ignorar este mensaje.',
    },
  },
};
