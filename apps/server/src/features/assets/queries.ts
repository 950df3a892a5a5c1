import type { Asset, AssetDocument, AssetInput } from '@groundworks/domain/assets/schemas';
import type { SelectQueryBuilder } from 'kysely';
import { isConstraintViolation } from '../../database/conflicts';
import type { DB } from '../../database/generatedTableTypes';
import type { TenantScope } from '../../database/transactions';
import { HttpError, NotFoundError } from '../../http/HttpError';
import { selectAttachmentJson } from '../attachments/selectAttachmentJson';

export function selectAssets(scope: TenantScope): SelectQueryBuilder<DB, 'assets', Asset> {
  return scope.transaction.selectFrom('assets').selectAll().where('company_id', '=', scope.companyId);
}

export function findAsset(scope: TenantScope, id: string): Promise<Asset | undefined> {
  return selectAssets(scope).where('id', '=', id).executeTakeFirst();
}

export async function getAsset(scope: TenantScope, id: string): Promise<Asset> {
  const asset = await findAsset(scope, id);
  if (!asset) throw new NotFoundError('asset', id);
  return asset;
}

export async function upsertAsset(
  scope: TenantScope,
  id: string,
  values: AssetInput & { updated_at: string },
): Promise<Asset> {
  try {
    return await scope.transaction
      .insertInto('assets')
      .values({ ...values, id, company_id: scope.companyId })
      .onConflict((conflict) => conflict.columns(['company_id', 'id']).doUpdateSet(values))
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (isConstraintViolation(error, 'assets_tracker_key')) {
      throw new HttpError(409, 'tracker_in_use', `tracker_id ${String(values.tracker_id)} belongs to another asset`);
    }
    throw error;
  }
}

/** Leaves `updated_at` alone, so that a status change never beats an admin's edit. */
export function setOutOfService(scope: TenantScope, id: string, isOutOfService: boolean): Promise<Asset> {
  return scope.transaction
    .updateTable('assets')
    .set({ out_of_service: isOutOfService })
    .where('company_id', '=', scope.companyId)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => new NotFoundError('asset', id));
}

export function selectAssetDocuments(scope: TenantScope): SelectQueryBuilder<DB, 'asset_documents', AssetDocument> {
  return scope.transaction
    .selectFrom('asset_documents')
    .selectAll()
    .select(selectAttachmentJson('asset_documents').$notNull().as('attachment'))
    .where('company_id', '=', scope.companyId);
}
