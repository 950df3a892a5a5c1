import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';

export function ReadOnlyNotice(): ReactNode {
  const { t } = useLingui();
  return <Notice tone="neutral" icon={Lock} message={t`Only its author or a foreman can change this.`} />;
}
