/** The progress of an export or import, in photos. */
export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export class CancellationError extends Error {}

/** Returns the function to await once for each photo. It rejects once `signal` is aborted. */
export function startProgress(
  totalCount: number,
  { signal, onProgress }: TaskOptions,
): () => Promise<void> {
  let completedCount = 0;
  onProgress?.({ completedCount, totalCount });
  return async () => {
    completedCount += 1;
    onProgress?.({ completedCount, totalCount });
    // JSZip yields only to microtasks. Rendering and a tap on Cancel need a timer.
    await new Promise((resolve) => setTimeout(resolve));
    if (signal?.aborted) throw new CancellationError();
  };
}
