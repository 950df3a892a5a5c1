import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SplitRow } from './SplitRow';
import { Text } from './Text';
import { spacing } from './theme';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SplitRow trailing={action}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
