import { DetailScreen } from '@/components/layout/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { Services } from '@/services/services';
import { colors } from '@/theme/tokens';

const TOPIC_ICONS = {
  search: 'search',
  weather: 'rainy',
  address: 'globe',
  nothing: 'airplane',
  directions: 'navigate',
  watch: 'watch',
  assistant: 'chatbubble-ellipses',
  handsFree: 'mic',
  backup: 'cloud-offline',
  deletion: 'trash',
} as const;

type Topic = keyof typeof TOPIC_ICONS;

/** Lists only the services that this build is configured to contact. */
function getSentTopics({ hospitalSearch, weatherSource }: Services): Topic[] {
  const topics: Topic[] = [];
  if (hospitalSearch.isConfigured) topics.push('search');
  if (weatherSource.isConfigured) topics.push('weather');
  return topics.length > 0 ? [...topics, 'address'] : ['nothing'];
}

export function PrivacyScreen() {
  const { services } = useRuntime();
  const { t } = useLocalizer();
  const sections = [
    { key: 'sent', color: colors.amber, topics: getSentTopics(services) },
    { key: 'handedOver', color: colors.early, topics: ['directions', 'watch', 'assistant'] },
    { key: 'kept', color: colors.green, topics: ['handsFree', 'backup', 'deletion'] },
  ] as const;
  return (
    <DetailScreen title={t('privacy.title')} accent={colors.green} glowY={0.2}>
      <EmptyState
        icon="lock-closed"
        color={colors.green}
        title={t('privacy.headline')}
        body={t('privacy.summary')}
      />
      {sections.map(({ key, color, topics }) => (
        <ListGroup key={key} title={t(`privacy.sections.${key}`)}>
          {topics.map((topic) => (
            <ListRow
              key={topic}
              icon={TOPIC_ICONS[topic]}
              color={color}
              title={t(`privacy.topics.${topic}.title`)}
              subtitle={t(`privacy.topics.${topic}.body`)}
            />
          ))}
        </ListGroup>
      ))}
    </DetailScreen>
  );
}
