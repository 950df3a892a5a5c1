import { MAX_NAME_LENGTH } from '../common/fields';
import { MAX_PURPOSE_LENGTH, type TripDetails } from './schemas';

type MergedDetails = Pick<TripDetails, 'purpose' | 'contact_name' | 'type'>;

function joinTexts(texts: (string | null)[], maxLength: number): string {
  const parts = texts.flatMap((text) => (text ? text.split('; ') : []));
  return [...new Set(parts)].join('; ').slice(0, maxLength);
}

/** Combines what a driver entered on trips that turned out to be one. A private part makes the whole private. */
export function mergeTripDetails(parts: MergedDetails[]): MergedDetails {
  const purposes = parts.map((part) => part.purpose);
  const contactNames = parts.map((part) => part.contact_name);
  return {
    purpose: joinTexts(purposes, MAX_PURPOSE_LENGTH),
    contact_name: joinTexts(contactNames, MAX_NAME_LENGTH) || null,
    type: parts.some((part) => part.type === 'private') ? 'private' : 'business',
  };
}
