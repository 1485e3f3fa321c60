import { moveItem } from './arrays';

test.each([
  [2, 1, ['a', 'c', 'b']],
  [0, 2, ['b', 'c', 'a']],
])('moves the item at index %i to index %i', (fromIndex, toIndex, expectedItems) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expectedItems);
});
