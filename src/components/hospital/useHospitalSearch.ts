import { useRef, useState } from 'react';
import type { HospitalMatch } from '@/domain/hospital';
import { useRuntime } from '@/hooks/useRuntime';

export type SearchState =
  | { status: 'idle' | 'emptyQuery' | 'loading' | 'failed' }
  | { status: 'done'; matches: HospitalMatch[] };

export type HospitalSearchModel = ReturnType<typeof useHospitalSearch>;

/** Searches on submit only. A reply to an earlier query never replaces a later one. */
export function useHospitalSearch() {
  const { hospitalSearch } = useRuntime().services;
  const [query, setQuery] = useState('');
  const [state, setState] = useState<SearchState>({ status: 'idle' });
  const latestRequestId = useRef(0);

  async function submitQuery() {
    const requestId = ++latestRequestId.current;
    const name = query.trim();
    if (name === '') return setState({ status: 'emptyQuery' });
    setState({ status: 'loading' });
    const result = await hospitalSearch.search(name).then(
      (matches): SearchState => ({ status: 'done', matches }),
      (): SearchState => ({ status: 'failed' }),
    );
    if (requestId === latestRequestId.current) setState(result);
  }

  return { isConfigured: hospitalSearch.isConfigured, query, setQuery, state, submitQuery };
}
