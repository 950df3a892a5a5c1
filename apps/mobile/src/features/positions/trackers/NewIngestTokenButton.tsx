import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';

export function NewIngestTokenButton(): ReactNode {
  const { t } = useLingui();
  return (
    <Button
      variant="primary"
      icon={KeyRound}
      label={t`New tracker key`}
      onPress={() => router.navigate('/administration/trackers/new-key')}
    />
  );
}
