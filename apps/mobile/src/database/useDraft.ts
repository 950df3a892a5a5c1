import { useMemo } from 'react';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { useSession } from '../session/SessionContext';

interface Draft<Value> {
  draft: Value;
  /** `getNextValue` receives the latest value, so an update after an `await` loses nothing typed meanwhile. */
  updateDraft: (getNextValue: (value: Value) => Value) => void;
  deleteDraft: () => void;
}

/** State that survives leaving the screen and restarting the app. For a validated form, use `useDraftForm`. */
export function useDraft<Value>(
  key: string,
  schema: v.GenericSchema<unknown, Value>,
  initialValue: Value,
): Draft<Value> {
  const { drafts } = useSession();
  const storedValue = useStore(drafts.valuesByKey, (values) => values.get(key));
  const parsedValue = useMemo(() => v.parse(v.optional(schema), storedValue), [schema, storedValue]);

  return {
    draft: parsedValue ?? initialValue,
    updateDraft(getNextValue): void {
      const latestValue = v.parse(v.optional(schema), drafts.getDraft(key)) ?? initialValue;
      drafts.saveDraft(key, getNextValue(latestValue));
    },
    deleteDraft: () => drafts.deleteDraft(key),
  };
}
