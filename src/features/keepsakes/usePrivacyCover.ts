import { useRef, useState } from 'react';

import { useAppStateChange } from '@/components/useAppStateChange';
import { useServices } from '@/services/services';

/** On Android the payment sheet and the print dialog put the app in the background too. */
const MAX_BACKGROUND_DURATION_MS = 5 * 60_000;

/** Covers secret content until it is revealed, and again after other content or a long absence. */
export function usePrivacyCover(isSecret: boolean) {
  const { clock } = useServices();
  const [isRevealed, setIsRevealed] = useState(false);
  const backgroundTimeRef = useRef(Infinity);
  if (isRevealed && !isSecret) setIsRevealed(false);

  useAppStateChange('background', () => {
    backgroundTimeRef.current = clock.getNow().getTime();
  });

  useAppStateChange('active', () => {
    const durationMs = clock.getNow().getTime() - backgroundTimeRef.current;
    backgroundTimeRef.current = Infinity;
    if (durationMs > MAX_BACKGROUND_DURATION_MS) setIsRevealed(false);
  });

  return { isCovered: isSecret && !isRevealed, revealContent: () => setIsRevealed(true) };
}
