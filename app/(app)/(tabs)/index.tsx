import { Screen } from '@/components/layout/Screen';
import { MainButton } from '@/components/timer/MainButton';
import { PhaseChip } from '@/components/timer/PhaseChip';

export default function Route() {
  return (
    <Screen hasTabBar header={<PhaseChip />} footer={<MainButton />}>
      {null}
    </Screen>
  );
}
