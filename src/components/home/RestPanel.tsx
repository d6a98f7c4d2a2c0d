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

/**
 * The top of Home between contractions. The curve, then the averages, give way to what needs an
 * answer; where space is short, prompts come first.
 */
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
  const prompts = (
    <>
      <AlertCard />
      {latest.isDurationUnreliable && <AutoStoppedNotice contractionId={latest.id} />}
      {isDormant && <DormantPrompt />}
    </>
  );
  return (
    <>
      {isStacked && prompts}
      <LastContractionHero contraction={latest} isRating={isRating} />
      {hasRoomForStats && !hasPrompt && <ContractionCurve />}
      {hasRoomForStats && <StatsRow />}
      {!isStacked && prompts}
      {isRating && <IntensityCard key={latest.id} contractionId={latest.id} />}
    </>
  );
}
