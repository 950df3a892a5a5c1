import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useDependencies } from '../../ports/Dependencies';
import { Button } from '../../ui/Button';

const DIRECTIONS_URL_PREFIX = Platform.select({
  ios: 'https://maps.apple.com/?dirflg=d&daddr=',
  default: 'https://www.google.com/maps/dir/?api=1&travelmode=driving&destination=',
});

/** Opens the phone's navigation app at the pin, or else at the address. Renders nothing without either. */
export function DirectionsButton({ project }: { project: Pick<Project, 'lat' | 'lon' | 'site_address'> }): ReactNode {
  const { t } = useLingui();
  const { linkOpener, dialogs } = useDependencies();
  const { lat, lon, site_address } = project;
  const destination = lat !== null && lon !== null ? `${lat},${lon}` : site_address;
  if (destination === '') return null;

  function openDirections(): void {
    linkOpener
      .openUrl(DIRECTIONS_URL_PREFIX + encodeURIComponent(destination))
      .catch(() => dialogs.showToast(t`No map app could be opened`, 'error'));
  }

  return <Button icon={Navigation} label={t`Directions`} onPress={openDirections} />;
}
