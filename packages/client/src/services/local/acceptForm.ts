import { checkForm } from '@notebook/model';
import { RefusedError } from '../../ports';

export function acceptForm<T>(schema: Parameters<typeof checkForm<T>>[0], input: T): T {
  const form = checkForm(schema, input);
  if ('value' in form) return form.value;
  throw new RefusedError(400, { code: 'invalid-request', message: JSON.stringify(form.problems) });
}
