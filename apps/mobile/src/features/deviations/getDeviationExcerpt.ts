const MAX_EXCERPT_LENGTH = 60;

/** Shortens a deviation's text to a single paragraph for a list row. */
export function getDeviationExcerpt(text: string): string {
  const characters = [...text.trim().replace(/\n+/g, ' · ')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_EXCERPT_LENGTH).join('').trimEnd()}…`;
}
