import { StyleSheet, View } from 'react-native';
import { ElapsedTime } from '@/components/timer/ElapsedTime';
import { Digits } from '@/components/ui/Digits';
import { Text } from '@/components/ui/Text';
import type { CompletedContraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleDurationText } from '@/hooks/useStaleDurationText';
import { formatSpokenDuration, formatStopwatch } from '@/presenters/formatDuration';

interface LastContractionHeroProps {
  contraction: CompletedContraction;
  isRating: boolean;
}

/** The dominant figure between contractions: the length just timed, then the time since its start. */
export function LastContractionHero({ contraction, isRating }: LastContractionHeroProps) {
  const { t } = useLocalizer();
  const { durationSec, startAt } = contraction;
  return (
    <View style={styles.hero}>
      <Text variant="overline" maxScale={1.5} isCentered>
        {t(isRating ? 'home.lasted' : 'timer.sinceLast')}
      </Text>
      {isRating ? (
        <Digits
          variant="hero"
          text={formatStopwatch(durationSec)}
          label={formatSpokenDuration(t, durationSec)}
          testID="last-duration"
        />
      ) : (
        <TimeSinceStart startAt={startAt} />
      )}
    </View>
  );
}

function TimeSinceStart({ startAt }: { startAt: number }) {
  const staleDurationText = useStaleDurationText();
  if (staleDurationText)
    return (
      <Text variant="figure" isCentered>
        {staleDurationText}
      </Text>
    );
  return <ElapsedTime startAt={startAt} variant="hero" testID="time-since-last" />;
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
});
