import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { HospitalMatch } from '@/domain/hospital';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { SearchResults } from './SearchResults';
import type { SearchState } from './useHospitalSearch';

interface SearchOutcomeProps {
  state: SearchState;
  onSelect(match: HospitalMatch): void;
}

const PROBLEM_ICONS = {
  offline: 'cloud-offline',
  failed: 'alert-circle',
  noneFound: 'search',
} as const;

export function SearchOutcome({ state, onSelect }: SearchOutcomeProps) {
  const { t } = useLocalizer();
  const isOnline = useAppState(({ travel }) => travel.isOnline);
  if (state.status === 'done' && state.matches.length > 0) {
    return <SearchResults matches={state.matches} onSelect={onSelect} />;
  }
  if (!isOnline) return <SearchProblem type="offline" />;
  if (state.status === 'failed') return <SearchProblem type="failed" />;
  if (state.status === 'done') return <SearchProblem type="noneFound" />;
  return (
    <EmptyState icon="car" title={t('hospital.intro.title')} body={t('hospital.intro.body')} />
  );
}

function SearchProblem({ type }: { type: keyof typeof PROBLEM_ICONS }) {
  const { t } = useLocalizer();
  const title = t(`hospital.search.${type}.title`);
  useAnnouncement(title);
  return (
    <Notice icon={PROBLEM_ICONS[type]} title={title} message={t(`hospital.search.${type}.body`)} />
  );
}
