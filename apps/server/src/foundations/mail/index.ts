export * from './Mailer';
export * from './MailFolder';
export type { NoticeKind } from './noticeWords';
