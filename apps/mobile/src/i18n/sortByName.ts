// Swedish order in both languages, so that a crew sees one order: å, ä and ö come last, and "Bil 2" before "Bil 10".
const collator = new Intl.Collator('sv', { numeric: true });

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => collator.compare(first.name, second.name));
}
