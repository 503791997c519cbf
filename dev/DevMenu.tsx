import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { SheetHost } from '@/components/ui/SheetHost';
import { Touchable } from '@/components/ui/Touchable';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { AppStore } from '@/store/createStore';
import { createStyleHook } from '@/theme/createStyleHook';
import { SPACING } from '@/theme/metrics';

import type { FakeBilling } from './billing.fake';
import { BillingControls } from './BillingControls';
import { replaceJournal } from './devActions';
import { createCompleteFamily, createSampleFamily } from './sampleFamilies';
import type { ChildSeed } from './seedChildren';
import { useLanguagePreview } from './useLanguagePreview';

const useAppStore = useStore.withTypes<AppStore>();

/** A handle on the right edge of the screen that opens the development tools. */
export function DevMenu({ billing }: { billing: FakeBilling }) {
  const styles = useStyles();
  const { context } = useAppStore();
  const [isOpen, setIsOpen] = useState(false);

  useLanguagePreview(context);

  // The fake store is in memory, so after a reload it starts from the cached entitlement.
  useEffect(() => {
    const { productType } = context.getState().entitlement;
    if (productType !== 'none') billing.setOwnedProduct(productType);
  }, [billing, context]);

  const { run, isRunning, errorMessage } = useAsyncAction(async (seeds: ChildSeed[]) => {
    await replaceJournal(context, seeds);
    billing.setOwnedProduct(seeds.length > 0 ? 'lifetime' : 'none');
    setIsOpen(false);
  });

  return (
    <View style={styles.overlay}>
      <SheetHost>
        <Touchable label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
          <Icon name="construct" size={11} color="onAccent" />
        </Touchable>
        <Sheet title="Development" isOpen={isOpen} onClose={() => setIsOpen(false)}>
          <Button
            variant="secondary"
            label="Load a sample family"
            isDisabled={isRunning}
            onPress={() => run(createSampleFamily())}
          />
          <Button
            variant="secondary"
            label="Load a child with all teeth out"
            isDisabled={isRunning}
            onPress={() => run(createCompleteFamily())}
          />
          <Button
            variant="danger"
            label="Reset all data"
            isDisabled={isRunning}
            onPress={() => run([])}
          />
          <FieldError message={errorMessage} />
          <BillingControls billing={billing} />
        </Sheet>
      </SheetHost>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.gutter,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.accent,
    opacity: 0.6,
  },
}));
