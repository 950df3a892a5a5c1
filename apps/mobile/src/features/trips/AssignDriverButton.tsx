import { type Trip, TripSchema } from '@groundworks/domain/trips/schemas';
import { useLingui } from '@lingui/react/macro';
import UserCheck from 'lucide-react-native/icons/user-check';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { getRecordPath } from '../../sync/outboxRoutes';
import { useServerMutation } from '../../sync/useServerMutation';
import { OptionSheet } from '../../ui/forms/SelectField';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';

export function AssignDriverButton({ trip }: { trip: Trip }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const { users } = useReferenceData();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useServerMutation(
    (api, user_id: string) =>
      api.fetchJson({ method: 'PUT', path: getRecordPath('trips', trip.id), body: { ...trip, user_id } }, TripSchema),
    () => dialogs.showToast(t`Driver assigned`),
  );

  return (
    <>
      <OnlineSubmitButton
        variant="secondary"
        icon={UserCheck}
        label={trip.user_id === null ? t`Assign driver` : t`Change driver`}
        mutation={mutation}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={t`Driver`}
        options={users.filter((user) => user.is_active)}
        selectedId={trip.user_id}
        isVisible={isOpen}
        onSelect={mutation.mutate}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
