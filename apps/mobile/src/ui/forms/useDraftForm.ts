import { useEffect, useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import * as v from 'valibot';
import { useSession } from '../../session/SessionContext';
import { useValidatedForm, type ValidatedForm } from './useValidatedForm';

const StoredFieldsSchema = v.optional(v.record(v.string(), v.unknown()));

export interface DraftForm<Input extends FieldValues, Output> extends ValidatedForm<Input, Output> {
  /** True when the form opened with input from an earlier visit. */
  isDraftRestored: boolean;
  /** Call it after a successful submit. Later input, such as an autocorrection as the keyboard closes, is not stored. */
  deleteDraft: () => void;
  /** Deletes the draft and returns to the default values. */
  discardDraft: () => void;
}

/** A validated form whose input survives leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  schema: v.GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): DraftForm<Input, Output> {
  const { drafts } = useSession();
  const [restoredFields, setRestoredFields] = useState(() => v.parse(StoredFieldsSchema, drafts.getDraft(draftKey)));
  const form = useValidatedForm(schema, { ...defaultValues, ...restoredFields });
  const { subscribe, reset } = form.controller;
  const isFinished = useRef(false);

  // Only edited fields are stored, so an old draft doesn't undo a colleague's change to another field.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const field = name?.split('.')[0];
          if (field === undefined || isFinished.current) return;
          const value: unknown = values[field];
          drafts.saveDraft(draftKey, { ...v.parse(StoredFieldsSchema, drafts.getDraft(draftKey)), [field]: value });
        },
      }),
    [subscribe, drafts, draftKey],
  );

  return {
    ...form,
    isDraftRestored: restoredFields !== undefined,
    deleteDraft(): void {
      isFinished.current = true;
      drafts.deleteDraft(draftKey);
    },
    discardDraft(): void {
      reset(defaultValues);
      setRestoredFields(undefined);
      drafts.deleteDraft(draftKey);
    },
  };
}
