import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { cancelActiveLabour } from '@/store/labourEndActions';
import { colors } from '@/theme/tokens';
import { BabyBornButton } from './BabyBornButton';

export function DormantPrompt() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  return (
    <Notice
      icon="moon-outline"
      color={colors.early}
      title={t('home.dormant.title')}
      message={t('home.dormant.body')}
    >
      <Columns>
        <Button
          variant="tinted"
          label={t('home.dormant.stopped')}
          onPress={() => cancelActiveLabour(runtime)}
        />
        <BabyBornButton />
      </Columns>
    </Notice>
  );
}
