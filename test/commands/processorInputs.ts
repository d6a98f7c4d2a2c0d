import type { ProcessorInput } from '@/background/contract';
import { encodeSnapshot } from '@/background/snapshot';
import type { Profile } from '@/domain/model';
import { SECOND_MS } from '@/domain/time';
import {
  addSeries,
  createCommand,
  createOnboardedData,
  SAMPLE_HOSPITAL,
} from '../../dev/scenarios/builders';
import { NOW } from '../constants';

/** A voice stop at `NOW` that completes 5-1-1, with its start still in the queue. */
export function createProcessorInput(
  profile: Partial<Profile> = {},
  uses24HourClock = true,
): ProcessorInput {
  const startAt = NOW - 65 * SECOND_MS;
  const data = addSeries(
    { ...createOnboardedData(profile), hospital: SAMPLE_HOSPITAL },
    { count: 9, intervalSec: 240, durationSec: 65, lastStartAt: startAt - 240 * SECOND_MS },
  );
  const stop = createCommand('stop', NOW, 'voice');
  return {
    snapshot: encodeSnapshot({ data, uses24HourClock }),
    commands: [
      { ...createCommand('start', startAt, 'voice'), isProcessed: true },
      { ...stop, isProcessed: false },
    ],
    now: NOW,
    replyCommandId: stop.id,
    isQuery: false,
    deviceLanguageTag: 'en-GB',
  };
}
