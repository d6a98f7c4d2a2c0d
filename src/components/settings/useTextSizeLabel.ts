import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';

export function useTextSizeLabel(): string {
  const { t } = useLocalizer();
  const textScale = useAppState((state) => state.data.profile.textScale);
  if (textScale === 1) return t('settings.textSize.system');
  return t('format.percent', { value: Math.round(textScale * 100) });
}
