/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export const moveItem = (items, fromIndex, toIndex) => {
  const movedItems = [...items];
  const [item] = movedItems.splice(fromIndex, 1);
  movedItems.splice(toIndex, 0, item);
  return movedItems;
};
