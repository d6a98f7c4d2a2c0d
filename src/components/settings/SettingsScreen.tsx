import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { NotificationPrompt } from '@/components/reminders/NotificationPrompt';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { colors } from '@/theme/tokens';
import { DeleteAllButton } from './DeleteAllButton';
import { LanguageSheet } from './LanguageSheet';
import { useTextSizeLabel } from './useTextSizeLabel';

function LinkRow({ href, ...props }: ListRowProps & { href: Href }) {
  return <ListRow onPress={() => router.navigate(href)} {...props} />;
}

export function SettingsScreen() {
  const { t, language } = useLocalizer();
  const { firstBaby, previousBirths } = useAppState((state) => state.data.profile);
  const hospitalName = useAppState((state) => state.data.hospital?.name);
  const hasLabour = useAppState((state) => state.summary.labour !== null);
  const textSizeLabel = useTextSizeLabel();
  const [isLanguageOpen, setIsLanguageOpen] = useState(false);
  const parity = firstBaby
    ? t('settings.firstBaby')
    : t('settings.laterBaby', { number: previousBirths + 1 });
  return (
    <DetailScreen title={t('settings.title')}>
      <NotificationPrompt />
      <ListGroup title={t('settings.groups.birth')}>
        {hasLabour && (
          <LinkRow
            href="/labour-end"
            icon="sunny"
            color={colors.running}
            title={t('labourEnd.title')}
          />
        )}
        <LinkRow
          href="/settings/profile"
          icon="heart"
          color={colors.transition}
          title={t('profile.title')}
          subtitle={parity}
        />
        <LinkRow
          href="/hospital"
          icon="location"
          title={t('hospital.title')}
          subtitle={hospitalName ?? t('settings.noHospital')}
        />
        <LinkRow
          href="/past-births"
          icon="people"
          color={colors.active}
          title={t('pastBirths.title')}
        />
      </ListGroup>
      <ListGroup title={t('settings.groups.timing')}>
        <LinkRow
          href="/settings/reminders"
          icon="notifications"
          color={colors.amber}
          title={t('reminders.title')}
        />
        <LinkRow
          href="/settings/voice"
          icon="mic"
          color={colors.active}
          title={t('shortcuts.title')}
        />
        <LinkRow
          href="/settings/lock-screen"
          icon="watch"
          color={colors.green}
          title={t('lockScreen.title')}
        />
      </ListGroup>
      <ListGroup title={t('settings.groups.display')}>
        <ListRow
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[language]}
          onPress={() => setIsLanguageOpen(true)}
        />
        <LinkRow
          href="/settings/text-size"
          icon="text"
          color={colors.running}
          title={t('settings.textSize.title')}
          subtitle={textSizeLabel}
        />
      </ListGroup>
      <ListGroup title={t('settings.groups.app')}>
        <LinkRow
          href="/settings/privacy"
          icon="lock-closed"
          color={colors.green}
          title={t('privacy.title')}
        />
        <LinkRow href="/settings/about" icon="information-circle" title={t('about.title')} />
      </ListGroup>
      <DeleteAllButton />
      {isLanguageOpen && <LanguageSheet onClose={() => setIsLanguageOpen(false)} />}
    </DetailScreen>
  );
}
