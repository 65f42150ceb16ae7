import type Joi from 'joi';

export type AccountSettings = object;

export const accountSettings: Joi.SchemaMap<AccountSettings> = {};
