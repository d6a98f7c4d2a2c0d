import which from 'which';

/** The browser for tests, screenshots and benchmarks: `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
