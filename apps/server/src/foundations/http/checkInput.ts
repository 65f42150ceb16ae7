import { storageProblem } from '@notebook/model';
import type { FastifyInstance } from 'fastify';
import type Joi from 'joi';
import { validate } from '../validation/validate';
import { invalidRequest } from './errors/ApiError';
import { parseJsonBodies } from './parseJsonBodies';

/** No handler sees input that its joi schemas refuse or that a database would. */
export function checkInput(api: FastifyInstance): void {
  parseJsonBodies(api);

  api.setValidatorCompiler<Joi.Schema>(({ schema, httpPart }) => {
    // Proxies and caches add parameters of their own.
    const checker = httpPart === 'querystring' ? schema.prefs({ stripUnknown: true }) : schema;
    return (input) => {
      const result = validate(checker, input);
      if (!result.error || input !== null) return result;
      const fields = schema.$_terms.keys?.map(({ key }: { key: string }) => key).join(', ') ?? '';
      return { error: invalidRequest(`This request needs a JSON body: { ${fields} }`) };
    };
  });

  api.addHook('preHandler', (request, _reply, done) => {
    const body = request.routeOptions.config.screensOwnBody ? null : request.body;
    const problem =
      storageProblem(request.params) ?? storageProblem(request.query) ?? storageProblem(body);
    done(problem ? invalidRequest(`The request ${problem}`) : undefined);
  });
}
