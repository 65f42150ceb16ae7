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
      ...fields,
    })
      // An older app must not strip a newer one's data.
      .unknown()
      .custom(withoutOwner)
  );
}

// The owner always comes from the session. joi's `strip` would slow every list in the document.
function withoutOwner(copy: { ownerId?: unknown; userId?: unknown }): object {
  if ('ownerId' in copy) delete copy.ownerId;
  if ('userId' in copy) delete copy.userId;
  return copy;
}
