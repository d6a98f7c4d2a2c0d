import type { AppData } from './appData';
import { LANGUAGES, type Language, type Profile } from './model';
import { removeById, upsertById } from './records';

export const MAX_PREVIOUS_BIRTHS = 10;
export const TEXT_SCALE_RANGE = { min: 1, max: 2 } as const;
export const PREVIOUS_LABOUR_HOURS_RANGE = { min: 0.1, max: 120 } as const;

/** The id of the undated past birth that holds the labour length given in the profile. */
export const PROFILE_PAST_BIRTH_ID = 'profile';

export interface ProfileAnswers {
  firstBaby: boolean;
  previousBirths: number;
  previousLabourHours: number | null;
  dueDate: string | null;
}

export function updateProfile(data: AppData, changes: Partial<Profile>): AppData {
  return { ...data, profile: { ...data.profile, ...changes } };
}

export function getProfileAnswers({ profile, pastBirths }: AppData): ProfileAnswers {
  const { firstBaby, previousBirths, dueDate } = profile;
  const pastBirth = pastBirths.find(({ id }) => id === PROFILE_PAST_BIRTH_ID);
  return { firstBaby, previousBirths, dueDate, previousLabourHours: pastBirth?.hours ?? null };
}

export function saveProfileAnswers(data: AppData, answers: ProfileAnswers): AppData {
  const { firstBaby, dueDate } = answers;
  const previousBirths = firstBaby ? 0 : Math.max(1, answers.previousBirths);
  const hours = firstBaby ? null : answers.previousLabourHours;
  const id = PROFILE_PAST_BIRTH_ID;
  const stored = data.pastBirths.find((pastBirth) => pastBirth.id === id);
  const pastBirths =
    hours === null
      ? removeById(data.pastBirths, id)
      : upsertById(
          data.pastBirths,
          stored?.hours === hours ? stored : { id, startAt: null, birthAt: null, hours },
        );
  return updateProfile({ ...data, pastBirths }, { firstBaby, previousBirths, dueDate });
}

/** The first supported language among BCP 47 `languageTags`, or English. */
export function resolveLanguage(languageTags: readonly string[]): Language {
  const supportedLanguages = languageTags.flatMap((tag) =>
    LANGUAGES.filter((language) => language === tag.toLowerCase().split(/[-_]/)[0]),
  );
  return supportedLanguages[0] ?? 'en';
}
