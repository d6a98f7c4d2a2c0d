import { createHospitalSearch } from '../hospitalSearch';
import { createWeatherSource } from '../weatherSource';
import { compileUrlTemplate } from './urlTemplate';

afterEach(() => jest.restoreAllMocks());

test.each([
  'http://127.0.0.1/api?key=secret&q={query}',
  '127.0.0.1/api?key=secret&q={query}',
  'https://127.0.0.1/api?key=secret',
  'https://{query}.invalid/?key=secret',
])('refuses %s without logging it', (template) => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  expect(compileUrlTemplate(template, ['query'])).toBeNull();
  expect(warn).toHaveBeenCalledTimes(1);
  expect(String(warn.mock.calls)).not.toContain('secret');
});

test('without a template, weather is not configured and rejects', async () => {
  const source = createWeatherSource(undefined);
  expect(source.isConfigured).toBe(false);
  await expect(source.getWeather(0, 0)).rejects.toThrow('template');
});

test('without a template, search is not configured and rejects', async () => {
  const hospitalSearch = createHospitalSearch('');
  expect(hospitalSearch.isConfigured).toBe(false);
  await expect(hospitalSearch.search('St Mary')).rejects.toThrow('template');
});
