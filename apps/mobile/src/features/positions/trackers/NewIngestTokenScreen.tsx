import { MAX_NAME_LENGTH } from '@groundworks/domain/common/fields';
import { CreatedIngestTokenSchema, IngestTokenInputSchema } from '@groundworks/domain/positions/schemas';
import { useLingui } from '@lingui/react/macro';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession } from '../../../session/SessionContext';
import { Button } from '../../../ui/Button';
import { OnlineSubmitButton } from '../../../ui/forms/SubmitButton';
import { TextField } from '../../../ui/forms/TextField';
import { useValidatedForm } from '../../../ui/forms/useValidatedForm';
import { navigateBack } from '../../../ui/navigateBack';
import { Screen } from '../../../ui/Screen';
import { IngestTokenInstructions } from './IngestTokenInstructions';

const CREATE_TOKEN_MUTATION_KEY = ['create-ingest-token'];

export function NewIngestTokenScreen(): ReactNode {
  const { t } = useLingui();
  const { api } = useSession();
  const queryClient = useQueryClient();
  const form = useValidatedForm(IngestTokenInputSchema, { name: '' });
  const createMutation = useMutation({
    mutationKey: CREATE_TOKEN_MUTATION_KEY,
    mutationFn: (body: { name: string }) =>
      api.fetchJson({ method: 'POST', path: '/ingest-tokens', body }, CreatedIngestTokenSchema),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: ['/ingest-tokens'] }),
  });

  function createToken(): void {
    form.submitForm((input) => {
      // The server generates the id, so a double tap would create two tokens.
      if (queryClient.isMutating({ mutationKey: CREATE_TOKEN_MUTATION_KEY }) === 0) createMutation.mutate(input);
    });
  }

  if (createMutation.isSuccess) {
    return (
      <Screen
        title={t`New tracker key`}
        subtitle={createMutation.variables.name}
        footer={<Button variant="primary" label={t`Done`} onPress={navigateBack} />}
      >
        <IngestTokenInstructions token={createMutation.data.token} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t`New tracker key`}
      footer={<OnlineSubmitButton label={t`Create key`} mutation={createMutation} onPress={createToken} />}
    >
      <TextField
        {...form.bindField('name')}
        label={t`Name`}
        hint={t`Name it after what will use it, such as the tracker supplier or a phone.`}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        onSubmitEditing={createToken}
      />
    </Screen>
  );
}
