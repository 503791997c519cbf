import { isErrorDetails } from '@/domain/errors';
import { useLocalization } from '@/i18n/LocalizationProvider';

/** Returns a function that describes `ErrorDetails`, or any other error, to the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, formatter } = useLocalization();
  return (error) => {
    if (!isErrorDetails(error)) return t('errors.unexpected');
    if ('conflictingDate' in error) {
      return t(`errors.${error.code}`, { date: formatter.formatDate(error.conflictingDate) });
    }
    return t(`errors.${error.code}`);
  };
}
