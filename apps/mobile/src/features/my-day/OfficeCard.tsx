import { getDayChecks } from '@groundworks/domain/checks/getDayChecks';
import type { ReactNode } from 'react';
import { useReferenceData } from '../../session/ReferenceData';
import { useToday } from '../../session/useCurrentTime';
import { RowGroup } from '../../ui/Card';
import { DayChecksRow } from '../checks/DayChecksRow';
import { useDayCheckRecords } from '../checks/queries';
import { NextPlanRow } from '../planning/NextPlanRow';
import { useNextWorkDay } from '../planning/queries';

/** Leads a foreman to the next work day's plan, and to today's checks while one has failed or is missing. */
export function OfficeCard(): ReactNode {
  const { assets, company } = useReferenceData();
  const today = useToday();
  const nextWorkDay = useNextWorkDay(today);
  const checkRecords = useDayCheckRecords(today);
  if (!nextWorkDay || !checkRecords) return null;

  const dayChecks = getDayChecks(today, checkRecords, assets, company.time_zone);
  const needsAttention = dayChecks.failedChecks.length > 0 || dayChecks.uncheckedJobs.length > 0;
  return (
    <RowGroup>
      <NextPlanRow {...nextWorkDay} />
      {needsAttention && <DayChecksRow dayChecks={dayChecks} />}
    </RowGroup>
  );
}
