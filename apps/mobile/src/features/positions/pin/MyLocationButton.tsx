import type { Coordinates } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactNode } from 'react';
import { useDependencies } from '../../../ports/Dependencies';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { Notice } from '../../../ui/Notice';

export function MyLocationButton({ onLocate }: { onLocate: (location: Coordinates) => void }): ReactNode {
  const { t } = useLingui();
  const { locationProvider, linkOpener } = useDependencies();
  const locateMutation = useMutation({
    mutationFn: () => locationProvider.getCurrentLocation(),
    onSuccess(location): void {
      if (location) onLocate(location);
    },
  });

  return (
    <>
      {locateMutation.data === null && (
        <Notice
          message={t`Your location wasn't found. Check that the app may use your precise location.`}
          action={{ label: t`Settings`, onPress: () => void linkOpener.openSystemSettings() }}
        />
      )}
      <SubmitButton
        variant="secondary"
        icon={LocateFixed}
        label={t`Use my location`}
        mutation={locateMutation}
        onPress={locateMutation.mutate}
      />
    </>
  );
}
