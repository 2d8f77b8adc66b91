import { expect, it } from 'vitest';
import { together } from '../../src/platform/database/together';

it('shares a query among the look-ups of one turn, and never one that has begun', async () => {
  const [db, asked] = [{}, []];
  let late;
  const lookUp = together(
    async (_db, { keys }) => {
      asked.push([...keys]);
      late ??= lookUp(db, 'c');
      return keys.filter(key => key !== 'unknown').map(key => ({ key }));
    },
    row => row.key,
  );
  const found = await Promise.all(
    ['a', 'unknown', 'b'].map(key => lookUp(db, key)),
  );
  expect([...found, await late]).toEqual([
    { key: 'a' },
    undefined,
    { key: 'b' },
    { key: 'c' },
  ]);
  expect(asked).toEqual([['a', 'unknown', 'b'], ['c']]);
});
