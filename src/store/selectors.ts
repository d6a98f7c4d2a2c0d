import { STILL_GOING_MS } from '@/domain/contractions';
import { getTranslator, type Translate } from '@/i18n/translator';
import type { AppState } from './state';

export function selectTranslator({ data }: AppState): Translate {
  return getTranslator(data.profile.language);
}

/** An unreadable profile is not a first launch, so timing must stay available. */
export function selectHasAcceptedNotice({ data, storageStatus }: AppState): boolean {
  return data.profile.disclaimerAcceptedAt !== null || storageStatus === 'unreadable';
}

export function selectIsOnboarded(state: AppState): boolean {
  return selectHasAcceptedNotice(state) && !state.isOnboardingInProgress;
}

export function selectIsStillGoing({ summary: { running }, now }: AppState): boolean {
  return running !== null && now - running.startAt >= STILL_GOING_MS;
}

/** The screen stays on during a labour, a breathing guide and hands-free mode. */
export function selectShouldKeepAwake({ summary, breathing, handsFree }: AppState): boolean {
  const isLabourUnderway = summary.labour !== null && !summary.isDormant;
  return isLabourUnderway || breathing.startedAt !== null || handsFree.isEnabled;
}
