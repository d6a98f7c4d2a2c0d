import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banners } from '@/components/layout/Banners';
import { Screen, screenStyles } from '@/components/layout/Screen';
import { MainButton } from '@/components/timer/MainButton';
import { useTimerAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import type { AppState } from '@/store/state';
import { spacing } from '@/theme/tokens';
import { HomeCards } from './HomeCards';
import { HomeHeader } from './HomeHeader';
import { IdleActions } from './IdleActions';
import { RestPanel } from './RestPanel';
import { RunningPanel } from './RunningPanel';

const header = <HomeHeader />;
const footer = <MainButton />;

function selectMode({ summary, ratingContractionId }: AppState) {
  const { running, latest, isStale } = summary;
  if (running) return 'running';
  const isRating = latest?.id === ratingContractionId && latest.intensity === null && !isStale;
  return isRating ? 'rating' : 'idle';
}

export function HomeScreen() {
  const accent = useTimerAccent();
  const mode = useAppState(selectMode);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [mode]);
  // While timing or rating, the panel fills the viewport and the cards wait just below it.
  const minHeight = mode === 'idle' ? 0 : viewportHeight - spacing.md;
  return (
    <Screen
      accent={accent}
      glowY={0.29}
      header={header}
      footer={footer}
      isScrollable={false}
      hasTabBar
    >
      <ScrollView
        ref={scrollRef}
        testID="home-content"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={[screenStyles.content, styles.content]}
      >
        <View style={[styles.panel, { minHeight }]}>
          <Banners />
          {mode === 'running' ? <RunningPanel /> : <RestPanel isRating={mode === 'rating'} />}
        </View>
        <HomeCards />
        <IdleActions />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingBottom: 0 },
  panel: { gap: spacing.sm },
});
