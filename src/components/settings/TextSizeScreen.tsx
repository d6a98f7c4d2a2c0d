import { DetailScreen } from '@/components/layout/DetailScreen';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { TEXT_SCALE_RANGE } from '@/domain/profile';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { setTextScale } from '@/store/profileActions';
import { useTextSizeLabel } from './useTextSizeLabel';

const TEXT_SCALE_STEP = 0.25;

export function TextSizeScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const textScale = useAppState((state) => state.data.profile.textScale);
  const valueText = useTextSizeLabel();
  const title = t('settings.textSize.title');
  return (
    <DetailScreen title={title}>
      <Stepper
        label={title}
        hint={t('settings.textSize.hint')}
        value={textScale}
        valueText={valueText}
        {...TEXT_SCALE_RANGE}
        step={TEXT_SCALE_STEP}
        onChange={(value) => setTextScale(runtime, value)}
      />
      <Card>
        <Text variant="overline">{t('settings.textSize.sample')}</Text>
        <Text variant="subheading">{t('home.empty.title')}</Text>
        <Text>{t('home.empty.body')}</Text>
      </Card>
    </DetailScreen>
  );
}
