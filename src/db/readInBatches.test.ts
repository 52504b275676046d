import { readInBatches } from './readInBatches';

const joinIds = async (ids: readonly string[]) => ids.join('');

it('reads every id once, in order, with a shorter last batch', async () => {
  expect(await readInBatches(['a', 'b', 'c', 'd', 'e'], 2, joinIds)).toEqual(['ab', 'cd', 'e']);
});

it('reads no batch when there are no ids', async () => {
  expect(await readInBatches([], 2, joinIds)).toEqual([]);
});
