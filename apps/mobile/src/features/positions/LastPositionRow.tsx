import { getAssetStatus } from '@groundworks/domain/positions/getAssetStatus';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { useLatestPositions } from './useLatestPositions';
import { statusTones, usePositionFormatters } from './usePositionFormatters';

export function LastPositionRow({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const asset = useReferenceData().assetsById.get(assetId);
  const { positionsByAssetId, now, isLoaded, error } = useLatestPositions();
  const { formatAge, formatStatus } = usePositionFormatters();
  const position = positionsByAssetId.get(assetId);

  function explainMissingPosition(): string {
    if (!asset?.tracker_id) return t`No tracker`;
    if (isLoaded) return t`No position received`;
    return error ? t`It will show here when you have coverage.` : t`Loading…`;
  }

  if (!position) {
    return (
      <ListRow title={t`Last position`} subtitle={explainMissingPosition()} leading={<IconTile icon={MapPinOff} />} />
    );
  }
  const status = getAssetStatus(position, now);
  return (
    <ListRow
      title={t`Last position`}
      subtitle={`${formatStatus(status, position)} · ${formatAge(position.at, now)}`}
      leading={<IconTile icon={MapPin} tone={statusTones[status]} />}
      onPress={() => router.dismissTo(`/map?assetId=${assetId}`)}
    />
  );
}
