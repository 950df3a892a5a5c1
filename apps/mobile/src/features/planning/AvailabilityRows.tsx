import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import { getFreeAssets, getUnassignedOperators } from '@groundworks/domain/planning/availability';
import type { Job } from '@groundworks/domain/planning/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { OptionSheet, type SelectOption } from '../../ui/forms/SelectField';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { assetIcons } from '../assets/assetIcons';
import { openNewJob } from './openNewJob';

interface AvailabilityRowProps {
  title: string;
  icon: LucideIcon;
  options: SelectOption[];
  onSelect: (id: string) => void;
}

function AvailabilityRow({ title, icon, options, onSelect }: AvailabilityRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        leading={<IconTile icon={icon} />}
        onPress={options.length > 0 ? () => setIsOpen(true) : undefined}
      />
      <OptionSheet
        title={title}
        options={options}
        isVisible={isOpen}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Lists who and what has no job on `date`. Choosing one starts a job with it. */
export function AvailabilityRows({ date, dayJobs }: { date: string; dayJobs: Job[] }): ReactNode {
  const { t } = useLingui();
  const { users, assets } = useReferenceData();
  const userOptions = getUnassignedOperators(users, dayJobs);
  const assetOptions = getFreeAssets(assets, dayJobs).map((asset) => ({
    ...asset,
    subtitle: asset.reg_no ?? undefined,
    warnings: isInspectionOverdue(asset, date) ? [t`Inspection overdue`] : [],
  }));
  const userCount = userOptions.length;
  const assetCount = assetOptions.length;

  return (
    <RowGroup>
      <AvailabilityRow
        title={t`${plural(userCount, { 0: 'Nobody is without a job', one: '# person without a job', other: '# people without a job' })}`}
        icon={Users}
        options={userOptions}
        onSelect={(userId) => openNewJob(date, { userId })}
      />
      <AvailabilityRow
        title={t`${plural(assetCount, { 0: 'No free machines or vehicles', one: '# free machine or vehicle', other: '# free machines and vehicles' })}`}
        icon={assetIcons.machine}
        options={assetOptions}
        onSelect={(assetId) => openNewJob(date, { assetId })}
      />
    </RowGroup>
  );
}
