import type { HospitalMatch } from '@/domain/hospital';
import { fetchJson } from './http/fetchJson';
import { parseHospitalMatches } from './http/parseHospitalMatches';
import { compileUrlTemplate } from './http/urlTemplate';

export interface HospitalSearch {
  /** False in a build without a valid URL template, where `search` always rejects. */
  readonly isConfigured: boolean;
  /** Settles within 8 s. */
  search(name: string): Promise<HospitalMatch[]>;
}

export function createHospitalSearch(urlTemplate: string | undefined): HospitalSearch {
  const buildUrl = compileUrlTemplate(urlTemplate, ['query']);
  return {
    isConfigured: buildUrl !== null,
    async search(name) {
      if (!buildUrl) throw new Error('No valid hospital search URL template is configured');
      return parseHospitalMatches(await fetchJson(buildUrl({ query: name })));
    },
  };
}
