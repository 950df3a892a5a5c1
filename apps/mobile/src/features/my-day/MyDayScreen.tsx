import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { spacing } from '../../ui/theme';
import { OutOfServiceBanner } from '../assets/OutOfServiceBanner';
import { ReportDeviationButton } from '../deviations/ReportDeviationButton';
import { UpcomingJobsSection } from '../planning/UpcomingJobsSection';
import { GettingStartedSection } from './GettingStartedSection';
import { JobCard } from './JobCard';
import { NoJobsCard } from './NoJobsCard';
import { OfficeCard } from './OfficeCard';
import { TodoCountButton } from './TodoCountButton';
import { TodoRow } from './TodoRow';
import { type MyDay, useMyDay } from './useMyDay';

function PreStartAlerts({ assignedAssets, checkTodos }: MyDay): ReactNode {
  return (
    <>
      {assignedAssets.map((asset) => (
        <OutOfServiceBanner key={asset.id} asset={asset} />
      ))}
      {checkTodos.map((todo) => (
        <RowGroup key={todo.id}>
          <TodoRow todo={todo} />
        </RowGroup>
      ))}
    </>
  );
}

function TodoSection({ deviationTodos, reportingTodos }: MyDay): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`To do`}>
      <RowGroup>
        {deviationTodos.map(({ id, ...row }) => (
          <LinkRow key={id} {...row} />
        ))}
        {reportingTodos.map((todo) => (
          <TodoRow key={todo.id} todo={todo} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A job's card can fill a small screen, so the alerts stand above it, and the header counts the to-dos below it. */
export function MyDayScreen(): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const { currentUser } = useReferenceData();
  const today = useToday();
  const day = useMyDay();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const todoOffset = useRef(0);

  const weekNumber = formatDatePattern(today, 'I');
  const todoCount = day ? day.deviationTodos.length + day.reportingTodos.length : 0;
  const todoCountButton = (
    <TodoCountButton todoCount={todoCount} onPress={() => scrollViewRef.current?.scrollTo({ y: todoOffset.current })} />
  );

  return (
    <Screen
      isTabRoot
      isRefreshable
      title={t`My Day`}
      subtitle={`${formatDatePattern(today, 'EEE d MMM')} · ${t`Week ${weekNumber}`}`}
      headerAction={day && day.jobs.length > 0 && todoCount > 0 && todoCountButton}
      scrollViewRef={scrollViewRef}
      footer={<ReportDeviationButton variant="primary" />}
    >
      {day && <PreStartAlerts {...day} />}
      {hasRole(currentUser, 'admin') && <GettingStartedSection />}
      {hasRole(currentUser, 'foreman') && <OfficeCard />}
      {day?.jobs.map((job) => (
        <JobCard key={job.id} job={job} />
      ))}
      {day && todoCount > 0 && (
        <View onLayout={(event) => (todoOffset.current = event.nativeEvent.layout.y - spacing.md)}>
          <TodoSection {...day} />
        </View>
      )}
      {day?.jobs.length === 0 && <NoJobsCard />}
      {day && <UpcomingJobsSection />}
    </Screen>
  );
}
