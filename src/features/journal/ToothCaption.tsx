import { Text } from '@/components/ui/Text';
import type { Child } from '@/domain/child';
import type { LostTooth } from '@/domain/tooth';
import { useLocalization } from '@/i18n/LocalizationProvider';
import type { TextVariant } from '@/theme/typography';

interface ToothCaptionProps {
  tooth: LostTooth;
  child: Child;
  titleVariant: TextVariant;
}

export function ToothCaption({ tooth, child, titleVariant }: ToothCaptionProps) {
  const { t, formatter } = useLocalization();
  return (
    <>
      <Text variant={titleVariant}>{t(`teeth.names.${tooth.position}`)}</Text>
      <Text variant="caption" color="textSecondary">
        {formatter.formatLostDateAndAge(tooth, child.birthDate)}
      </Text>
    </>
  );
}
