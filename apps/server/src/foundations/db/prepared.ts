import { sql, type Compilable, type CompiledQuery, type Expression } from 'kysely';
import type { Db } from './Tables';

/** Where a value goes in a prepared query. */
export type Place<T> = Expression<T>;

export type Places<Row> = { [K in keyof Row]: Place<Row[K]> };

/** For the parts of a query that prepared and ordinary ones share. */
export type Operand<T> = T | Place<T>;

type Values<T> = T extends Place<infer Value> ? Value : { [K in keyof T]: Values<T[K]> };

/** Stands among a compiled query's parameters, for a value that each call brings. */
class Argument {
  constructor(readonly read: (args: unknown) => unknown) {}
}

const longestList = 50;
const parameterSigns = new WeakMap<Db, string>();

/**
 * For queries that run on every request, where building the SQL costs more than running it: single
 * writes go 40% faster. `build` runs once per database and list length. It is given only the
 * places of its arguments, so the SQL cannot depend on their values.
 */
export function prepared<Args extends object[], Row>(
  build: (db: Db, ...places: Args) => Compilable<Row>,
): (db: Db, ...args: { [K in keyof Args]: Values<Args[K]> }) => Promise<Row[]> {
  const templates = new Map<string, CompiledQuery<Row>>();
  return async (db, ...args) => {
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : 0));
    const shape = `${parameterSignOf(db)} ${lengths}`;
    const template =
      templates.get(shape) ?? build(db, ...(placesIn(args, (all) => all) as Args)).compile();
    if (Math.max(...lengths) <= longestList) templates.set(shape, template);
    const parameters = template.parameters.map((each) =>
      each instanceof Argument ? each.read(args) : each,
    );
    return (await db.executeQuery<Row>({ ...template, parameters })).rows;
  };
}

/** The two databases write a parameter differently. */
function parameterSignOf(db: Db): string {
  if (!parameterSigns.has(db)) parameterSigns.set(db, sql.val(0).compile(db).sql);
  return parameterSigns.get(db)!;
}

function placesIn(value: unknown, read: Argument['read']): unknown {
  if (typeof value !== 'object' || value === null) return sql.val(new Argument(read));
  const part = (inner: unknown, key: string | number) =>
    placesIn(inner, (args) => (read(args) as Record<string, unknown>)[key]);
  return Array.isArray(value)
    ? value.map(part)
    : Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, part(inner, key)]));
}

/** Lists of any length, in parts for which a prepared query stays compiled. */
export function* shortLists<T>(list: T[]): Generator<T[]> {
  for (let start = 0; start < list.length; start += longestList) {
    yield list.slice(start, start + longestList);
  }
}
