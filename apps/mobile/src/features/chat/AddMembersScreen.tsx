import { ConversationSchema } from '@groundworks/domain/chat/schemas';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { useServerMutation } from '../../sync/useServerMutation';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { ColleaguePicker } from './ColleaguePicker';
import { ConversationLoader } from './ConversationLoader';
import type { ConversationDetails } from './queries';
import { useSelectionSummary } from './useSelectionSummary';

function AddMembersContent({ details }: { details: ConversationDetails }): ReactNode {
  const { t } = useLingui();
  const finishScreen = useFinishScreen();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectionSummary = useSelectionSummary(selectedIds);
  const path = `/conversations/${details.id}/members`;
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'POST', path, body: { user_ids: selectedIds } }, ConversationSchema),
    () => finishScreen(t`Added to the group`),
  );

  return (
    <Screen
      title={t`Add people`}
      subtitle={selectionSummary ?? details.conversation.name ?? undefined}
      isScrollable={false}
      footer={
        <>
          <Text variant="detail" color="textMuted">{t`New members can read the earlier messages.`}</Text>
          <OnlineSubmitButton
            label={t`Add to group`}
            isDisabled={selectedIds.length === 0}
            mutation={mutation}
            onPress={mutation.mutate}
          />
        </>
      }
    >
      <ColleaguePicker
        excludedIds={details.members.map((member) => member.user_id)}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
      />
    </Screen>
  );
}

export function AddMembersScreen(): ReactNode {
  return <ConversationLoader content={AddMembersContent} />;
}
