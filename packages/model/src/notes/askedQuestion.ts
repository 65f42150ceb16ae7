import Joi from 'joi';
import { textSchema } from '../text';

export const questionLimits = { perPost: 50, text: 500, under: 120 } as const;

/**
 * A question as it stood when someone answered it. An answer carries this in place of a number
 * or an id, so no edit of the note, by any app or in any order, can point it elsewhere.
 */
export interface AskedQuestion {
  text: string;
  /** The line that it stood under, which tells apart two questions with the same words. */
  under: string;
  /** How like it the closest other question was, from 0 to 100. A rewording must be closer. */
  rival: number;
}

export const askedQuestionSchema = Joi.object<AskedQuestion>({
  text: textSchema(questionLimits.text).required(),
  under: textSchema(questionLimits.under).allow('').default(''),
  rival: Joi.number().integer().min(0).max(100).default(100),
});
