import { type Asset, AssetSchema } from '@groundworks/domain/assets/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { useConfirmation } from '../../ui/useConfirmation';

/** Sets or clears `out_of_service`. Renders nothing for an operator. */
export function OutOfServiceButton({ asset }: { asset: Asset }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { currentUser } = useReferenceData();
  const confirmAction = useConfirmation();
  const { id, name, out_of_service: isOutOfService } = asset;
  const mutation = useServerMutation(
    (api, out_of_service: boolean) =>
      api.fetchJson({ method: 'POST', path: `/assets/${id}/status`, body: { out_of_service } }, AssetSchema),
    (storedAsset) => dialogs.showToast(storedAsset.out_of_service ? t`Taken out of service` : t`Back in service`),
  );
  if (!hasRole(currentUser, 'foreman')) return null;

  const label = isOutOfService ? t`Put back in service` : t`Take out of service`;
  const confirmation = isOutOfService
    ? { title: t`Put ${name} back in service?`, message: t`Do this only when it is safe to use.` }
    : { title: t`Take ${name} out of service?`, message: t`Everyone assigned to it is warned not to use it.` };

  return (
    <OnlineSubmitButton
      variant={isOutOfService ? 'secondary' : 'destructive'}
      icon={isOutOfService ? CircleCheck : Ban}
      label={label}
      mutation={mutation}
      onPress={() =>
        confirmAction({ ...confirmation, confirmLabel: label, isDestructive: !isOutOfService }, () =>
          mutation.mutate(!isOutOfService),
        )
      }
    />
  );
}
