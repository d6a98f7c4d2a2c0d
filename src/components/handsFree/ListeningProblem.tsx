import { Platform } from 'react-native';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import type { TranslationKey } from '@/i18n/translator';
import { downloadSpeechModel, requestMicrophone, retryListening } from '@/store/handsFree/actions';
import type { BlockedStatus } from '@/store/handsFree/state';
import { openAppSettings } from '@/store/systemSettingsActions';
import type { Runtime } from '@/store/runtime';
import { colors } from '@/theme/tokens';

type ProblemStatus = BlockedStatus | 'interrupted' | 'failed';

interface Problem {
  icon: IconName;
  color: string;
  messageKey: TranslationKey;
  action?: { labelKey: TranslationKey; run(runtime: Runtime): unknown };
}

const RETRY_ACTION = { labelKey: 'common.tryAgain', run: retryListening } as const;

const PROBLEMS: Record<ProblemStatus, Problem> = {
  permissionNeeded: {
    icon: 'lock-closed',
    color: colors.early,
    messageKey: 'handsFree.problem.permissionNeeded',
    action: { labelKey: 'common.continue', run: requestMicrophone },
  },
  denied: {
    icon: 'mic-off',
    color: colors.amber,
    messageKey: 'handsFree.problem.denied',
    action: { labelKey: 'common.openSettings', run: openAppSettings },
  },
  modelMissing: {
    icon: 'cloud-download',
    color: colors.early,
    messageKey: 'handsFree.problem.dictationNeeded',
    action: RETRY_ACTION,
  },
  unsupported: {
    icon: 'alert-circle',
    color: colors.amber,
    messageKey: 'handsFree.problem.unsupported',
  },
  interrupted: { icon: 'call', color: colors.amber, messageKey: 'handsFree.problem.interrupted' },
  failed: {
    icon: 'alert-circle',
    color: colors.amber,
    messageKey: 'handsFree.problem.failed',
    action: RETRY_ACTION,
  },
};

/** Says why the app is not listening, and offers the next step. */
export function ListeningProblem({ status }: { status: ProblemStatus }) {
  const runtime = useRuntime();
  const { t, language } = useLocalizer();
  const download = useAppState(({ handsFree }) => handsFree.download);
  const canDownload = status === 'modelMissing' && Platform.OS === 'android';
  const { icon, color, messageKey, action }: Problem = canDownload
    ? {
        ...PROBLEMS.modelMissing,
        messageKey: `handsFree.download.${download}`,
        action: {
          labelKey: download === 'none' ? 'handsFree.download.action' : 'common.tryAgain',
          run: downloadSpeechModel,
        },
      }
    : PROBLEMS[status];
  return (
    <Notice
      icon={icon}
      color={color}
      title={t(`handsFree.status.${status}`)}
      message={t(messageKey, { language: LANGUAGE_NAMES[language] })}
    >
      {action && (
        <Button
          accent={color}
          label={t(action.labelKey)}
          onPress={() => void action.run(runtime)}
        />
      )}
    </Notice>
  );
}
