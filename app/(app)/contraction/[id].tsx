import { useLocalSearchParams } from 'expo-router';
import { ContractionEditorScreen } from '@/components/history/ContractionEditorScreen';

export default function ContractionRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ContractionEditorScreen key={id} contractionId={id} />;
}
