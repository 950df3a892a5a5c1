import { GroupNameInputSchema } from '@groundworks/domain/chat/schemas';
import { useLingui } from '@lingui/react/macro';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { Button } from '../../ui/Button';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { useNewRecordId } from '../../ui/forms/useNewRecordId';
import { Screen } from '../../ui/Screen';
import { ColleaguePicker } from './ColleaguePicker';
import { useDirectConversationId } from './queries';
import { useCreateConversation } from './useCreateConversation';
import { useSelectionSummary } from './useSelectionSummary';

export function NewChatScreen(): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const navigation = useNavigation();
  const groupId = useNewRecordId();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const nameForm = useDraftForm('group-name:new', GroupNameInputSchema, { name: '' });
  const selectedCount = selectedIds.length;
  const selectionSummary = useSelectionSummary(selectedIds);
  const directConversationId = useDirectConversationId(selectedIds[0]);

  function openConversation(conversationId: string): void {
    nameForm.deleteDraft();
    if (navigation.isFocused()) router.replace(`/conversations/${conversationId}`);
  }
  const mutation = useCreateConversation(openConversation);

  function renderFooter(): ReactNode {
    if (selectedCount > 1) {
      return (
        <>
          <TextField {...nameForm.bindField('name')} label={t`Group name`} />
          <OnlineSubmitButton
            label={t`Create group`}
            mutation={mutation}
            onPress={() =>
              nameForm.submitForm(({ name }) => mutation.mutate({ id: groupId, name, user_ids: selectedIds }))
            }
          />
        </>
      );
    }
    if (directConversationId) {
      return <Button variant="primary" label={t`Open chat`} onPress={() => openConversation(directConversationId)} />;
    }
    return (
      <OnlineSubmitButton
        label={t`Start chat`}
        isDisabled={selectedCount === 0}
        mutation={mutation}
        onPress={() => mutation.mutate({ name: '', user_ids: selectedIds })}
      />
    );
  }

  return (
    <Screen
      title={t`New chat`}
      subtitle={selectionSummary ?? t`Choose one or more people`}
      isScrollable={false}
      footer={renderFooter()}
    >
      <ColleaguePicker excludedIds={[currentUser.id]} selectedIds={selectedIds} onChange={setSelectedIds} />
    </Screen>
  );
}
