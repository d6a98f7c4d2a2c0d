import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getRunningTip } from '@/domain/tipSelection';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';

/** The one thing to do during this contraction, under Home's ring. */
export function RunningTip() {
  const { t } = useLocalizer();
  const isStacked = useIsStacked();
  const tip = useAppState(({ summary }) => getRunningTip(summary));
  return (
    <Text
      variant={isStacked ? 'subheading' : 'heading'}
      isCentered
      style={!isStacked && styles.narrow}
    >
      {t(`tips.${tip.id}.title`)}
    </Text>
  );
}

const styles = StyleSheet.create({
  narrow: { alignSelf: 'center', maxWidth: 310 },
});
