import { LabourEndScreen } from '@/components/labourEnd/LabourEndScreen';

export default function LabourEndRoute() {
  return <LabourEndScreen />;
}
