/** Zero-based [output index, input index]. */
type Route = readonly [number, number];

export function formatBlock(header: string, lines: readonly string[] = []): string {
  return `${[header, ...lines].join('\n')}\n\n`;
}

export function formatPreamble(version = '2.8'): string {
  return formatBlock('PROTOCOL PREAMBLE:', [`Version: ${version}`]);
}

export function formatDeviceBlock(
  inputCount: number,
  outputCount: number,
  additionalLines: readonly string[] = [],
): string {
  return formatBlock('VIDEOHUB DEVICE:', [
    'Device present: true',
    `Model name: Stand-in Videohub ${inputCount}x${outputCount}`,
    `Video inputs: ${inputCount}`,
    `Video outputs: ${outputCount}`,
    ...additionalLines,
  ]);
}

export function formatRoutingBlock(routes: Iterable<Route>): string {
  return formatBlock(
    'VIDEO OUTPUT ROUTING:',
    Array.from(routes, (route) => route.join(' ')),
  );
}

function formatPortBlock(
  header: string,
  portCount: number,
  getValue: (portNumber: number) => string,
): string {
  return formatBlock(
    header,
    Array.from({ length: portCount }, (_, index) => `${index} ${getValue(index + 1)}`),
  );
}

/** `inputIndices` has the zero-based input of each output. */
export function formatVideohubDump(
  inputIndices: readonly number[],
  inputCount = inputIndices.length,
): string {
  const outputCount = inputIndices.length;
  return [
    formatPreamble(),
    formatDeviceBlock(inputCount, outputCount),
    formatPortBlock('INPUT LABELS:', inputCount, (portNumber) => `Input ${portNumber}`),
    formatPortBlock('OUTPUT LABELS:', outputCount, (portNumber) => `Output ${portNumber}`),
    formatPortBlock('VIDEO OUTPUT LOCKS:', outputCount, () => 'U'),
    formatRoutingBlock(inputIndices.entries()),
    formatBlock('CONFIGURATION:', ['Take Mode: false']),
    formatBlock('END PRELUDE:'),
  ].join('');
}

export function formatLw2Table(inputIndices: readonly number[]): string {
  const fields = inputIndices.map((inputIndex) => String(inputIndex + 1).padStart(2, '0'));
  return `(ALL ${fields.join(' ')})\r\n`;
}
