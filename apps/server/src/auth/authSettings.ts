import type Joi from 'joi';

export type AuthSettings = object;

export const authSettings: Joi.SchemaMap<AuthSettings> = {};
