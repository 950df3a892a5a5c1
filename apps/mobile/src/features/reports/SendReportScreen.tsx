import type { Project } from '@groundworks/domain/projects/schemas';
import { getShortcutPeriods, isValidPeriod, type Period } from '@groundworks/domain/reports/periods';
import { type ReportSendInput, ReportSendInputSchema } from '@groundworks/domain/reports/schemas';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { useIsOnline } from '../../sync/useSyncStatus';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { EmailField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useProjectParameter } from '../projects/useProjectParameter';
import { languageChoices } from '../users/languageChoices';
import { getReportDraftKey } from './getReportDraftKey';
import { PeriodFields } from './PeriodFields';
import { ReportContents } from './ReportContents';
import { UnsentRecordsNotice } from './UnsentRecordsNotice';

function openPreview(input: ReportSendInput): void {
  router.navigate({ pathname: '/report-preview', params: input });
}

function SendReportForm({ project }: { project: Project }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const isOnline = useIsOnline();
  const form = useDraftForm(getReportDraftKey(project.id), ReportSendInputSchema, {
    ...getShortcutPeriods(useToday()).last_7_days,
    project_id: project.id,
    recipient: project.customer_email,
    language: currentUser.language,
  });
  const period = { from: form.values.from, to: form.values.to };

  function changePeriod({ from, to }: Period): void {
    form.bindField('from').onChange(from);
    form.bindField('to').onChange(to);
  }

  return (
    <Screen
      title={t`Send report`}
      subtitle={project.name}
      footer={
        <OnlineSubmitButton
          icon={Eye}
          label={t`Preview`}
          mutation={{ isPending: false, error: null }}
          onPress={() => form.submitForm(openPreview)}
        />
      }
    >
      <DraftNotice form={form} />
      <PeriodFields period={period} onChange={changePeriod} />
      <UnsentRecordsNotice projectId={project.id} period={period} />
      {isOnline && isValidPeriod(period) && <ReportContents projectId={project.id} period={period} />}
      <EmailField {...form.bindField('recipient')} label={t`Recipient`} hint={t`Replies go to your e-mail address.`} />
      <ChoiceField {...form.bindField('language')} label={t`Language of the report`} choices={languageChoices} />
    </Screen>
  );
}

export function SendReportScreen(): ReactNode {
  const { t } = useLingui();
  const project = useProjectParameter();
  if (!project) return <MissingRecordScreen title={t`Send report`} />;
  return <SendReportForm key={project.id} project={project} />;
}
