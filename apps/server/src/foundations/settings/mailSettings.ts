import Joi from 'joi';

export interface MailSettings {
  SMTP_URL?: string;
  MAIL_FROM?: string;
}

export const mailSettings: Joi.SchemaMap<MailSettings> = {
  SMTP_URL: Joi.string()
    .uri({ scheme: ['smtp', 'smtps'] })
    .description(
      'The mail server, as smtps://user:password@host; without it mail goes to a folder',
    ),
  MAIL_FROM: Joi.string()
    .email({ tlds: false })
    .description("The sender's address; no-reply at the host of PUBLIC_URL by default"),
};
