import { roundKm } from '@groundworks/domain/trips/createLogRows';
import { useFormatters } from '../../i18n/useFormatters';

/** Returns a function that gives "23.4 km", rounded as in the export. */
export function useKmFormatter(): (km: number) => string {
  const { formatNumber } = useFormatters();
  return (km) => `${formatNumber(roundKm(km))} km`;
}
