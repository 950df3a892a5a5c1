import { filterByPeriod, getShortcutPeriods } from '@groundworks/domain/reports/periods';
import { sumHours } from '@groundworks/domain/work-book/getWorkTotals';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useProjectRecords } from '../projects/queries';
import { useProjectTotals } from './useProjectTotals';
import { useWorkFormatters } from './useWorkFormatters';

/** A project's hours at a glance. It opens the totals by person, machine and material. */
export function HoursSummary({ projectId }: { projectId: string }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatHours } = useWorkFormatters();
  const { formatTimestamp } = useFormatters();
  const today = useToday();
  const week = getShortcutPeriods(today).this_week;
  const lines = useProjectRecords('work_lines', projectId, week.from);
  const { body: totals, staleSince } = useProjectTotals(projectId);
  const time = staleSince && formatTimestamp(staleSince);

  const figures = [
    { label: t`Today`, hours: lines && sumHours(lines.filter((line) => line.date === today)) },
    { label: t`This week`, hours: lines && sumHours(filterByPeriod(lines, week)) },
    { label: time ? t`Up to ${time}` : t`Hours so far`, hours: totals?.hours },
  ].map(({ label, hours }) => ({ label, text: hours === undefined ? '–' : formatHours(hours) }));

  return (
    <Touchable
      aria-label={figures.map(({ label, text }) => `${label} ${text}`).join(', ')}
      onPress={() => router.navigate(`/work-lines/totals?projectId=${projectId}`)}
    >
      <Card style={styles.card}>
        <View style={styles.figures}>
          {figures.map(({ label, text }) => (
            <View key={label}>
              <Text variant="heading">{text}</Text>
              <Text variant="detail" color="textMuted">
                {label}
              </Text>
            </View>
          ))}
        </View>
        <ChevronRight size={22} color={colors.textMuted} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.sm },
});
