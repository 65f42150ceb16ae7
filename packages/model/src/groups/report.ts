import Joi from 'joi';
import { idSchema } from '../documents/personalDocument';
import { textSchema } from '../text';

export const reportReasons = ['abuse', 'spam', 'privacy', 'explicit', 'other'] as const;
export const reportDetailsLimit = 1000;

export type ReportSubject = { groupId: string } & (
  | { kind: 'note'; shareId: string }
  | { kind: 'reply'; shareId: string; replyId: string }
  | { kind: 'prayer'; prayerId: string }
  | { kind: 'member'; userId: string }
);

export type Report = ReportSubject & { reason: (typeof reportReasons)[number]; details: string };

function idFor(...kinds: ReportSubject['kind'][]) {
  return idSchema.when('kind', { is: Joi.valid(...kinds), then: Joi.required() });
}

export const reportSchema = Joi.object<Report>({
  kind: Joi.string().valid('note', 'reply', 'prayer', 'member').required(),
  groupId: idSchema.required(),
  shareId: idFor('note', 'reply'),
  replyId: idFor('reply'),
  prayerId: idFor('prayer'),
  userId: idFor('member'),
  reason: Joi.string()
    .valid(...reportReasons)
    .required(),
  details: textSchema(reportDetailsLimit).trim().allow('').default(''),
});
