import { useState } from 'react';

import { Field } from '@/components/ui/Field';
import { ListRow, ListSection, SwitchRow } from '@/components/ui/List';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { FakeBilling, FakeBillingOptions } from './billing.fake';

const CONNECTION_OPTIONS = [
  { value: 'online', label: 'Online' },
  { value: 'slow', label: 'Slow' },
  { value: 'offline', label: 'Offline' },
] as const;

const OUTCOME_OPTIONS = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'decline', label: 'Decline' },
  { value: 'pending', label: 'Pending' },
] as const;

const LONG_SHEET_DURATION_MS = 60_000;

export function BillingControls({ billing }: { billing: FakeBilling }) {
  const [options, setOptions] = useState(billing.getOptions());

  function changeOptions(changes: Partial<FakeBillingOptions>) {
    billing.setOptions(changes);
    setOptions(billing.getOptions());
  }

  return (
    <>
      <Field label="Store connection">
        <SegmentedControl
          label="Store connection"
          options={CONNECTION_OPTIONS}
          value={options.connection}
          onChange={(connection) => changeOptions({ connection })}
        />
      </Field>
      <Field label="Next purchase">
        <SegmentedControl
          label="Next purchase"
          options={OUTCOME_OPTIONS}
          value={options.purchaseOutcome}
          onChange={(purchaseOutcome) => changeOptions({ purchaseOutcome })}
        />
      </Field>
      <ListSection title="Store account">
        <SwitchRow
          label="Eligible for the trial"
          value={options.isTrialEligible}
          onChange={(isTrialEligible) => changeOptions({ isTrialEligible })}
        />
        <SwitchRow
          label="A minute in the payment sheet"
          value={options.sheetDurationMs > 0}
          onChange={(isLong) =>
            changeOptions({ sheetDurationMs: isLong ? LONG_SHEET_DURATION_MS : 0 })
          }
        />
        <ListRow label="Grant Yearly" onPress={() => billing.setOwnedProduct('yearly')} />
        <ListRow label="Grant Lifetime" onPress={() => billing.setOwnedProduct('lifetime')} />
        <ListRow
          label="Approve the pending purchase"
          onPress={() => billing.approvePendingPurchases()}
        />
        <ListRow label="Turn off renewal" onPress={() => billing.cancelRenewal()} />
        <ListRow label="Lapse or refund" onPress={() => billing.setOwnedProduct('none')} />
      </ListSection>
    </>
  );
}
