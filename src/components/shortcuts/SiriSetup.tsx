import { StyleSheet } from 'react-native';
import { PhraseRow } from '@/components/handsFree/PhraseRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { openShortcutsApp } from '@/store/handsFree/openShortcutsApp';
import { spacing } from '@/theme/tokens';
import { CapabilityList } from './CapabilityList';
import { StepList } from './StepList';

const APP_NAME = 'Albora';

export function SiriSetup() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const phrase = t('handsFree.phrases.start');
  return (
    <>
      <ListGroup title={t('shortcuts.siri.title')}>
        {(['start', 'stop', 'query'] as const).map((type) => (
          <PhraseRow
            key={type}
            type={type}
            phrase={t(`apple.phrases.${type}.primary`, { appName: APP_NAME })}
          />
        ))}
        <Text variant="caption" style={styles.note}>
          {t('shortcuts.siri.note')}
        </Text>
      </ListGroup>
      <StepList
        title={t('shortcuts.vocal.title')}
        steps={[
          t('shortcuts.vocal.open'),
          t('shortcuts.vocal.choose'),
          t('shortcuts.vocal.train', { phrase }),
        ]}
        note={t('shortcuts.vocal.note')}
      />
      <StepList
        title={t('shortcuts.personal.title')}
        steps={[t('shortcuts.personal.create'), t('shortcuts.personal.rename', { phrase })]}
      >
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('shortcuts.personal.open')}
          onPress={() => void openShortcutsApp(runtime)}
        />
      </StepList>
      <CapabilityList methods={['handsFree', 'siri', 'vocalShortcuts']} />
    </>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md },
});
