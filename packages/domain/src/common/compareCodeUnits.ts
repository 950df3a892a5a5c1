/** Orders ISO dates, times and timestamps. On Hermes, `localeCompare` builds a native collator for every call. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
