import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';

import type { IconName } from './ui/Icon';
import { Notice } from './ui/Notice';
import { TextButton } from './ui/TextButton';

/** Explains a denied permission, with a link to the phone's settings. */
export function PermissionNotice({ icon, message }: { icon: IconName; message: string }) {
  const { t } = useTranslation();
  const { system } = useServices();
  return (
    <Notice tone="warning" icon={icon} message={message}>
      <TextButton label={t('common.openSettings')} onPress={() => system.openSettings()} />
    </Notice>
  );
}
