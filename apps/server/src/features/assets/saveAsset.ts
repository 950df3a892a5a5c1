import type { Asset, AssetInput } from '@groundworks/domain/assets/schemas';
import { getUpdatedAt, isStaleWrite } from '../../database/conflicts';
import type { TenantScope } from '../../database/transactions';
import { findAsset, upsertAsset } from './queries';

export async function saveAsset(scope: TenantScope, id: string, input: AssetInput): Promise<Asset> {
  const storedAsset = await findAsset(scope, id);
  if (storedAsset && isStaleWrite(input, storedAsset)) return storedAsset;
  return upsertAsset(scope, id, { ...input, updated_at: getUpdatedAt(input, storedAsset, scope.now) });
}
