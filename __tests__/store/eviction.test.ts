import {
  estimateSizeBytes,
  findEvictedKeys,
} from '../../src/store/queries/eviction';

function buildCache(sizesOldestFirst) {
  return Object.fromEntries(
    sizesOldestFirst.map((sizeBytes, index) => [
      `key-${index}`,
      { data: null, loadedAt: index, sizeBytes },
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
  const cache = buildCache([1, 500_000, 500_000, 500_000]);

  expect(findEvictedKeys(cache, [])).toEqual(['key-0']);
});

test('a mounted entry is never evicted', () => {
  const cache = buildCache([1, 500_000, 500_000, 500_000]);

  expect(findEvictedKeys(cache, ['key-0'])).toEqual([]);
});

test('an oversized entry is evicted once it is not mounted', () => {
  expect(findEvictedKeys(buildCache([1, 500_001]), [])).toEqual(['key-1']);
});

test('a Devanagari character counts as three bytes', () => {
  expect(estimateSizeBytes('कर')).toBe(8);
});
