import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Inbox from 'lucide-react-native/icons/inbox';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { CardList } from '../CardList';
import { EmptyState } from '../EmptyState';
import { ListRow } from '../ListRow';
import { PageSheet } from '../Sheet';
import { useColors } from '../theme';
import type { FieldProps } from './Field';
import { PickerButton } from './PickerButton';

const NONE_OPTION_ID = 'none';

/** Users, assets and projects already have this shape. */
export interface SelectOption {
  id: string;
  name: string;
  subtitle?: string;
  warnings?: string[];
}

interface OptionSheetProps {
  title: string;
  options: SelectOption[];
  selectedId?: string | null;
  isVisible: boolean;
  onSelect: (id: string) => void;
  onClose: () => void;
}

export function OptionSheet({ title, options, selectedId, isVisible, onSelect, onClose }: OptionSheetProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();

  function renderOption({ id, name, subtitle, warnings = [] }: SelectOption): ReactNode {
    return (
      <ListRow
        title={name}
        subtitle={subtitle}
        trailing={id === selectedId && <Check size={24} color={colors.success} />}
        badges={warnings.map((label) => ({ label, tone: 'warning', icon: TriangleAlert }))}
        statusLabel={id === selectedId ? t`Selected` : undefined}
        onPress={() => {
          onClose();
          onSelect(id);
        }}
      />
    );
  }

  return (
    <PageSheet title={title} isVisible={isVisible} onClose={onClose}>
      <CardList
        items={options}
        renderItem={renderOption}
        getSearchText={({ name, subtitle = '' }) => `${name} ${subtitle}`}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t`Nothing to choose from`}
            message={t`An admin adds these under Administration.`}
          />
        }
        isRefreshable={false}
      />
    </PageSheet>
  );
}

interface SelectFieldProps<Value> extends FieldProps {
  options: SelectOption[];
  value: string | null | undefined;
  onChange: (id: Value) => void;
  isDisabled?: boolean;
}

export function SelectField({ options, value, onChange, ...field }: SelectFieldProps<string>): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.id === value);
  return (
    <>
      <PickerButton
        {...field}
        valueText={selectedOption?.name}
        placeholder={t`Choose`}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={field.label}
        options={options}
        selectedId={value}
        isVisible={isOpen}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Its first option, `noneLabel`, sets the value to null. */
export function OptionalSelectField({
  noneLabel,
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<string | null> & { noneLabel: string }): ReactNode {
  return (
    <SelectField
      {...field}
      options={[{ id: NONE_OPTION_ID, name: noneLabel }, ...options]}
      value={value ?? NONE_OPTION_ID}
      onChange={(id) => onChange(id === NONE_OPTION_ID ? null : id)}
    />
  );
}
