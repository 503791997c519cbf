import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { fitFontSize, type Typeface } from '@/documents/templates/textFitting';
import type { Child } from '@/domain/child';
import type { LostTooth } from '@/domain/tooth';
import { useLocalization } from '@/i18n/LocalizationProvider';

import type { CardDesign } from './cardDesigns';

const LINE_HEIGHT = 1.25;

interface CardCaptionProps {
  child: Child;
  tooth: LostTooth;
  design: CardDesign;
}

export function CardCaption({ child, tooth, design }: CardCaptionProps) {
  const { t, formatter } = useLocalization();
  const dateAndAge = formatter.formatLostDateAndAge(tooth, child.birthDate);

  // The card is an image of a fixed size, so its text shrinks to fit and ignores the system's scale.
  function getTextProps(
    text: string,
    box: { typeface: Typeface; maxFontSize: number; height: number },
  ) {
    const fontSize = fitFontSize(text, {
      ...box,
      width: design.photoSize.width,
      lineHeight: LINE_HEIGHT,
    });
    const style = { fontSize, lineHeight: fontSize * LINE_HEIGHT };
    return { children: text, align: design.textAlign, allowFontScaling: false, style };
  }

  const detailBox = { typeface: 'sans', maxFontSize: 15, height: 20 } as const;
  const headline = t('keepsakes.card.headline', { name: child.name });
  return (
    <View style={[styles.caption, { width: design.photoSize.width }]}>
      <Text
        variant="heading"
        {...getTextProps(headline, { typeface: 'display', maxFontSize: 28, height: 46 })}
      />
      <Text
        color="textSecondary"
        {...getTextProps(t(`teeth.names.${tooth.position}`), detailBox)}
      />
      <Text variant="bodyBold" color="accent" {...getTextProps(dateAndAge, detailBox)} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1, justifyContent: 'center', gap: 2 },
});
