import { useLingui } from '@lingui/react/macro';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { spacing, useColors } from './theme';

const MAX_TEXT_WIDTH = 420;

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <Icon size={44} strokeWidth={1.5} color={colors.textMuted} />
      <Text variant="heading" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textMuted" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function NoMatchesState(): ReactNode {
  const { t } = useLingui();
  return <EmptyState icon={SearchX} title={t`No matches`} message={t`Try a shorter search.`} />;
}

/** For a wait on the network. A local query answers too quickly to need one. */
export function LoadingState({ message }: { message?: string }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.textMuted} />
      <Text color="textMuted" style={styles.text}>
        {message ?? t`Loading…`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  text: { maxWidth: MAX_TEXT_WIDTH, textAlign: 'center' },
});
