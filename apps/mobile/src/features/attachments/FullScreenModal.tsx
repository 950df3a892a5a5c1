import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { contentWidth, spacing, useColors } from '../../ui/theme';

/** Behind photos and the camera's picture, in both themes. */
export const PICTURE_BACKGROUND_COLOR = '#000000';

interface FullScreenModalProps {
  title: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the screen while it is mounted. No view around `children` may become the touch responder: on Android it
 * would intercept the touches, and the PDF, photo and camera views would neither scroll nor zoom.
 */
export function FullScreenModal({ title, headerAction, footer, onClose, children }: FullScreenModalProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
          <View style={styles.header}>
            <IconButton label={t`Close`} icon={X} onPress={onClose} />
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            {headerAction}
          </View>
          <View style={styles.fill}>{children}</View>
          {footer && <View style={styles.footer}>{footer}</View>}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: { ...contentWidth, padding: spacing.lg, gap: spacing.sm },
});
