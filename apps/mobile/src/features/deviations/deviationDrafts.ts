import * as v from 'valibot';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../session/SessionContext';

const DRAFT_KEY_PREFIX = 'new-deviation:';

const DraftTextSchema = v.object({ text: v.optional(v.string(), '') });

/** `draftId` tells drafts apart by where they started: it is a check's id, an asset's id or `manual`. */
export function getDeviationDraftKey(draftId: string): string {
  return DRAFT_KEY_PREFIX + draftId;
}

export function getDeviationDraftHref(draftId: string): string {
  return `/deviations/new?draftId=${draftId}`;
}

/** Returns the new deviations that the user has neither sent nor discarded. */
export function useDeviationDrafts(): { draftId: string; text: string }[] {
  const valuesByKey = useStore(
    useSession().drafts.valuesByKey,
    useShallow((values) => new Map([...values].filter(([key]) => key.startsWith(DRAFT_KEY_PREFIX)))),
  );
  return [...valuesByKey].map(([key, value]) => ({
    draftId: key.slice(DRAFT_KEY_PREFIX.length),
    text: v.parse(DraftTextSchema, value).text,
  }));
}
