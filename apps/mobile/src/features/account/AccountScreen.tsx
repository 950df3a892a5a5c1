import type { SettingsInput } from '@groundworks/domain/account/schemas';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession, useSessionManager } from '../../session/SessionContext';
import { useOutboxEntries } from '../../sync/OutboxEntriesContext';
import { queueSettings } from '../../sync/queuePreferences';
import { RowGroup } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { SubmitButton } from '../../ui/forms/SubmitButton';
import { Avatar } from '../../ui/IconTile';
import { LinkRow } from '../../ui/LinkRow';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { useConfirmation } from '../../ui/useConfirmation';
import { NotificationSettings } from '../notifications/NotificationSettings';
import { languageChoices } from '../users/languageChoices';
import { roleLabels } from '../users/roleLabels';

function SignOutButton(): ReactNode {
  const { t } = useLingui();
  const sessionManager = useSessionManager();
  const confirmAction = useConfirmation();
  const unsentCount = useOutboxEntries().length;
  const mutation = useMutation({ mutationFn: () => sessionManager.signOut() });

  function confirmSignOut(): void {
    const message = t`${plural(unsentCount, {
      0: 'You need coverage to sign in again.',
      one: '# unsent item stays on this phone until you sign in here again.',
      other: '# unsent items stay on this phone until you sign in here again.',
    })}`;
    confirmAction({ title: t`Sign out?`, message, confirmLabel: t`Sign out` }, mutation.mutate);
  }

  return (
    <SubmitButton variant="secondary" icon={LogOut} label={t`Sign out`} mutation={mutation} onPress={confirmSignOut} />
  );
}

export function AccountScreen(): ReactNode {
  const { t } = useLingui();
  const session = useSession();
  const { company, currentUser } = useReferenceData();
  const settingsMutation = useMutation({
    mutationFn: (settings: SettingsInput) => queueSettings(session, settings),
  });

  return (
    <Screen title={t`My account`}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={currentUser.name} />}
          title={currentUser.name}
          subtitle={`${currentUser.email ?? ''}\n${t(roleLabels[currentUser.role])} · ${company.name}`}
        />
      </RowGroup>
      <ErrorNotice error={settingsMutation.error} />
      <Section title={t`Language`}>
        <ChoiceField
          label={t`Language`}
          isLabelHidden
          choices={languageChoices}
          value={currentUser.language}
          onChange={(language) => settingsMutation.mutate({ language })}
        />
      </Section>
      <NotificationSettings onChange={settingsMutation.mutate} />
      <Section title={t`Your data`}>
        <RowGroup>
          <LinkRow href="/data-deletion" icon={UserX} title={t`Request data deletion`} />
        </RowGroup>
      </Section>
      <SignOutButton />
    </Screen>
  );
}
