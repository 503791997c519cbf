import { useRef, useState } from 'react';

import { useErrorMessage } from './useErrorMessage';

/** Wraps an event handler so that it runs once at a time and its failure becomes a message. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
) {
  const getErrorMessage = useErrorMessage();
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // The second tap of a double tap can arrive before the render that shows `isRunning`.
  const isRunningRef = useRef(false);

  async function run(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await action(...parameters);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage };
}
