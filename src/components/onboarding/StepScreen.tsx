import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { MiniTimerBar } from '@/components/timer/MiniTimerBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';
import { StepHeader, type StepHeaderProps } from './StepHeader';

interface StepScreenProps extends StepHeaderProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** One onboarding step. It keeps the mini timer bar, since setup can be finished during a labour. */
export function StepScreen({ step, path, title, footer, children }: StepScreenProps) {
  return (
    <Screen
      glowY={0.15}
      header={<StepHeader step={step} path={path} />}
      footer={
        <>
          {footer}
          <MiniTimerBar />
        </>
      }
    >
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
});
