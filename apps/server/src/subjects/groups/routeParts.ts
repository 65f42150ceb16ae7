import { idSchema } from '@notebook/model';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';

/** A schema for an object of ids, such as a route's parameters. */
export function idsNamed<Name extends string>(
  ...names: Name[]
): Joi.ObjectSchema<Record<Name, string>> {
  return Joi.object(Object.fromEntries(names.map((name) => [name, idSchema.required()])));
}

/** A command answers 204. */
export async function done(reply: FastifyReply, command: Promise<unknown>): Promise<FastifyReply> {
  await command;
  return reply.code(204).send();
}
