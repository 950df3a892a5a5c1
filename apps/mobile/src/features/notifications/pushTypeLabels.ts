import type { PushType } from '@groundworks/domain/notifications/getPushType';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const pushTypeLabels: Record<PushType, MessageDescriptor> = {
  messages: msg`Messages`,
  plan: msg`Next day's plan`,
  deviations: msg`Deviations`,
};
