import { getLocalTime } from '@groundworks/domain/common/dates';
import { DateSchema, IdSchema, TimeSchema } from '@groundworks/domain/common/fields';
import { getTimestamp } from '@groundworks/domain/trips/getTimestamp';
import { OdometerKmSchema } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useDependencies } from '../../../ports/Dependencies';
import { useReferenceData } from '../../../session/ReferenceData';
import { useToday } from '../../../session/useCurrentTime';
import { RowGroup } from '../../../ui/Card';
import { DateTimeField } from '../../../ui/forms/DateTimeField';
import { DecimalTextSchema } from '../../../ui/forms/DecimalTextSchema';
import { DraftNotice } from '../../../ui/forms/DraftNotice';
import { FieldRow } from '../../../ui/forms/FieldRow';
import { SubmitButton } from '../../../ui/forms/SubmitButton';
import { TextField } from '../../../ui/forms/TextField';
import { useDraftForm } from '../../../ui/forms/useDraftForm';
import { Screen } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { ShowOlderButton } from '../../../ui/ShowOlderButton';
import { useFinishScreen } from '../../../ui/useFinishScreen';
import { useOlderRecords } from '../../../ui/useOlderRecords';
import { useQueuedToastTitle } from '../../../ui/useQueuedToastTitle';
import { useOdometerReadings } from '../queries';
import { useDefaultVehicleId } from '../useDefaultVehicleId';
import { VehicleField } from '../VehicleField';
import { ReadingRow } from './ReadingRow';
import { useSaveReading } from './useSaveReading';

const ReadingFormSchema = v.object({
  asset_id: IdSchema,
  odometer_km: v.pipe(DecimalTextSchema, OdometerKmSchema),
  date: DateSchema,
  time: TimeSchema,
});

function ReadingForm({ assetId }: { assetId: string }): ReactNode {
  const { t } = useLingui();
  const { clock } = useDependencies();
  const { time_zone: timeZone } = useReferenceData().company;
  const today = useToday();
  const finishScreen = useFinishScreen();
  const toastTitle = useQueuedToastTitle(t`Saved`);

  const defaultValues = {
    asset_id: assetId,
    odometer_km: '',
    date: today,
    time: getLocalTime(clock.getCurrentTime(), timeZone),
  };
  const form = useDraftForm(`odometer-reading:${assetId}`, ReadingFormSchema, defaultValues, { isNewRecord: true });
  const { asset_id } = form.values;
  const olderRecords = useOlderRecords('odometer_readings', '/odometer-readings', { asset_id });
  const readings = useOdometerReadings(asset_id, olderRecords.maxCount) ?? [];
  const { mutation, saveReading } = useSaveReading(readings, () => {
    form.deleteDraft();
    finishScreen(toastTitle);
  });

  function submitReading(): void {
    form.submitForm(({ date, time, ...fields }) => saveReading({ ...fields, at: getTimestamp(date, time, timeZone) }));
  }

  return (
    <Screen
      title={t`Odometer reading`}
      footer={<SubmitButton label={t`Save reading`} mutation={mutation} onPress={submitReading} />}
    >
      <DraftNotice form={form} />
      <VehicleField {...form.bindField('asset_id')} />
      <TextField
        {...form.bindField('odometer_km')}
        label={t`Odometer (km)`}
        hint={t`Read it at least at the turn of each month. The values in between are computed from the trips.`}
        inputMode="decimal"
      />
      <FieldRow>
        <DateTimeField {...form.bindField('date')} mode="date" label={t`Date`} maximumDate={today} />
        <DateTimeField {...form.bindField('time')} mode="time" label={t`Time`} />
      </FieldRow>
      {readings.length > 0 && (
        <Section title={t`Earlier readings`}>
          <RowGroup>
            {readings.map((reading) => (
              <ReadingRow key={reading.id} reading={reading} />
            ))}
          </RowGroup>
          <ShowOlderButton olderRecords={olderRecords} />
        </Section>
      )}
    </Screen>
  );
}

export function OdometerScreen(): ReactNode {
  const { t } = useLingui();
  const assetId = useDefaultVehicleId();
  return assetId === undefined ? <Screen title={t`Odometer reading`} /> : <ReadingForm assetId={assetId} />;
}
