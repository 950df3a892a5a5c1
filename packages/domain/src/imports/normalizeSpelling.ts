/** Makes `Reg.nr`, `REG NR` and `regnr` equal, and `Förare` and `Forare`. */
export function normalizeSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[^a-z0-9]/g, '');
}
