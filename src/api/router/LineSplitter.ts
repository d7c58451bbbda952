const LINE_FEED = 0x0a;
export const MAX_LINE_LENGTH_BYTES = 4096;

/** Splits a byte stream into trimmed lines. Only whole lines are decoded, so no character is cut. */
export class LineSplitter {
  /** True once a line has exceeded `MAX_LINE_LENGTH_BYTES`; the stream is then unusable. */
  hasOverflowed = false;

  private readonly decoder = new TextDecoder();
  private readonly lineBytes = new Uint8Array(MAX_LINE_LENGTH_BYTES);
  private lineLength = 0;

  /** Returns the lines that `chunk` completes. */
  splitChunk(chunk: Uint8Array): string[] {
    const lines: string[] = [];
    for (const byte of chunk) {
      if (byte === LINE_FEED) {
        lines.push(this.decoder.decode(this.lineBytes.subarray(0, this.lineLength)).trim());
        this.lineLength = 0;
      } else if (this.lineLength < MAX_LINE_LENGTH_BYTES) {
        this.lineBytes[this.lineLength] = byte;
        this.lineLength += 1;
      } else {
        this.hasOverflowed = true;
        break;
      }
    }
    return lines;
  }
}
