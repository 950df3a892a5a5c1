import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type * as v from 'valibot';
import { useDependencies } from '../../ports/Dependencies';
import { createResolver } from './createResolver';

const messagesByIssueType: Record<string, MessageDescriptor> = {
  non_empty: msg`Fill in this field.`,
  rfc_email: msg`Enter a valid e-mail address.`,
  max_length: msg`This is too long.`,
  min_length: msg`This is too short.`,
  min_value: msg`This is too small.`,
  max_value: msg`This is too large.`,
  uuid: msg`Make a choice.`,
  picklist: msg`Make a choice.`,
  malformed: msg`Enter a number, such as 7.5.`,
  ambiguous: msg`This can be read in two ways. Write 1250 or 1.25.`,
};

interface FieldBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface ValidatedForm<Input extends FieldValues, Output> {
  values: Input;
  /** Returns the props of a field component. `invalidMessage` replaces the general error texts. */
  bindField: <Name extends Path<Input>>(name: Name, invalidMessage?: string) => FieldBinding<PathValue<Input, Name>>;
  /** Calls `onValid` with the parsed values, or shows each error beside its field. */
  submitForm: (onValid: (output: Output) => void) => void;
  controller: UseFormReturn<Input, unknown, Output>;
}

/** A form that is validated by the same schema as the server's route. Its input is not stored: see `useDraftForm`. */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: v.GenericSchema<Input, Output>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): ValidatedForm<Input, Output> {
  const { t } = useLingui();
  const { dialogs } = useDependencies();
  const controller = useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
  const { formState } = controller;
  const { isSubmitted } = formState;

  function getFieldError(name: Path<Input>, invalidMessage: string | undefined): string | undefined {
    const { error } = controller.getFieldState(name, formState);
    if (!error) return undefined;
    // A custom issue, such as DecimalTextSchema's, names its reason in the message.
    const message = messagesByIssueType[error.type] ?? messagesByIssueType[error.message ?? ''];
    return invalidMessage ?? t(message ?? msg`Check this field.`);
  }

  return {
    controller,
    values: controller.watch(),
    bindField: (name, invalidMessage) => ({
      value: controller.watch(name),
      onChange: (value) => controller.setValue(name, value, { shouldValidate: isSubmitted }),
      error: getFieldError(name, invalidMessage),
    }),
    submitForm(onValid): void {
      Keyboard.dismiss();
      void controller.handleSubmit(
        (output) => onValid(output),
        () => dialogs.showToast(t`Check the marked fields`, 'error'),
      )();
    },
  };
}
