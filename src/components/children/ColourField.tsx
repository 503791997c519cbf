import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AVATAR_COLOURS } from '@/domain/child';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADIUS } from '@/theme/metrics';
import { ThemeContext, THEMES } from '@/theme/ThemeProvider';

import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function ColourField({
  value,
  onChange,
}: {
  value: string;
  onChange: (colour: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Field label={t('childForm.colour')}>
      <View role="radiogroup" aria-label={t('childForm.colour')} style={styles.row}>
        {/* The swatches are light in both colour schemes, so their check mark is always dark. */}
        <ThemeContext value={THEMES.light}>
          {AVATAR_COLOURS.map(({ name, value: colour }) => {
            const isSelected = colour === value;
            return (
              <Touchable
                key={name}
                role="radio"
                label={t(`childForm.colours.${name}`)}
                aria-checked={isSelected}
                onPress={() => onChange(colour)}
                style={[styles.ring, isSelected && styles.selectedRing]}
              >
                <View style={[styles.swatch, { backgroundColor: colour }]}>
                  {isSelected && <Icon name="checkmark" color="text" />}
                </View>
              </Touchable>
            );
          })}
        </ThemeContext>
      </View>
    </Field>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { padding: 2, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
}));
