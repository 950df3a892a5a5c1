import type { Role } from '@groundworks/domain/users/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const roleLabels: Record<Role, MessageDescriptor> = {
  operator: msg`Operator`,
  foreman: msg`Foreman`,
  admin: msg`Admin`,
};
