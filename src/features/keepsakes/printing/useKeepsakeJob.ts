import { useEffect, useRef, useState } from 'react';

import { useErrorMessage } from '@/components/useErrorMessage';
import type { Keepsake } from '@/domain/keepsake';
import { useComposeKeepsakeMutation, useOutputKeepsakeMutation } from '@/store/keepsakesApi';
import type { OutputAction } from '@/store/mutations/keepsakeMutations';

type JobAction = OutputAction | 'preview';

type JobState =
  | { status: 'idle' }
  | { status: 'composing' | 'rendering'; progress: number }
  | { status: 'previewing'; html: string }
  | { status: 'failed'; action: JobAction; message: string };

export type KeepsakeJob = ReturnType<typeof useKeepsakeJob>;

/** The PDF renderer reports no progress, so `progress` keeps this value while it runs. */
const COMPOSED_PROGRESS = 0.85;

/** Previews, prints or saves `keepsake`, one job at a time. Unmounting cancels the job. */
export function useKeepsakeJob(keepsake: Keepsake) {
  const [composeKeepsake] = useComposeKeepsakeMutation();
  const [outputKeepsake] = useOutputKeepsakeMutation();
  const getErrorMessage = useErrorMessage();
  const [state, setState] = useState<JobState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  // Printing a book after previewing it does not encode its photos again.
  const cacheRef = useRef<{ key: string; html: string } | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function composeHtml(signal: AbortSignal): Promise<string | null> {
    const key = JSON.stringify(keepsake);
    if (cacheRef.current?.key === key) return cacheRef.current.html;
    const onProgress = (fraction: number) =>
      setState({ status: 'composing', progress: fraction * COMPOSED_PROGRESS });
    onProgress(0);
    const html = await composeKeepsake({ keepsake, signal, onProgress }).unwrap();
    if (html) cacheRef.current = { key, html };
    return html;
  }

  async function runAction(action: JobAction, signal: AbortSignal): Promise<JobState> {
    try {
      const html = await composeHtml(signal);
      if (!html || signal.aborted) return { status: 'idle' };
      if (action === 'preview') return { status: 'previewing', html };
      setState({ status: 'rendering', progress: COMPOSED_PROGRESS });
      await outputKeepsake({ keepsake, html, action, signal }).unwrap();
      return { status: 'idle' };
    } catch (error) {
      return { status: 'failed', action, message: getErrorMessage(error) };
    }
  }

  async function startJob(action: JobAction): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const finalState = await runAction(action, controller.signal);
    // After a cancellation, the state belongs to the next job.
    if (controller.signal.aborted) return;
    controllerRef.current = null;
    setState(finalState);
  }

  function cancelJob(): void {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  }

  return { state, startJob, cancelJob };
}
