import { signUpPolicies, type SignUpPolicy } from '@notebook/model';
import Joi from 'joi';

export interface SafetySettings {
  SIGN_UP: SignUpPolicy;
  OPERATOR_CONTACT?: string;
  OPERATOR_EMAIL?: string;
  BLOCKED_WORDS?: string;
}

export const safetySettings: Joi.SchemaMap<SafetySettings> = {
  SIGN_UP: Joi.string()
    .valid(...signUpPolicies)
    .default('open')
    .description('Who may make an account: open, invited or closed'),
  OPERATOR_CONTACT: Joi.string()
    .max(200)
    .description('How people reach you about abuse or privacy, such as an email address'),
  OPERATOR_EMAIL: Joi.string()
    .email({ tlds: false })
    .description('Where reports are mailed; the address in OPERATOR_CONTACT by default'),
  BLOCKED_WORDS: Joi.string().description(
    'Words and phrases that no post or reply may hold, comma-separated',
  ),
};
