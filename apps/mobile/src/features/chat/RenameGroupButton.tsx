import {
  type Conversation,
  ConversationSchema,
  type GroupNameInput,
  GroupNameInputSchema,
} from '@groundworks/domain/chat/schemas';
import { useLingui } from '@lingui/react/macro';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useServerMutation } from '../../sync/useServerMutation';
import { Button } from '../../ui/Button';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { Sheet } from '../../ui/Sheet';

function RenameGroupForm({ group, onSaved }: { group: Conversation; onSaved: () => void }): ReactNode {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const form = useDraftForm(`group-name:${group.id}`, GroupNameInputSchema, { name: group.name ?? '' });
  const mutation = useServerMutation(
    (api, body: GroupNameInput) =>
      api.fetchJson({ method: 'PATCH', path: `/conversations/${group.id}`, body }, ConversationSchema),
    () => {
      form.deleteDraft();
      onSaved();
      dialogs.showToast(t`Saved`);
    },
  );

  return (
    <>
      <TextField {...form.bindField('name')} label={t`Group name`} />
      <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
    </>
  );
}

export function RenameGroupButton({ group }: { group: Conversation }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon={Pencil} label={t`Rename group`} onPress={() => setIsOpen(true)} />
      <Sheet title={t`Rename group`} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <RenameGroupForm group={group} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
