import { PDF_MIME } from '@groundworks/domain/documents/files';
import { getReportFileName } from '@groundworks/domain/reports/getReportFileName';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useRecord } from '../../database/useRecords';
import { useReferenceData } from '../../session/ReferenceData';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { ServerPdfView } from '../attachments/ServerPdfView';
import { useShareServerFile } from '../attachments/useShareServerFile';

export function SentReportScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { projectsById } = useReferenceData();
  const send = useRecord('report_sends', id);
  const mutation = useShareServerFile();
  if (send === undefined) return null;
  if (send === null) return <MissingRecordScreen title={t`Sent report`} />;

  const path = `/report-sends/${send.id}/report.pdf`;
  const fileName = getReportFileName(projectsById.get(send.project_id)?.name ?? '', send);
  return (
    <Screen
      title={t`Sent report`}
      subtitle={send.recipient}
      isScrollable={false}
      footer={
        <OnlineSubmitButton
          icon={Share}
          label={t`Share`}
          mutation={mutation}
          onPress={() => mutation.mutate({ path, fileName, mime: PDF_MIME })}
        />
      }
    >
      <ServerPdfView path={path} />
    </Screen>
  );
}
