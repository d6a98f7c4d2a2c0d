/** In launcher order. Each has an action in ShortcutActivity.kt and an icon in the module. */
export const SHORTCUT_IDS = ['start', 'stop', 'query'] as const;

const CAPABILITY = 'actions.intent.OPEN_APP_FEATURE';
const PARAMETER = 'feature';

/** The content of `shortcuts.xml`, whose intents need `packageName` as a literal. */
export function getShortcuts(packageName: string) {
  const createIntent = (action: string, targetClass: string) => ({
    $: {
      'android:action': action,
      'android:targetPackage': packageName,
      'android:targetClass': targetClass,
    },
  });
  return {
    shortcuts: {
      $: { 'xmlns:android': 'http://schemas.android.com/apk/res/android' },
      capability: {
        $: { 'android:name': CAPABILITY },
        'shortcut-fulfillment': { parameter: { $: { 'android:name': PARAMETER } } },
        // The required fallback for a request that names no shortcut.
        intent: createIntent('android.intent.action.VIEW', `${packageName}.MainActivity`),
      },
      shortcut: SHORTCUT_IDS.map((id) => ({
        $: {
          'android:shortcutId': id,
          'android:icon': `@drawable/albora_shortcut_${id}`,
          'android:shortcutShortLabel': `@string/albora_shortcut_${id}_short`,
          'android:shortcutLongLabel': `@string/albora_shortcut_${id}_long`,
        },
        intent: createIntent(
          `app.albora.action.${id.toUpperCase()}`,
          'app.albora.bridge.ShortcutActivity',
        ),
        'capability-binding': {
          $: { 'android:key': CAPABILITY },
          'parameter-binding': {
            $: { 'android:key': PARAMETER, 'android:value': `@string/albora_shortcut_${id}_long` },
          },
        },
      })),
    },
  };
}
