import fc from 'fast-check';

// Ways to spoil one part of a valid request. Each is `{part, key, value}`, and `spoil` applies it.

/** JSON as it goes on the wire, for what `JSON.stringify` would never write. */
class Raw {
  constructor(readonly text: string) {}
  toString = () => this.text;
}

const DEEP = new Raw('['.repeat(20_000) + ']'.repeat(20_000));

// prettier-ignore
const NASTY_VALUES = [
  undefined, null, true, '', ' ', {}, [null], ['a', 'b'], [2 ** 53 - 1], DEEP,
  'a\0b', '\ud800', `'; drop table bills; --`, '../../health', '__proto__', 'શ્રી'.repeat(400),
  -1, 0, 0.001, 2 ** 31, 9e13, -9e13, 2 ** 63, 1e308, new Raw('1e999'),
  '0000-01-01', '9999-12-31', '2027-02-30', '00000000-0000-0000-0000-000000000000',
];

// prettier-ignore
const NASTY_BODIES = [
  '', 'null', '[]', '"text"', '{"a":', '{"__proto__":{"a":1}}', '{"constructor":{"prototype":1}}',
  '\0', DEEP.text, `"${'a'.repeat(70_000)}"`,
];

const NASTY_HEADERS = {
  authorization: ['Bearer', `Bearer ${'ÿ'.repeat(4000)}`],
  'content-type': ['text/plain', 'application/xml', 'multipart/form-data', ';;', undefined],
  'accept-language': ['*;q=x,,'],
  'accept-encoding': [';q=,*;q=NaN'],
  'if-none-match': ['*'],
  'idempotency-key': ['k'.repeat(8000)],
  'x-device-id': ['', 'd'.repeat(8000)],
  'x-forwarded-for': [',', 'fe80::1%eth0'],
  origin: ['null'],
};

const isRecord = (part) => part !== undefined && !Buffer.isBuffer(part);

const fieldsOf = (request) =>
  ['params', 'query', 'body']
    .filter((part) => isRecord(request[part]))
    .flatMap((part) => Object.keys(request[part]).map((key) => ({ part, key })));

/** Every known trap, in every place that the request has for it. */
export const knownSpoilers = (request, takesBody: boolean) => [
  ...fieldsOf(request).flatMap((field) => NASTY_VALUES.map((value) => ({ ...field, value }))),
  ...(takesBody ? NASTY_BODIES.map((text) => ({ part: 'body', value: Buffer.from(text) })) : []),
  ...Object.entries(NASTY_HEADERS).flatMap(([key, values]) =>
    values.map((value) => ({ part: 'headers', key, value })),
  ),
];

/** A valid text with one character put in, which gets further than noise does. */
const nearMiss = (valid: string) =>
  fc
    .tuple(fc.nat(valid.length), fc.string({ unit: 'binary-ascii', maxLength: 1 }))
    .map(([at, character]) => valid.slice(0, at) + character + valid.slice(at + 1));

export function anySpoiler(request, takesBody: boolean) {
  const ofFields = fieldsOf(request).map(({ part, key }) =>
    fc
      .oneof(
        fc.json({ stringUnit: 'binary' }).map((text) => new Raw(text)),
        fc.maxSafeInteger(),
        nearMiss(String(request[part][key])),
      )
      .map((value) => ({ part, key, value })),
  );
  const ofHeaders = fc.record({
    part: fc.constant('headers'),
    key: fc.constantFrom(...Object.keys(NASTY_HEADERS)),
    value: fc.string(),
  });
  const bytes = bytesOf(request.body ?? {});
  const cutShort = fc
    .nat(bytes.length - 1)
    .map((end) => ({ part: 'body', value: bytes.subarray(0, end) }));
  return fc.oneof(...ofFields, ofHeaders, ...(takesBody ? [cutShort] : []));
}

export const spoil = (request, { part, key, value }) => ({
  ...request,
  [part]: key ? { ...request[part], [key]: value } : value,
});

export function bytesOf(body): Buffer {
  if (!isRecord(body)) return body;
  const members = Object.entries(body)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `"${key}":${value instanceof Raw ? value : JSON.stringify(value)}`);
  return Buffer.from(`{${members.join()}}`);
}
