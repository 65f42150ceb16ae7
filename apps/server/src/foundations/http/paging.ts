import { storageProblem, type Page } from '@notebook/model';
import Joi from 'joi';
import { invalidRequest } from './errors/ApiError';

export interface PageQuery {
  after?: string;
  limit: number;
}

const largestPage = 1000;

export function pageQuerySchema(defaultLimit: number): Joi.ObjectSchema<PageQuery> {
  return Joi.object<PageQuery>({
    after: Joi.string().max(400).empty(''),
    limit: Joi.number()
      .integer()
      .min(1)
      .default(defaultLimit)
      .custom((limit: number) => Math.min(limit, largestPage)),
  });
}

/** `rows` is what a query for `limit + 1` returned. `positionOf` gives a row's sort values. */
export function pageOf<Row>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => (string | number)[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const next = last && Buffer.from(JSON.stringify(positionOf(last))).toString('base64url');
  return { items, next: next ?? null };
}

/** The sort values inside a page's `next`, checked against one schema each. */
export function readPosition<Position extends unknown[]>(
  after: string,
  ...parts: Joi.Schema[]
): Position {
  try {
    const position = JSON.parse(Buffer.from(after, 'base64url').toString());
    const schema = Joi.array().ordered(...parts.map((part) => part.required()));
    if (!storageProblem(position)) return Joi.attempt(position, schema) as Position;
  } catch {
    // Refused below.
  }
  throw invalidRequest('"after" is not the "next" of an earlier page');
}
