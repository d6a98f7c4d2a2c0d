import { createInitialData, type AppData } from '@/domain/appData';
import type { Language } from '@/domain/model';
import { updateProfile } from '@/domain/profile';
import type { Services } from '@/services/services';
import { Repository, type KeyValueStorage } from '@/storage/repository';
import type { Fakes } from '../createFakes';
import { BAG_SCENARIOS } from './bagScenarios';
import { BIRTH_SCENARIOS } from './birthScenarios';
import { COACH_SCENARIOS } from './coachScenarios';
import { LABOUR_SCENARIOS } from './labourScenarios';
import { TRAVEL_SCENARIOS } from './travelScenarios';
import { VOICE_SCENARIOS } from './voiceScenarios';

export const SCENARIOS = {
  ...LABOUR_SCENARIOS,
  ...TRAVEL_SCENARIOS,
  ...VOICE_SCENARIOS,
  ...COACH_SCENARIOS,
  ...BAG_SCENARIOS,
  ...BIRTH_SCENARIOS,
};

export interface ScenarioOptions {
  name: string;
  language?: Language;
  textScale?: number;
}

/** Replaces the stored data with a scenario's. The app reads it at its next launch. */
export async function loadScenario(services: Services, fakes: Fakes, options: ScenarioOptions) {
  const scenario = SCENARIOS[options.name];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${options.name}"; expected one of ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }
  await services.nativeBridge.clearAll();
  const data = scenario(services.clock.getNow(), fakes);
  const { language = data.profile.language, textScale = data.profile.textScale } = options;
  await replaceStoredData(services.storage, updateProfile(data, { language, textScale }));
}

export async function replaceStoredData(storage: KeyValueStorage, data: AppData): Promise<void> {
  await new Repository(storage).clear(createInitialData('en'));
  await new Repository(storage).save(data);
}
