import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES, type Language } from '@/domain/model';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { getTranslator } from '@/i18n/translator';
import { colors } from '@/theme/tokens';
import { SHORTCUT_IDS } from './shortcuts';

const { getObjectAsResourceItems } = AndroidConfig.Resources;

const COLOR_NAMES = ['card', 'border', 'text', 'early', 'active', 'transition', 'running'] as const;

/** The strings, colours and icon of the native surfaces, by path under `res/`. */
export function getValueResources() {
  const stringFiles = LANGUAGES.map((language) => [
    `${language === 'en' ? 'values' : `values-${language}`}/albora_strings.xml`,
    { resources: { string: getObjectAsResourceItems(getStrings(language)) } },
  ]);
  const colorValues = Object.fromEntries(
    COLOR_NAMES.map((name) => [`albora_${name}`, colors[name]]),
  );
  return {
    ...Object.fromEntries(stringFiles),
    'values/albora_theme.xml': {
      resources: {
        color: getObjectAsResourceItems(colorValues),
        // The expo-notifications plugin generates `notification_icon`.
        drawable: getObjectAsResourceItems({ albora_status_icon: '@drawable/notification_icon' }),
      },
    },
  };
}

function getStrings(language: Language): Record<string, string> {
  const t = getTranslator(language);
  const shortcutLabels = SHORTCUT_IDS.flatMap((id) => [
    [`albora_shortcut_${id}_short`, t(`android.shortcuts.${id}.short`)],
    [`albora_shortcut_${id}_long`, t(`android.shortcuts.${id}.long`)],
  ]);
  return {
    albora_language_tag: LANGUAGE_TAGS[language],
    albora_live_channel: t('android.liveChannel'),
    albora_watch_channel: t('android.watchChannel'),
    albora_reply_recorded: t('voice.recorded'),
    albora_reply_not_recorded: t('voice.notRecorded'),
    albora_reply_query_unavailable: t('voice.query.unavailable'),
    ...Object.fromEntries(shortcutLabels),
  };
}
