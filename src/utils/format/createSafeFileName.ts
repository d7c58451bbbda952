const FALLBACK_BASE_NAME = 'Loomplan';
/** File systems allow 255 bytes; the remainder is for the extension and a copy's suffix. */
const MAX_BASE_NAME_BYTES = 200;

/** Path separators, characters that Windows forbids, and control, format or unpaired code units. */
const UNSAFE_CHARACTER_PATTERN = /[/\\:*?"<>|\p{Cc}\p{Cf}\p{Cs}]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=$|\.)/i;

function truncateToBytes(text: string, maxByteCount: number): string {
  const characters = [...text].slice(0, maxByteCount);
  while (new TextEncoder().encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns a file name that is valid on iOS, Android, macOS and Windows. `extension` has no dot. */
export function createSafeFileName(name: string, extension: string): string {
  const printableName = name
    .normalize()
    .replace(UNSAFE_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ');
  const baseName = truncateToBytes(printableName, MAX_BASE_NAME_BYTES)
    .replace(/^[ .]+|[ .]+$/g, '')
    .replace(WINDOWS_DEVICE_NAME_PATTERN, '$&_');
  return `${baseName || FALLBACK_BASE_NAME}.${extension}`;
}
