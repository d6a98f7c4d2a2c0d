import { createContext, use, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '@/theme/tokens';

type Reveal = (view: View) => void;

const RevealContext = createContext<Reveal | null>(null);

/** Scrolls a view to the top of the enclosing `RevealingScrollView`; null outside one. */
export function useReveal(): Reveal | null {
  return use(RevealContext);
}

interface RevealingScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A scroll view whose fields can ask to be shown. Of several requests in one frame, the topmost wins. */
export function RevealingScrollView({ contentStyle, children }: RevealingScrollViewProps) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const requestedOffsets = useRef<number[]>([]);
  const reveal = useCallback<Reveal>((view) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) => {
      requestedOffsets.current.push(y);
      requestAnimationFrame(() => {
        const offsets = requestedOffsets.current.splice(0);
        if (offsets.length > 0)
          scrollRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.xs });
      });
    });
  }, []);
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
});
