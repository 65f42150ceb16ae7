import Joi from 'joi';

export interface SafetySettings {
  OPERATOR_CONTACT?: string;
}

export const safetySettings: Joi.SchemaMap<SafetySettings> = {
  OPERATOR_CONTACT: Joi.string()
    .max(200)
    .description('How people reach you about abuse or privacy, such as an email address'),
};
