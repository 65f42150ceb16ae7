import Joi from 'joi';
import { timestampOf, timestampSchema, type Timestamp } from '../calendar';

export interface PersonalDocument {
  id: string;
  /** Set by the device that made the change. */
  updatedAt: Timestamp;
}

export const idSchema = Joi.string().pattern(/^[\w-][\w.:-]{0,99}$/);

export function documentSchema<T extends PersonalDocument>(
  fields: Joi.PartialSchemaMap<T>,
): Joi.ObjectSchema<T> {
  return (
    Joi.object({
      id: idSchema.required(),
      updatedAt: timestampSchema.default(() => timestampOf(Date.now())),
      // The owner always comes from the session.
      ownerId: Joi.any().strip(),
      userId: Joi.any().strip(),
      ...fields,
    })
      // An older app must not strip a newer one's data.
      .unknown()
  );
}
