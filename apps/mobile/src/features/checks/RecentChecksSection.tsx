import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';
import { AssetCheckRow } from './AssetCheckRow';
import { useAssetChecks } from './queries';

const RECENT_CHECK_COUNT = 3;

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
