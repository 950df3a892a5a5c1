import {
  type Deviation,
  DeviationSchema,
  type DeviationStatus,
  type StatusChangeInput,
  StatusChangeInputSchema,
} from '@groundworks/domain/deviations/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { StatusField } from './StatusField';

const nextStatuses: Record<DeviationStatus, DeviationStatus> = {
  open: 'in_progress',
  in_progress: 'closed',
  closed: 'open',
};

export function StatusChangeSheet({ deviation, onClose }: { deviation: Deviation; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const id = useNewRecordId();
  const asset = useReferenceData().assetsById.get(deviation.asset_id);
  const name = asset?.name ?? '';
  const form = useDraftForm(`deviation-status:${deviation.id}`, StatusChangeInputSchema, {
    status: nextStatuses[deviation.status],
    comment: '',
  });
  const mutation = useServerMutation(
    (api, input: StatusChangeInput) =>
      api.fetchJson(
        { method: 'POST', path: `/deviations/${deviation.id}/status`, body: { ...input, id } },
        DeviationSchema,
      ),
    () => {
      form.deleteDraft();
      onClose();
      dialogs.showToast(t`Saved`);
    },
  );

  return (
    <Sheet title={t`Change status`} isVisible onClose={onClose}>
      <StatusField {...form.bindField('status')} />
      <TextField
        {...form.bindField('comment')}
        label={t`Comment`}
        placeholder={t`What was done, or what happens next?`}
        multiline
      />
      {asset?.out_of_service && form.values.status === 'closed' && (
        <Notice message={t`${name} stays out of service until you put it back in service.`} />
      )}
      <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
    </Sheet>
  );
}
