import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../../session/ReferenceData';
import { RowGroup } from '../../../ui/Card';
import { CardList } from '../../../ui/CardList';
import { EmptyState } from '../../../ui/EmptyState';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { Avatar, IconTile } from '../../../ui/IconTile';
import { LinkRow } from '../../../ui/LinkRow';
import { ListRow } from '../../../ui/ListRow';
import { Screen } from '../../../ui/Screen';
import { assetIcons } from '../../assets/assetIcons';
import { useUnconfirmedTrips } from '../queries';

type GroupField = 'user_id' | 'asset_id';

/** A user or a vehicle. */
interface LogOwner {
  id: string;
  name: string;
  is_active: boolean;
  reg_no?: string | null;
}

interface LogOwnerRowProps {
  owner: LogOwner;
  leading: ReactNode;
  tripCount: number;
}

function LogOwnerRow({ owner, leading, tripCount }: LogOwnerRowProps): ReactNode {
  const { t } = useLingui();
  const label = t`${plural(tripCount, { one: '# unconfirmed', other: '# unconfirmed' })}`;
  return (
    <ListRow
      title={owner.name}
      subtitle={owner.is_active ? (owner.reg_no ?? undefined) : t`Deactivated`}
      leading={leading}
      badges={tripCount > 0 ? [{ label, tone: 'warning' }] : []}
      onPress={() => router.navigate(`/trips/review/${owner.id}`)}
    />
  );
}

function UnassignedTripsLink({ tripCount }: { tripCount: number }): ReactNode {
  const { t } = useLingui();
  if (tripCount === 0) return null;
  return (
    <RowGroup>
      <LinkRow
        href="/trips/review/unassigned"
        icon={UserSearch}
        tone="warning"
        title={t`Trips without a driver (${tripCount})`}
      />
    </RowGroup>
  );
}

export function TripReviewScreen(): ReactNode {
  const { t } = useLingui();
  const { users, assets } = useReferenceData();
  const unconfirmedTrips = useUnconfirmedTrips() ?? [];
  const [groupField, setGroupField] = useState<GroupField>('user_id');
  const owners: LogOwner[] = groupField === 'user_id' ? users : assets.filter((asset) => asset.kind === 'vehicle');
  const items = owners
    .map((owner) => ({ ...owner, tripCount: unconfirmedTrips.filter((trip) => trip[groupField] === owner.id).length }))
    .sort((first, second) => second.tripCount - first.tripCount || Number(second.is_active) - Number(first.is_active));

  const header = (
    <>
      <UnassignedTripsLink tripCount={unconfirmedTrips.filter((trip) => trip.user_id === null).length} />
      <ChoiceField<GroupField>
        isLabelHidden
        label={t`Show logs by`}
        choices={[
          { value: 'user_id', label: t`By person` },
          { value: 'asset_id', label: t`By vehicle` },
        ]}
        value={groupField}
        onChange={setGroupField}
      />
    </>
  );

  return (
    <Screen title={t`Driver's log review`} isScrollable={false}>
      <CardList
        header={header}
        items={items}
        renderItem={(owner) => (
          <LogOwnerRow
            owner={owner}
            leading={groupField === 'user_id' ? <Avatar name={owner.name} /> : <IconTile icon={assetIcons.vehicle} />}
            tripCount={owner.tripCount}
          />
        )}
        getSearchText={(owner) => `${owner.name} ${owner.reg_no ?? ''}`}
        emptyState={
          <EmptyState
            icon={assetIcons.vehicle}
            title={t`No vehicles yet`}
            message={t`An admin adds these under Administration.`}
          />
        }
      />
    </Screen>
  );
}
