import { hasRole } from '@groundworks/domain/users/hasRole';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleUser from 'lucide-react-native/icons/circle-user';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Tractor from 'lucide-react-native/icons/tractor';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useOutboxEntries } from '../../sync/OutboxEntriesContext';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function MoreScreen(): ReactNode {
  const { t } = useLingui();
  const { company, currentUser } = useReferenceData();
  const unsentCount = useOutboxEntries().length;
  const unsentSummary = t`${plural(unsentCount, { 0: 'Everything is sent', one: '# item is not sent', other: '# items are not sent' })}`;

  return (
    <Screen isTabRoot title={t`More`} subtitle={company.name}>
      <RowGroup>
        <LinkRow href="/trips" icon={Route} title={t`Driver's log`} />
        <LinkRow href="/deviations" icon={TriangleAlert} title={t`Deviations`} />
        <LinkRow href="/fleet" icon={Tractor} title={t`Machines and vehicles`} />
      </RowGroup>
      {hasRole(currentUser, 'foreman') && (
        <Section title={t`Office`}>
          <RowGroup>
            <LinkRow href="/plan" icon={CalendarDays} title={t`Plan Day`} />
            <LinkRow href="/deviations/review" icon={ListChecks} title={t`Deviation review`} />
            <LinkRow href="/checks" icon={ClipboardCheck} title={t`The day's checks`} />
            <LinkRow href="/trips/review" icon={Route} title={t`Driver's log review`} />
            <LinkRow href="/known-places" icon={MapPin} title={t`Known places`} />
            {hasRole(currentUser, 'admin') && (
              <LinkRow href="/administration" icon={Settings} title={t`Administration`} />
            )}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <LinkRow href="/account" icon={CircleUser} title={t`My account`} subtitle={currentUser.name} />
        <LinkRow href="/outbox" icon={CloudUpload} title={t`Unsent items`} subtitle={unsentSummary} />
      </RowGroup>
    </Screen>
  );
}
