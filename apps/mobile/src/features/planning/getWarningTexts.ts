import { formatShiftTimes } from '@groundworks/domain/planning/shifts';
import type { PlanWarning } from '@groundworks/domain/planning/warnings';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

interface WarningTexts {
  /** For a row that already shows the name. */
  label: MessageDescriptor;
  sentence: MessageDescriptor;
}

export function getWarningTexts(warning: PlanWarning): WarningTexts {
  const { name } = warning;
  switch (warning.kind) {
    case 'booked': {
      const times = formatShiftTimes(warning.otherShift);
      return { label: msg`Booked ${times}`, sentence: msg`${name} is also booked ${times}` };
    }
    case 'deactivated':
      return { label: msg`Deactivated`, sentence: msg`${name} is deactivated` };
    case 'out_of_service':
      return { label: msg`Out of service`, sentence: msg`${name} is out of service` };
    case 'inspection_overdue':
      return { label: msg`Inspection overdue`, sentence: msg`${name} is overdue for inspection` };
    case 'project_closed':
      return { label: msg`Project closed`, sentence: msg`The project ${name} is closed` };
    case 'utility_marking_expired':
      return { label: msg`Utility marking expired`, sentence: msg`The utility marking at ${name} has expired` };
  }
}
