import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

/** chardet reads its input once for each encoding that it knows, which is slow without a JIT. */
const SAMPLE_SIZE_BYTES = 16_384;

/** Decodes the encodings that spreadsheets write: UTF-8, UTF-16 with a BOM, and Windows-1252. */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(bytes.subarray(0, SAMPLE_SIZE_BYTES));
  // A list of part names has too little prose for chardet to tell single-byte encodings apart.
  const encoding = matches.some(({ name }) => name === 'UTF-8') ? 'utf-8' : 'windows-1252';
  return legacyHookDecode(bytes, encoding);
}
