import { DetailScreen } from '@/components/layout/DetailScreen';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { BirthStep } from './BirthStep';
import { EmergencyCallButton } from './EmergencyCallButton';

const STEPS_AFTER_CALL = [
  'prepare',
  'position',
  'support',
  'warm',
  'breathing',
  'cord',
  'watch',
] as const;

/** First aid for a birth before help arrives. The screen stays on, since both hands are busy. */
export function EmergencyBirthScreen() {
  const { t } = useLocalizer();
  return (
    <DetailScreen
      title={t('help.birth.title')}
      accent={colors.running}
      footer={<EmergencyCallButton />}
    >
      <KeepAwake />
      <ListGroup>
        <BirthStep
          position={1}
          title={t('help.birth.steps.call.title')}
          body={t('help.birth.steps.call.body')}
        />
      </ListGroup>
      <Notice
        icon="warning"
        color={colors.red}
        title={t('help.birth.cordFirst.title')}
        message={t('help.birth.cordFirst.body')}
      />
      <ListGroup>
        {STEPS_AFTER_CALL.map((step, index) => (
          <BirthStep
            key={step}
            position={index + 2}
            title={t(`help.birth.steps.${step}.title`)}
            body={t(`help.birth.steps.${step}.body`)}
          />
        ))}
      </ListGroup>
    </DetailScreen>
  );
}
