import { IdSchema, LanguageSchema } from '@groundworks/domain/common/fields';
import { PDF_MIME, XLSX_MIME } from '@groundworks/domain/documents/files';
import { getLogFileName } from '@groundworks/domain/trips/getLogFileName';
import { getMonth, getYear, isYear } from '@groundworks/domain/trips/periods';
import { LogPeriodSchema } from '@groundworks/domain/trips/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useReferenceData } from '../../../session/ReferenceData';
import { useToday } from '../../../session/useCurrentTime';
import { useOutboxEntries } from '../../../sync/OutboxEntriesContext';
import { ChoiceField } from '../../../ui/forms/ChoiceField';
import { OnlineSubmitButton } from '../../../ui/forms/SubmitButton';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useShareServerFile } from '../../attachments/useShareServerFile';
import { languageChoices } from '../../users/languageChoices';
import { PeriodStepper } from '../PeriodStepper';
import { useUnconfirmedTrips } from '../queries';
import { useDefaultVehicleId } from '../useDefaultVehicleId';
import { VehicleField } from '../VehicleField';

const mimesByFormat = { pdf: PDF_MIME, xlsx: XLSX_MIME };
const formatChoices = [
  { value: 'pdf' as const, label: 'PDF' },
  { value: 'xlsx' as const, label: 'Excel' },
];

const ExportFormSchema = v.object({
  assetId: IdSchema,
  period: LogPeriodSchema,
  format: v.picklist(['pdf', 'xlsx']),
  language: LanguageSchema,
});

interface PeriodFieldProps {
  value: string;
  onChange: (period: string) => void;
  defaultMonth: string;
}

function PeriodField({ value, onChange, defaultMonth }: PeriodFieldProps): ReactNode {
  const { t } = useLingui();
  const choices = [
    { value: isYear(value) ? defaultMonth : value, label: t`Month` },
    { value: getYear(value), label: t`Year` },
  ];
  return (
    <>
      <ChoiceField label={t`Period`} choices={choices} value={value} onChange={onChange} />
      <PeriodStepper value={value} onChange={onChange} />
    </>
  );
}

function CompletenessNotices({ assetId, period }: { assetId: string; period: string }): ReactNode {
  const { t } = useLingui();
  const unconfirmedTrips = useUnconfirmedTrips() ?? [];
  const tripCount = unconfirmedTrips.filter((trip) => trip.asset_id === assetId && trip.date.startsWith(period)).length;
  const hasUnsentChanges = useOutboxEntries().some((entry) =>
    ['trips', 'odometer_readings'].includes(entry.table_name),
  );
  return (
    <>
      {tripCount > 0 && (
        <Notice
          message={t`${plural(tripCount, { one: '# trip in this period is unconfirmed.', other: '# trips in this period are unconfirmed.' })}`}
        />
      )}
      {hasUnsentChanges && <Notice message={t`Changes that this phone hasn't sent yet are not included.`} />}
    </>
  );
}

function ExportForm({ assetId, month }: { assetId: string; month: string }): ReactNode {
  const { t } = useLingui();
  const { assetsById, currentUser } = useReferenceData();
  const mutation = useShareServerFile();
  const form = useValidatedForm(ExportFormSchema, {
    assetId,
    period: month,
    format: 'pdf',
    language: currentUser.language,
  });

  function shareLog({ assetId, period, format, language }: v.InferOutput<typeof ExportFormSchema>): void {
    mutation.mutate({
      path: `/assets/${assetId}/drivers-log.${format}?period=${period}&language=${language}`,
      fileName: getLogFileName({ vehicle: assetsById.get(assetId), period, language }, format),
      mime: mimesByFormat[format],
    });
  }

  return (
    <Screen
      title={t`Export driver's log`}
      footer={
        <OnlineSubmitButton
          icon={Share}
          label={t`Export and share`}
          mutation={mutation}
          onPress={() => form.submitForm(shareLog)}
        />
      }
    >
      <VehicleField {...form.bindField('assetId')} includesInactive />
      <PeriodField {...form.bindField('period')} defaultMonth={month} />
      <CompletenessNotices {...form.values} />
      <ChoiceField {...form.bindField('format')} label={t`File format`} choices={formatChoices} />
      <ChoiceField {...form.bindField('language')} label={t`Language`} choices={languageChoices} />
    </Screen>
  );
}

export function DriversLogExportScreen(): ReactNode {
  const { t } = useLingui();
  const assetId = useDefaultVehicleId();
  const month = v.parse(v.fallback(LogPeriodSchema, getMonth(useToday())), useLocalSearchParams().month);
  if (assetId === undefined) return <Screen title={t`Export driver's log`} />;
  return <ExportForm assetId={assetId} month={month} />;
}
