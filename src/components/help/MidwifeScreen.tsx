import { DetailScreen } from '@/components/layout/DetailScreen';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { BulletCard } from './BulletCard';
import { CallUnitButton } from './CallUnitButton';

const URGENT_SIGNS = [
  'waters',
  'bleeding',
  'movements',
  'preterm',
  'long',
  'frequent',
  'unwell',
  'headache',
  'knownRisk',
] as const;
const ROUTINE_SIGNS = ['begun', 'regular', 'laterBaby'] as const;
const QUESTIONS = ['identity', 'pregnancy', 'signs', 'distance', 'speak'] as const;

export function MidwifeScreen() {
  const { t } = useLocalizer();
  return (
    <DetailScreen
      title={t('help.midwife.title')}
      accent={colors.amber}
      footer={<CallUnitButton accent={colors.early} variant="filled" />}
    >
      <Text variant="subheading">{t('help.midwife.lead')}</Text>
      <BulletCard
        tint={colors.amber}
        title={t('help.midwife.urgentTitle')}
        items={URGENT_SIGNS.map((sign) => t(`help.midwife.urgent.${sign}`))}
      />
      <BulletCard
        title={t('help.midwife.routineTitle')}
        items={ROUTINE_SIGNS.map((sign) => t(`help.midwife.routine.${sign}`))}
      />
      <BulletCard
        title={t('help.midwife.questionsTitle')}
        items={QUESTIONS.map((question) => t(`help.midwife.questions.${question}`))}
      />
    </DetailScreen>
  );
}
