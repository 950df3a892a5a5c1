import { MAX_CHECKLIST_ITEM_COUNT } from '@groundworks/domain/checks/schemas';
import { useLingui } from '@lingui/react/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useDependencies } from '../../ports/Dependencies';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { Section } from '../../ui/Section';
import { ChecklistItemEditor, type TemplateForm } from './ChecklistItemEditor';

export function ChecklistItemsSection({ form }: { form: TemplateForm }): ReactNode {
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
            <ChecklistItemEditor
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
