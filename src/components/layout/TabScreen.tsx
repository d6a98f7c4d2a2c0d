import { GetHelpButton } from '@/components/help/GetHelpButton';
import { MiniTimerBar } from '@/components/timer/MiniTimerBar';
import { Text } from '@/components/ui/Text';
import { HeaderRow } from './HeaderRow';
import { Screen, type ScreenProps } from './Screen';

interface TabScreenProps extends Omit<ScreenProps, 'header' | 'footer' | 'hasTabBar'> {
  title: string;
}

/** A tab other than Home: its title, Get help and the mini timer bar. */
export function TabScreen({ title, ...props }: TabScreenProps) {
  const header = (
    <HeaderRow trailing={<GetHelpButton />}>
      <Text variant="title" role="heading">
        {title}
      </Text>
    </HeaderRow>
  );
  return <Screen header={header} footer={<MiniTimerBar />} hasTabBar {...props} />;
}
