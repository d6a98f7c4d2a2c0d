import type { Language } from '@/domain/model';
import { saveProfileAnswers, updateProfile, type ProfileAnswers } from '@/domain/profile';
import type { Runtime } from './runtime';
import { updateData } from './updateData';

export function setLanguage(runtime: Runtime, language: Language): void {
  updateData(runtime, (data) => updateProfile(data, { language }));
}

export function setTextScale(runtime: Runtime, textScale: number): void {
  updateData(runtime, (data) => updateProfile(data, { textScale }));
}

export function saveProfile(runtime: Runtime, answers: ProfileAnswers): void {
  updateData(runtime, (data) => saveProfileAnswers(data, answers));
}

export function acceptNotice(runtime: Runtime): void {
  const disclaimerAcceptedAt = runtime.services.clock.getNow();
  updateData(runtime, (data) => updateProfile(data, { disclaimerAcceptedAt }), {
    isOnboardingInProgress: true,
  });
}

/** Ends the short onboarding. Home offers the remaining steps until `completeSetup`. */
export function completeShortOnboarding(runtime: Runtime, firstBaby: boolean): void {
  const previousBirths = firstBaby ? 0 : 1;
  updateData(runtime, (data) => updateProfile(data, { firstBaby, previousBirths }), {
    isOnboardingInProgress: false,
  });
}

export function completeSetup(runtime: Runtime): void {
  updateData(runtime, (data) => updateProfile(data, { isSetupComplete: true }), {
    isOnboardingInProgress: false,
  });
}
