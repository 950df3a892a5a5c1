import { importColumns } from '@groundworks/domain/imports/importColumns';
import type { ImportKind } from '@groundworks/domain/imports/schemas';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useColumnTexts } from './useColumnTexts';

const NAME_PART_FIELDS = ['first_name', 'last_name'];

export function ColumnGuide({ kind }: { kind: ImportKind }): ReactNode {
  const { t } = useLingui();
  const { getColumnName, getChoiceList } = useColumnTexts(kind);
  return (
    <Section title={t`Columns in the file`}>
      <Text color="textMuted">
        {t`Use an Excel or CSV file, with column names in English or Swedish. You see what will change before anything is saved.`}
      </Text>
      <RowGroup>
        {Object.entries(importColumns[kind]).map(([field, { isRequired }]) => (
          <ListRow
            key={field}
            title={getColumnName(field)}
            subtitle={
              NAME_PART_FIELDS.includes(field) ? t`If the name is split over two columns` : getChoiceList(field)
            }
            trailing={isRequired && <Badge tone="warning" label={t`Required`} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
