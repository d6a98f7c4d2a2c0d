import { useLocalSearchParams } from 'expo-router';
import { DawnScreen } from '@/components/labourEnd/DawnScreen';

export default function DawnRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DawnScreen key={id} labourId={id} />;
}
