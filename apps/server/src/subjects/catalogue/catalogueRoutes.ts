import { bundledPlans, idSchema, referenceSchema, themeSchema } from '@notebook/model';
import Joi from 'joi';
import type { Context } from '../../foundations/Context';
import { notFound, pageOf, pageQuerySchema, readPosition, type Api } from '../../foundations/http';
import { count, listOf, pageResponse, text } from '../../foundations/http/responseParts';
import { PublishedThemes } from './PublishedThemes';

const params = Joi.object<{ id: string }>({ id: idSchema.required() });
const querystring = pageQuerySchema(100).unknown();
const config = { public: true };

const localized = Joi.object({ en: text, pt: text, es: text }).required();

const partResponse = referenceSchema.keys({ turn: count.optional() } as Joi.SchemaMap);

const planResponse = Joi.object({
  id: text,
  title: localized,
  description: localized,
  credit: localized.optional(),
  repeats: Joi.boolean(),
  days: listOf(Joi.object({ day: count, chapters: listOf(partResponse) })),
});

export function catalogueRoutes(api: Api, context: Context): void {
  const themes = new PublishedThemes(context);
  readOnlyRoutes(api, 'themes', themeSchema, () => themes.all());
  readOnlyRoutes(api, 'plans', planResponse, async () => bundledPlans);
}

function readOnlyRoutes(
  api: Api,
  name: string,
  reply: Joi.Schema,
  readAll: () => Promise<readonly { id: string }[]>,
) {
  api.get(
    `/${name}`,
    {
      config,
      schema: { summary: `List the published ${name}`, querystring, reply: pageResponse(reply) },
    },
    async ({ query: { after, limit } }) => {
      const [lastId] = after ? readPosition<[string]>(after, idSchema) : [''];
      const rest = (await readAll()).filter(({ id }) => id > lastId);
      rest.sort((a, b) => (a.id < b.id ? -1 : 1));
      return pageOf(rest, limit, ({ id }) => [id]);
    },
  );

  api.get(
    `/${name}/:id`,
    { config, schema: { summary: `Read one of the published ${name}`, params, reply } },
    async ({ params }) => {
      const found = (await readAll()).find(({ id }) => id === params.id);
      if (!found) throw notFound();
      return found;
    },
  );
}
