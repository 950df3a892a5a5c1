import { sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import type { HoursTotal, WorkTotals } from '@groundworks/domain/work-book/schemas';
import { useLingui } from '@lingui/react/macro';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { type ReferenceData, useReferenceData } from '../../session/ReferenceData';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useWorkFormatters } from './useWorkFormatters';

interface TotalSectionProps {
  title: string;
  rows: { name: string; amountText: string }[];
  sumText?: string;
}

function TotalSection({ title, rows, sumText }: TotalSectionProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={title} action={<Text variant="heading">{sumText}</Text>}>
      <RowGroup>
        {rows.map(({ name, amountText }, index) => (
          <ListRow key={index} title={name} trailing={<Text>{amountText}</Text>} />
        ))}
      </RowGroup>
    </Section>
  );
}

interface HoursSectionProps {
  title: string;
  totals: HoursTotal[];
  recordsById: ReferenceData['usersById' | 'assetsById'];
}

function HoursSection({ title, totals, recordsById }: HoursSectionProps): ReactNode {
  const { formatHours } = useWorkFormatters();
  const rows = totals.map(({ id, hours }) => ({
    name: recordsById.get(id)?.name ?? '',
    amountText: formatHours(hours),
  }));
  return <TotalSection title={title} rows={rows} sumText={formatHours(sumHours(totals))} />;
}

export function WorkTotalSections({ totals }: { totals: WorkTotals }): ReactNode {
  const { t } = useLingui();
  const { usersById, assetsById } = useReferenceData();
  const { formatQuantity } = useWorkFormatters();
  if (totals.hours === 0 && totals.materials.length === 0) {
    return (
      <EmptyState icon={Timer} title={t`Nothing to sum`} message={t`Hours and materials are added in the work book.`} />
    );
  }

  const materialRows = totals.materials.map((total) => ({
    name: total.material ?? t`Material not specified`,
    amountText: formatQuantity(total),
  }));
  return (
    <>
      <HoursSection title={t`People`} totals={totals.users} recordsById={usersById} />
      <HoursSection title={t`Machines and vehicles`} totals={totals.assets} recordsById={assetsById} />
      <TotalSection title={t`Materials`} rows={materialRows} />
    </>
  );
}
