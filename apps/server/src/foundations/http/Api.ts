import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifySchema,
  FastifyTypeProvider,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type Joi from 'joi';

export interface Session {
  userId: string;
  tokenHash: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    session: Session;
  }

  interface FastifyContextConfig {
    public?: boolean;
    /** The handler checks the body's text and nesting itself. */
    screensOwnBody?: boolean;
    /** What a streamed reply counts for, among the bytes that its account has under way. */
    holdsBytes?: number;
  }

  interface FastifySchema {
    /** For OpenAPI only: the body with the parts that the handler checks itself. */
    wholeBody?: Joi.Schema;
    /** For OpenAPI only. */
    reply?: Joi.Schema;
    /** For OpenAPI only: the media types of a body and a reply that are files. */
    bodyType?: string;
    replyType?: string;
  }
}

/** Gives a handler's `body`, `params` and `query` the types of the route's joi schemas. */
interface JoiTypes extends FastifyTypeProvider {
  validator: this['schema'] extends Joi.ObjectSchema<infer T> ? T : unknown;
}

export interface ApiRoute {
  method: string;
  /** As in `/api/groups/:id/feed`. */
  url: string;
  public: boolean;
  schema?: FastifySchema;
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  JoiTypes
>;
