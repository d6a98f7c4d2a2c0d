import type { HospitalMatch } from '@/domain/hospital';
import { createHospitalSearch } from '@/services/hospitalSearch';
import { simulateFault, type ServiceFault } from './simulateFault';

const HOSPITALS: HospitalMatch[] = [
  { name: 'St Mary’s', lat: 51.5174, lon: -0.1736, address: 'Praed Street, London' },
  { name: 'St Mary’s Hospital', lat: 50.7107, lon: -1.3013, address: 'Parkhurst Road, Newport' },
  { name: 'St Mary’s Hospital', lat: 53.4603, lon: -2.2253, address: 'Oxford Road, Manchester' },
  { name: 'St Thomas’ Hospital', lat: 51.4988, lon: -0.1187, address: 'Lambeth, London' },
  { name: 'Hospital La Paz', lat: 40.4812, lon: -3.6872, address: 'Fuencarral, Madrid' },
  { name: 'Hôpital Necker', lat: 48.8453, lon: 2.3157, address: 'Rue de Sèvres, Paris' },
  { name: 'Charité Campus Mitte', lat: 52.5265, lon: 13.3774, address: 'Charitéplatz, Berlin' },
  { name: 'Hospital das Clínicas', lat: -23.5577, lon: -46.6697, address: 'São Paulo' },
];

export function createFakeHospitalSearch() {
  const hospitalSearch = {
    isConfigured: true,
    fault: null as ServiceFault | null,
    /** When set, searches go to the real adapter with this template, and `fault` is ignored. */
    urlTemplate: null as string | null,
    records: HOSPITALS,
    queries: [] as string[],

    async search(name: string): Promise<HospitalMatch[]> {
      const { fault, urlTemplate } = hospitalSearch;
      hospitalSearch.queries.push(name);
      if (urlTemplate) return createHospitalSearch(urlTemplate).search(name);
      if (fault) return simulateFault(fault);
      const words = normalizeText(name).split(' ');
      return hospitalSearch.records.filter((record) =>
        words.every((word) => normalizeText(`${record.name} ${record.address}`).includes(word)),
      );
    },
  };
  return hospitalSearch;
}

/** Lower case, without accents or punctuation. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’.,]/g, '')
    .toLowerCase();
}
