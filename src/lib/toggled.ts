/** The list with an item added if it was missing, and removed if it was there. */
export const toggled = <Item>(list: Item[], item: Item) =>
  list.includes(item) ? list.filter((each) => each !== item) : [...list, item];
