import type Joi from 'joi';

/** True only for a value that joi would accept and leave as it is. False says nothing. */
export type CleanCheck = (value: unknown) => boolean;

type Described = Joi.Description;
type Fields = Record<string, unknown>;

interface Flags {
  presence?: Joi.PresenceMode;
  default?: unknown;
  empty?: Described;
  only?: boolean;
  unknown?: boolean;
}

interface Rule {
  name: string;
  args?: { limit?: unknown; regex?: string; method?: (value: unknown) => unknown };
}

const knownParts = ['type', 'flags', 'allow', 'rules', 'keys', 'items'];
const knownFlags = ['presence', 'default', 'empty', 'only', 'unknown'];
const leftToJoi: CleanCheck = () => false;

const flagsOf = (schema: Described): Flags => schema.flags ?? {};
const hasOnly = (object: object, known: string[]) =>
  Object.keys(object).every((key) => known.includes(key));

/** From what `describe()` says of a schema. Any part of it that is not known here is left to joi. */
export function cleanCheck(schema: Described): CleanCheck {
  const flags = flagsOf(schema);
  const isKnown = hasOnly(schema, knownParts) && hasOnly(flags, knownFlags);
  const empty = flags.empty ? literalsOf(flags.empty) : [];
  if (!isKnown || !empty || flags.presence === 'forbidden') return leftToJoi;
  const mayBeAbsent = flags.presence !== 'required' && !('default' in flags);
  const allowed: unknown[] = schema.allow ?? [];
  const rules: Rule[] = schema.rules ?? [];
  const checks = [typeCheck(schema, rules), ...rules.map((rule) => ruleCheck(schema, rule))];
  return (value) => {
    if (value === undefined) return mayBeAbsent;
    if (empty.includes(value)) return false;
    return allowed.includes(value) || (!flags.only && checks.every((check) => check(value)));
  };
}

/** The values of `empty(null)` or `empty('')`. */
function literalsOf({ type, flags, allow = [] }: Described): unknown[] | undefined {
  const values = allow.filter((value: Fields | null) => !value?.override);
  const isLiteral = (value: unknown) => value === null || value === '';
  return type === 'any' && (flags as Flags)?.only && values.every(isLiteral) ? values : undefined;
}

function typeCheck(schema: Described, rules: Rule[]): CleanCheck {
  switch (schema.type) {
    case 'any':
      return () => true;
    case 'boolean':
      return (value) => typeof value === 'boolean';
    case 'number':
      return (value) => Number.isSafeInteger(value) && !Object.is(value, -0);
    case 'string': {
      const mayBeEmpty = rules.some(({ name, args }) => name === 'min' && args?.limit === 0);
      return (value) => typeof value === 'string' && (mayBeEmpty || value !== '');
    }
    case 'array':
      return arrayCheck(schema.items ?? [{ type: 'any' }]);
    case 'object':
      return objectCheck(schema);
    default:
      return leftToJoi;
  }
}

function arrayCheck([item, ...others]: Described[]): CleanCheck {
  if (!item || others.length > 0 || flagsOf(item).presence) return leftToJoi;
  const check = cleanCheck(item);
  return (value) => Array.isArray(value) && !value.includes(undefined) && value.every(check);
}

function objectCheck(schema: Described): CleanCheck {
  const names = Object.keys(schema.keys ?? {});
  const checks = names.map((name) => cleanCheck(schema.keys[name]));
  const takesOthers = flagsOf(schema).unknown ?? !schema.keys;
  return (value) =>
    isFields(value) &&
    names.every((name, at) => checks[at]!(value[name])) &&
    (takesOthers || hasOnly(value, names));
}

function isFields(value: unknown): value is Fields {
  return value !== null && Object.getPrototypeOf(value) === Object.prototype;
}

function ruleCheck({ type }: Described, { name, args = {} }: Rule): CleanCheck {
  const { limit, regex, method } = args;
  if (!hasOnly(args, ['limit', 'regex', 'method'])) return leftToJoi;
  if (name === 'integer') return Number.isInteger;
  if (name === 'custom' && method) return customCheck(method);
  if (name === 'pattern' && regex) {
    const end = regex.lastIndexOf('/');
    const pattern = new RegExp(regex.slice(1, end), regex.slice(end + 1));
    return (value) => pattern.test(value as string);
  }
  if (typeof limit !== 'number' || type === 'object') return leftToJoi;
  const sizeOf = (value: unknown) => (typeof value === 'number' ? value : (value as []).length);
  if (name === 'min') return (value) => sizeOf(value) >= limit;
  return name === 'max' ? (value) => sizeOf(value) <= limit : leftToJoi;
}

function customCheck(method: (value: unknown) => unknown): CleanCheck {
  return (value) => {
    try {
      if (!isFields(value)) return typeof value !== 'object' && method(value) === value;
      const [result, names] = [method({ ...value }) as Fields, Object.keys(value)];
      const hasSameCount = Object.keys(result).length === names.length;
      return hasSameCount && names.every((name) => result[name] === value[name]);
    } catch {
      // It refuses the value, or asks for joi's helpers.
      return false;
    }
  };
}
