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
