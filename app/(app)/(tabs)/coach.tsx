import { CoachScreen } from '@/components/coach/CoachScreen';

export default function CoachRoute() {
  return <CoachScreen />;
}
