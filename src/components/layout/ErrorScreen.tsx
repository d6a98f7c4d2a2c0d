import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MainButton } from '@/components/timer/MainButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NightSky } from '@/components/ui/NightSky';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { selectIsOnboarded } from '@/store/selectors';
import { colors, spacing } from '@/theme/tokens';

/** Replaces a screen that threw. The store lives above the router, so timing goes on. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useLocalizer();
  const isOnboarded = useAppState(selectIsOnboarded);
  useEffect(() => hideSplashScreen(), []);
  return (
    <View style={styles.fill}>
      <NightSky accent={colors.amber} glowY={0.35} />
      <SafeAreaView style={[styles.fill, styles.content]}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <EmptyState
            icon="cloudy-night-outline"
            color={colors.amber}
            title={t('common.error.title')}
            body={t('common.error.body')}
          >
            <Button variant="tinted" icon="refresh" label={t('common.tryAgain')} onPress={retry} />
          </EmptyState>
        </ScrollView>
        {isOnboarded && <MainButton />}
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: spacing.lg },
  scrollContent: { flexGrow: 1 },
});
