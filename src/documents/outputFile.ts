import { type Files, getTemporaryDirectory } from '@/services/files';

/** Spaces, punctuation and control characters. Letters of every script are kept. */
const SEPARATOR_PATTERN = /[^0-9A-Za-z\u00C0-\u1FFF\u3001-\uFFFF]+/;

/** Returns a name such as "Mila-Letter-2024-06-15.pdf", which every file system accepts. */
export function createFileName(parts: readonly string[], extension: string): string {
  const words = parts.flatMap((part) => part.split(SEPARATOR_PATTERN)).filter(Boolean);
  return `${words.join('-')}.${extension}`;
}

/** Returns the temporary URI for a file to print or share. */
export function getOutputUri(files: Files, fileName: string): string {
  return getTemporaryDirectory(files) + encodeURIComponent(fileName);
}
