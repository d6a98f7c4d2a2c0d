import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Banners } from '@/components/layout/Banners';
import { DeferredAppState } from '@/components/layout/DeferredAppState';
import { Screen } from '@/components/layout/Screen';
import { MainButton } from '@/components/timer/MainButton';
import { useTimerAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useIsStacked } from '@/hooks/useTextScale';
import type { AppState } from '@/store/state';
import { sizes, spacing } from '@/theme/tokens';
import { ActionRow } from './ActionRow';
import { HomeCards } from './HomeCards';
import { HomeHeader } from './HomeHeader';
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
  return (
    <DeferredAppState>
      <HomeContent />
    </DeferredAppState>
  );
}

function HomeContent() {
  const accent = useTimerAccent();
  const isStacked = useIsStacked();
  const mode = useAppState(selectMode);
  const scrollRef = useRef<ScrollView>(null);
  const [bodyHeight, setBodyHeight] = useState(0);
  useEffect(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), [mode]);

  const actions = mode !== 'rating' && <ActionRow isRunning={mode === 'running'} />;
  const fixedActions = !isStacked && actions;
  // While timing or rating, the panel fills the viewport and the cards wait just below it.
  const viewportHeight = bodyHeight - (fixedActions ? sizes.touchTarget : 0);
  const minHeight = mode === 'idle' ? 0 : viewportHeight - spacing.sm;
  return (
    <Screen
      accent={accent}
      glowY={0.29}
      header={header}
      footer={footer}
      isScrollable={false}
      hasTabBar
    >
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
      >
        <ScrollView ref={scrollRef} testID="home-content" contentContainerStyle={styles.content}>
          <View style={[styles.panel, { minHeight }]}>
            <Banners />
            {mode === 'running' ? <RunningPanel /> : <RestPanel isRating={mode === 'rating'} />}
            {isStacked && mode === 'running' && actions}
          </View>
          <HomeCards />
          {isStacked && mode === 'idle' && actions}
        </ScrollView>
        {fixedActions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  panel: { gap: spacing.sm },
});
