import type { AssetDocument } from '@groundworks/domain/assets/schemas';
import { Q } from '@nozbe/watermelondb';
import { useRecords } from '../../database/useRecords';

/** Newest first. */
export function useAssetDocuments(assetId: string): AssetDocument[] {
  const documents = useRecords('asset_documents', [Q.where('asset_id', assetId)]) ?? [];
  return [...documents].sort((first, second) => Date.parse(second.created_at) - Date.parse(first.created_at));
}
