import { MINUTE_MS } from '@groundworks/domain/common/dates';
import type { Project } from '@groundworks/domain/projects/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useCurrentTime } from '../../session/useCurrentTime';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { ShowOlderButton } from '../../ui/ShowOlderButton';
import { useOlderRecords } from '../../ui/useOlderRecords';
import { EmptyHistoryState } from '../projects/EmptyHistoryState';
import { useProjectParameter } from '../projects/useProjectParameter';
import { useReportSends } from './queries';
import { ReportSendRow } from './ReportSendRow';

function ReportSendList({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const now = useCurrentTime(MINUTE_MS);
  const sends = useReportSends(project.id);
  const olderRecords = useOlderRecords('report_sends', '/report-sends', { project_id: project.id });
  if (!sends) return null;
  return (
    <CardList
      items={sends}
      renderItem={(send) => <ReportSendRow send={send} now={now} />}
      footer={<ShowOlderButton olderRecords={olderRecords} />}
      emptyState={
        <EmptyHistoryState
          olderRecords={olderRecords}
          icon={FileText}
          message={t`Each report that you send is kept here.`}
        />
      }
    />
  );
}

export function ReportSendListScreen(): ReactNode {
  const { t } = useLingui();
  const project = useProjectParameter();
  if (!project) return <MissingRecordScreen title={t`Sent reports`} />;
  return (
    <Screen
      title={t`Sent reports`}
      subtitle={project.name}
      isScrollable={false}
      footer={
        <Button
          variant="primary"
          icon={Plus}
          label={t`New report`}
          onPress={() => router.navigate(`/send-report?projectId=${project.id}`)}
        />
      }
    >
      <ReportSendList project={project} />
    </Screen>
  );
}
