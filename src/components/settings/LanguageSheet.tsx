import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { LANGUAGES, type Language } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/i18n/languages';
import { setLanguage } from '@/store/profileActions';

export function LanguageSheet({ onClose }: { onClose(): void }) {
  const runtime = useRuntime();
  const { t, language: currentLanguage } = useLocalizer();
  function selectLanguage(language: Language) {
    setLanguage(runtime, language);
    onClose();
  }
  return (
    <Sheet title={t('settings.language')} onClose={onClose}>
      <ListGroup>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
