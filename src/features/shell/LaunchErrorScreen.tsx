import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { DatabaseVersionError } from '@/db/migrate';
import { toErrorDetails } from '@/domain/errors';
import { resolveLanguage } from '@/domain/language';
import { createLocalization } from '@/i18n/localization';
import { LocalizationProvider } from '@/i18n/LocalizationProvider';
import { useServices } from '@/services/services';
import { ThemeProvider } from '@/theme/ThemeProvider';

import { MessageScreen } from './MessageScreen';
import type { LaunchOptions } from './useLaunch';

interface LaunchErrorProps {
  error: unknown;
  onRelaunch: (options: LaunchOptions) => void;
}

/** The settings could not be read, so the language and appearance are the phone's. */
export function LaunchErrorScreen(props: LaunchErrorProps) {
  const { system } = useServices();
  const localization = useMemo(() => {
    const deviceLocale = system.getDeviceLocale();
    return createLocalization(resolveLanguage(deviceLocale.languageTags), deviceLocale);
  }, [system]);

  return (
    <ThemeProvider appearance="automatic">
      <LocalizationProvider localization={localization}>
        <SheetHost>
          <LaunchErrorContent {...props} />
        </SheetHost>
      </LocalizationProvider>
    </ThemeProvider>
  );
}

function getErrorCause(error: unknown) {
  if (error instanceof DatabaseVersionError) return 'newerDatabase';
  return toErrorDetails(error).code === 'storageFull' ? 'storageFull' : 'unreadableDatabase';
}

function LaunchErrorContent({ error, onRelaunch }: LaunchErrorProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cause = getErrorCause(error);

  return (
    <MessageScreen title={t(`problems.${cause}.title`)} message={t(`problems.${cause}.message`)}>
      <Button label={t('common.retry')} onPress={() => onRelaunch({ isRestoring: false })} />
      {cause === 'unreadableDatabase' && (
        <Button
          variant="secondary"
          label={t('onboarding.restore')}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('problems.restore.title')}
        message={t('problems.restore.message')}
        confirmLabel={t('problems.restore.confirm')}
        onConfirm={() => onRelaunch({ isRestoring: true })}
        onClose={() => setIsConfirming(false)}
      />
    </MessageScreen>
  );
}
