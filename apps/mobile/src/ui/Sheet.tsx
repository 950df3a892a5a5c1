import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { SafeAreaProvider, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { contentWidth, radius, spacing, useColors } from './theme';

interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose: () => void;
  /** iOS only: the sheet has gone, so another modal or a system picker can be presented. */
  onDismiss?: () => void;
  children: ReactNode;
}

const IsInSheetContext = createContext(false);

function SheetHeader({ title, onClose }: Pick<SheetProps, 'title' | 'onClose'>): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {title}
      </Text>
      <IconButton label={t`Close`} icon={X} onPress={onClose} />
    </View>
  );
}

/** A bottom sheet as tall as its content, for a few choices or one field. */
export function Sheet({ title, isVisible, onClose, onDismiss, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isNested = use(IsInSheetContext);
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On iOS, a sheet that closes while a nested one fades out stays presented and blocks every touch.
      animationType={isNested ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable accessible={false} onPress={onClose} style={[styles.fill, { minHeight: insets.top + spacing.xl }]} />
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, borderColor: colors.border, paddingBottom: insets.bottom },
          ]}
        >
          <SheetHeader title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled" bounces={false}>
            {/* A sheet that opens from a screen's footer must not inherit the footer's limit. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </MaxFontScaleContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** The system's full-height sheet, for a list that scrolls by itself. */
export function PageSheet({ title, isVisible, onClose, onDismiss, children }: SheetProps): ReactNode {
  const colors = useColors();
  return (
    <Modal
      visible={isVisible}
      presentationStyle="pageSheet"
      animationType="slide"
      allowSwipeDismissal
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {/* A modal is a window of its own, with its own insets. */}
      <SafeAreaProvider>
        <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
          <SheetHeader title={title} onClose={onClose} />
          <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    ...contentWidth,
    flexShrink: 1,
    // In the dark theme, the scrim alone doesn't show where the sheet begins.
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  header: {
    ...contentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.lg,
    paddingTop: spacing.xs,
  },
  content: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.md },
});
