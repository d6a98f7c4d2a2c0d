import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { MiniTimerBar } from '@/components/timer/MiniTimerBar';
import type { IconName } from '@/components/ui/Icon';
import { IconHalo } from '@/components/ui/IconHalo';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';
import { StepHeader, type StepHeaderProps } from './StepHeader';

interface StepScreenProps extends StepHeaderProps {
  title: string;
  /** Drawn above a centred title, on a step that has no form. */
  icon?: IconName;
  footer: ReactNode;
  children: ReactNode;
}

/** One onboarding step. It keeps the mini timer bar, since setup can be finished during a labour. */
export function StepScreen({ step, path, title, icon, footer, children }: StepScreenProps) {
  const isStacked = useIsStacked();
  return (
    <Screen
      glowY={0.2}
      header={<StepHeader step={step} path={path} />}
      footer={
        <>
          {footer}
          <MiniTimerBar />
        </>
      }
    >
      <View style={styles.heading}>
        {icon && !isStacked && <IconHalo name={icon} color={colors.early} />}
        <Text variant="title" role="heading" isCentered={Boolean(icon)}>
          {title}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.lg, marginTop: spacing.md },
});
