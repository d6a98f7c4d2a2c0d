import { StyleSheet, View } from 'react-native';
import { BackButton } from '@/components/layout/BackButton';
import { HeaderRow } from '@/components/layout/HeaderRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

/** The steps of "Get ready" and of "Labour has already started". */
const STEP_COUNTS = { full: 4, short: 2 };

export interface StepHeaderProps {
  step: number;
  path?: keyof typeof STEP_COUNTS;
}

export function StepHeader({ step, path = 'full' }: StepHeaderProps) {
  const { t } = useLocalizer();
  const total = STEP_COUNTS[path];
  const counter = (
    <Text variant="caption" maxScale={1.3}>
      {t('onboarding.step', { step, total })}
    </Text>
  );
  return (
    <HeaderRow leading={<BackButton />} trailing={counter}>
      <View style={styles.progress}>
        <ProgressBar ratio={step / total} color={colors.early} />
      </View>
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  progress: { alignSelf: 'stretch', paddingHorizontal: spacing.xs },
});
