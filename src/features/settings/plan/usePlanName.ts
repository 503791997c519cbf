import { useTranslation } from 'react-i18next';

import { useActiveProductType } from '@/components/plus/useActiveProductType';

export function usePlanName(): string {
  const { t } = useTranslation();
  return t(`plan.names.${useActiveProductType()}`);
}
