import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { usePaywall } from '@/components/plus/usePaywall';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { ListRow, ListSection } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { useActiveChild, useAppSelector } from '@/store/hooks';
import { selectIsPlus } from '@/store/selectors';

import { PinWidgetButton } from './PinWidgetButton';
import { type WidgetLocation, WidgetPreview } from './WidgetPreview';
import { WidgetSteps } from './WidgetSteps';

/** The Settings group that explains how to add a widget. Android has no Lock Screen widget. */
export function WidgetSection() {
  const { t } = useTranslation();
  return (
    <ListSection title={t('widgetGuide.title')}>
      <WidgetGuideRow location="homeScreen" icon="grid-outline" />
      {Platform.OS !== 'android' && (
        <WidgetGuideRow location="lockScreen" icon="phone-portrait-outline" />
      )}
    </ListSection>
  );
}

function WidgetGuideRow({ location, icon }: { location: WidgetLocation; icon: IconName }) {
  const { t } = useTranslation();
  const child = useActiveChild();
  const isPlus = useAppSelector(selectIsPlus);
  const openPaywall = usePaywall();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(
    Platform.OS === 'android' ? 'widgetGuide.androidHomeScreen' : `widgetGuide.${location}`,
  );

  function handleUnlock() {
    setIsOpen(false);
    openPaywall('widget', () => setIsOpen(true));
  }

  return (
    <>
      <ListRow icon={icon} label={title} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {child && <WidgetPreview child={child} location={location} />}
        <WidgetSteps location={location} />
        {!isPlus && <Button label={t('widgets.unlockWithPlus')} onPress={handleUnlock} />}
        {isPlus && Platform.OS === 'android' && <PinWidgetButton />}
      </Sheet>
    </>
  );
}
