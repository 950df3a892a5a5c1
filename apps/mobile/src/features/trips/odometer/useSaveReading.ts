import { isPlausibleReading } from '@groundworks/domain/trips/isPlausibleReading';
import type { OdometerReading, OdometerReadingInput } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useReferenceData } from '../../../session/ReferenceData';
import { useSession } from '../../../session/SessionContext';
import { useNewRecordId } from '../../../ui/forms/useNewRecordId';
import { useConfirmation } from '../../../ui/useConfirmation';
import { useKmFormatter } from '../useKmFormatter';

interface ReadingSaver {
  mutation: UseMutationResult<void, Error, OdometerReadingInput>;
  /** Asks first when the value looks like a typo. */
  saveReading: (input: OdometerReadingInput) => void;
}

/** `readings` are the vehicle's, newest first. */
export function useSaveReading(readings: OdometerReading[], onSuccess: () => void): ReadingSaver {
  const { t } = useLingui();
  const formatKm = useKmFormatter();
  const { company } = useReferenceData();
  const { outbox, userId } = useSession();
  const confirmAction = useConfirmation();
  const id = useNewRecordId();
  const mutation = useMutation({
    mutationFn: (input: OdometerReadingInput) =>
      outbox.saveRecord('odometer_readings', { ...input, id, company_id: company.id, user_id: userId, updated_at: '' }),
    onSuccess,
  });

  function saveReading(input: OdometerReadingInput): void {
    const previousReading = readings.find((reading) => reading.at <= input.at);
    if (!previousReading || isPlausibleReading(input, previousReading)) return mutation.mutate(input);

    const distance = formatKm(input.odometer_km);
    const previousDistance = formatKm(previousReading.odometer_km);
    confirmAction(
      {
        title: t`Is ${distance} right?`,
        message: t`The reading before it is ${previousDistance}.`,
        confirmLabel: t`Save`,
      },
      () => mutation.mutate(input),
    );
  }

  return { mutation, saveReading };
}
