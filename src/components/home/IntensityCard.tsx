import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FadeIn } from '@/components/ui/FadeIn';
import { Slider } from '@/components/ui/Slider';
import { Text } from '@/components/ui/Text';
import { getIntensities, INTENSITY_RANGE } from '@/domain/contractions';
import { usePhaseAccent } from '@/hooks/useAccent';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { useIsStacked } from '@/hooks/useTextScale';
import { saveIntensity, skipIntensity } from '@/store/homeActions';
import { spacing } from '@/theme/tokens';

const FIRST_INTENSITY = 5;

/** Opens at the last rating. Nothing is stored until Save. */
export function IntensityCard({ contractionId }: { contractionId: string }) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const accent = usePhaseAccent();
  const isStacked = useIsStacked();
  const [value, setValue] = useState(
    () => getIntensities(runtime.store.getState().summary.completed).at(-1) ?? FIRST_INTENSITY,
  );
  return (
    <FadeIn style={styles.container}>
      <Card isRaised style={styles.card}>
        <View style={styles.row}>
          <View style={styles.question}>
            <Text variant="strong" role="heading">
              {t('home.intensity.title')}
            </Text>
            {!isStacked && <Text variant="caption">{t('home.intensity.hint')}</Text>}
          </View>
          <Text variant="figure" color={accent} aria-hidden>
            {value}
          </Text>
        </View>
        <Slider
          label={t('home.intensity.title')}
          value={value}
          {...INTENSITY_RANGE}
          accent={accent}
          onChange={setValue}
        />
        <View aria-hidden style={[styles.row, styles.wrap]}>
          <Text variant="caption" maxScale={1.3}>
            {t('home.intensity.min')}
          </Text>
          <Text variant="caption" maxScale={1.3}>
            {t('home.intensity.max')}
          </Text>
        </View>
        <View style={[styles.row, styles.wrap, styles.actions]}>
          <Button
            variant="outline"
            label={t('home.intensity.skip')}
            onPress={() => skipIntensity(runtime)}
            style={styles.skip}
          />
          <Button
            variant="tinted"
            accent={accent}
            label={t('home.intensity.save', { value })}
            onPress={() => saveIntensity(runtime, contractionId, value)}
            style={styles.save}
          />
        </View>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 'auto' },
  card: { gap: 0, paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  wrap: { flexWrap: 'wrap' },
  question: { flex: 1 },
  actions: { marginTop: spacing.sm },
  skip: { flexGrow: 2 },
  save: { flexGrow: 3 },
});
