const DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const exclusions = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };

/** From Android 12 on, `allowBackup="false"` does not stop a device-to-device transfer. */
export const DATA_EXTRACTION_RULES = {
  'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
};
