import { hasRole } from '@groundworks/domain/users/hasRole';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../../session/ReferenceData';
import { Notice } from '../../../ui/Notice';

export function NoPositionsNotice(): ReactNode {
  const { t } = useLingui();
  const { currentUser } = useReferenceData();
  if (!hasRole(currentUser, 'admin')) {
    return <Notice icon={RadioTower} message={t`No positions yet. An admin connects trackers under Administration.`} />;
  }
  return (
    <Notice
      icon={RadioTower}
      message={t`No positions yet.`}
      action={{ label: t`Connect trackers`, onPress: () => router.navigate('/administration/trackers') }}
    />
  );
}
