import {
  type GazetteerEntry,
  type GazetteerEntryInput,
  GazetteerEntryInputSchema,
} from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { NoContentSchema } from '../../../api/HttpClient';
import { getRecordPath } from '../../../sync/outboxRoutes';
import { useSaveMutation } from '../../../sync/useSaveMutation';
import { useServerMutation } from '../../../sync/useServerMutation';
import { DraftNotice } from '../../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../../ui/forms/SubmitButton';
import { TextField } from '../../../ui/forms/TextField';
import { useDraftForm } from '../../../ui/forms/useDraftForm';
import { Screen } from '../../../ui/Screen';
import { useConfirmation } from '../../../ui/useConfirmation';
import { useFinishScreen } from '../../../ui/useFinishScreen';
import type { Pin } from '../../positions/pin/Pin';
import { PinField } from '../../positions/PinField';

const PinSchema = v.required(v.pick(GazetteerEntryInputSchema, ['lat', 'lon', 'radius_m']));

const PlaceFormSchema = v.pipe(
  v.object({ name: GazetteerEntryInputSchema.entries.name, pin: v.pipe(v.nullable(PinSchema), PinSchema) }),
  v.transform(({ name, pin }) => ({ name, ...pin })),
);

function DeletePlaceButton({
  place: { id, name },
  onDeleted,
}: {
  place: GazetteerEntry;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'DELETE', path: getRecordPath('gazetteer_entries', id) }, NoContentSchema),
    onDeleted,
  );
  const confirmation = {
    title: t`Delete ${name}?`,
    message: t`Trips that already have this name keep it.`,
    confirmLabel: t`Delete`,
    isDestructive: true,
  };
  return (
    <OnlineSubmitButton
      variant="destructive"
      label={t`Delete place`}
      mutation={mutation}
      onPress={() => confirmAction(confirmation, mutation.mutate)}
    />
  );
}

interface KnownPlaceFormProps {
  draftId: string;
  initialValues: { name: string; pin: Pin | null };
  place?: GazetteerEntry;
}

export function KnownPlaceForm({ draftId, initialValues, place }: KnownPlaceFormProps): ReactNode {
  const { t } = useLingui();
  const finishScreen = useFinishScreen();
  const form = useDraftForm(`known-place:${draftId}`, PlaceFormSchema, initialValues);
  const mutation = useSaveMutation<GazetteerEntryInput>('gazetteer_entries', place, () => closeForm(t`Saved`));

  function closeForm(toastTitle: string): void {
    form.deleteDraft();
    finishScreen(toastTitle);
  }

  return (
    <Screen
      title={place?.name ?? t`Add place`}
      footer={
        <OnlineSubmitButton
          label={t`Save place`}
          mutation={mutation}
          onPress={() => form.submitForm(mutation.mutate)}
        />
      }
    >
      <DraftNotice form={form} />
      <TextField {...form.bindField('name')} label={t`Name`} />
      <PinField {...form.bindField('pin', t`Choose where the place is.`)} label={t`Location`} isRequired />
      {place && <DeletePlaceButton place={place} onDeleted={() => closeForm(t`Place deleted`)} />}
    </Screen>
  );
}
