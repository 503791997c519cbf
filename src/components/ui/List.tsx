import { Children, Fragment, type PropsWithChildren } from 'react';
import { Switch, View } from 'react-native';

import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows, with a separator between each two of its direct children. */
export function ListSection({ title, children }: PropsWithChildren<{ title?: string }>) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

interface ListRowProps {
  label: string;
  icon?: IconName;
  value?: string;
  /** Without it the row only shows its value. */
  onPress?: () => void;
}

export function ListRow({ label, icon, value, onPress }: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium">{label}</Text>
        {value !== undefined && (
          <Text variant="compact" color="textSecondary">
            {value}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable label={label} aria-valuetext={value} onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  // The whole row is the control, because the switch alone is under 44 points high.
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon name={icon} />}
      <View style={styles.texts}>
        <Text variant="bodyMedium">{label}</Text>
      </View>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={value}
          thumbColor="white"
          trackColor={{ true: colors.accent, false: colors.border }}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  section: { gap: SPACING.xs },
  card: { paddingVertical: 0 },
  separator: { height: 1, backgroundColor: colors.border },
  row: {
    minHeight: CONTROL_HEIGHT.large,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  switch: { pointerEvents: 'none' },
}));
