import type { Language, SignInMethod } from '@notebook/model';
import type { Words } from './mailWords';

export type NoticeKind =
  'method-added' | 'method-removed' | 'password-changed' | 'email-changed' | 'account-deleted';

export const methodNames: Record<SignInMethod, Record<Language, string>> = {
  password: { en: 'a password', pt: 'uma senha', es: 'una contraseña' },
  apple: { en: 'Apple', pt: 'a Apple', es: 'Apple' },
  google: { en: 'Google', pt: 'o Google', es: 'Google' },
};

const ifNotYou: Record<Language, string> = {
  en: 'If this was not you, choose “Forgot your password?” on the sign-in page: a reset signs everyone out and lets you remove other ways in. If you have no password, open Profile, check your sign-in methods and sign out other devices.',
  pt: 'Se não foi você, escolha “Esqueceu a senha?” na página de entrada: a redefinição encerra todas as sessões e permite remover outras formas de entrar. Se você não tem senha, abra o Perfil, confira suas formas de entrar e saia dos outros aparelhos.',
  es: 'Si no fuiste tú, elige «¿Olvidaste tu contraseña?» al iniciar sesión: restablecerla cierra todas las sesiones y permite quitar otros métodos de acceso. Si no tienes contraseña, abre Perfil, revisa tus métodos de acceso y cierra la sesión en otros dispositivos.',
};

/** What an owner is told when the ways into the account change. */
export const noticeWords: Record<NoticeKind, Record<Language, Words>> = {
  'method-added': {
    en: {
      subject: 'A sign-in method was added',
      opening: 'Your account can now be opened with {method}.',
      closing: ifNotYou.en,
    },
    pt: {
      subject: 'Uma forma de entrar foi adicionada',
      opening: 'Agora é possível entrar na sua conta com {method}.',
      closing: ifNotYou.pt,
    },
    es: {
      subject: 'Se añadió un método de acceso',
      opening: 'Ahora se puede entrar en tu cuenta con {method}.',
      closing: ifNotYou.es,
    },
  },
  'method-removed': {
    en: {
      subject: 'A sign-in method was removed',
      opening: 'Your account can no longer be opened with {method}.',
      closing: ifNotYou.en,
    },
    pt: {
      subject: 'Uma forma de entrar foi removida',
      opening: 'Não é mais possível entrar na sua conta com {method}.',
      closing: ifNotYou.pt,
    },
    es: {
      subject: 'Se quitó un método de acceso',
      opening: 'Ya no se puede entrar en tu cuenta con {method}.',
      closing: ifNotYou.es,
    },
  },
  'password-changed': {
    en: {
      subject: 'Your password was changed',
      opening: 'Your account has a new password.',
      closing: ifNotYou.en,
    },
    pt: {
      subject: 'Sua senha foi alterada',
      opening: 'Sua conta tem uma nova senha.',
      closing: ifNotYou.pt,
    },
    es: {
      subject: 'Tu contraseña cambió',
      opening: 'Tu cuenta tiene una contraseña nueva.',
      closing: ifNotYou.es,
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
  'account-deleted': {
    en: {
      subject: 'Your account was deleted',
      opening: 'Your account and its notes were removed from the server.',
      closing:
        'If this was not you, your other devices still hold your notes: open the app there and choose to keep them.',
    },
    pt: {
      subject: 'Sua conta foi excluída',
      opening: 'Sua conta e suas notas foram removidas do servidor.',
      closing:
        'Se não foi você, seus outros aparelhos ainda têm suas notas: abra o app neles e escolha mantê-las.',
    },
    es: {
      subject: 'Tu cuenta fue eliminada',
      opening: 'Tu cuenta y sus notas se quitaron del servidor.',
      closing:
        'Si no fuiste tú, tus otros dispositivos aún tienen tus notas: abre la app en ellos y elige conservarlas.',
    },
  },
};
