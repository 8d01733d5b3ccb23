import { findEvictedKeys } from '../../src/store/queries/eviction';

function buildCache(sizesOldestFirst) {
  return Object.fromEntries(
    sizesOldestFirst.map((size, index) => [
      `key-${index}`,
      { data: null, loadedAt: index, size },
    ]),
  );
}

test('200 small entries fit', () => {
  expect(findEvictedKeys(buildCache(Array(200).fill(10)), [])).toEqual([]);
});

test('the 201st entry evicts the oldest', () => {
  expect(findEvictedKeys(buildCache(Array(201).fill(10)), [])).toEqual([
    'key-0',
  ]);
});

test('exceeding the total size evicts the oldest', () => {
  expect(findEvictedKeys(buildCache([1, 500_000, 500_000]), [])).toEqual([
    'key-0',
  ]);
});

test('a mounted entry is never evicted', () => {
  expect(findEvictedKeys(buildCache([1, 500_000, 500_000]), ['key-0'])).toEqual(
    [],
  );
});
