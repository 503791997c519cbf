/** An upper bound for the ZIP headers of one entry, and for part.json. */
const ENTRY_OVERHEAD = 512;

/** Groups `entries`, in order, so that no group's ZIP file exceeds `maxPartSize` bytes. */
export function splitIntoParts<Entry extends { size: number }>(
  entries: readonly Entry[],
  maxPartSize: number,
): Entry[][] {
  const parts: Entry[][] = [];
  let remainingSize = 0;
  for (const entry of entries) {
    const entrySize = entry.size + ENTRY_OVERHEAD;
    if (entrySize > remainingSize) {
      parts.push([]);
      remainingSize = maxPartSize - ENTRY_OVERHEAD;
    }
    parts.at(-1)?.push(entry);
    remainingSize -= entrySize;
  }
  return parts;
}
