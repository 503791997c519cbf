import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useServices } from '@/services/services';

/** Asks the Android launcher to add the widget. */
export function PinWidgetButton() {
  const { t } = useTranslation();
  const { widgets } = useServices();
  const [isSupported, setIsSupported] = useState(true);
  const { run, errorMessage } = useAsyncAction(() => widgets.requestPin().then(setIsSupported));

  if (!isSupported || errorMessage) {
    return <Notice tone="warning" message={t('widgetGuide.pinUnsupported')} />;
  }
  return <Button icon="add" label={t('widgetGuide.addToHomeScreen')} onPress={run} />;
}
