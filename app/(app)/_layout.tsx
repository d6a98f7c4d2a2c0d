import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { KeepAwake } from '@/components/ui/KeepAwake';
import { useAppState } from '@/hooks/useAppState';
import { useRuntime } from '@/hooks/useRuntime';
import { selectShouldKeepAwake } from '@/store/selectors';
import { stackOptions } from '@/theme/navigation';

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const { notifier } = useRuntime().services;
  const shouldKeepAwake = useAppState(selectShouldKeepAwake);
  useEffect(() => notifier.addPressListener(showHome), [notifier]);
  return (
    <>
      {shouldKeepAwake && <KeepAwake />}
      <Stack screenOptions={stackOptions} />
    </>
  );
}

function showHome() {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}
