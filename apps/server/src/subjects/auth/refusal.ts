import { accountRefusals, type AccountRefusal } from '@notebook/model';
import { isUniqueViolation } from '../../foundations/db';
import { ApiError } from '../../foundations/http';

export function refusal(code: AccountRefusal): ApiError {
  const { status, message } = accountRefusals[code];
  return new ApiError(status, code, message);
}

/** For `catch`. The database's constraint decides, since a check made earlier can be overtaken. */
export function refuseDuplicateAs(code: AccountRefusal): (error: unknown) => never {
  return (error) => {
    throw isUniqueViolation(error) ? refusal(code) : error;
  };
}
