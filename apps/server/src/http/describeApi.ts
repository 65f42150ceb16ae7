import type Joi from 'joi';
import { errorSchema, type ApiRoute } from '../http';
import { version } from '../version';

interface JsonSchema {
  properties?: Record<string, unknown>;
  required?: string[];
}

/** OpenAPI 3.1, from the same joi schemas that check each request. */
export function openApiDocument(routes: ApiRoute[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    const path = route.url.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Bible Study Notebook', version },
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Refusal: { description: 'A refusal', content: asContent(errorSchema) } },
    },
  };
}

function operationOf({ url, schema = {}, public: isPublic }: ApiRoute): object {
  const body = (schema.wholeBody ?? schema.body) as Joi.Schema | undefined;
  const params = jsonSchemaOf(schema.params as Joi.Schema | undefined);
  const query = jsonSchemaOf(schema.querystring as Joi.Schema | undefined);
  return {
    summary: schema.summary,
    tags: [url.split('/')[2]],
    security: isPublic ? [] : undefined,
    parameters: [
      ...Array.from(url.matchAll(/:(\w+)/g), ([, name]) => ({
        name,
        in: 'path',
        required: true,
        schema: params.properties?.[name!] ?? { type: 'string' },
      })),
      ...Object.entries(query.properties ?? {}).map(([name, schema]) => ({
        name,
        in: 'query',
        required: query.required?.includes(name) ?? false,
        schema,
      })),
    ],
    requestBody: body && { required: true, content: asContent(body) },
    responses: {
      '2XX': { description: 'Done', content: schema.reply && asContent(schema.reply) },
      default: { $ref: '#/components/responses/Refusal' },
    },
  };
}

function asContent(schema: Joi.Schema): object {
  return { 'application/json': { schema: jsonSchemaOf(schema) } };
}

function jsonSchemaOf(schema?: Joi.Schema): JsonSchema {
  const exported = schema?.['~standard'].jsonSchema.input({ target: 'draft-2020-12' }) ?? {};
  // joi exports a default that is taken from another field as its own reference object.
  const withoutReferences = (key: string, value: { display?: string } | null) =>
    key === 'default' && value?.display ? undefined : value;
  return JSON.parse(JSON.stringify(exported, withoutReferences));
}
