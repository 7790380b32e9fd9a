/** Small helpers for lists and maps. */

export function groupBy<Item, Name>(
  items: Iterable<Item>,
  nameOf: (item: Item) => Name,
): Map<Name, Item[]> {
  const groups = new Map<Name, Item[]>();
  for (const item of items) {
    const name = nameOf(item);
    const group = groups.get(name);
    if (group) {
      group.push(item);
    } else {
      groups.set(name, [item]);
    }
  }
  return groups;
}

/** Keeps the first of each name. Meant for short lists. */
export function distinct<Item>(
  items: Item[],
  nameOf: (item: Item) => unknown = item => item,
): Item[] {
  if (items.length < 2) {
    return items;
  }
  const names = items.map(nameOf);
  return items.filter((_, i) => names.indexOf(names[i]) === i);
}

/** Numbers things from 0 in the order that they are first seen. */
export class Numbering<Item> {
  readonly items: Item[] = [];
  private readonly numbers = new Map<Item, number>();

  of(item: Item): number {
    let number = this.numbers.get(item);
    if (number === undefined) {
      number = this.items.push(item) - 1;
      this.numbers.set(item, number);
    }
    return number;
  }
}
