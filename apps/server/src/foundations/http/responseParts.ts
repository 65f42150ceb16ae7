import Joi from 'joi';

// Response schemas describe the API for OpenAPI. Tests hold real responses against them.

export const text = Joi.string().required();
export const textOrNull = text.allow(null);
export const flag = Joi.boolean().required();
export const count = Joi.number().integer().required();

export function listOf(item: Joi.Schema): Joi.ArraySchema {
  // A required item would mean that the list may not be empty.
  return Joi.array().items(item.optional()).required();
}

export function pageResponse(item: Joi.Schema): Joi.ObjectSchema {
  return Joi.object({ items: listOf(item), next: textOrNull });
}
