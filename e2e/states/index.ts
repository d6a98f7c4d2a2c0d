import { BAG_STATES } from './bagStates';
import { BIRTH_STATES } from './birthStates';
import { COACH_STATES } from './coachStates';
import { CORE_STATES } from './coreStates';
import { HELP_STATES } from './helpStates';
import { HISTORY_STATES } from './historyStates';
import { TRAVEL_STATES } from './travelStates';
import { VOICE_STATES } from './voiceStates';

export const SCREEN_STATES = [
  ...CORE_STATES,
  ...HISTORY_STATES,
  ...TRAVEL_STATES,
  ...VOICE_STATES,
  ...COACH_STATES,
  ...HELP_STATES,
  ...BAG_STATES,
  ...BIRTH_STATES,
];
