import { Notice } from '@/components/ui/Notice';
import { useLocalizer } from '@/hooks/useLocalizer';
import { CapabilityList } from './CapabilityList';
import { StepList } from './StepList';

export function AndroidShortcutSetup() {
  const { t } = useLocalizer();
  return (
    <>
      <StepList
        title={t('shortcuts.method.appShortcuts')}
        steps={[
          t('shortcuts.launcher.hold'),
          t('shortcuts.launcher.drag'),
          t('shortcuts.launcher.tap'),
        ]}
      />
      <Notice
        icon="help-circle"
        title={t('shortcuts.method.assistant')}
        message={t('shortcuts.assistantNote', { phrase: t('handsFree.phrases.start') })}
      />
      <CapabilityList methods={['handsFree', 'appShortcuts', 'assistant']} />
    </>
  );
}
