/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const movedItems = [...items];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return movedItems;
}
