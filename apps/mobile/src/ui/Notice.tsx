import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { contentWidth, radius, spacing, type Tone, toneColors, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Square corners, for a notice that spans a screen or a card. */
  isFullWidth?: boolean;
  action?: NoticeAction;
}

function ActionLink({ label, onPress }: NoticeAction): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.action}>
      <Text variant="detailLabel" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function Notice({
  message,
  tone = 'warning',
  icon: Icon = TriangleAlert,
  isFullWidth,
  action,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  // The neutral tone's background is the screen's own.
  const backgroundColor = colors[tone === 'neutral' ? 'surface' : background];
  return (
    <View style={[{ backgroundColor }, !isFullWidth && styles.rounded]}>
      <View style={styles.row}>
        <Icon size={20} color={colors[foreground]} />
        <View style={styles.content}>
          <SplitRow trailing={action && <ActionLink {...action} />}>
            <Text
              role="alert"
              accessibilityLiveRegion="polite"
              variant="detailLabel"
              color={foreground}
              style={styles.message}
            >
              {message}
            </Text>
          </SplitRow>
        </View>
      </View>
    </View>
  );
}

/** Explains `error` in the user's language. Renders nothing when it is null. */
export function ErrorNotice({ error, onRetry }: { error: Error | null; onRetry?: () => void }): ReactNode {
  const { t } = useLingui();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      message={t(getErrorMessage(error))}
      action={onRetry && { label: t`Retry`, onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  row: { ...contentWidth, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radius.control },
  content: { flex: 1 },
  message: { paddingVertical: spacing.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
