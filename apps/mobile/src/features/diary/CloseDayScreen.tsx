import type { DiaryEntry } from '@groundworks/domain/diary/schemas';
import { formatShiftTimes, sortByShiftStart } from '@groundworks/domain/planning/shifts';
import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useDateParameter } from '../../ui/useDateParameter';
import { filterByUserDay, type RecentWork, useProjectRecords, useRecentWork } from '../projects/queries';
import { useProjectParameter } from '../projects/useProjectParameter';
import { HoursField } from '../work-book/HoursField';
import { WorkLineRow } from '../work-book/WorkLineRow';
import { DiaryEntryCard } from './DiaryEntryCard';
import { DiaryFields } from './DiaryFields';
import { useCloseDayForm } from './useCloseDayForm';

interface ProjectDay {
  project: Project;
  date: string;
}

interface DayRecords {
  ownWork: RecentWork;
  entries: DiaryEntry[];
}

function ReportedSection({ ownWork: { lines }, entries }: DayRecords): ReactNode {
  const { t } = useLingui();
  if (lines.length === 0 && entries.length === 0) return null;
  return (
    <Section title={t`Already reported`}>
      {lines.length > 0 && (
        <RowGroup>
          {lines.map((line) => (
            <WorkLineRow key={line.id} line={line} />
          ))}
        </RowGroup>
      )}
      {entries.map((entry) => (
        <DiaryEntryCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

function CloseDayForm({ project, date, ownWork, entries }: ProjectDay & DayRecords): ReactNode {
  const { t } = useLingui();
  const { assetsById } = useReferenceData();
  const { formatDate } = useFormatters();
  const { form, hourFields, forecast, mutation } = useCloseDayForm(project, date, ownWork);

  function getPlanHint(assetId: string | null): string | undefined {
    const jobs = sortByShiftStart(ownWork.jobs).filter((job) => job.asset_id === assetId);
    const times = jobs.map(formatShiftTimes).join(', ');
    return jobs.length > 0 ? t`Planned ${times}. Subtract your breaks.` : undefined;
  }

  return (
    <Screen
      title={t`Close the day`}
      subtitle={`${formatDate(date)} · ${project.name}`}
      footer={<SubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />}
    >
      <DraftNotice form={form} />
      {hourFields.length === 0 && <Notice tone="success" icon={Check} message={t`Your hours are already reported.`} />}
      {hourFields.map(({ key, assetId, defaultText }) => (
        <HoursField
          key={key}
          {...form.bindField(`hours.${key}`)}
          value={form.values.hours[key] ?? defaultText}
          label={[t`Hours`, assetsById.get(assetId)?.name].filter(Boolean).join(' · ')}
          hint={getPlanHint(assetId)}
        />
      ))}
      {entries.length > 0 && mutation.isIdle && (
        <Notice tone="success" icon={Check} message={t`The day has a diary entry. You can add your own.`} />
      )}
      <DiaryFields
        textField={form.bindField('text')}
        weatherField={form.bindField('weather')}
        photoField={form.bindField('photo_ids')}
        forecast={forecast}
      />
      <ReportedSection ownWork={ownWork} entries={entries} />
    </Screen>
  );
}

function CloseDayLoader({ project, date }: ProjectDay): ReactNode {
  const { currentUser } = useReferenceData();
  const work = useRecentWork(project.id);
  const entries = useProjectRecords('diary_entries', project.id, date)?.filter((entry) => entry.date === date);
  if (!work || !entries) return null;
  return (
    <CloseDayForm
      project={project}
      date={date}
      ownWork={filterByUserDay(work, currentUser.id, date)}
      entries={entries}
    />
  );
}

export function CloseDayScreen(): ReactNode {
  const { t } = useLingui();
  const project = useProjectParameter();
  // Midnight must not move a form that is being filled in to the next day.
  const [openingDate] = useState(useToday());
  const date = useDateParameter() ?? openingDate;
  if (!project) return <MissingRecordScreen title={t`Close the day`} />;
  return <CloseDayLoader key={`${project.id}:${date}`} project={project} date={date} />;
}
