import { useAppState } from '@/hooks/useAppState';
import { useIsStacked } from '@/hooks/useTextScale';
import { AlertCard } from './AlertCard';
import { AutoStoppedNotice } from './AutoStoppedNotice';
import { ContractionCurve } from './ContractionCurve';
import { DormantPrompt } from './DormantPrompt';
import { EmptyHero } from './EmptyHero';
import { IntensityCard } from './IntensityCard';
import { LastContractionHero } from './LastContractionHero';
import { StatsRow } from './StatsRow';

/** The top of Home between contractions. The curve, then the averages, give way to what needs an answer. */
export function RestPanel({ isRating }: { isRating: boolean }) {
  const isStacked = useIsStacked();
  const latest = useAppState((state) => state.summary.latest);
  const hasAlert = useAppState((state) => state.summary.visibleAlert !== null);
  const isDormant = useAppState((state) => state.summary.isDormant);
  if (!latest) {
    return (
      <>
        {hasAlert ? <AlertCard /> : <EmptyHero />}
        {isDormant && <DormantPrompt />}
      </>
    );
  }
  const hasPrompt = hasAlert || isDormant || latest.isDurationUnreliable;
  const hasRoomForStats = !isRating || !(hasAlert || isStacked);
  const stats = hasRoomForStats && <StatsRow />;
  return (
    <>
      <LastContractionHero contraction={latest} isRating={isRating} />
      {hasRoomForStats && !hasPrompt && <ContractionCurve />}
      {!isStacked && stats}
      <AlertCard />
      {latest.isDurationUnreliable && <AutoStoppedNotice contractionId={latest.id} />}
      {isDormant && <DormantPrompt />}
      {isStacked && stats}
      {isRating && <IntensityCard key={latest.id} contractionId={latest.id} />}
    </>
  );
}
