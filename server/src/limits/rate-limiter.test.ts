import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { setUpTestDatabase } from '../../test/test-database';
import { startTestServer } from '../../test/test-server';
import { createRateLimiter } from './rate-limiter';

const databaseUrl = setUpTestDatabase();

/** Returns a function that counts an event through its own connection pool, and says if it is allowed. */
async function createEventCounter(maxCount: number) {
  const { database } = await startTestServer(databaseUrl);
  const limiter = createRateLimiter(database, {
    name: 'events',
    maxCount,
    window: 'hour',
    errorCode: 'too_many_attempts',
  });
  return (key: string) =>
    limiter.consume(key).then(
      () => 'allowed',
      (error) => error.code,
    );
}

it('allows the events of a batch that are within the limit of their key', async () => {
  const countEvent = await createEventCounter(2);
  await countEvent('a');

  const results = await Promise.all(['a', 'b', 'a', 'b'].map(countEvent));

  expect(results).toEqual(['allowed', 'allowed', 'too_many_attempts', 'allowed']);
});

it('allows exactly 150 of 400 concurrent events on two instances', async () => {
  const counters = [await createEventCounter(150), await createEventCounter(150)];

  const results = await Promise.all(range(200).flatMap(() => counters.map((countEvent) => countEvent('a'))));

  expect(results.filter((result) => result === 'allowed')).toHaveLength(150);
});
