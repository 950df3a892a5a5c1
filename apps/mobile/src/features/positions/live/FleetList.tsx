import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '../../../ui/CardList';
import { EmptyState, NoMatchesState } from '../../../ui/EmptyState';
import { IconTile } from '../../../ui/IconTile';
import { ListRow } from '../../../ui/ListRow';
import { matchesSearch } from '../../../ui/matchesSearch';
import { SearchField } from '../../../ui/SearchField';
import { contentWidth, spacing } from '../../../ui/theme';
import { assetIcons } from '../../assets/assetIcons';
import { statusLabels, statusTones } from '../usePositionFormatters';
import type { FleetItem } from './FleetItem';

interface FleetListProps {
  items: FleetItem[];
  onSelect: (assetId: string) => void;
}

function getSearchText({ asset }: FleetItem): string {
  // People type a registration number with or without its space.
  return [asset.name, asset.reg_no?.replaceAll(' ', ''), asset.tracker_id].join(' ');
}

export function FleetList({ items, onSelect }: FleetListProps): ReactNode {
  const { t } = useLingui();
  const [searchText, setSearchText] = useState('');

  function renderItem({ id, asset, position, status }: FleetItem): ReactNode {
    const label = position ? t(statusLabels[status]) : t`No position`;
    return (
      <ListRow
        title={asset.name}
        subtitle={asset.reg_no ?? undefined}
        leading={<IconTile icon={assetIcons[asset.kind]} />}
        badges={[{ label, tone: statusTones[status] }]}
        onPress={() => onSelect(id)}
      />
    );
  }

  const emptyFleetState = (
    <EmptyState
      icon={assetIcons.machine}
      title={t`No machines or vehicles yet`}
      message={t`An admin adds these under Administration.`}
    />
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField value={searchText} onChange={setSearchText} />
      </View>
      <CardList
        items={searchText === '' ? items : items.filter((item) => matchesSearch(getSearchText(item), searchText))}
        renderItem={renderItem}
        emptyState={items.length > 0 ? <NoMatchesState /> : emptyFleetState}
        isRefreshable={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...contentWidth, paddingHorizontal: spacing.lg },
});
