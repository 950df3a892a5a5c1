import type { Language } from '@groundworks/domain/common/fields';
import type { TenantScope } from '../../database/transactions';
import { selectAssets } from '../assets/queries';
import { selectUsers } from '../users/queries';
import { workBookLabels } from './workBookLabels';

/** Each function returns an empty string for null. */
export interface Names {
  getUserName: (id: string | null) => string;
  getAssetName: (id: string | null) => string;
}

export async function queryNames(scope: TenantScope, language: Language): Promise<Names> {
  const users = await selectUsers(scope).execute();
  const assets = await selectAssets(scope).execute();
  const userNames = new Map<string | null, string>(
    users.map((user) => [user.id, user.is_erased ? workBookLabels[language].erasedUser : user.name]),
  );
  const assetNames = new Map<string | null, string>(assets.map((asset) => [asset.id, asset.name]));
  return { getUserName: (id) => userNames.get(id) ?? '', getAssetName: (id) => assetNames.get(id) ?? '' };
}
