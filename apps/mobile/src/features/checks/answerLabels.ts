import type { CheckAnswer } from '@groundworks/domain/checks/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../ui/theme';

export const answerLabels: Record<CheckAnswer, { message: MessageDescriptor; icon: LucideIcon; tone: Tone }> = {
  ok: { message: msg`OK`, icon: Check, tone: 'success' },
  not_ok: { message: msg`Not OK`, icon: X, tone: 'danger' },
  na: { message: msg`N/A`, icon: Minus, tone: 'neutral' },
};
