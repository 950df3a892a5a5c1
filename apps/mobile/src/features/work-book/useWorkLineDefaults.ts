import { parseDecimal } from '@groundworks/domain/common/parseDecimal';
import { getUnreportedHours } from '@groundworks/domain/work-book/getUnreportedHours';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { useFormatters } from '../../i18n/useFormatters';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { filterByUserDay, type RecentWork } from '../projects/queries';
import type { WorkLineFormInput } from './formSchemas';

export interface Prefill {
  hours: string;
  asset_id: string | null;
}

interface WorkLineDefaults {
  defaultValues: WorkLineFormInput;
  /** Undefined for a stored line. */
  getPrefill?: (userId: string, date: string) => Prefill;
}

/** A new line takes its hours and machine from the job, unless the user came to add material. */
export function useWorkLineDefaults(line: WorkLine | null, work: RecentWork, isMaterial: boolean): WorkLineDefaults {
  const { currentUser } = useReferenceData();
  const { formatNumber } = useFormatters();
  const today = useToday();

  function formatAmount(amount: number | null): string {
    if (amount === null) return '';
    const text = formatNumber(amount, 3);
    // A number field refuses "1.125" as ambiguous, and accepts "1.1250".
    return parseDecimal(text).isValid ? text : `${text}0`;
  }

  function getPrefill(userId: string, date: string): Prefill {
    const { jobs, lines } = filterByUserDay(work, userId, date);
    const [planned] = isMaterial ? [] : getUnreportedHours(jobs, lines);
    return { hours: formatAmount(planned?.hours ?? null), asset_id: planned?.asset_id ?? null };
  }

  if (line) {
    const hours = line.hours > 0 ? formatAmount(line.hours) : '';
    return { defaultValues: { ...line, hours, quantity: formatAmount(line.quantity) } };
  }
  const emptyMaterial = { material: '', quantity: '', quantity_unit: null };
  return {
    defaultValues: { ...emptyMaterial, ...getPrefill(currentUser.id, today), user_id: currentUser.id, date: today },
    getPrefill,
  };
}
