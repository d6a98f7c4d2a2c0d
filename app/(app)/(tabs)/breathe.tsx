import { BreatheScreen } from '@/components/breathing/BreatheScreen';

export default function BreatheRoute() {
  return <BreatheScreen />;
}
