import { isInspectionOverdue } from '@groundworks/domain/assets/isInspectionOverdue';
import type { Asset } from '@groundworks/domain/assets/schemas';
import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { Notice } from '../../ui/Notice';
import { OpenDeviationsNotice } from '../deviations/OpenDeviationsNotice';

function InspectionNotice({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (asset.inspection_due_date === null || !isInspectionOverdue(asset, today)) return null;

  const dueDate = formatDate(asset.inspection_due_date);
  return <Notice icon={CalendarX} message={t`Inspection overdue since ${dueDate}`} />;
}

/** An overdue inspection and the open deviations. Renders nothing when `asset` has neither. */
export function AssetWarnings({ asset }: { asset: Asset }): ReactNode {
  return (
    <>
      <InspectionNotice asset={asset} />
      <OpenDeviationsNotice key={asset.id} assetId={asset.id} />
    </>
  );
}
