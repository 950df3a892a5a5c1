/**
 * The part of `Intl.PluralRules` that Lingui's `plural` calls, with the cardinal rule that English and Swedish share.
 * Hermes has none, and a polyfill would add the rules of every language to the bundle.
 */
export class PluralRules {
  select(count: number): Intl.LDMLPluralRule {
    return Math.abs(count) === 1 ? 'one' : 'other';
  }
}
