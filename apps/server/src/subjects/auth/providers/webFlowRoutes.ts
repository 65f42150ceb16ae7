import formBody from '@fastify/formbody';
import { appScheme, identityProviderSchema, providedNameSchema } from '@notebook/model';
import { providerReturnRoute } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../../foundations/Context';
import type { Api } from '../../../foundations/http';
import { nameAttempt } from './attemptQueries';

interface Answer {
  state: string;
  /** Missing when the user backed out. */
  code?: string;
  /** Apple's, on the first sign-in only: JSON that holds the name. */
  user?: string;
}

const answerSchema = Joi.object<Answer>({
  state: Joi.string()
    .pattern(/^(web|app)\.[\w-]{43}$/)
    .required(),
  code: Joi.string().max(2000),
  user: Joi.string().max(2000),
}).unknown();

const params = Joi.object({ provider: identityProviderSchema });

/**
 * Where a provider's page sends the browser. The code only passes through to the app: it is of no
 * use without the secret that the device kept.
 */
export async function webFlowRoutes(api: Api, { db, publicUrl }: Context): Promise<void> {
  await api.register(formBody);
  const config = { public: true };
  const summary = "Passes a provider's answer on to the app";

  async function returnUrl({ state, code, user }: Answer) {
    const [returnTo, nonce = ''] = state.split('.');
    if (user) await nameAttempt(db, nonce, nameIn(user));
    const base = returnTo === 'app' ? `${appScheme}:/` : publicUrl();
    const answer = new URLSearchParams({ nonce, ...(code && { code }) });
    // Every server returns to the same app, which must give the code to no other.
    if (returnTo === 'app') answer.set('via', publicUrl());
    return `${base}/${providerReturnRoute}?${answer}`;
  }

  api.get(
    '/auth/callback/:provider',
    { config, schema: { summary, params, querystring: answerSchema } },
    async ({ query }, reply) => reply.redirect(await returnUrl(query), 303),
  );

  api.post(
    '/auth/callback/:provider',
    { config, schema: { summary, params, body: answerSchema } },
    async ({ body }, reply) => reply.redirect(await returnUrl(body), 303),
  );
}

function nameIn(user: string): string {
  try {
    const { firstName, lastName } = JSON.parse(user).name;
    return providedNameSchema.validate([firstName, lastName].join(' ')).value;
  } catch {
    return '';
  }
}
