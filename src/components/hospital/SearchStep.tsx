import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { MAX_HOSPITAL_NAME_LENGTH, type HospitalMatch } from '@/domain/hospital';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { SearchOutcome } from './SearchOutcome';
import type { HospitalSearchModel } from './useHospitalSearch';

interface SearchStepProps {
  search: HospitalSearchModel;
  onSelect(match: HospitalMatch): void;
}

export function SearchStep({ search, onSelect }: SearchStepProps) {
  const { t } = useLocalizer();
  const isOnline = useAppState(({ travel }) => travel.isOnline);
  const { query, setQuery, state, submitQuery } = search;
  const isLoading = state.status === 'loading';
  const isQueryMissing = state.status === 'emptyQuery' && query.trim() === '';

  function startSearch() {
    Keyboard.dismiss();
    if (isOnline) void submitQuery();
  }

  return (
    <>
      <TextField
        label={t('hospital.search.label')}
        hint={t('hospital.search.hint')}
        error={isQueryMissing ? t('hospital.name.missing') : undefined}
        value={query}
        maxLength={MAX_HOSPITAL_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setQuery}
        onSubmitEditing={startSearch}
      />
      <Button
        icon="search"
        label={t(isLoading ? 'hospital.search.loading' : 'hospital.search.submit')}
        isLoading={isLoading}
        disabled={!isOnline}
        onPress={startSearch}
      />
      <SearchOutcome state={state} onSelect={onSelect} />
    </>
  );
}
