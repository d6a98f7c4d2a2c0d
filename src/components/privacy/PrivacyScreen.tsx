import { DetailScreen } from '@/components/layout/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';

const SECTIONS = [
  {
    key: 'sent',
    color: colors.amber,
    topics: [
      { key: 'search', icon: 'search' },
      { key: 'weather', icon: 'rainy' },
      { key: 'address', icon: 'globe' },
    ],
  },
  {
    key: 'handedOver',
    color: colors.early,
    topics: [
      { key: 'directions', icon: 'navigate' },
      { key: 'watch', icon: 'watch' },
      { key: 'assistant', icon: 'chatbubble-ellipses' },
    ],
  },
  {
    key: 'kept',
    color: colors.green,
    topics: [
      { key: 'handsFree', icon: 'mic' },
      { key: 'backup', icon: 'cloud-offline' },
      { key: 'deletion', icon: 'trash' },
    ],
  },
] as const;

export function PrivacyScreen() {
  const { t } = useLocalizer();
  return (
    <DetailScreen title={t('privacy.title')} accent={colors.green} glowY={0.2}>
      <EmptyState
        icon="lock-closed"
        color={colors.green}
        title={t('privacy.headline')}
        body={t('privacy.summary')}
      />
      {SECTIONS.map(({ key, color, topics }) => (
        <ListGroup key={key} title={t(`privacy.sections.${key}`)}>
          {topics.map((topic) => (
            <ListRow
              key={topic.key}
              icon={topic.icon}
              color={color}
              title={t(`privacy.topics.${topic.key}.title`)}
              subtitle={t(`privacy.topics.${topic.key}.body`)}
            />
          ))}
        </ListGroup>
      ))}
    </DetailScreen>
  );
}
