import { createListSchema } from '@groundworks/domain/common/lists';
import { TrackerSchema } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { type ReactNode, useEffect } from 'react';
import { sortByName } from '../../../i18n/sortByName';
import { useReferenceData } from '../../../session/ReferenceData';
import { useCurrentTime } from '../../../session/useCurrentTime';
import { useServerQuery } from '../../../sync/useServerQuery';
import { RowGroup } from '../../../ui/Card';
import { CardList } from '../../../ui/CardList';
import { EmptyState, LoadingState } from '../../../ui/EmptyState';
import { LinkRow } from '../../../ui/LinkRow';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { NewIngestTokenButton } from './NewIngestTokenButton';
import { TrackerRow } from './TrackerRow';

// An admin who connects a tracker watches this screen for its first contact.
const REFRESH_INTERVAL_MS = 10_000;

function TrackerList(): ReactNode {
  const { t } = useLingui();
  const { assetsById } = useReferenceData();
  const isFocused = useIsFocused();
  const now = useCurrentTime(REFRESH_INTERVAL_MS);
  const { data, error, refetch } = useServerQuery('/trackers', createListSchema(TrackerSchema));
  useEffect(() => {
    if (isFocused) void refetch({ cancelRefetch: false });
  }, [isFocused, now, refetch]);

  const trackers = sortByName(
    (data?.items ?? []).map((tracker) => ({
      ...tracker,
      id: tracker.tracker_id,
      // The empty name puts a tracker that is not linked first.
      name: assetsById.get(tracker.asset_id)?.name ?? '',
    })),
  );
  const emptyState = data ? (
    <EmptyState
      icon={RadioTower}
      title={t`No trackers yet`}
      message={t`Create a key and enter it in your tracker service. Then give each machine and vehicle its tracker ID.`}
    />
  ) : (
    <>{!error && <LoadingState />}</>
  );

  return (
    <CardList
      items={trackers}
      renderItem={(tracker) => <TrackerRow tracker={tracker} now={now} />}
      getSearchText={(tracker) => `${tracker.name} ${tracker.tracker_id}`}
      emptyState={emptyState}
      header={
        <>
          <RowGroup>
            <LinkRow href="/administration/trackers/keys" icon={KeyRound} title={t`Tracker keys`} />
          </RowGroup>
          <ErrorNotice error={error} onRetry={() => void refetch()} />
        </>
      }
      isRefreshable={false}
    />
  );
}

export function TrackersScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen title={t`Trackers`} isScrollable={false} footer={<NewIngestTokenButton />}>
      <TrackerList />
    </Screen>
  );
}
