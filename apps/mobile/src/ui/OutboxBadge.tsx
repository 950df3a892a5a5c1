import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useOutboxEntry } from '../sync/OutboxEntriesContext';
import { Badge } from './Badge';

/** Shows a clock on a queued record, a warning on a rejected one, and nothing on a synced one. */
export function OutboxBadge({ recordId }: { recordId: string }): ReactNode {
  const { t } = useLingui();
  const entry = useOutboxEntry(recordId);
  if (!entry) return null;
  if (entry.rejection_code === null) return <Badge icon={Clock} label={t`Pending`} />;
  return <Badge icon={CircleAlert} tone="danger" label={t`Not accepted`} />;
}
