import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { LanguageSheet } from '@/components/settings/LanguageSheet';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { MoonAndCurve } from '@/components/ui/MoonAndCurve';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { colors, radii, spacing } from '@/theme/tokens';

export function WelcomeScreen() {
  const { t, language } = useLocalizer();
  const { height } = useWindowDimensions();
  const isStacked = useIsStacked();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const footer = (
    <>
      <Button label={t('onboarding.welcome.getReady')} onPress={() => router.navigate('/notice')} />
      <Button
        variant="outline"
        label={t('onboarding.welcome.alreadyStarted')}
        onPress={() => router.navigate('/notice?path=short')}
        style={styles.secondaryButton}
      />
    </>
  );
  return (
    <Screen accent={colors.running} glowY={0.48} footer={footer}>
      <View style={styles.hero}>
        <MoonAndCurve height={height * (isStacked ? 0.17 : 0.25)} />
        <View style={styles.text}>
          <Text variant="figure" role="heading" isCentered>
            Albora
          </Text>
          <Text isCentered>{t('onboarding.welcome.tagline')}</Text>
        </View>
        <Touchable
          label={`${t('settings.language')}, ${LANGUAGE_NAMES[language]}`}
          onPress={() => setIsLanguageOpen(true)}
          style={[styles.row, styles.language]}
        >
          <Icon name="language" size={18} color={colors.text} />
          <Text variant="label">{LANGUAGE_NAMES[language]}</Text>
          <Icon name="chevron-down" size={16} />
        </Touchable>
      </View>
      <View style={styles.row}>
        <Icon name="lock-closed" size={14} color={colors.textMuted} />
        <Text variant="caption" style={styles.privacy}>
          {t('onboarding.welcome.privacy')}
        </Text>
      </View>
      {isLanguageOpen && <LanguageSheet onClose={() => setIsLanguageOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl },
  text: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  language: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  privacy: { flexShrink: 1 },
  secondaryButton: { minHeight: 56 },
});
