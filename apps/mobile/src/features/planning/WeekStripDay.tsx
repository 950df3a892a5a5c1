import type { Job } from '@groundworks/domain/planning/schemas';
import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../session/useCurrentTime';
import { Text } from '../../ui/Text';
import { radius, spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

const STATUS_ICON_SIZE = 12;
// Seven days share the width of the screen.
const MAX_FONT_SCALE = 1.3;

interface WeekStripDayProps {
  date: string;
  jobs: Job[];
  isSelected: boolean;
  onPress: () => void;
}

/** A pencil marks a day with drafts, a tick a published day, and an outline today. */
export function WeekStripDay({ date, jobs, isSelected, onPress }: WeekStripDayProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { formatDatePattern, formatRelativeDate } = useFormatters();
  const isToday = date === useToday();
  const status = jobs.every((job) => job.published)
    ? { label: t`Published`, Icon: Check, color: colors.success }
    : { label: t`Draft`, Icon: Pencil, color: colors.warning };

  return (
    <Touchable
      role="radio"
      aria-label={`${formatRelativeDate(date)}, ${jobs.length > 0 ? status.label : t`No jobs`}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.button}
    >
      <View
        style={[
          styles.day,
          isToday && { borderColor: colors.textMuted },
          isSelected && { backgroundColor: colors.text },
        ]}
      >
        <Text variant="detail" color={isSelected ? 'surface' : 'textMuted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDatePattern(date, 'EEE')}
        </Text>
        <Text variant="heading" color={isSelected ? 'surface' : 'text'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDatePattern(date, 'd')}
        </Text>
        <View style={styles.status}>
          {jobs.length > 0 && (
            <status.Icon size={STATUS_ICON_SIZE} strokeWidth={3} color={isSelected ? colors.surface : status.color} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: spacing.xs },
  day: {
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  status: { height: STATUS_ICON_SIZE },
});
