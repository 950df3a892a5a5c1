import type { OdometerReading, OdometerReadingInput } from '@groundworks/domain/trips/schemas';
import { hasRole } from '@groundworks/domain/users/hasRole';
import type { SelectQueryBuilder } from 'kysely';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { DB } from '../../database/generatedTableTypes';
import { assertNotDeleted } from '../../database/tombstones';
import type { ActorScope, TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { getVehicle } from './queries';

export function selectOdometerReadings(
  scope: TenantScope,
): SelectQueryBuilder<DB, 'odometer_readings', OdometerReading> {
  return scope.transaction.selectFrom('odometer_readings').selectAll().where('company_id', '=', scope.companyId);
}

async function findEditableReading(scope: ActorScope, id: string): Promise<OdometerReading | undefined> {
  const reading = await selectOdometerReadings(scope).where('id', '=', id).executeTakeFirst();
  if (reading && reading.user_id !== scope.userId && !hasRole(scope, 'foreman')) {
    throw new HttpError(403, 'forbidden', `odometer reading ${id} belongs to another user`);
  }
  return reading;
}

/** A reading that contradicts others is accepted, since they may be the wrong ones. The export shows the difference. */
export async function saveOdometerReading(
  scope: ActorScope,
  id: string,
  input: OdometerReadingInput,
): Promise<OdometerReading> {
  const storedReading = await findEditableReading(scope, id);
  if (!storedReading) await assertNotDeleted(scope, 'odometer_readings', id);
  if (storedReading && isStaleWrite(input, storedReading)) return storedReading;
  await getVehicle(scope, input.asset_id);

  const values = { ...input, updated_at: getUpdatedAt(input, storedReading, scope.now) };
  return scope.transaction
    .insertInto('odometer_readings')
    .values({ ...values, id, company_id: scope.companyId, user_id: scope.userId })
    .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function deleteOdometerReading(scope: ActorScope, id: string): Promise<void> {
  if (!(await findEditableReading(scope, id))) throw new NotFoundError('odometer reading', id);
  await scope.transaction
    .deleteFrom('odometer_readings')
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .execute();
}
