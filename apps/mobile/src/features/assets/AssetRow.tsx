import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../session/useCurrentTime';
import type { BadgeProps } from '../../ui/Badge';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { assetIcons } from './assetIcons';

interface AssetRowProps {
  asset: Asset;
  userNames?: string;
  deviationCount?: number;
}

/** Opens the asset's screen. */
export function AssetRow({ asset, userNames, deviationCount = 0 }: AssetRowProps): ReactNode {
  const { t } = useLingui();
  const today = useToday();

  const badges: BadgeProps[] = [];
  if (asset.out_of_service) badges.push({ label: t`Out of service`, tone: 'danger' });
  if (isInspectionOverdue(asset, today)) badges.push({ label: t`Inspection overdue`, tone: 'warning' });
  if (deviationCount > 0) {
    const label = t`${plural(deviationCount, { one: '# open deviation', other: '# open deviations' })}`;
    badges.push({ label, tone: 'warning' });
  }

  return (
    <ListRow
      title={asset.name}
      subtitle={[asset.reg_no, userNames].filter(Boolean).join(' · ')}
      leading={<IconTile icon={assetIcons[asset.kind]} tone={asset.out_of_service ? 'danger' : 'neutral'} />}
      badges={badges}
      onPress={() => router.navigate(`/fleet/${asset.id}`)}
    />
  );
}
