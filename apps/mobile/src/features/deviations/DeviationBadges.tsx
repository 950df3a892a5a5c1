import type { Deviation } from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Badge, BadgeRow } from '../../ui/Badge';
import { OutboxBadge } from '../../ui/OutboxBadge';
import { severityLabels, statusLabels } from './deviationLabels';

export function DeviationBadges({ deviation }: { deviation: Deviation }): ReactNode {
  const { t } = useLingui();
  const severity = severityLabels[deviation.severity];
  const status = statusLabels[deviation.status];
  return (
    <BadgeRow>
      <OutboxBadge recordId={deviation.id} />
      <Badge label={t(severity.message)} tone={severity.tone} />
      <Badge label={t(status.message)} tone={status.tone} icon={status.icon} />
      {deviation.lat === null && <Badge label={t`No location`} icon={MapPinOff} />}
    </BadgeRow>
  );
}
