import { compileSerializer } from '@neeljyot/backend/routers/support/serializer';
import { money } from '@neeljyot/domain/contracts/fields';
import { expect, test } from 'vitest';
import * as z from 'zod';

const schema = z.array(
  z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('bill'), total: money, last: z.object({ due: money }).nullable() }),
    z.looseObject({ kind: z.literal('note'), fee: money.optional() }),
  ]),
);
const serialize = compileSerializer({ schema });

test('an answer leaves as zod would encode it: in rupees, and with nothing undeclared', () => {
  const answer = [
    { kind: 'bill', total: 161_750, last: { due: -5, mobile: '9825012345' }, name: 'Ramesh' },
    { kind: 'bill', total: 0, last: null },
    { kind: 'note', fee: 177_000, attemptsLeft: 2 },
    { kind: 'note' },
  ];
  const sent = JSON.parse(serialize(answer));
  expect(sent).toEqual(schema.encode(answer));
  expect(sent[0]).toEqual({ kind: 'bill', total: 1617.5, last: { due: -0.05 } });
});

test.each([{ total: 10.5 }, { total: '10' }, { last: undefined }, { kind: 'other' }])(
  'an answer with %o breaks its contract, and is not sent',
  (fault) => {
    expect(() => serialize([{ kind: 'bill', total: 1, last: null, ...fault }])).toThrow();
  },
);

test('a contract that could hide an amount from the serializer is refused at the start', () => {
  expect(() => compileSerializer({ schema: z.record(z.string(), money) })).toThrow('record');
});
