import { useState } from 'react';
import { Text } from '@/components/ui/Text';
import type { Command, Source } from '@/domain/model';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { PanelSection, type PanelProps } from './PanelSection';

/** Sends commands through the fake bridge. A development build uses the real surfaces instead. */
export function CommandSection({ services, fakes }: PanelProps) {
  const { nativeBridge, clock } = fakes;
  const [reply, setReply] = useState<string | null>(null);
  if (services.nativeBridge !== nativeBridge) return null;

  async function sendCommand(type: Command['type'], source: Source, issuedAt?: number) {
    setReply(await nativeBridge.sendCommand({ type, source, issuedAt }));
  }
  async function sendLateContraction() {
    const startAt = clock.getNow() - 3 * MINUTE_MS;
    await sendCommand('start', 'watch', startAt);
    await sendCommand('stop', 'watch', startAt + 40 * SECOND_MS);
  }

  return (
    <>
      <PanelSection
        title="Commands from outside the app"
        actions={{
          'Voice: start': () => sendCommand('start', 'voice'),
          'Voice: stop': () => sendCommand('stop', 'voice'),
          'Voice: how far apart': async () => setReply(await nativeBridge.sendQuery()),
          'Watch: start': () => sendCommand('start', 'watch'),
          'Watch: stop': () => sendCommand('stop', 'watch'),
          'Watch: 40 s, 3 min late': sendLateContraction,
        }}
      />
      {reply !== null && <Text>Reply: {reply}</Text>}
    </>
  );
}
