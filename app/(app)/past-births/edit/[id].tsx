import { useLocalSearchParams } from 'expo-router';
import { PastBirthEditorScreen } from '@/components/pastBirths/PastBirthEditorScreen';

export default function PastBirthEditorRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PastBirthEditorScreen key={id} pastBirthId={id} />;
}
