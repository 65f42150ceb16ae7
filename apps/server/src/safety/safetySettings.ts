import type Joi from 'joi';

export type SafetySettings = object;

export const safetySettings: Joi.SchemaMap<SafetySettings> = {};
