/** Counts code points after composition, so that "é" and an emoji each count as one character. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Returns `text` without outer whitespace, or null when nothing else is in it. */
export function trimToNull(text: string | null): string | null {
  return text?.trim() || null;
}
