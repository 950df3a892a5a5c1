import type { DayChecks } from '@groundworks/domain/checks/getDayChecks';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export function getDayChecksSummary({ failedChecks, uncheckedJobs, passedChecks }: DayChecks): MessageDescriptor {
  const failedCount = failedChecks.length;
  const missingCount = uncheckedJobs.length;
  const passedCount = passedChecks.length;
  return msg`${failedCount} not OK · ${missingCount} missing · ${passedCount} OK`;
}
