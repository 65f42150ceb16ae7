import { noteSchema } from '@notebook/model';
import fc from 'fast-check';
import Joi from 'joi';
import { expect, onTestFinished, test, vi } from 'vitest';
import { validate } from './validate';

const reference = { bookCode: 'ROM', chapter: 7, verseStart: 14, verseEnd: 4, chapterEnd: 8 };
const note = Joi.attempt(
  { id: 'a', title: 'Grace', body: 'Peace 🙂', tagIds: ['t'], references: [reference] },
  noteSchema,
);
const oddValues = [
  ...[
    undefined,
    null,
    true,
    'true',
    0,
    -0,
    -1,
    1,
    1.5,
    999,
    2 ** 60,
    '1',
    '',
    ' a ',
    'a',
    'A',
    'pt',
  ],
  ...[
    'a\0',
    '\ud83d',
    'é',
    'a'.repeat(201),
    '2024-02-29',
    '2023-02-29',
    '2024-05-02T10:00:00+02:00',
  ],
  ...[[], [''], ['a'], ['a', 'a'], [null], [undefined], [1], Array(201).fill('a'), {}, { a: 1 }],
  reference,
];

function expectAsJoi(schema, value) {
  const outcome = ({ value, error }) => (error ? { refused: error.message } : { value });
  const expected = outcome(schema.validate(structuredClone(value)));
  expect(outcome(validate(schema, structuredClone(value)))).toStrictEqual(expected);
}

test('a note as the app sends it is not even copied', () => {
  expect(validate(noteSchema, note).value).toBe(note);
});

test('a note with any field changed is refused or mended as joi does it', () => {
  // A missing `updatedAt` becomes the present.
  const now = vi.spyOn(Date, 'now').mockReturnValue(1e12);
  onTestFinished(() => now.mockRestore());
  const fields = [...Object.keys(noteSchema.describe().keys), 'ownerId', 'fromNewerApp'];
  for (const value of oddValues) {
    for (const field of fields) expectAsJoi(noteSchema, { ...note, [field]: value });
    for (const field of [...Object.keys(reference), 'other']) {
      expectAsJoi(noteSchema, { ...note, references: [{ ...reference, [field]: value }] });
    }
  }
});

test('so is any value, by any schema', () => {
  const types = [Joi.any(), Joi.string(), Joi.number(), Joi.boolean(), Joi.array(), Joi.object()];
  const steps = [
    ...['required', 'forbidden', 'strip', 'trim', 'lowercase', 'integer', 'unique', 'unknown'].map(
      (name) => (schema) => schema[name](),
    ),
    (schema) => schema.min(0),
    (schema) => schema.min(2),
    (schema) => schema.max(1),
    (schema) => schema.max(1, 'utf8'),
    (schema) => schema.allow(null, ''),
    (schema) => schema.valid('a', 1),
    (schema) => schema.invalid('a'),
    (schema) => schema.empty(''),
    (schema) => schema.empty(Joi.number()),
    (schema) => schema.default(null),
    (schema) => schema.failover(''),
    (schema) => schema.pattern(/^a$/i),
    (schema) => schema.pattern(/a/, { invert: true }),
    (schema) => schema.custom((value, helpers) => (value ? value : helpers.error('any.invalid'))),
    (schema) => schema.keys({}),
    (schema) => Joi.array().items(schema),
    (schema) => Joi.object({ a: schema }),
  ];
  const withStep = (schema, step) => {
    try {
      return step(schema);
    } catch {
      return schema;
    }
  };
  const someSteps = fc.array(fc.constantFrom(...steps), { maxLength: 5 });
  fc.assert(
    fc.property(fc.nat(types.length - 1), someSteps, (type, taken) => {
      const schema = taken.reduce(withStep, types[type]);
      for (const value of oddValues) expectAsJoi(schema, value);
    }),
    { seed: 24, numRuns: 200 },
  );
});
