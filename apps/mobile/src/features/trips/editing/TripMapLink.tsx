import type { Trip } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../ui/Card';
import { LinkRow } from '../../../ui/LinkRow';

export function TripMapLink({ trip: { asset_id, date } }: { trip: Trip }): ReactNode {
  const { t } = useLingui();
  return (
    <RowGroup>
      <LinkRow
        href={`/position-history?assetId=${asset_id}&date=${date}`}
        icon={Route}
        title={t`Show the day on the map`}
      />
    </RowGroup>
  );
}
