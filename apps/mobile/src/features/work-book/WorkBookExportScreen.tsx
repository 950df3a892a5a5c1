import { createFileName, XLSX_MIME } from '@groundworks/domain/documents/files';
import { getShortcutPeriods, isValidPeriod } from '@groundworks/domain/reports/periods';
import { useLingui } from '@lingui/react/macro';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '../../i18n/useLanguage';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { OptionalSelectField } from '../../ui/forms/SelectField';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useShareServerFile } from '../attachments/useShareServerFile';
import { useAllProjects } from '../projects/useAllProjects';
import { useProjectParameter } from '../projects/useProjectParameter';
import { PeriodFields } from '../reports/PeriodFields';
import { UnsentRecordsNotice } from '../reports/UnsentRecordsNotice';

export function WorkBookExportScreen(): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { company, projectsById } = useReferenceData();
  const projects = useAllProjects();
  const today = useToday();
  const initialProject = useProjectParameter();
  const [projectId, setProjectId] = useState(initialProject?.id ?? null);
  const [period, setPeriod] = useState(getShortcutPeriods(today).this_month);
  const mutation = useShareServerFile();

  function shareWorkBook(): void {
    const parameters = new URLSearchParams({ ...period, language, ...(projectId && { project_id: projectId }) });
    const { name } = projectsById.get(projectId) ?? company;
    mutation.mutate({
      path: `/work-lines.xlsx?${parameters.toString()}`,
      fileName: createFileName([t`Work book`, name, period.from, period.to], 'xlsx'),
      mime: XLSX_MIME,
    });
  }

  return (
    <Screen
      title={t`Export work book`}
      footer={
        <OnlineSubmitButton
          icon={FileSpreadsheet}
          label={t`Export to Excel`}
          mutation={mutation}
          isDisabled={!isValidPeriod(period)}
          onPress={shareWorkBook}
        />
      }
    >
      <Text color="textMuted">{t`For payroll and invoicing: every line, and totals by person, machine and material.`}</Text>
      <OptionalSelectField
        label={t`Project`}
        noneLabel={t`All projects`}
        options={projects}
        value={projectId}
        onChange={setProjectId}
      />
      <PeriodFields period={period} onChange={setPeriod} />
      <UnsentRecordsNotice projectId={projectId} period={period} />
    </Screen>
  );
}
