import { DepartureScreen } from '@/components/departure/DepartureScreen';

export default function DepartureRoute() {
  return <DepartureScreen />;
}
