import { PastBirthsScreen } from '@/components/pastBirths/PastBirthsScreen';

export default function PastBirthsRoute() {
  return <PastBirthsScreen />;
}
