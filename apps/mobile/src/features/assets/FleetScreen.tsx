import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { CardList } from '../../ui/CardList';
import { EmptyState } from '../../ui/EmptyState';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { Screen } from '../../ui/Screen';
import { useUnclosedDeviations } from '../deviations/queries';
import { ImportEmptyState } from '../imports/ImportEmptyState';
import { usePublishedJobs } from '../planning/queries';
import { assetIcons } from './assetIcons';
import { AssetRow } from './AssetRow';

interface FleetItem {
  id: string;
  asset: Asset;
  userNames: string;
  deviationCount: number;
  needsAttention: boolean;
}

function useFleetItems(): FleetItem[] {
  const { assets, usersById } = useReferenceData();
  const today = useToday();
  const jobs = usePublishedJobs(today) ?? [];
  const deviations = useUnclosedDeviations({}) ?? [];

  function createItem(asset: Asset): FleetItem {
    const userIds = new Set(jobs.filter((job) => job.asset_id === asset.id).map((job) => job.user_id));
    const deviationCount = deviations.filter((deviation) => deviation.asset_id === asset.id).length;
    return {
      id: asset.id,
      asset,
      userNames: [...userIds].map((id) => usersById.get(id)?.name).join(', '),
      deviationCount,
      needsAttention: asset.out_of_service || isInspectionOverdue(asset, today) || deviationCount > 0,
    };
  }

  return assets.filter((asset) => asset.is_active).map(createItem);
}

export function FleetScreen(): ReactNode {
  const { t } = useLingui();
  const [scope, setScope] = useState<'all' | 'attention'>('all');
  const items = useFleetItems();
  const attentionItems = items.filter((item) => item.needsAttention);
  const attentionCount = attentionItems.length;
  const scopeField = (
    <ChoiceField
      label={t`Show`}
      isLabelHidden
      choices={[
        { value: 'all', label: t`All` },
        { value: 'attention', label: t`With warnings (${attentionCount})` },
      ]}
      value={scope}
      onChange={setScope}
    />
  );

  return (
    <Screen title={t`Machines and vehicles`} isScrollable={false}>
      <CardList
        items={scope === 'all' ? items : attentionItems}
        renderItem={(item) => <AssetRow {...item} />}
        getSearchText={({ asset, userNames }) => `${asset.name} ${asset.reg_no ?? ''} ${userNames}`}
        header={items.length > 0 ? scopeField : undefined}
        emptyState={
          items.length > 0 ? (
            <EmptyState icon={CircleCheck} title={t`No warnings`} />
          ) : (
            <ImportEmptyState kind="assets" icon={assetIcons.machine} title={t`No machines or vehicles yet`} />
          )
        }
      />
    </Screen>
  );
}
