/** The real adapters against a loopback server, for each axios transport. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import axios from 'axios';
import { createHospitalSearch } from '@/services/hospitalSearch';
import { MAX_RESPONSE_BYTES } from '@/services/http/fetchJson';
import { createWeatherSource } from '@/services/weatherSource';
import { NOW } from '../constants';
import { createFeatureCollection, createForecast } from './serviceReplies';

export function describeAdapters(transport: 'http' | 'xhr'): void {
  let requests: IncomingMessage[];
  let handleRequest: (response: ServerResponse) => void;
  let origin: string;
  const server = createServer((request, response) => {
    requests.push(request);
    response.setHeader('Access-Control-Allow-Origin', '*');
    handleRequest(response);
  });

  function replyWith(body: unknown, status = 200) {
    handleRequest = (response) =>
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  }
  function getWeather() {
    const template = `${origin}/forecast/{lat},{lon}?units=si`;
    return createWeatherSource(template, { getNow: () => NOW }).getWeather(51.5174, -0.1736);
  }
  function searchHospital(name = 'St Mary') {
    return createHospitalSearch(`${origin}/api?q={query}&limit=20`).search(name);
  }
  /** Resolves when the client drops the connection of a reply that the server never ends. */
  function replyWithoutEnd(writeBody: (response: ServerResponse) => void) {
    return new Promise((resolve) => {
      handleRequest = (response) => writeBody(response.on('close', () => resolve(true)));
    });
  }

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    origin = `https://127.0.0.1:${(server.address() as AddressInfo).port}`;
    // Templates must be HTTPS, and the loopback server has no certificate.
    axios.interceptors.request.use((config) => ({
      ...config,
      url: config.url?.replace('https:', 'http:'),
      adapter: transport,
      proxy: false,
    }));
  });
  beforeEach(() => {
    requests = [];
  });
  afterAll(() => {
    server.closeAllConnections();
    server.close();
  });

  describe('weather', () => {
    test('sends the position rounded to 2 decimals', async () => {
      replyWith(createForecast(NOW));
      expect(await getWeather()).toEqual({ severity: 'moderate', summary: '', fetchedAt: NOW });
      expect(requests.map(({ url }) => url)).toEqual(['/forecast/51.52,-0.17?units=si']);
    });

    test('reads an alert without an end, among -999 values', async () => {
      replyWith({
        currently: { precipIntensity: -999, precipType: -999 },
        alerts: [{ title: 'Tempête', severity: 'Severe', time: -999, expires: -999 }],
        flags: { units: 'si' },
      });
      expect(await getWeather()).toMatchObject({ severity: 'severe', summary: 'Tempête' });
    });

    test('reads the original format, which omits absent fields', async () => {
      replyWith({ currently: { precipIntensity: 0 }, flags: { units: 'si' } });
      expect((await getWeather()).severity).toBe('none');
    });

    test('rejects a reply with only -999 values', async () => {
      replyWith({ currently: { precipIntensity: -999 }, alerts: [], flags: { units: 'si' } });
      await expect(getWeather()).rejects.toThrow('no usable precipIntensity');
    });
  });

  describe('hospital search', () => {
    test.each([
      ['Photon', { street: 'Praed Street', postcode: 'W2', city: 'London' }],
      ['Nominatim', { display_name: 'St Mary’s, Praed Street, W2 London' }],
      ['Pelias', { label: 'St Mary’s, Praed Street, W2 London', country: 'UK' }],
    ])('reads a %s reply', async (_format, properties) => {
      replyWith(createFeatureCollection(properties));
      expect(await searchHospital()).toEqual([
        { name: 'St Mary’s', lat: 51.5174, lon: -0.1736, address: 'Praed Street, W2 London' },
      ]);
    });

    test('reads an empty collection as no match', async () => {
      replyWith({ type: 'FeatureCollection', features: [] });
      expect(await searchHospital()).toEqual([]);
    });

    test('sends a name with &, #, $ and accents as one parameter', async () => {
      const name = 'Hôpital Mère & Enfant #2 $& {query}';
      replyWith({ features: [] });
      await searchHospital(name);
      expect([...new URL(requests[0]?.url ?? '', origin).searchParams]).toEqual([
        ['q', name],
        ['limit', '20'],
      ]);
    });
  });

  describe.each([
    ['weather', getWeather],
    ['hospital search', searchHospital],
  ])('%s failures', (_name, sendRequest) => {
    test.each([
      [400, { detail: 'Invalid location' }],
      [401, '<html>Unauthorized</html>'],
      [404, { message: 'No route' }],
      [429, 'Quota exceeded'],
      [502, { message: 'Bad gateway' }],
    ])('rejects status %d', async (status, body) => {
      replyWith(body, status);
      await expect(sendRequest()).rejects.toMatchObject({ response: { status } });
    });

    test.each(['<html>Sign in to Wi-Fi</html>', '', 'null', '{"features":', '{}'])(
      'rejects the body %j',
      async (body) => {
        replyWith(body);
        await expect(sendRequest()).rejects.toThrow();
      },
    );
  });

  describe('limits', () => {
    function createBody(byteCount: number) {
      const createJson = (padding: string) => JSON.stringify({ features: [], padding });
      return createJson('x'.repeat(byteCount - createJson('').length));
    }

    test('accepts a body of exactly 1 MB', async () => {
      replyWith(createBody(MAX_RESPONSE_BYTES));
      expect(await searchHospital()).toEqual([]);
    });

    test('rejects a body one byte larger', async () => {
      replyWith(createBody(MAX_RESPONSE_BYTES + 1));
      await expect(searchHospital()).rejects.toThrow();
    });

    test('rejects a compressed body that expands past the limit', async () => {
      const body = gzipSync(createBody(2 * MAX_RESPONSE_BYTES));
      handleRequest = (response) =>
        response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(body);
      await expect(searchHospital()).rejects.toThrow(/canceled|the limit is/);
    });

    test('aborts an oversized body without waiting for its end', async () => {
      const closed = replyWithoutEnd((response) => response.write(createBody(2_000_000)));
      await expect(getWeather()).rejects.toThrow('canceled');
      expect(await closed).toBe(true);
    });

    test('aborts a request that hangs', async () => {
      const closed = replyWithoutEnd(() => {});
      await expect(getWeather()).rejects.toThrow('No result within 8000 ms');
      expect(await closed).toBe(true);
    });
  });
}
