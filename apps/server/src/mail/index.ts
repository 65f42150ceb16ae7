export * from './Mailer';
export * from './MailFolder';
export type { MailKind } from './mailWords';
