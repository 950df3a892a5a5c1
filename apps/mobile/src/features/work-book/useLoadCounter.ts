import { getLocalDate, getLocalTime, MINUTE_MS } from '@groundworks/domain/common/dates';
import { findLoadLine } from '@groundworks/domain/work-book/findLoadLine';
import { getCurrentShift } from '@groundworks/domain/work-book/getCurrentShift';
import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useDependencies } from '../../ports/Dependencies';
import { useReferenceData } from '../../session/ReferenceData';
import { useSession } from '../../session/SessionContext';
import { useCurrentTime } from '../../session/useCurrentTime';
import { filterByUserDay, type RecentWork } from '../projects/queries';
import { changeLoadCount } from './changeLoadCount';

interface LoadCount {
  loadCount: number;
  changeCount: (change: 1 | -1) => void;
}

/** Counts the user's loads of one material during the current shift. */
export function useLoadCounter(projectId: string, work: RecentWork, material: string | null): LoadCount {
  const { t } = useLingui();
  const session = useSession();
  const { dialogs, idGenerator } = useDependencies();
  const { company, currentUser } = useReferenceData();
  const now = useCurrentTime(MINUTE_MS);
  const ownJobs = work.jobs.filter((job) => job.user_id === currentUser.id);
  const shift = getCurrentShift(ownJobs, getLocalDate(now, company.time_zone), getLocalTime(now, company.time_zone));

  const mutation = useMutation({
    mutationFn(change: 1 | -1): Promise<void> {
      const firstLoadLine = {
        ...shift,
        id: idGenerator.generateId(),
        company_id: company.id,
        project_id: projectId,
        user_id: currentUser.id,
        hours: 0,
        material,
        quantity: 1,
        quantity_unit: 'loads',
        updated_at: now.toISOString(),
      } as const;
      return changeLoadCount(session, firstLoadLine, change);
    },
    // The mutation's own error state would be cleared by the next tap.
    onError: () => dialogs.showToast(t`The count could not be saved`, 'error'),
  });

  const line = findLoadLine(filterByUserDay(work, currentUser.id, shift.date).lines, material);
  return { loadCount: line?.quantity ?? 0, changeCount: mutation.mutate };
}
