import { CheckAnswerSchema } from '@groundworks/domain/checks/schemas';
import { HOUR_MS, MINUTE_MS } from '@groundworks/domain/common/dates';
import * as v from 'valibot';
import { useDraft } from '../../database/useDraft';
import { useCurrentTime } from '../../session/useCurrentTime';

// An answer from an earlier shift says nothing about the machine now. Notes and photos don't expire.
const ANSWER_LIFETIME_MS = 8 * HOUR_MS;

const ItemDraftSchema = v.object({
  result: v.nullable(CheckAnswerSchema),
  note: v.string(),
  photo_id: v.nullable(v.string()),
});
export type ItemDraft = v.InferOutput<typeof ItemDraftSchema>;

const CheckDraftSchema = v.array(v.object({ itemId: v.string(), editedAtMs: v.number(), value: ItemDraftSchema }));

export interface CheckDraft {
  getItemDraft: (itemId: string) => ItemDraft;
  updateItemDraft: (itemId: string, changes: Partial<ItemDraft>) => void;
  deleteDraft: () => void;
}

export function useCheckDraft(assetId: string): CheckDraft {
  const nowMs = useCurrentTime(MINUTE_MS).getTime();
  const { draft, updateDraft, deleteDraft } = useDraft(`check:${assetId}`, CheckDraftSchema, []);

  function findItemDraft(entries: typeof draft, itemId: string): ItemDraft {
    const entry = entries.find((candidate) => candidate.itemId === itemId);
    if (!entry) return { result: null, note: '', photo_id: null };
    return nowMs - entry.editedAtMs > ANSWER_LIFETIME_MS ? { ...entry.value, result: null } : entry.value;
  }

  return {
    deleteDraft,
    getItemDraft: (itemId) => findItemDraft(draft, itemId),
    updateItemDraft: (itemId, changes) =>
      updateDraft((entries) => [
        ...entries.filter((entry) => entry.itemId !== itemId),
        { itemId, editedAtMs: nowMs, value: { ...findItemDraft(entries, itemId), ...changes } },
      ]),
  };
}
