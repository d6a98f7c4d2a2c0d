import Constants from 'expo-constants';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { MedicalNotice } from './MedicalNotice';

const SOURCE_TOPICS = ['durations', 'safety', 'limits'] as const;

const CREDITS = [
  { name: 'DM Sans', author: 'The DM Sans Project Authors', licence: 'SIL Open Font License 1.1' },
  {
    name: 'Fraunces',
    author: 'The Fraunces Project Authors',
    licence: 'SIL Open Font License 1.1',
  },
  { name: 'Ionicons', author: 'Ionic', licence: 'MIT License' },
];

export function AboutScreen() {
  const { t } = useLocalizer();
  const version = Constants.expoConfig?.version;
  return (
    <DetailScreen title={t('about.title')} accent={colors.running} glowY={0.2}>
      <EmptyState
        icon="moon"
        color={colors.moon}
        title="Albora"
        body={version && t('about.version', { version })}
      />
      <MedicalNotice />
      <ListGroup title={t('about.sourcesTitle')}>
        {SOURCE_TOPICS.map((topic) => (
          <ListRow
            key={topic}
            title={t(`about.sources.${topic}.title`)}
            subtitle={t(`about.sources.${topic}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('about.creditsTitle')}>
        {CREDITS.map(({ name, author, licence }) => (
          <ListRow key={name} title={name} subtitle={`© ${author} · ${licence}`} />
        ))}
      </ListGroup>
    </DetailScreen>
  );
}
