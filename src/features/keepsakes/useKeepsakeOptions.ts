import type { KeepsakeOptions } from '@/domain/keepsake';
import { getDefaultPaperSize } from '@/domain/paper';
import { getToothCharacter } from '@/domain/settings';
import { useAppSelector } from '@/store/hooks';
import { selectDeviceLocale, selectSettings } from '@/store/selectors';

export function useKeepsakeOptions(): KeepsakeOptions {
  const settings = useAppSelector(selectSettings);
  const { regionCode } = useAppSelector(selectDeviceLocale);
  return {
    paperSize: settings.paperSize ?? getDefaultPaperSize(regionCode),
    language: settings.language,
    toothCharacter: getToothCharacter(settings),
  };
}
