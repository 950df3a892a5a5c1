import type { SettingsInput } from '@groundworks/domain/account/schemas';
import { PUSH_TYPES } from '@groundworks/domain/notifications/getPushType';
import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { useMutation, useQuery } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import { type ReactNode, useEffect } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { pushTypeLabels } from './pushTypeLabels';

function PermissionNotice(): ReactNode {
  const { t } = useLingui();
  const { pushReceiver, appLifecycle, linkOpener } = useDependencies();
  const settingsMutation = useMutation({ mutationFn: () => linkOpener.openSystemSettings() });
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['push-permission'],
    queryFn: () => pushReceiver.hasPermission(),
  });
  useEffect(() => appLifecycle.subscribeToForeground(() => void refetch()), [appLifecycle, refetch]);

  if (hasPermission !== false) return null;
  return (
    <Notice
      icon={BellOff}
      message={t`Notifications are turned off on this phone.`}
      action={{ label: t`Settings`, onPress: settingsMutation.mutate }}
    />
  );
}

export function NotificationSettings({ onChange }: { onChange: (settings: SettingsInput) => void }): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  const descriptions = {
    messages: t`In chats that you haven't muted`,
    plan: t`When your jobs are set or changed`,
    deviations: hasRole(currentUser, 'foreman') ? t`New ones, and updates to yours` : t`Updates to those you reported`,
  };

  return (
    <Section title={t`Notifications`}>
      <PermissionNotice />
      <RowGroup>
        {PUSH_TYPES.map((type) => (
          <SwitchRow
            key={type}
            title={t(pushTypeLabels[type])}
            subtitle={descriptions[type]}
            value={currentUser[`notify_${type}`] ?? true}
            onChange={(isEnabled) => onChange({ [`notify_${type}`]: isEnabled })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
