import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ImportEmptyState } from '../imports/ImportEmptyState';
import { assetIcons } from './assetIcons';

function AssetAdminRow({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const statusLabel = asset.is_active ? undefined : t`Deactivated`;
  return (
    <ListRow
      title={asset.name}
      subtitle={[asset.reg_no, asset.tracker_id].filter(Boolean).join(' · ')}
      leading={<IconTile icon={assetIcons[asset.kind]} />}
      trailing={statusLabel && <Badge label={statusLabel} />}
      statusLabel={statusLabel}
      onPress={() => router.navigate(`/administration/assets/${asset.id}`)}
    />
  );
}

export function AssetAdminScreen(): ReactNode {
  const { t } = useLingui();
  const { assets } = useReferenceData();
  return (
    <Screen
      title={t`Machines and vehicles`}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t`Add machine or vehicle`}
          onPress={() => router.navigate('/administration/assets/new')}
        />
      }
    >
      <CardList
        items={[...assets.filter((asset) => asset.is_active), ...assets.filter((asset) => !asset.is_active)]}
        renderItem={(asset) => <AssetAdminRow asset={asset} />}
        getSearchText={(asset) => [asset.name, asset.reg_no, asset.tracker_id].join(' ')}
        emptyState={<ImportEmptyState kind="assets" icon={assetIcons.machine} title={t`No machines or vehicles yet`} />}
      />
    </Screen>
  );
}
