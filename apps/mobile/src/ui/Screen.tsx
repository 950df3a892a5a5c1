import { type ReactNode, type Ref, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionContext } from '../session/SessionContext';
import { MAX_BAR_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { type ScreenHeaderProps, StackHeader, TabHeader } from './ScreenHeader';
import { sideFooterStyles, useHasSideFooter } from './sideFooter';
import { SyncBanner } from './SyncBanner';
import { SyncRefreshControl } from './SyncRefreshControl';
import { contentWidth, spacing, useColors } from './theme';

interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** The primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** Stays under the header while the content scrolls. */
  subheader?: ReactNode;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  /** A tab's first screen has a large title and no native header. */
  isTabRoot?: boolean;
  /** Pass false when the content is a list or a map that scrolls by itself. */
  isScrollable?: boolean;
  /** Adds pull-to-refresh, which syncs. */
  isRefreshable?: boolean;
}

/** The frame of every screen: header, safe areas, keyboard handling, the sync banner and the primary action. */
export function Screen({
  children,
  footer,
  subheader,
  scrollViewRef,
  isTabRoot = false,
  isScrollable = true,
  isRefreshable = false,
  ...header
}: ScreenProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isSignedIn = use(SessionContext) !== null;
  const [footerHeight, setFooterHeight] = useState(0);
  // A footer that is false while loading keeps its column, so that the content doesn't jump.
  const hasSideFooter = useHasSideFooter() && footer !== undefined;
  // The tab bar covers the bottom inset, and a native header the top one.
  const bottomInset = isTabRoot ? 0 : insets.bottom;
  const safeArea = { paddingTop: isTabRoot ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right };
  const contentStyle = [styles.fill, hasSideFooter && { marginBottom: bottomInset }];

  return (
    <View style={[styles.fill, safeArea, { backgroundColor: colors.background }]}>
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        {isTabRoot ? <TabHeader {...header} isFullWidth={hasSideFooter} /> : <StackHeader {...header} />}
        {subheader}
      </MaxFontScaleContext>
      <View style={[styles.fill, hasSideFooter && sideFooterStyles.container]}>
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            style={contentStyle}
            contentContainerStyle={styles.content}
            bottomOffset={(hasSideFooter ? 0 : footerHeight) + spacing.xl}
            keyboardShouldPersistTaps="handled"
            refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={contentStyle}>{children}</View>
        )}
        <KeyboardStickyView
          enabled={!isTabRoot}
          offset={{ opened: bottomInset }}
          style={hasSideFooter && sideFooterStyles.footer}
        >
          <View
            style={{ paddingBottom: bottomInset, backgroundColor: colors.background }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              {isSignedIn && <SyncBanner />}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </MaxFontScaleContext>
          </View>
        </KeyboardStickyView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...contentWidth, padding: spacing.lg, paddingTop: spacing.md, gap: spacing.lg },
  footer: { ...contentWidth, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
