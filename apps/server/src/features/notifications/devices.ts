import type { Device } from '@groundworks/domain/notifications/schemas';
import type { Database } from '../../database/connectDatabase';
import type { Actor } from '../../database/transactions';

// These queries run as the tables' owner: a push_id has one owner across all companies.

export interface DeviceRow extends Device {
  company_id: string;
}

/** Replaces the device of the actor's token family, and takes `push_id` from whoever had it. */
export function saveDevice(database: Database, actor: Actor, device: Device): Promise<void> {
  const values = { ...device, company_id: actor.companyId, token_family_id: actor.tokenFamilyId };
  return database.transaction().execute(async (transaction) => {
    // Serializes concurrent requests of one token family.
    await transaction
      .selectFrom('token_families')
      .select('id')
      .where('company_id', '=', actor.companyId)
      .where('id', '=', actor.tokenFamilyId)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .deleteFrom('devices')
      .where('company_id', '=', actor.companyId)
      .where('token_family_id', '=', actor.tokenFamilyId)
      .execute();
    await transaction
      .insertInto('devices')
      .values(values)
      .onConflict((conflict) => conflict.column('push_id').doUpdateSet(values))
      .execute();
  });
}

export function queryDevices(database: Database, userId: string): Promise<DeviceRow[]> {
  return database
    .selectFrom('users')
    .innerJoin('token_families', (join) =>
      join.onRef('token_families.company_id', '=', 'users.company_id').onRef('token_families.user_id', '=', 'users.id'),
    )
    .innerJoin('devices', 'devices.token_family_id', 'token_families.id')
    .select(['devices.push_id', 'devices.platform', 'devices.company_id'])
    .where('users.id', '=', userId)
    .execute();
}

export async function deleteDevice(database: Database, pushId: string): Promise<void> {
  await database.deleteFrom('devices').where('push_id', '=', pushId).execute();
}
