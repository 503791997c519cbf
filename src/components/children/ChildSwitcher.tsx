import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Child, isLongName } from '@/domain/child';
import { useChildren } from '@/store/hooks';
import { createStyleHook } from '@/theme/createStyleHook';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';

import { Avatar } from '../Avatar';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChangeSettings } from '../useChangeSettings';
import { useAddChild } from './useAddChild';
import { useFormatAgeToday } from './useFormatAgeToday';

interface ChildSwitcherProps {
  /** The active child. */
  child: Child;
  variant?: 'pill' | 'title';
}

/** The active child's name, which opens a sheet of all children. */
export function ChildSwitcher({ child, variant = 'pill' }: ChildSwitcherProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeSettings = useChangeSettings();
  const addChild = useAddChild();
  const [isOpen, setIsOpen] = useState(false);
  const isPill = variant === 'pill';
  const titleVariant = isLongName(child.name) ? 'heading' : 'title';

  function selectChild(activeChildId: string) {
    setIsOpen(false);
    changeSettings({ activeChildId });
  }

  function handleAddChild() {
    setIsOpen(false);
    addChild();
  }

  return (
    <>
      <Touchable
        label={t('childSwitcher.title')}
        aria-valuetext={child.name}
        onPress={() => setIsOpen(true)}
        style={[styles.button, styles[variant]]}
      >
        <Text variant={isPill ? 'compactBold' : titleVariant} color={isPill ? 'accent' : 'text'}>
          {child.name}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet title={t('childSwitcher.title')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ChildOptions value={child.id} onChange={selectChild} />
        <Button
          variant="secondary"
          icon="add"
          label={t('childSwitcher.add')}
          onPress={handleAddChild}
        />
      </Sheet>
    </>
  );
}

function ChildOptions(props: { value: string; onChange: (childId: string) => void }) {
  const formatAgeToday = useFormatAgeToday();
  const options = useChildren().map((child) => ({
    value: child.id,
    label: child.name,
    description: formatAgeToday(child.birthDate),
    leading: <Avatar child={child} />,
  }));
  return <OptionList options={options} {...props} />;
}

const useStyles = createStyleHook((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT.minimum,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  pill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentSoft,
  },
  // The touch target is higher than the line of text, and overlaps its neighbours by the difference.
  title: { alignSelf: 'flex-start', marginVertical: -5, paddingVertical: 5 },
}));
