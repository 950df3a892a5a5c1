import { areOverlapping } from '@groundworks/domain/trips/timeRanges';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../../i18n/useFormatters';
import { useReferenceData } from '../../../session/ReferenceData';
import { useToday } from '../../../session/useCurrentTime';
import { DateTimeField } from '../../../ui/forms/DateTimeField';
import { FieldRow } from '../../../ui/forms/FieldRow';
import { TextField } from '../../../ui/forms/TextField';
import type { ValidatedForm } from '../../../ui/forms/useValidatedForm';
import { Notice } from '../../../ui/Notice';
import { useTripsOnDate } from '../queries';
import { VehicleField } from '../VehicleField';
import { convertToTripTimes, type ManualTripFormInput, type ManualTripFormOutput } from './ManualTripFormSchema';
import { TripDetailFields } from './TripDetailFields';

interface ManualTripFieldsProps {
  tripId: string;
  suggestedPurpose?: string;
  form: ValidatedForm<ManualTripFormInput, ManualTripFormOutput>;
}

function OverlapNotice({ tripId, form: { values } }: ManualTripFieldsProps): ReactNode {
  const { t } = useLingui();
  const { formatTime } = useFormatters();
  const { company } = useReferenceData();
  const otherTrips = useTripsOnDate(values.date)?.filter(
    (trip) => trip.id !== tripId && trip.asset_id === values.asset_id,
  );
  if (!values.start_time || !values.end_time) return null;

  const tripTimes = convertToTripTimes(values, company.time_zone);
  const overlappingTrip = otherTrips?.find((trip) => areOverlapping(trip, tripTimes));
  if (!overlappingTrip) return null;
  const times = `${formatTime(overlappingTrip.started_at)}–${formatTime(overlappingTrip.ended_at)}`;
  return <Notice message={t`This vehicle already has a trip at ${times}.`} />;
}

export function ManualTripFields({ tripId, suggestedPurpose, form }: ManualTripFieldsProps): ReactNode {
  const { t } = useLingui();
  const today = useToday();
  return (
    <>
      <VehicleField {...form.bindField('asset_id')} />
      <FieldRow>
        <DateTimeField {...form.bindField('date')} mode="date" label={t`Date`} maximumDate={today} />
        <TextField {...form.bindField('km')} label={t`Distance (km)`} inputMode="decimal" />
      </FieldRow>
      <FieldRow>
        <DateTimeField {...form.bindField('start_time', t`Choose a time.`)} mode="time" label={t`Departure`} />
        <DateTimeField
          {...form.bindField('end_time', t`Choose a time after the departure.`)}
          mode="time"
          label={t`Arrival`}
          hint={form.values.end_time < form.values.start_time ? t`The next day` : undefined}
        />
      </FieldRow>
      <OverlapNotice tripId={tripId} form={form} />
      <TripDetailFields
        suggestedPurpose={suggestedPurpose}
        typeField={form.bindField('type')}
        bindTextField={form.bindField}
      />
    </>
  );
}
