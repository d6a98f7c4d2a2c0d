import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ListeningIndicator } from '@/components/handsFree/ListeningIndicator';
import { NightSky } from '@/components/ui/NightSky';
import { RevealingScrollView } from '@/components/ui/RevealingScrollView';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { colors, spacing } from '@/theme/tokens';
import { Banners } from './Banners';
import { ToastHost } from './ToastHost';

export interface ScreenProps {
  accent?: string;
  /** The centre of the glow, as a fraction of the screen's height. */
  glowY?: number;
  header?: ReactNode;
  /** Stays below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the child scrolls itself. It then applies `screenStyles.content` and shows `Banners`. */
  isScrollable?: boolean;
  /** True under the tab bar, which keeps clear of the home indicator itself. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The night sky, safe areas, keyboard handling, banners and toast that every screen shares. */
export function Screen({
  accent = colors.early,
  glowY,
  header,
  footer,
  isScrollable = true,
  hasTabBar,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const paddingBottom =
    hasTabBar || isKeyboardVisible ? spacing.sm : Math.max(insets.bottom, spacing.md);
  return (
    <View style={styles.fill}>
      <NightSky accent={accent} glowY={glowY} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
          {header}
          <ListeningIndicator />
        </View>
        <View style={styles.fill}>
          {isScrollable ? (
            <RevealingScrollView contentStyle={[screenStyles.content, styles.stack]}>
              <Banners />
              {children}
            </RevealingScrollView>
          ) : (
            children
          )}
          <ToastHost />
        </View>
        <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
      </KeyboardAvoidingView>
    </View>
  );
}

export const screenStyles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stack: { gap: spacing.md },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 4 },
});
