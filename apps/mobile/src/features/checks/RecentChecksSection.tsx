import type { Check } from '@groundworks/domain/checks/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';
import { CheckRow } from './CheckRow';
import { useAssetChecks } from './queries';

const RECENT_CHECK_COUNT = 3;

export function AssetCheckRow({ check }: { check: Check }): ReactNode {
  const { usersById } = useReferenceData();
  const { formatRelativeDate, formatTime } = useFormatters();
  return (
    <CheckRow
      check={check}
      title={formatRelativeDate(check.date)}
      subtitle={`${usersById.get(check.user_id)?.name ?? ''} · ${formatTime(check.submitted_at)}`}
    />
  );
}

export function RecentChecksSection({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const checks = useAssetChecks(assetId, RECENT_CHECK_COUNT);

  return (
    <Section title={hasRole(currentUser, 'foreman') ? t`Recent checks` : t`My recent checks`}>
      <RowGroup>
        {checks?.map((check) => (
          <AssetCheckRow key={check.id} check={check} />
        ))}
        <LinkRow
          href={`/fleet/${assetId}/checks`}
          icon={History}
          title={t`Check history`}
          subtitle={checks?.length === 0 ? t`No recent checks` : undefined}
        />
      </RowGroup>
    </Section>
  );
}
