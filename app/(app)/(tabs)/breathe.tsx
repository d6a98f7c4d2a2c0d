import { TabScreen } from '@/components/layout/TabScreen';

// SEAM
export default function Route() {
  return <TabScreen title="breathe">{null}</TabScreen>;
}
