import { useTranslation } from 'react-i18next';

import { LanguageSheet } from '@/components/LanguageSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/List';
import { SheetRow } from '@/components/ui/SheetRow';
import { useChangeSettings } from '@/components/useChangeSettings';
import { LANGUAGE_NAMES } from '@/domain/language';
import { getToothNumber, NUMBERINGS } from '@/domain/numbering';
import { type Appearance, APPEARANCES } from '@/domain/settings';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectNumbering } from '@/store/selectors';

import { OptionRow } from './OptionRow';

const APPEARANCE_ICONS: Record<Appearance, IconName> = {
  automatic: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

export function DisplaySection() {
  const { t, language } = useLocalization();
  return (
    <ListSection title={t('settings.displaySection')}>
      <NumberingRow />
      <SheetRow icon="globe-outline" label={t('language.title')} value={LANGUAGE_NAMES[language]}>
        {(sheetProps) => <LanguageSheet {...sheetProps} />}
      </SheetRow>
      <AppearanceRow />
    </ListSection>
  );
}

function NumberingRow() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const numbering = useAppSelector(selectNumbering);
  const options = NUMBERINGS.map((value) => ({
    value,
    label: t(`numbering.${value}`),
    description: t('numbering.example', {
      number: getToothNumber('lowerLeftCentralIncisor', value),
    }),
  }));
  return (
    <OptionRow
      icon="tooth-outline"
      label={t('numbering.title')}
      options={options}
      value={numbering}
      onChange={(value) => changeSettings({ numbering: value })}
    />
  );
}

function AppearanceRow() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const options = APPEARANCES.map((value) => ({
    value,
    label: t(`settings.appearance.${value}`),
    leading: <Icon name={APPEARANCE_ICONS[value]} />,
  }));
  return (
    <OptionRow
      icon="contrast-outline"
      label={t('settings.appearance.title')}
      options={options}
      value={appearance}
      onChange={(value) => changeSettings({ appearance: value })}
    />
  );
}
