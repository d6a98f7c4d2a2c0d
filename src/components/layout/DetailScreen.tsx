import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MiniTimerBar } from '@/components/timer/MiniTimerBar';
import { Text } from '@/components/ui/Text';
import { useIsStacked } from '@/hooks/useTextScale';
import { BackButton } from './BackButton';
import { HeaderRow } from './HeaderRow';
import { Screen, type ScreenProps } from './Screen';

/** A longer title, such as a hospital's name, is set smaller. */
const MAX_HEADING_LENGTH = 24;

interface DetailScreenProps extends Omit<ScreenProps, 'header' | 'hasTabBar'> {
  title: string;
  /** Shown at the right of the title. */
  headerAction?: ReactNode;
  /** False on a screen whose footer holds the main button. */
  hasMiniTimer?: boolean;
}

/** A pushed screen: a back button, its title and the mini timer bar under its footer. */
export function DetailScreen({
  title,
  headerAction,
  hasMiniTimer = true,
  footer,
  ...props
}: DetailScreenProps) {
  const isStacked = useIsStacked();
  const header = (
    <HeaderRow leading={<BackButton />} trailing={headerAction}>
      <Text
        variant={isStacked || title.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading'}
        maxScale={1.2}
        role="heading"
        numberOfLines={3}
        style={styles.title}
      >
        {title}
      </Text>
    </HeaderRow>
  );
  return (
    <Screen
      header={header}
      footer={
        <>
          {footer}
          {hasMiniTimer && <MiniTimerBar />}
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginLeft: 4 },
});
