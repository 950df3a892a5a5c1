import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../api/errorMessages';
import { Text } from './Text';
import { radius, spacing, type Tone, toneColors, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Square corners, for a notice that spans a screen or a card. */
  isFullWidth?: boolean;
  action?: { label: string; onPress: () => void };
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
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, !isFullWidth && styles.rounded]}>
      <Icon size={20} color={colors[foreground]} />
      <Text
        role="alert"
        accessibilityLiveRegion="polite"
        variant="detailLabel"
        color={foreground}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="detailLabel" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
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
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
  rounded: { borderRadius: radius.control },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '40%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
