import { OFFLINE_TIMEOUT_MS } from '@groundworks/domain/positions/getAssetStatus';
import type { Tracker } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../../session/ReferenceData';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { assetIcons } from '../../assets/assetIcons';
import { usePositionFormatters } from '../usePositionFormatters';

export function TrackerRow({ tracker, now }: { tracker: Tracker; now: Date }): ReactNode {
  const { t } = useLingui();
  const { formatAge } = usePositionFormatters();
  const { tracker_id, asset_id, last_contact_at } = tracker;
  const asset = useReferenceData().assetsById.get(asset_id);
  const age = last_contact_at && formatAge(last_contact_at, now);
  const contactLabel = age ? t`Last heard ${age}` : t`Never heard from`;
  const isRecent = last_contact_at !== null && now.getTime() - Date.parse(last_contact_at) <= OFFLINE_TIMEOUT_MS;

  return (
    <ListRow
      title={asset?.name ?? tracker_id}
      subtitle={asset ? tracker_id : t`Not linked. Enter this tracker ID on a machine or vehicle.`}
      leading={asset ? <IconTile icon={assetIcons[asset.kind]} /> : <IconTile icon={Unlink} tone="warning" />}
      badges={[{ label: contactLabel, tone: isRecent ? 'success' : 'neutral' }]}
      onPress={() => router.navigate(asset ? `/administration/assets/${asset.id}` : '/administration/assets')}
    />
  );
}
