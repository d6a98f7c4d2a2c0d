import { router } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertCard } from '@/components/home/AlertCard';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ElapsedTime } from '@/components/timer/ElapsedTime';
import { MainButton } from '@/components/timer/MainButton';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTimerAccent } from '@/hooks/useAccent';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { disableHandsFreeIfBlocked, setHandsFreeEnabled } from '@/store/handsFree/actions';
import { colors } from '@/theme/tokens';
import { ListeningStatus } from './ListeningStatus';
import { PhraseList } from './PhraseList';

/** Opening this screen turns hands-free mode on. It stays on until the microphone is tapped. */
export function HandsFreeScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const accent = useTimerAccent();
  useEffect(() => {
    setHandsFreeEnabled(runtime, true);
    return () => disableHandsFreeIfBlocked(runtime);
  }, [runtime]);

  return (
    <DetailScreen
      title={t('handsFree.title')}
      accent={accent}
      glowY={0.26}
      hasMiniTimer={false}
      footer={<MainButton />}
      headerAction={
        <IconButton
          icon="options-outline"
          label={t('shortcuts.title')}
          onPress={() => router.navigate('/settings/voice')}
        />
      }
    >
      <AlertCard />
      <ListeningStatus
        accent={accent}
        onToggle={(isEnabled) => setHandsFreeEnabled(runtime, isEnabled)}
      />
      <Stopwatch />
      <PhraseList />
    </DetailScreen>
  );
}

function Stopwatch() {
  const { t } = useLocalizer();
  const isRunning = useAppState(({ summary }) => summary.running !== null);
  const startAt = useAppState(({ summary }) => summary.running?.startAt ?? summary.lastStartAt);
  const idleCaption = t(startAt === null ? 'timer.noneYet' : 'timer.sinceLast');
  return (
    <View style={styles.stopwatch}>
      <Text
        variant="overline"
        color={isRunning ? colors.running : undefined}
        maxScale={1.4}
        isCentered
      >
        {isRunning ? t('timer.contraction') : idleCaption}
      </Text>
      {startAt !== null && (
        <ElapsedTime startAt={startAt} variant="hero" testID="hands-free-timer" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stopwatch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
