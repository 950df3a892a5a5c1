import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { LinkRow } from '../../ui/LinkRow';

export function DeletionRequestsRow(): ReactNode {
  const { t } = useLingui();
  const requestCount = useReferenceData().users.filter((user) => user.deletion_requested_at && !user.is_erased).length;
  return (
    <LinkRow
      href="/administration/deletion-requests"
      icon={UserX}
      tone={requestCount > 0 ? 'warning' : 'neutral'}
      title={t`Deletion requests`}
      subtitle={t`${plural(requestCount, { 0: 'No requests waiting', one: '# request waiting', other: '# requests waiting' })}`}
    />
  );
}
