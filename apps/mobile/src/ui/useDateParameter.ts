import { DateSchema } from '@groundworks/domain/common/fields';
import { useLocalSearchParams } from 'expo-router';
import * as v from 'valibot';

/** Returns the route's `date` parameter, or undefined when a link has none or a malformed one. */
export function useDateParameter(): string | undefined {
  const { date } = useLocalSearchParams();
  return v.is(DateSchema, date) ? date : undefined;
}
