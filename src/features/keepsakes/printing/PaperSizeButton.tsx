import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useChangeSettings } from '@/components/useChangeSettings';
import { PAPER_SIZES, type PaperSize } from '@/domain/settings';
import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';

export function PaperSizeButton({ value }: { value: PaperSize }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeSettings = useChangeSettings();
  const [isOpen, setIsOpen] = useState(false);
  const options = PAPER_SIZES.map((paperSize) => ({
    value: paperSize,
    label: t(`keepsakes.paper.${paperSize}.name`),
    description: t(`keepsakes.paper.${paperSize}.size`),
  }));

  return (
    <>
      <Touchable
        label={t('keepsakes.paper.title')}
        aria-valuetext={t(`keepsakes.paper.${value}.name`)}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="captionBold" color="accent">
          {t(`keepsakes.paper.${value}.shortName`)}
        </Text>
      </Touchable>
      <OptionSheet
        title={t('keepsakes.paper.title')}
        isOpen={isOpen}
        options={options}
        value={value}
        onChange={(paperSize) => changeSettings({ paperSize })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minWidth: CONTROL_HEIGHT.minimum,
    minHeight: CONTROL_HEIGHT.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSoft,
  },
}));
