import { AssetKindSchema } from '@groundworks/domain/assets/schemas';
import {
  type ChecklistTemplate,
  type ChecklistTemplateInput,
  ChecklistTemplateInputSchema,
} from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { NoContentSchema } from '../../api/HttpClient';
import { useReferenceData } from '../../session/ReferenceData';
import { useSaveMutation } from '../../sync/useSaveMutation';
import { useServerMutation } from '../../sync/useServerMutation';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DraftNotice } from '../../ui/forms/DraftNotice';
import { OnlineSubmitButton } from '../../ui/forms/SubmitButton';
import { TextField } from '../../ui/forms/TextField';
import { useDraftForm } from '../../ui/forms/useDraftForm';
import { MissingRecordScreen } from '../../ui/MissingRecordScreen';
import { Screen } from '../../ui/Screen';
import { useConfirmation } from '../../ui/useConfirmation';
import { useFinishScreen } from '../../ui/useFinishScreen';
import { assetKindLabels } from '../assets/assetKindLabels';
import { ChecklistItemsSection } from './ChecklistItemsSection';

function DeleteTemplateButton({ template }: { template: ChecklistTemplate }): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const finishScreen = useFinishScreen();
  const { id, name } = template;
  const mutation = useServerMutation(
    (api) => api.fetchJson({ method: 'DELETE', path: `/checklist-templates/${id}` }, NoContentSchema),
    () => finishScreen(t`Checklist deleted`),
  );
  return (
    <OnlineSubmitButton
      variant="destructive"
      label={t`Delete checklist`}
      mutation={mutation}
      onPress={() =>
        confirmAction({ title: t`Delete ${name}?`, confirmLabel: t`Delete`, isDestructive: true }, mutation.mutate)
      }
    />
  );
}

interface ChecklistFormProps {
  /** Undefined creates a template. */
  template?: ChecklistTemplate;
  /** The template that a new one starts as a copy of. */
  copiedTemplate?: ChecklistTemplate;
}

function ChecklistForm({ template, copiedTemplate }: ChecklistFormProps): ReactNode {
  const { t } = useLingui();
  const { assets } = useReferenceData();
  const finishScreen = useFinishScreen();
  const isInUse = template && (template.is_default || assets.some((asset) => asset.checklist_id === template.id));
  const source = template ?? copiedTemplate;

  const draftKey = template ? `checklist:${template.id}` : `checklist:new:${copiedTemplate?.id ?? ''}`;
  const form = useDraftForm(draftKey, ChecklistTemplateInputSchema, {
    name: template?.name ?? '',
    asset_kind: source?.asset_kind ?? 'machine',
    items: source?.items ?? [],
  });
  const mutation = useSaveMutation<ChecklistTemplateInput>('checklist_templates', template, () => {
    form.deleteDraft();
    finishScreen(t`Saved`);
  });

  return (
    <Screen
      title={template?.name ?? t`New checklist`}
      footer={
        <OnlineSubmitButton label={t`Save`} mutation={mutation} onPress={() => form.submitForm(mutation.mutate)} />
      }
    >
      <DraftNotice form={form} />
      <TextField {...form.bindField('name')} label={t`Name`} />
      {!isInUse && (
        <ChoiceField
          {...form.bindField('asset_kind')}
          label={t`Checklist for`}
          hint={t`To use the checklist, choose it on a machine or vehicle under Administration.`}
          choices={AssetKindSchema.options.map((kind) => ({ value: kind, label: t(assetKindLabels[kind]) }))}
        />
      )}
      <ChecklistItemsSection form={form} />
      {template && (
        <Button
          icon={Copy}
          label={t`Make a copy`}
          onPress={() => router.replace(`/administration/checklists/new?copiedId=${template.id}`)}
        />
      )}
      {template && !isInUse && <DeleteTemplateButton template={template} />}
    </Screen>
  );
}

export function ChecklistFormScreen(): ReactNode {
  const { t } = useLingui();
  const { id, copiedId } = useLocalSearchParams<{ id: string; copiedId?: string }>();
  const { checklistTemplates } = useReferenceData();
  const template = checklistTemplates.find((candidate) => candidate.id === id);
  const copiedTemplate = checklistTemplates.find((candidate) => candidate.id === copiedId);
  if (id !== 'new' && !template) return <MissingRecordScreen title={t`Checklists`} />;
  return <ChecklistForm key={id} template={template} copiedTemplate={copiedTemplate} />;
}
