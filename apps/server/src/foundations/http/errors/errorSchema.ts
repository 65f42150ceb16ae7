import Joi from 'joi';
import type { ApiErrorBody } from '@notebook/model';

export const errorSchema = Joi.object<ApiErrorBody>({
  code: Joi.string().required(),
  message: Joi.string().required(),
}).unknown();
