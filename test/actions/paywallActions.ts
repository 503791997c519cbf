import { advanceTime } from '../renderApp';
import { pressButton } from './controlActions';

/** Presses the button that closes the Paywall, and waits for its dismissal to end. */
export async function closePaywall(buttonName: 'Close' | 'Continue'): Promise<void> {
  await pressButton(buttonName);
  await advanceTime(2000);
}

/** Starts on the Paywall, and ends where the interrupted action leads. */
export async function purchasePlus(): Promise<void> {
  await pressButton('Start free trial');
  await closePaywall('Continue');
}
