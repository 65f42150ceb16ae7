import type { Compilable, CompiledQuery } from 'kysely';
import type { Db, Transaction } from './Tables';

type Reader = (args: unknown) => unknown;

interface Template<Row> {
  query: CompiledQuery<Row>;
  readers: Reader[];
}

/** The longest list for which a query is kept compiled. `preparedSlices` splits longer ones. */
const longestPreparedList = 50;

/**
 * For queries that run on every request, where building the SQL costs more than running it.
 * `build` is called once per database and list length, with stand-ins for its arguments, so it
 * may pass their values on to the query but never look at them.
 */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const templatesByDatabase = new WeakMap<object, Map<string, Template<Row>>>();
  return async (db, ...args) => {
    const executor = db.getExecutor();
    const lengths = args.map((arg) => (Array.isArray(arg) ? arg.length : 0));
    if (Math.max(...lengths) > longestPreparedList) {
      return (await db.executeQuery(build(db, ...args))).rows;
    }
    let templates = templatesByDatabase.get(executor.adapter);
    if (!templates) templatesByDatabase.set(executor.adapter, (templates = new Map()));
    const shape = lengths.join();
    let template = templates.get(shape);
    if (!template) templates.set(shape, (template = compile(db, build, args)));
    const parameters = template.readers.map((read) => read(args));
    const runner = 'directConnection' in db ? (db as Transaction).directConnection : executor;
    const { sql, query, queryId } = template.query;
    return (await runner.executeQuery<Row>({ sql, query, queryId, parameters })).rows;
  };
}

function compile<Args extends unknown[], Row>(
  db: Db,
  build: (db: Db, ...args: Args) => Compilable<Row>,
  args: Args,
): Template<Row> {
  const readersByStandIn = new Map<unknown, Reader>();
  const standInFor = (value: unknown, read: Reader): unknown => {
    if (typeof value !== 'object' || value === null) {
      // No real value holds NUL.
      const standIn = `\0${readersByStandIn.size}`;
      readersByStandIn.set(standIn, read);
      return standIn;
    }
    const part = (inner: unknown, key: string | number) =>
      standInFor(inner, (args) => (read(args) as Record<string, unknown>)[key]);
    return Array.isArray(value)
      ? value.map(part)
      : Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, part(inner, key)]));
  };
  const query = build(db, ...(standInFor(args, (args) => args) as Args)).compile();
  const readers = query.parameters.map((value) => readersByStandIn.get(value) ?? (() => value));
  return { query, readers };
}

export function* preparedSlices<T>(list: T[]): Generator<T[]> {
  for (let start = 0; start < list.length; start += longestPreparedList) {
    yield list.slice(start, start + longestPreparedList);
  }
}
