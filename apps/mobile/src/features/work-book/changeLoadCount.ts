import { findLoadLine } from '@groundworks/domain/work-book/findLoadLine';
import { addDecimals } from '@groundworks/domain/work-book/getWorkTotals';
import type { WorkLine } from '@groundworks/domain/work-book/schemas';
import { Mutex } from 'async-mutex';
import type { UserSession } from '../../session/UserSession';
import { queryUserDayLines } from './queries';

// Each tap must find the line that the tap before it created or deleted.
const mutex = new Mutex();

/**
 * Every driver counts on a line of their own, so two phones never write the same record.
 * `firstLoadLine` is saved when the driver has no line yet for that project, day and material.
 */
export function changeLoadCount(
  { database, outbox }: UserSession,
  firstLoadLine: WorkLine,
  change: 1 | -1,
): Promise<void> {
  return mutex.runExclusive(async () => {
    const line = findLoadLine(await queryUserDayLines(database, firstLoadLine), firstLoadLine.material);
    if (!line) {
      if (change > 0) await outbox.saveRecord('work_lines', firstLoadLine);
      return;
    }

    const quantity = addDecimals(line.quantity ?? 0, change);
    if (quantity > 0) await outbox.saveRecord('work_lines', { ...line, quantity });
    else await outbox.deleteRecord('work_lines', line.id);
  });
}
