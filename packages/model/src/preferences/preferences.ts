import Joi from 'joi';
import { timestampSchema, type Timestamp } from '../calendar';
import { documentSchema, idSchema, type PersonalDocument } from '../documents/personalDocument';
import { noteThemeSchema, type NoteTheme } from '../notes';
import { psalmNumberingSchema, type PsalmNumbering } from '../scripture';
import { languageSchema, textSchema, type Language } from '../text';

export const preferencesId = 'me';
export const templateLimit = 500;

export interface Preferences extends PersonalDocument {
  /** Null follows the device. */
  locale: Language | null;
  /** Null lets each device pick: an app it has installed, else a web reader. */
  bibleAppId: string | null;
  /** Null is the chosen app's default for the language. */
  translationId: string | null;
  customUrlTemplate: string | null;
  canonSize: 66 | 73;
  /** For new notes, the picker, search and labels. Until it is chosen, `hebrew` holds. */
  psalmNumbering?: PsalmNumbering;
  noteThemeDefault: NoteTheme;
  /** What new notes start with. */
  defaultTemplateId?: string | null;
  /** `HH:mm` on the device's own clock, or null for no alert. */
  alertTime: string | null;
  /** The time to go back to when the alert is switched on again. */
  lastAlertTime?: string;
  communityRulesAcceptedAt: Timestamp | null;
}

const timeSchema = Joi.string().pattern(/^([01]\d|2[0-3]):[0-5]\d$/);

export const preferencesSchema = documentSchema<Preferences>({
  id: Joi.string().valid(preferencesId).required(),
  locale: languageSchema.allow(null).default(null),
  bibleAppId: idSchema.allow(null).default(null),
  translationId: idSchema.allow(null).default(null),
  customUrlTemplate: textSchema(templateLimit).allow(null).default(null),
  canonSize: Joi.number().valid(66, 73).default(66),
  psalmNumbering: psalmNumberingSchema,
  noteThemeDefault: noteThemeSchema,
  defaultTemplateId: idSchema.allow(null),
  alertTime: timeSchema.allow(null).default(null),
  lastAlertTime: timeSchema,
  communityRulesAcceptedAt: timestampSchema.allow(null).default(null),
});
