// Ways to spoil a request that would have worked. Each is a function from a request to a request.
import fc from 'fast-check';

const NUL = '\u0000';
const LONE_SURROGATE = '\ud83d';
const INHERITED_KEYS = ['__proto__', 'constructor', 'prototype', 'toString', 'hasOwnProperty', 'length'];
const HUGE_NUMBERS = [0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53 - 1, 2 ** 63, 1e308];
const DAYS = [
  ...['2027-02-29', '2027-13-01', '2027-04-31', '0000-01-01', '9999-12-31', '+275760-09-13'],
  // These exist.
  ...['2000-01-01', '2199-12-31', '2028-02-29', '2027-03-28'],
];
const TIMES = ['T00:00:00Z', 'T24:00:00Z', 'T23:59:60Z', 'T23:59:59.999-23:59', 'T00:00:00+23:59', 'T02:30'];
const TEXTS = [
  ...['', ' ', NUL, `ab${NUL}cd`, LONE_SURROGATE, `ab${LONE_SURROGATE}@example.com`, '\u0301\u0301\u0301'],
  ...['%_!\\\'"', '%{name}', '$&', 'null', 'NaN', '1e999', '9'.repeat(60), 'ß'.repeat(100), 'x'.repeat(5000)],
  ...INHERITED_KEYS,
];

const among = (values) => fc.constantFrom(...values);
const text = fc.oneof(among(TEXTS), fc.string({ unit: 'binary' }));
const day = among(DAYS);
const instant = fc.tuple(day, among(TIMES)).map((parts) => parts.join(''));
const inheritedKey = fc
  .tuple(among(INHERITED_KEYS), fc.jsonValue({ maxDepth: 1 }))
  .map((pair) => Object.fromEntries([pair]));
const anything = fc.oneof(
  among([undefined, null, true, [], {}, [null], [[]]]),
  among(HUGE_NUMBERS),
  text,
  day,
  inheritedKey,
  fc.jsonValue({ maxDepth: 2 }),
);

const cursor = fc
  .oneof(fc.array(text, { minLength: 1, maxLength: 4 }), anything)
  .map((position) => Buffer.from(JSON.stringify(position) ?? '').toString('base64url'));

/** Values that have the schema's type, so that many get past validation and reach the database. */
function nearMiss(schema, ids) {
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((choice) => nearMiss(choice, ids)));
  if (schema.enum) return among(schema.enum);
  if (schema.format === 'binary') return fc.uint8Array({ maxLength: 300 });
  if (schema.format === 'date') return day;
  if (schema.format === 'date-time') return instant;
  if (schema.pattern?.includes('{8}')) return among(ids);
  if (schema.type === 'array') return fc.array(nearMiss(schema.items, ids), { maxLength: 3 });
  if (schema.type === 'object') {
    const fields = Object.entries(schema.properties ?? { pl: schema.additionalProperties });
    const model = Object.fromEntries(fields.map(([name, field]) => [name, nearMiss(field, ids)]));
    return fc.record(model, { requiredKeys: schema.required ?? [] });
  }
  if (schema.type === 'boolean') return fc.boolean();
  if (!['integer', 'number'].includes(schema.type)) return text;
  return among([schema.minimum ?? 0, schema.maximum ?? 1, ...HUGE_NUMBERS]);
}

/** Each place in a schema, as `[path, schema]`, down to the fields of a list's first element. */
function placesIn(schema, path) {
  const inner = Object.entries(schema.properties ?? (schema.items ? { 0: schema.items } : {}));
  return [[path, schema], ...inner.flatMap(([key, field]) => placesIn(field, [...path, key]))];
}

function withValue(target, [key, ...rest], value) {
  if (key === undefined) return value;
  const inner = withValue(target?.[key], rest, value);
  return key === '0' ? [inner] : { ...target, [key]: inner };
}

const setting = (path, values) => values.map((value) => (request) => withValue(request, path, value));

const CONTENT_TYPES = [
  ...['', 'text/plain', 'application/xml', 'application/x-www-form-urlencoded', 'application/json'],
  ...['application/json; charset=utf-16', 'multipart/form-data', 'multipart/form-data; boundary=x', ';;'],
];

const brokenBytes = fc.oneof(
  fc.nat().map((cut) => (bytes) => bytes.subarray(0, cut % bytes.length)),
  fc.tuple(fc.nat(), fc.nat(255)).map(
    ([at, byte]) =>
      (bytes) =>
        bytes.with(at % bytes.length, byte),
  ),
  fc.constant(() => Buffer.from('['.repeat(9000) + ']'.repeat(9000))),
);

/** One arbitrary for each way in which this operation of the OpenAPI document can be spoiled. */
export function spoilersOf({ parameters = [], requestBody }, ids) {
  const [content] = Object.values(requestBody?.content ?? {});
  const places = [
    ...parameters.map(({ in: part, name, schema }) => [part === 'path' ? [name] : ['query', name], schema]),
    ...(content ? placesIn(content.schema, ['body']) : []),
  ];
  const spoilers = places.flatMap(([path, schema]) => [
    setting(path, path.at(-1) === 'after' ? cursor : nearMiss(schema, ids)),
    setting(path, anything),
  ]);
  const queryKeys = parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name);
  spoilers.push(setting(['repeatedKey'], among([...queryKeys, ...INHERITED_KEYS])));
  if (!content) return spoilers;
  return [
    ...spoilers,
    among(INHERITED_KEYS).chain((key) => setting(['body', key], anything)),
    // A field of the body, sent in the address instead.
    among(Object.keys(content.schema.properties)).chain((key) =>
      among(TEXTS).map(
        (value) => (request) => withValue(withValue(request, ['body', key]), ['query', key], value),
      ),
    ),
    setting(['contentType'], among(CONTENT_TYPES)),
    setting(['mangle'], brokenBytes),
  ];
}
