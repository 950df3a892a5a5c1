import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/Card';
import { LinkRow } from '../../ui/LinkRow';
import { Section } from '../../ui/Section';
import { useReportSends } from './queries';

export function ReportsSection({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const hasFailed = useReportSends(projectId)?.[0]?.status === 'failed';
  return (
    <Section title={t`Reports`}>
      <RowGroup>
        <LinkRow
          href={`/report-sends?projectId=${projectId}`}
          icon={FileText}
          tone={hasFailed ? 'danger' : 'neutral'}
          title={t`Sent reports`}
          subtitle={hasFailed ? t`The latest report was not delivered` : undefined}
        />
        <LinkRow
          href={`/work-lines/export?projectId=${projectId}`}
          icon={FileSpreadsheet}
          title={t`Export work book`}
        />
      </RowGroup>
    </Section>
  );
}
