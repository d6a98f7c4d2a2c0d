import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BREATHING_STEPS, type BreathingSpan } from '@/domain/breathing';
import { clamp } from '@/domain/statistics';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';
import { BreathingCircle } from './BreathingCircle';
import { useBreathingSpan } from './useBreathingSpan';

const MAX_STEP_SCALE = 1.3;
const CIRCLE_SIZE = { min: 176, max: 300 } as const;
/** What the rest of the Breathe tab takes at 100% text. */
const RESERVED_HEIGHT = 586;

/** The Breathe tab's circle, with the pattern's steps under it. */
export function BreathingGuide() {
  const { t } = useLocalizer();
  const isFocused = useIsFocused();
  const startedAt = useAppState((state) => state.breathing.startedAt);
  if (startedAt !== null && isFocused) return <RunningGuide startedAt={startedAt} />;
  return (
    <GuideLayout span={null}>
      <Icon name="leaf" size={28} color={colors.green} />
      <Text variant="subheading" maxScale={1.1} isCentered style={styles.invitation}>
        {t('breathing.ready')}
      </Text>
    </GuideLayout>
  );
}

function RunningGuide({ startedAt }: { startedAt: number }) {
  const { span, cue, remainingSec } = useBreathingSpan(startedAt);
  return (
    <GuideLayout span={span}>
      <Text variant="heading" maxScale={1.1} isCentered>
        {cue}
      </Text>
      <Text variant="figure" color={colors.green} maxScale={1.1} testID="breathing-countdown">
        {remainingSec}
      </Text>
    </GuideLayout>
  );
}

function GuideLayout({ span, children }: { span: BreathingSpan | null; children: ReactNode }) {
  const { t } = useLocalizer();
  const pattern = useAppState((state) => state.data.breathingSettings.pattern);
  const { height } = useWindowDimensions();
  const size = clamp(height - RESERVED_HEIGHT, CIRCLE_SIZE.min, CIRCLE_SIZE.max);
  return (
    <View accessible style={styles.guide}>
      <BreathingCircle size={size} span={span}>
        {children}
      </BreathingCircle>
      <Text variant="caption" maxScale={MAX_STEP_SCALE} isCentered>
        {BREATHING_STEPS[pattern].map(({ phase, durationSec }, index) => (
          <Fragment key={phase}>
            {index > 0 && ' · '}
            <Text
              variant="caption"
              maxScale={MAX_STEP_SCALE}
              style={phase === span?.phase && styles.currentStep}
            >
              {t(`breathing.step.${phase}`, { seconds: durationSec })}
            </Text>
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  invitation: { maxWidth: 130 },
  currentStep: { color: colors.text, fontFamily: fonts.bold },
});
