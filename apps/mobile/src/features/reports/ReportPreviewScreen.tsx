import { type ReportSendInput, ReportSendInputSchema } from '@groundworks/domain/reports/schemas';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useLanguage } from '../../i18n/useLanguage';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { IconText } from '../../ui/IconText';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useConfirmation } from '../../ui/useConfirmation';
import { ServerPdfView } from '../attachments/ServerPdfView';
import { getReportDraftKey } from './getReportDraftKey';
import { useUnsentCount } from './queries';
import { UnsentRecordsNotice } from './UnsentRecordsNotice';

function SendButton({ input, hasUnsentRecords }: { input: ReportSendInput; hasUnsentRecords: boolean }): ReactNode {
  const { t } = useLingui();
  const { drafts } = useSession();
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const mutation = useSaveMutation<ReportSendInput>('report_sends', undefined, () => {
    drafts.deleteDraft(getReportDraftKey(input.project_id));
    dialogs.showToast(t`Sending the report`);
    if (!navigation.isFocused()) return;
    router.dismissTo(`/projects/${input.project_id}`);
    router.navigate(`/report-sends?projectId=${input.project_id}`);
  });

  function sendReport(): void {
    mutation.mutate(input);
  }

  function confirmSend(): void {
    const message = t`Some of your changes have not reached the server. Wait a moment to include them.`;
    confirmAction({ title: t`Send without your latest changes?`, message, confirmLabel: t`Send anyway` }, sendReport);
  }

  return (
    <>
      <IconText icon={Mail} text={input.recipient} />
      <OnlineSubmitButton
        icon={Send}
        label={t`Send report`}
        mutation={mutation}
        onPress={hasUnsentRecords ? confirmSend : sendReport}
      />
    </>
  );
}

function ReportPreview({ input }: { input: ReportSendInput }): ReactNode {
  const { t } = useLingui();
  const userLanguage = useLanguage();
  const { project_id: projectId, from, to, language = userLanguage } = input;
  const project = useReferenceData().projectsById.get(projectId);
  const unsentCount = useUnsentCount(projectId, input);
  if (unsentCount === undefined) return null;

  const hasUnsentRecords = unsentCount > 0;
  // The server ignores `incomplete`. It changes the path, so the preview loads again once the queue is empty.
  const parameters = new URLSearchParams({ from, to, language, incomplete: String(hasUnsentRecords) });
  return (
    <Screen
      title={t`Report preview`}
      subtitle={project?.name}
      isScrollable={false}
      footer={<SendButton input={input} hasUnsentRecords={hasUnsentRecords} />}
    >
      <UnsentRecordsNotice isFullWidth projectId={projectId} period={input} />
      <ServerPdfView path={`/projects/${projectId}/report.pdf?${parameters.toString()}`} />
    </Screen>
  );
}

export function ReportPreviewScreen(): ReactNode {
  const { t } = useLingui();
  const result = v.safeParse(ReportSendInputSchema, useLocalSearchParams());
  return result.success ? <ReportPreview input={result.output} /> : <MissingRecordScreen title={t`Report preview`} />;
}
