import type { OdometerReading } from '@groundworks/domain/trips/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useReferenceData } from '../../../session/ReferenceData';
import { useSession } from '../../../session/SessionContext';
import { BadgeRow } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { ListRow } from '../../../ui/ListRow';
import { ErrorNotice } from '../../../ui/Notice';
import { OutboxBadge } from '../../../ui/OutboxBadge';
import { useConfirmation } from '../../../ui/useConfirmation';
import { useKmFormatter } from '../useKmFormatter';

export function ReadingRow({ reading }: { reading: OdometerReading }): ReactNode {
  const { t } = useLingui();
  const { formatTimestamp } = useFormatters();
  const formatKm = useKmFormatter();
  const { currentUser, usersById } = useReferenceData();
  const { outbox } = useSession();
  const confirmAction = useConfirmation();
  const mutation = useMutation({ mutationFn: () => outbox.deleteRecord('odometer_readings', reading.id) });
  const canDelete = reading.user_id === currentUser.id || hasRole(currentUser, 'foreman');
  const distance = formatKm(reading.odometer_km);

  function confirmDeletion(): void {
    confirmAction(
      { title: t`Delete the reading ${distance}?`, confirmLabel: t`Delete`, isDestructive: true },
      mutation.mutate,
    );
  }

  return (
    <>
      <ListRow
        title={distance}
        subtitle={`${formatTimestamp(reading.at)} · ${usersById.get(reading.user_id)?.name ?? ''}`}
        trailing={canDelete && <IconButton icon={Trash} label={t`Delete reading`} onPress={confirmDeletion} />}
      >
        <BadgeRow>
          <OutboxBadge recordId={reading.id} />
        </BadgeRow>
      </ListRow>
      <ErrorNotice error={mutation.error} />
    </>
  );
}
