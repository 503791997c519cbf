import { Buffer } from 'buffer';

// JSZip accepts streams only if `Buffer` is a global when it loads, and Hermes has none.
globalThis.Buffer ??= Buffer;
