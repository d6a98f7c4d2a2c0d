import { createOnboardedData, SAMPLE_HOSPITAL } from '../../dev/scenarios/builders';
import { repeatTiming, timeSeries } from '../../test/timeSeries';
import { MINUTE_MS } from './time';

const firstBaby = { ...createOnboardedData(), hospital: SAMPLE_HOSPITAL };
const laterBaby = { ...firstBaby, profile: { ...firstBaby.profile, firstBaby: false } };
const withPastBirth = {
  ...laterBaby,
  pastBirths: [{ id: 'past', startAt: null, birthAt: null, hours: 7 }],
};

// prettier-ignore
const WORKED_EXAMPLES = [
  { data: firstBaby, count: 6, durationSec: 40, intervalSec: 720, phase: 'early', etaMin: [288, 672], confidence: 65, leaveByMin: 125, alerts: [] },
  { data: firstBaby, count: 6, durationSec: 50, intervalSec: 450, phase: 'early', etaMin: [288, 672], confidence: 65, leaveByMin: 35, alerts: [] },
  { data: firstBaby, count: 6, durationSec: 60, intervalSec: 240, phase: 'active', etaMin: [180, 420], confidence: 65, leaveByMin: -55, alerts: [['departureDue', 6]] },
  { data: firstBaby, count: 13, durationSec: 65, intervalSec: 240, phase: 'active', etaMin: [180, 420], confidence: 75, leaveByMin: -55, alerts: [['departureDue', 6], ['fiveOneOne', 10]] },
  { data: firstBaby, count: 14, durationSec: 50, intervalSec: 240, phase: 'active', etaMin: [180, 420], confidence: 75, leaveByMin: -55, alerts: [['departureDue', 6], ['regularPattern', 10]] },
  { data: firstBaby, count: 7, durationSec: 60, intervalSec: 110, phase: 'transition', etaMin: [54, 126], confidence: 70, leaveByMin: -55, alerts: [['frequentContractions', 6], ['departureDue', 6]] },
  { data: firstBaby, count: 12, durationSec: 30, intervalSec: 150, phase: 'early', etaMin: [288, 672], confidence: 75, leaveByMin: 125, alerts: [['regularPattern', 10]] },
  { data: laterBaby, count: 8, durationSec: 50, intervalSec: 400, phase: 'early', etaMin: [180, 420], confidence: 75, leaveByMin: -15, alerts: [['departureDue', 6], ['regularPattern', 7]] },
  { data: withPastBirth, count: 6, durationSec: 60, intervalSec: 240, phase: 'active', etaMin: [86.4, 201.6], confidence: 75, leaveByMin: -55, alerts: [['departureDue', 3]] },
];

test.each(WORKED_EXAMPLES)(
  'worked example $#: $count × $durationSec s, $intervalSec s apart',
  ({ data, count, durationSec, intervalSec, ...expected }) => {
    const { summary, now, alerts } = timeSeries(
      data,
      repeatTiming(count, [intervalSec, durationSec]),
    );
    const getMinutesFromNow = (at: number) => (at - now) / MINUTE_MS;
    expect({
      phase: summary.phase,
      etaMin: [summary.forecast!.etaEarliest, summary.forecast!.etaLatest].map(getMinutesFromNow),
      confidence: summary.forecast!.confidence,
      leaveByMin: getMinutesFromNow(summary.departure!.leaveBy!),
      alerts,
    }).toEqual(expected);
  },
);
