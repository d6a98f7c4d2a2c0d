import { useState } from 'react';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { StepScreen } from '@/components/onboarding/StepScreen';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import type { HospitalMatch } from '@/domain/hospital';
import { useAppState } from '@/hooks/useAppState';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLocalizer } from '@/hooks/useLocalizer';
import { DetailsStep } from './DetailsStep';
import { SearchStep } from './SearchStep';
import { useHospitalForm } from './useHospitalForm';
import { useHospitalSearch } from './useHospitalSearch';

const ONBOARDING_STEP = 4;

interface HospitalSetupScreenProps {
  /** Shows the screen as an onboarding step, which can be put off. */
  isOnboarding: boolean;
  /** Opens on the phone number field. */
  isPhoneFocused?: boolean;
  /** Called after saving, or after putting the setup off. */
  onDone(): void;
}

export function HospitalSetupScreen({
  isOnboarding,
  isPhoneFocused = false,
  onDone,
}: HospitalSetupScreenProps) {
  const { t } = useLocalizer();
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasHospital = useAppState((state) => state.data.hospital !== null);
  const isOnline = useAppState((state) => state.travel.isOnline);
  const form = useHospitalForm(onDone);
  const search = useHospitalSearch();
  const [isSearching, setIsSearching] = useState(
    search.isConfigured && !hasHospital && !isPhoneFocused,
  );
  const [isConfirmingSkip, setIsConfirmingSkip] = useState(false);

  function selectMatch(match: HospitalMatch) {
    form.applyMatch(match);
    setIsSearching(false);
  }
  function openManualEntry() {
    form.suggestName(search.query.trim());
    setIsSearching(false);
  }

  const footer = (
    <>
      {isSearching ? (
        <Button
          variant={isOnline ? 'tinted' : 'filled'}
          label={t('hospital.manualEntry')}
          onPress={openManualEntry}
        />
      ) : (
        <Button label={t('common.save')} onPress={form.submit} />
      )}
      {isOnboarding && !isKeyboardVisible && (
        <Button
          variant="plain"
          label={t('hospital.skip')}
          onPress={() => (form.isDirty ? setIsConfirmingSkip(true) : onDone())}
        />
      )}
    </>
  );
  const children = isSearching ? (
    <SearchStep search={search} onSelect={selectMatch} />
  ) : (
    <DetailsStep
      control={form.control}
      isPhoneFocused={isPhoneFocused}
      onOpenSearch={search.isConfigured ? () => setIsSearching(true) : undefined}
    />
  );
  const screenProps = { title: t('hospital.title'), footer, children };
  // A new key resets the scroll position between the search and the form.
  const screenKey = String(isSearching);
  return (
    <>
      {isOnboarding ? (
        <StepScreen key={screenKey} step={ONBOARDING_STEP} {...screenProps} />
      ) : (
        <DetailScreen key={screenKey} {...screenProps} />
      )}
      {isConfirmingSkip ? (
        <ConfirmSheet
          title={t('common.unsaved.title')}
          body={t('common.unsaved.body')}
          confirmLabel={t('common.unsaved.discard')}
          cancelLabel={t('common.unsaved.keep')}
          onConfirm={onDone}
          onCancel={() => setIsConfirmingSkip(false)}
        />
      ) : (
        <UnsavedChangesGuard control={form.control} />
      )}
    </>
  );
}
