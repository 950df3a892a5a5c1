import type { ChecklistItem, ChecklistTemplateInput } from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/forms/TextField';
import type { ValidatedForm } from '../../ui/forms/useValidatedForm';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { useConfirmation } from '../../ui/useConfirmation';

export type TemplateForm = ValidatedForm<ChecklistTemplateInput, ChecklistTemplateInput>;

interface ChecklistItemEditorProps {
  form: TemplateForm;
  item: ChecklistItem;
  index: number;
  isExpanded: boolean;
  onToggle: () => void;
}

function ItemActions({ form, item, index, onToggle }: ChecklistItemEditorProps): ReactNode {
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

export function ChecklistItemEditor(props: ChecklistItemEditorProps): ReactNode {
  const { form, item, index, isExpanded, onToggle } = props;
  const { t } = useLingui();
  const colors = useColors();
  const language = useLanguage();
  const itemNumber = index + 1;
  const englishField = form.bindField(`items.${index}.label.en`);
  const swedishField = form.bindField(`items.${index}.label.sv`);

  if (!isExpanded && !englishField.error && !swedishField.error) {
    return (
      <ListRow
        title={`${itemNumber}. ${item.label[language]}`}
        subtitle={item.label[language === 'en' ? 'sv' : 'en']}
        trailing={<Pencil size={20} color={colors.textMuted} />}
        onPress={onToggle}
      />
    );
  }
  return (
    <View style={styles.editor}>
      <Text variant="label">{t`Item ${itemNumber}`}</Text>
      <TextField {...englishField} label={t`In English`} />
      <TextField {...swedishField} label={t`In Swedish`} />
      <ItemActions {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { padding: spacing.lg, gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  doneButton: { flexGrow: 1 },
});
