import type { Period } from '@groundworks/domain/reports/periods';
import type { ReportSummary } from '@groundworks/domain/reports/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/useFormatters';
import { IconText } from '../../ui/IconText';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { useReportSummary } from './useReportSummary';

function RecordCounts({ summary }: { summary: ReportSummary }): ReactNode {
  const { t } = useLingui();
  const { diary_entry_count: entryCount, work_line_count: lineCount, photo_count: photoCount } = summary;
  if (entryCount + lineCount === 0) return <Notice message={t`Nothing is reported in this period.`} />;
  const counts = [
    t`${plural(entryCount, { one: '# diary entry', other: '# diary entries' })}`,
    t`${plural(lineCount, { one: '# work line', other: '# work lines' })}`,
    t`${plural(photoCount, { one: '# photo', other: '# photos' })}`,
  ];
  return <IconText icon={FileText} text={counts.join(', ')} />;
}

/** Tells what the report will hold, and names the days that have jobs but no diary entry. */
export function ReportContents({ projectId, period }: { projectId: string; period: Period }): ReactNode {
  const { t } = useLingui();
  const { formatDatePattern } = useFormatters();
  const { data: summary, error, refetch } = useReportSummary(projectId, period);
  if (!summary) return <ErrorNotice error={error} onRetry={() => void refetch()} />;

  const [firstDate] = summary.dates_without_diary;
  const dates = summary.dates_without_diary.map((date) => formatDatePattern(date, 'EEE\u00a0d\u00a0MMM')).join(', ');
  return (
    <>
      {firstDate !== undefined && (
        <Notice
          message={t`Jobs but no diary entry: ${dates}`}
          action={{
            label: t`Write`,
            onPress: () => router.navigate(`/diary-entries/new?projectId=${projectId}&date=${firstDate}`),
          }}
        />
      )}
      <RecordCounts summary={summary} />
    </>
  );
}
