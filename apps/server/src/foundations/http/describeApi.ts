import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type Joi from 'joi';
import { version } from '../version';
import { errorSchema } from './errors/errorSchema';

/** Serves OpenAPI 3.1 for the routes mounted after this, from the joi schemas that check them. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bible Study Notebook', version },
      security: [{ session: [] }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, schema = {}, route }) => ({
      url,
      schema: operationOf(url, schema, route.config?.public),
    }),
  });
  api.get(
    '/openapi.json',
    { config: { public: true }, schema: { summary: 'This API as OpenAPI' } },
    async () => api.swagger(),
  );
}

function operationOf(url: string, schema: FastifySchema, isPublic = false): FastifySchema {
  const { bodyType, replyType } = schema;
  const file = { type: 'string', format: 'binary' };
  const reply = replyType
    ? { content: { [replyType]: { schema: file } } }
    : jsonSchemaOf(schema.reply);
  return {
    hide: url.endsWith('*'),
    summary: schema.summary,
    tags: [url.split('/')[2]!],
    security: isPublic ? [] : undefined,
    params: jsonSchemaOf(schema.params),
    querystring: jsonSchemaOf(schema.querystring),
    consumes: bodyType ? [bodyType] : undefined,
    body: bodyType ? file : jsonSchemaOf(schema.wholeBody ?? schema.body),
    response: {
      '2XX': { description: 'Done', ...(reply ?? { type: 'null' }) },
      default: { description: 'A refusal', ...jsonSchemaOf(errorSchema) },
    },
  };
}

function jsonSchemaOf(schema: unknown): object | undefined {
  if (!schema) return undefined;
  const exported = (schema as Joi.Schema)['~standard'].jsonSchema.input({
    target: 'draft-2020-12',
  });
  // joi exports a default that is taken from another field as its own reference object.
  const withoutReferences = (key: string, value: { display?: string } | null) =>
    key === 'default' && value?.display ? undefined : value;
  return JSON.parse(JSON.stringify(exported, withoutReferences));
}
