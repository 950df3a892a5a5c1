const MAX_TITLE_LENGTH = 70;

/** Shortens a deviation's text to a single paragraph for a list row. */
export function getDeviationTitle(text: string): string {
  const characters = [...text.trim().replace(/\n+/g, ' · ')];
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`;
}
