const MAX_EXCERPT_LENGTH = 60;

/** Shortens a deviation's text to a single paragraph for a list row, ending at a whole word. */
export function getDeviationExcerpt(text: string): string {
  const characters = [...text.trim().replace(/\n+/g, ' · ')];
  if (characters.length <= MAX_EXCERPT_LENGTH) return characters.join('');
  const lastSpaceIndex = characters.lastIndexOf(' ', MAX_EXCERPT_LENGTH);
  const endIndex = lastSpaceIndex === -1 ? MAX_EXCERPT_LENGTH : lastSpaceIndex;
  return `${characters.slice(0, endIndex).join('')}…`;
}
