import { parse } from 'yaml';
import { importLimits } from '../../importLimits';

export type FrontMatter = Map<string, unknown>;

export interface MarkdownParts {
  /** Undefined when the file opens with something meant as front matter that is no YAML. */
  fields: FrontMatter | undefined;
  body: string;
}

const opening = /^\s*---[ \t]*\n/;
const closing = /(?<![^\n])(?:---|\.\.\.)[ \t]*(?:\n|$)/;
const keyLine = /^["']?[\p{L}_][^:\n]{0,60}:/mu;
const valueLine = /(?<![^\n])( *- +|[^\s:#][^:\n]*:[ \t]+)(\S[^\n]*)/g;

export function splitFrontMatter(text: string): MarkdownParts {
  const start = opening.exec(text)?.[0].length;
  const end = start && closing.exec(text.slice(start, start + importLimits.frontMatterCharacters));
  if (!start || !end) return { fields: new Map(), body: text };
  const yaml = text.slice(start, start + end.index);
  // Writing between two rules is not front matter.
  if (yaml.trim() && !keyLine.test(yaml)) return { fields: new Map(), body: text };

  const fields = readYaml(yaml);
  return { fields, body: fields ? text.slice(start + end.index + end[0].length) : text };
}

/** Every value in a field, however it is nested. */
export function textsOf(value: unknown): string[] {
  if (typeof value === 'string') return value.trim() ? [value] : [];
  if (value instanceof Map) {
    return [...value].map(([key, inner]) =>
      [key, inner].map((side) => textsOf(side).join(', ')).join(': '),
    );
  }
  return Array.isArray(value) ? value.flatMap(textsOf) : [];
}

function readYaml(yaml: string): FrontMatter | undefined {
  try {
    // In the failsafe schema every value is text: `title: 007` keeps its zeros and no date gets a zone.
    const options = { schema: 'failsafe', mapAsMap: true, uniqueKeys: false } as const;
    const fields = parse(asTyped(withQuotedPlaceholders(yaml)), {
      ...options,
      customTags: ['null'],
      logLevel: 'error',
    });
    if (fields !== null && !(fields instanceof Map)) return undefined;
    // Walking it once finds an alias that holds itself.
    textsOf(fields);
    return new Map([...(fields ?? [])].map(([key, value]) => [textsOf(key).join(', '), value]));
  } catch {
    return undefined;
  }
}

/** A template's `{{date}}` is a map within a map to YAML. */
function withQuotedPlaceholders(yaml: string): string {
  return yaml.replace(valueLine, (line, key: string, value: string) =>
    /^\[?\{\{/.test(value) ? key + JSON.stringify(value) : line,
  );
}

/** People type `tags: #faith` and `title: Romans 8: no condemnation`, which YAML drops or refuses. */
function asTyped(yaml: string): string {
  if (/: [|>][+-]? *\n/.test(yaml)) return yaml;
  return yaml.replace(/\n\t+/g, '\n  ').replace(valueLine, (line, key: string, value: string) => {
    const isPlain = !/^["'{]/.test(value) && !value.includes('"');
    const misread = /(?:^|[\s[,])#\S/.test(value) || /^[^[].*: |^\[\[|^[@`%]/.test(value);
    return isPlain && misread ? key + JSON.stringify(value) : line;
  });
}
