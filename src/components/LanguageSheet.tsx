import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { OptionSheet } from './ui/OptionSheet';
import { useChangeSettings } from './useChangeSettings';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** Lists the languages and applies the chosen one at once. */
export function LanguageSheet(props: { isOpen: boolean; onClose: () => void }) {
  const { t, language } = useLocalization();
  const changeSettings = useChangeSettings();
  return (
    <OptionSheet
      {...props}
      title={t('language.title')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={(nextLanguage) => changeSettings({ language: nextLanguage })}
    />
  );
}
