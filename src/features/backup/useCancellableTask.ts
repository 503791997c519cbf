import { useCallback, useEffect, useRef, useState } from 'react';

import type { Progress, TaskOptions } from '@/backup/progress';

/** Tracks the progress of one task at a time, and cancels it when the screen closes. */
export function useCancellableTask() {
  const controllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<Progress>();

  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);

  const startTask = useCallback((): TaskOptions => {
    cancelTask();
    controllerRef.current = new AbortController();
    setProgress(undefined);
    return { signal: controllerRef.current.signal, onProgress: setProgress };
  }, [cancelTask]);

  useEffect(() => cancelTask, [cancelTask]);

  return { progress, startTask, cancelTask };
}
