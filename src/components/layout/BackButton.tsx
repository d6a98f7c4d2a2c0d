import { router } from 'expo-router';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/hooks/useLocalizer';

/** Returns to the previous screen, or to Home from a screen that a link opened. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton() {
  const { t } = useLocalizer();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigateBack} />;
}
