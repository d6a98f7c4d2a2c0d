import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { TEXT_SCALE_RANGE } from '@/domain/profile';
import { ReducedMotionContext, useSystemReducedMotion } from '@/hooks/useIsReducedMotion';
import { RuntimeContext } from '@/hooks/useRuntime';
import { TextScaleContext } from '@/hooks/useTextScale';
import type { Services } from '@/services/services';
import { createRuntime } from '@/store/runtime';
import { startRuntime } from '@/store/startRuntime';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  const [runtime] = useState(() => createRuntime(services));
  useEffect(() => startRuntime(runtime), [runtime]);
  const profileScale = useStore(runtime.store, (state) => state.data.profile.textScale);
  const { fontScale } = useWindowDimensions();
  const textScale = Math.min(TEXT_SCALE_RANGE.max, Math.max(fontScale, profileScale));
  return (
    <RuntimeContext value={runtime}>
      <TextScaleContext value={textScale}>
        <ReducedMotionContext value={useSystemReducedMotion()}>{children}</ReducedMotionContext>
      </TextScaleContext>
    </RuntimeContext>
  );
}
