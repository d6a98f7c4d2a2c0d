import { getTranslator } from '@/i18n/translator';
import { addSeries, createCommand, createOnboardedData } from '../../dev/scenarios/builders';
import { NOW } from '../../test/constants';
import type { AppData } from './appData';
import { applyCommand } from './applyCommand';
import { updateActiveLabour } from './labours';
import { LANGUAGES, PHASES, type Phase } from './model';
import { updateProfile } from './profile';
import { summarizeLabour } from './summary';
import { HOUR_MS, MINUTE_MS } from './time';
import { TIPS } from './tips';
import { getFittingTips, getRestingTip, getRunningTip } from './tipSelection';
import { recordWaters } from './waters';

const NOON = NOW + 9 * HOUR_MS;
const TIMINGS = {
  early: { intervalSec: 420, durationSec: 40 },
  active: { intervalSec: 240, durationSec: 55 },
  transition: { intervalSec: 150, durationSec: 70 },
};

function createLabourData(phase: Phase, count = 6, now = NOW): AppData {
  const lastStartAt = now - 2 * MINUTE_MS;
  return addSeries(createOnboardedData(), { ...TIMINGS[phase], count, lastStartAt });
}

const getRestingId = (data: AppData, now = NOW) =>
  getRestingTip(summarizeLabour(data, now), now).id;
const getFittingIds = (data: AppData, now = NOW) =>
  getFittingTips(summarizeLabour(data, now), now).map(({ id }) => id);
const addClearWaters = (data: AppData, brokeAt = NOW) =>
  recordWaters(data, { brokeAt, colour: 'clear' }, 'labour');

describe('TIPS', () => {
  it('has at least 40 distinct tips', () => {
    expect(new Set(TIPS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(40);
  });

  it.each(PHASES)('covers all five categories in the %s phase', (phase) => {
    const tips = TIPS.filter((tip) => tip.phase === phase);
    expect(new Set(tips.map(({ category }) => category)).size).toBe(5);
  });

  it.each(LANGUAGES)('keeps %s titles short enough for two lines on Home', (language) => {
    const t = getTranslator(language);
    const longTips = TIPS.filter(
      ({ id, moment }) => t(`tips.${id}.title`).length > (moment === 'during' ? 48 : 64),
    );
    expect(longTips).toEqual([]);
  });
});

describe('getRestingTip', () => {
  it('rotates through preparation tips before a labour', () => {
    const ids = [0, 10, 20, 30].map((minutes) =>
      getRestingId(createOnboardedData(), NOW + minutes * MINUTE_MS),
    );
    expect(ids.sort()).toEqual(['birthWishes', 'firstTightening', 'packBag', 'planRoute']);
  });

  it.each(PHASES)('shows every fitting %s tip before it repeats one', (phase) => {
    const expectedIds = getFittingTips(summarizeLabour(createLabourData(phase), NOW), NOW)
      .filter(({ moment }) => moment === 'between')
      .map(({ id }) => id);
    const ids = expectedIds.map((_, index) => getRestingId(createLabourData(phase, 6 + index)));
    expect(ids.sort()).toEqual(expectedIds.sort());
  });

  it('stays the same when night ends between two contractions', () => {
    const now = NOW + 4 * HOUR_MS - MINUTE_MS;
    const data = createLabourData('early', 6, now);
    expect(getRestingId(data, now + 5 * MINUTE_MS)).toBe(getRestingId(data, now));
  });

  it('shows each waters tip in turn after the waters break', () => {
    const data = createLabourData('early');
    const ids = [NOW, NOW - 3 * MINUTE_MS].map((at) => getRestingId(addClearWaters(data, at)));
    expect(ids).toEqual(['reportWaters', 'freshPad']);
  });

  it('shows an arrival tip after arrival', () => {
    const data = updateActiveLabour(createLabourData('active'), { arrivedAt: NOW });
    expect(getRestingId(data)).toBe('showTimings');
  });

  it('keeps saying to call while the waters are discoloured', () => {
    const waters = { brokeAt: NOW - HOUR_MS, colour: 'green' } as const;
    expect(getRestingId(recordWaters(createLabourData('early'), waters, 'labour'))).toBe('callNow');
  });

  it('says to call in a preterm labour', () => {
    const data = updateProfile(createLabourData('early'), { dueDate: '2027-03-01' });
    expect(getRestingId(data)).toBe('callNow');
  });
});

describe('getFittingTips', () => {
  it('drops the bath tip once the waters break', () => {
    expect(getFittingIds(createLabourData('early'))).toContain('bath');
    expect(getFittingIds(addClearWaters(createLabourData('early')))).not.toContain('bath');
  });

  it('suggests sleep only at night', () => {
    expect(getFittingIds(createLabourData('early'))).toContain('sleep');
    expect(getFittingIds(createLabourData('early', 6, NOON), NOON)).not.toContain('sleep');
  });

  it('replaces the emergency call with the midwife after arrival', () => {
    const data = updateActiveLabour(createLabourData('transition'), { arrivedAt: NOW });
    expect(getFittingIds(data)).toContain('tellMidwife');
    expect(getFittingIds(data)).not.toContain('urgeToPush');
  });
});

describe('getRunningTip', () => {
  const startContraction = (count: number) =>
    applyCommand(createLabourData('active', count), createCommand('start', NOW)).data;

  it('stays the same for the whole contraction, even if the waters break', () => {
    const data = startContraction(6);
    const laterSummary = summarizeLabour(addClearWaters(data), NOW + 9 * MINUTE_MS);
    expect(getRunningTip(laterSummary)).toBe(getRunningTip(summarizeLabour(data, NOW)));
  });

  it('differs over six consecutive contractions', () => {
    const tips = [6, 7, 8, 9, 10, 11].map((count) =>
      getRunningTip(summarizeLabour(startContraction(count), NOW)),
    );
    expect(new Set(tips).size).toBe(6);
  });
});
