import {
  type ChecklistItem,
  type ChecklistTemplateInput,
  MAX_CHECKLIST_ITEM_COUNT,
} from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../ports/Dependencies';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { spacing, useColors } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';
import { useLabelLanguage } from './useLabelLanguage';

type TemplateForm = ValidatedForm<ChecklistTemplateInput, ChecklistTemplateInput>;

interface ItemEditorProps {
  form: TemplateForm;
  item: ChecklistItem;
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function ItemActions({ form, item, index, onToggle }: ItemEditorProps): ReactNode {
  const { t } = useLingui();
  const confirmAction = useConfirmation();
  const { value: items, onChange: setItems } = form.bindField('items');
  const otherItems = items.filter(({ id }) => id !== item.id);

  function moveItem(targetIndex: number): void {
    setItems([...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)]);
  }

  function confirmRemoval(): void {
    confirmAction(
      { title: t`Remove this item from the checklist?`, confirmLabel: t`Remove`, isDestructive: true },
      () => setItems(otherItems),
    );
  }

  return (
    <View style={styles.actions}>
      <IconButton
        variant="outlined"
        icon={ArrowUp}
        label={t`Move up`}
        isDisabled={index === 0}
        onPress={() => moveItem(index - 1)}
      />
      <IconButton
        variant="outlined"
        icon={ArrowDown}
        label={t`Move down`}
        isDisabled={index === items.length - 1}
        onPress={() => moveItem(index + 1)}
      />
      <IconButton variant="outlined" icon={Trash} label={t`Remove`} onPress={confirmRemoval} />
      <Button label={t`Done`} onPress={onToggle} style={styles.doneButton} />
    </View>
  );
}

function ItemEditor(props: ItemEditorProps): ReactNode {
  const { form, item, index, isExpanded, onToggle } = props;
  const { t } = useLingui();
  const colors = useColors();
  const language = useLabelLanguage();
  const englishField = form.bindField(`items.${index}.label.en`);
  const swedishField = form.bindField(`items.${index}.label.sv`);

  if (!isExpanded && !englishField.error && !swedishField.error) {
    return (
      <ListRow
        title={`${index + 1}. ${item.label[language]}`}
        subtitle={item.label[language === 'en' ? 'sv' : 'en']}
        trailing={<Pencil size={20} color={colors.textMuted} />}
        onPress={onToggle}
      />
    );
  }
  return (
    <View style={styles.editor}>
      <TextField {...englishField} label={t`In English`} />
      <TextField {...swedishField} label={t`In Swedish`} />
      <ItemActions {...props} />
    </View>
  );
}

export function ChecklistItemsEditor({ form }: { form: TemplateForm }): ReactNode {
  const { t } = useLingui();
  const { idGenerator } = useDependencies();
  const [expandedItemId, setExpandedItemId] = useState<string | null>(null);
  const { value: items, onChange: setItems, error } = form.bindField('items', t`Add at least one item.`);

  function addItem(): void {
    const id = idGenerator.generateId();
    setItems([...items, { id, label: { en: '', sv: '' } }]);
    setExpandedItemId(id);
  }

  return (
    <Section title={t`Checklist items`}>
      {items.length > 0 && (
        <RowGroup>
          {items.map((item, index) => (
            <ItemEditor
              key={item.id}
              form={form}
              item={item}
              index={index}
              isExpanded={item.id === expandedItemId}
              onToggle={() => setExpandedItemId(item.id === expandedItemId ? null : item.id)}
            />
          ))}
        </RowGroup>
      )}
      <Field
        label={t`Checklist items`}
        isLabelHidden
        hint={t`Up to ${MAX_CHECKLIST_ITEM_COUNT} items. Checks that are already done keep their wording.`}
        error={items.length === 0 ? error : undefined}
      >
        <Button
          icon={Plus}
          label={t`Add item`}
          isDisabled={items.length >= MAX_CHECKLIST_ITEM_COUNT}
          onPress={addItem}
        />
      </Field>
    </Section>
  );
}

const styles = StyleSheet.create({
  editor: { padding: spacing.lg, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  doneButton: { flexGrow: 1 },
});
