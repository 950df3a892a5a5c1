import { countDaysBetween, getLocalDate } from '@groundworks/domain/common/dates';
import { SYNC_WINDOW_DAYS } from '@groundworks/domain/sync/schemas';
import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Tractor from 'lucide-react-native/icons/tractor';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useSyncStatus } from '../../sync/useSyncStatus';
import { RowGroup } from '../../ui/Card';
import { LinkRow, type LinkRowProps } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useHasPublishedJob } from '../planning/queries';

function StepRow({ isDone, ...row }: LinkRowProps & { isDone: boolean }): ReactNode {
  const { t } = useLingui();
  return isDone ? <LinkRow {...row} icon={Check} tone="success" subtitle={t`Done`} /> : <LinkRow {...row} />;
}

/** Guides an admin from an empty company to its first published plan, and then renders nothing. */
export function GettingStartedSection(): ReactNode {
  const { t } = useLingui();
  const { company, users, assets, projects } = useReferenceData();
  const hasSynced = useSyncStatus((status) => status.lastSyncedAt !== null);
  const hasPublishedJob = useHasPublishedJob() ?? true;
  const companyAgeDays = countDaysBetween(getLocalDate(company.created_at, company.time_zone), useToday());
  // After a long holiday, an established company has no jobs within the sync window either.
  const isEstablished = companyAgeDays > SYNC_WINDOW_DAYS && projects.length > 0;
  if (!hasSynced || hasPublishedJob || isEstablished) return null;

  return (
    <Section title={t`Get started`}>
      <Text color="textMuted">{t`Import the spreadsheets that you already have, or enter the details by hand.`}</Text>
      <RowGroup>
        <StepRow
          href="/administration/import?kind=users"
          icon={Users}
          title={t`Add your people`}
          isDone={users.length > 1}
        />
        <StepRow
          href="/administration/import?kind=assets"
          icon={Tractor}
          title={t`Add your machines and vehicles`}
          isDone={assets.length > 0}
        />
        <StepRow
          href="/administration/import?kind=projects"
          icon={HardHat}
          title={t`Add your projects`}
          isDone={projects.length > 0}
        />
        <LinkRow href="/plan" icon={CalendarDays} title={t`Plan and publish the first day`} />
      </RowGroup>
    </Section>
  );
}
