import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../../session/ReferenceData';
import { MissingRecordScreen } from '../../../ui/MissingRecordScreen';
import { MonthLog } from '../log/MonthLog';

/** The log of the user or the vehicle with the route's `id`. */
export function ReviewedLogScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { usersById, assetsById } = useReferenceData();
  const owner = usersById.get(id) ?? assetsById.get(id);
  if (!owner) return <MissingRecordScreen title={t`Driver's log`} />;
  return (
    <MonthLog
      key={id}
      title={owner.name}
      filter={usersById.has(id) ? { user_id: id } : { asset_id: id }}
      emptyMessage={t`Trips come from the vehicles' trackers, or are added by their drivers.`}
      privacyMessage={t`Only the driver sees where a private trip went, and why.`}
    />
  );
}
