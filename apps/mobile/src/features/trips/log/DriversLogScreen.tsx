import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/SessionContext';
import { IconButton } from '../../../ui/IconButton';
import { MonthLog } from './MonthLog';

export function DriversLogScreen(): ReactNode {
  const { t } = useLingui();
  const { userId } = useSession();
  return (
    <MonthLog
      title={t`Driver's log`}
      filter={{ user_id: userId }}
      emptyMessage={t`A trip appears by itself five minutes after you park. Tap + to add one yourself.`}
      privacyMessage={t`Once you mark a trip as private, others see only its times and distance. The live map always shows where a company vehicle is.`}
      headerAction={
        <IconButton variant="header" icon={Plus} label={t`Add trip`} onPress={() => router.navigate('/trips/new')} />
      }
    />
  );
}
