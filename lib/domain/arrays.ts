export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range 0..${items.length - 1}`);
  }
  return item;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

/** Returns 0..length - 1. */
export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
