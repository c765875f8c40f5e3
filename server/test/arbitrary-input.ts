import fc from 'fast-check';

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  "'; --",
  '%_\\',
  '<script>',
  '\uD800',
  '🍅'.repeat(40),
  'x'.repeat(5000),
  '__proto__',
  '-1',
  'NaN',
  '1e400',
  '0000-00-00',
  '0001-01-01T00:00:00Z',
  '9999-12-31',
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, -1e308];

export const anyValue = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.jsonValue({ maxDepth: 2 }),
);

const cursors = fc
  .array(fc.oneof(anyValue, fc.uuid()), { maxLength: 4 })
  .map((parts) => Buffer.from(JSON.stringify(parts)).toString('base64url'));
const moments = fc
  .integer({ min: -2, max: 72 })
  .map((hours) => new Date(Date.now() + hours * 3_600_000).toISOString());

function text(schema, name, idsFor) {
  const { format, pattern, minLength = 0, maxLength = 60 } = schema;
  if (format === 'uuid') return fc.constantFrom(...idsFor(name));
  if (format === 'date-time') return moments;
  if (format === 'date') return moments.map((moment) => moment.slice(0, 10));
  if (format === 'email') return fc.emailAddress();
  if (name === 'cursor') return cursors;
  if (name === 'zip') return fc.constantFrom('53703', '99723', '96799', '00000');
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({ minLength, maxLength, unit: 'grapheme' }),
    fc.constantFrom('tomatoes', 'mark the kale sold out', ...AWKWARD_TEXT),
  );
}

/** Values that fit a JSON schema, with about one part in twenty that does not. `idsFor` gives real ids for a field. */
export function valueFor(schema, name, idsFor) {
  const fitting = () => {
    const { type, minimum = -1e9, exclusiveMinimum = minimum, maximum = 1e9 } = schema;
    const choices = schema.anyOf ?? schema.oneOf;
    if (choices) return fc.oneof(...choices.map((choice) => valueFor(choice, name, idsFor)));
    if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (type === 'string') return text(schema, name, idsFor);
    if (type === 'boolean') return fc.boolean();
    if (type === 'integer')
      return fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: exclusiveMinimum, max: maximum }));
    if (type === 'number') return fc.double({ min: exclusiveMinimum, max: maximum, noNaN: true });
    if (type === 'array')
      return fc.array(valueFor(schema.items, name, idsFor), {
        minLength: schema.minItems,
        maxLength: Math.min(3, schema.maxItems ?? 3),
      });
    if (type !== 'object') return fc.constant(null);
    const fields = Object.entries(schema.properties ?? {}).map(([field, part]) => [
      field,
      valueFor(part, field, idsFor),
    ]);
    return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
  };
  return fc.oneof({ weight: 19, arbitrary: fitting() }, { weight: 1, arbitrary: anyValue });
}
