import { useLocalSearchParams } from 'expo-router';
import { LabourDetailScreen } from '@/components/pastBirths/LabourDetailScreen';

export default function LabourDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LabourDetailScreen key={id} labourId={id} />;
}
