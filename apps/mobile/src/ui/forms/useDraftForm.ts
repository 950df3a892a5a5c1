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

interface DraftOptions {
  /** Stores the prefilled fields too, so that a draft finished on another day keeps its date. */
  isNewRecord?: boolean;
}

/** A validated form whose input survives leaving the screen and restarting the app. */
export function useDraftForm<Input extends FieldValues, Output>(
  draftKey: string,
  schema: v.GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  { isNewRecord = false }: DraftOptions = {},
): DraftForm<Input, Output> {
  const { drafts } = useSession();
  const [restoredFields, setRestoredFields] = useState(() => v.parse(StoredFieldsSchema, drafts.getDraft(draftKey)));
  const form = useValidatedForm(schema, { ...defaultValues, ...restoredFields });
  const { subscribe, reset } = form.controller;
  const isFinished = useRef(false);

  // Of an existing record only edited fields are stored, so a draft doesn't undo a colleague's other change.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          const field = name?.split('.')[0];
          if (field === undefined || isFinished.current) return;
          const value: unknown = values[field];
          const otherFields = isNewRecord ? values : v.parse(StoredFieldsSchema, drafts.getDraft(draftKey));
          drafts.saveDraft(draftKey, { ...otherFields, [field]: value });
        },
      }),
    [subscribe, drafts, draftKey, isNewRecord],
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
