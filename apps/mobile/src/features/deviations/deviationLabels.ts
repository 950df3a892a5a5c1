import type { DeviationCategory, DeviationSeverity, DeviationStatus } from '@groundworks/domain/deviations/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Flag from 'lucide-react-native/icons/flag';
import Hammer from 'lucide-react-native/icons/hammer';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Leaf from 'lucide-react-native/icons/leaf';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Tone } from '../../ui/theme';

export const categoryLabels: Record<DeviationCategory, { message: MessageDescriptor; icon: LucideIcon }> = {
  damage: { message: msg`Damage`, icon: Hammer },
  safety: { message: msg`Safety`, icon: ShieldAlert },
  environment: { message: msg`Environment`, icon: Leaf },
  delay: { message: msg`Delay`, icon: Hourglass },
  other: { message: msg({ message: 'Other', context: 'deviation category' }), icon: Flag },
};

export const severityLabels: Record<DeviationSeverity, { message: MessageDescriptor; tone: Tone }> = {
  low: { message: msg`Low`, tone: 'neutral' },
  medium: { message: msg`Medium`, tone: 'warning' },
  high: { message: msg`High`, tone: 'danger' },
};

export const statusLabels: Record<DeviationStatus, { message: MessageDescriptor; icon: LucideIcon; tone: Tone }> = {
  open: { message: msg({ message: 'Open', context: 'deviation status' }), icon: CircleDot, tone: 'neutral' },
  in_progress: { message: msg({ message: 'In progress', context: 'deviation status' }), icon: Wrench, tone: 'neutral' },
  closed: { message: msg({ message: 'Closed', context: 'deviation status' }), icon: CircleCheck, tone: 'success' },
};
