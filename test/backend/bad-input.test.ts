import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { ROUTE_TABLE } from '../support/route-table';
import { addressFor, givenScene, setStage, takeWrites } from '../support/scene';
import { anySpoiler, bytesOf, knownSpoilers, spoil } from '../support/spoilers';
import { useBackend } from './use-backend';

const RANDOM_TRIES = 15;

const backend = useBackend();
beforeAll(() => setStage(backend));

/** A request that the owner of a new household would have accepted. */
async function validRequest(prepare) {
  const scene = await givenScene(backend);
  const request = await prepare(scene, scene.owner);
  await takeWrites(backend);
  const usual = {
    authorization: `Bearer ${scene.owner.token}`,
    'content-type': 'application/json',
  };
  return { ...request, headers: { ...usual, ...request.headers } };
}

// Injected, because an HTTP client would mend or refuse much of this before it was sent.
function send(name: string, request) {
  const { method, path } = addressFor(name, request);
  const headers = Object.fromEntries(
    Object.entries(request.headers).filter(([, value]) => value !== undefined),
  );
  const body = method === 'GET' ? undefined : bytesOf(request.body ?? {});
  return backend.app.inject({ method, path, headers, body });
}

const ROWS = ROUTE_TABLE.filter(({ statuses }) => statuses.at(-1) === 200);

test.each(ROWS.map(({ name, prepare }) => [name, prepare]))(
  '%s never fails on spoilt input, and writes nothing that it refuses',
  async (name, prepare) => {
    const takesBody = !name.startsWith('GET');
    let valid = await validRequest(prepare);

    const holds = fc.asyncProperty(anySpoiler(valid, takesBody), async (spoiler) => {
      const sentBefore = backend.outbox.sent.length;
      const answer = await send(name, spoil(valid, spoiler));
      const written = await takeWrites(backend);
      const sent = backend.outbox.sent.slice(sentBefore);
      // What was written may have used the valid request up.
      if (written.length > 0) valid = await validRequest(prepare);

      expect(answer.statusCode).toBeLessThan(500);
      if (answer.statusCode < 400) return;
      const { code, message } = answer.json();
      expect([code, message]).toEqual([expect.any(String), expect.any(String)]);
      expect([...written, ...sent]).toEqual(code === 'wrong_code' ? ['one_time_codes'] : []);
    });
    const examples = knownSpoilers(valid, takesBody).map((spoiler) => [spoiler]);
    await fc.assert(holds, { seed: 2027, examples, numRuns: examples.length + RANDOM_TRIES });

    expect((await send(name, valid)).statusCode).toBe(200);
  },
);
