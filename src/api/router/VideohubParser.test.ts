import { connectFakeClient } from '../../../dev/router/connectFakeClient';
import {
  formatBlock,
  formatDeviceBlock,
  formatPreamble,
  formatRoutingBlock,
  formatVideohubDump,
} from '../../../dev/router/wireFormats';
import { MAX_BLOCK_LENGTH } from './VideohubParser';

const IDENTIFICATION = formatPreamble() + formatDeviceBlock(6, 3);
// Not an identity table, which would hide a swap of input and output.
const ROUTING = formatBlock('VIDEO OUTPUT ROUTING:', ['0 2', '1 0', '2 5']);
const TABLE = { 0: 2, 1: 0, 2: 5 };
const DUMP = IDENTIFICATION + ROUTING;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([1, 7, 1460, 65_536])('in chunks of %i bytes', (chunkSize) => {
  it.each([
    ['no end marker', DUMP],
    ['an end marker', DUMP + formatBlock('END PRELUDE:')],
    ['CRLF and leading spaces', DUMP.replaceAll('\n', '\r\n   ')],
    ['lower-case headers and keys', DUMP.toLowerCase()],
    ['empty lines between blocks', DUMP.replaceAll('\n\n', '\n\n\n\n')],
    ['the MultiView device header', DUMP.replace('VIDEOHUB DEVICE', 'MULTIVIEW DEVICE')],
  ])('reads a dump with %s', (_, data) => {
    expect(connectFakeClient({ data, chunkSize }).tables.at(-1)).toEqual(TABLE);
  });

  it.each([
    ['ALARM STATUS:', ['Power supply 1: ok']],
    ['NETWORK INTERFACE 0:', ['MAC Address: 00:00:5e:00:53:01']],
    ['INPUT LABELS:', ['0 Spare', '1 Spare', '2 ', '3 ACK', '4 CAM:', '5 Bühne']],
    ['VIDEO OUTPUT LOCKS:', ['0 L', '1 O', '2 U']],
    ['VIDEO OUTPUT STATUS:', ['0 None']],
    ['SERIAL PORT ROUTING:', ['0 -1', '1 1']],
    ['FRAME BUFFER ROUTING:', ['0 1']],
    ['TAKE MODE:', ['0 true']],
  ])('skips the block %s', (header, lines) => {
    const block = formatBlock(header, lines);

    const { tables } = connectFakeClient({
      data: IDENTIFICATION + block + ROUTING + block,
      chunkSize,
    });

    expect(tables).toEqual([TABLE]);
  });

  it('reads a 288 × 288 dump', () => {
    const inputIndices = Array.from({ length: 288 }, (_, outputIndex) => 287 - outputIndex);

    const { tables } = connectFakeClient({ data: formatVideohubDump(inputIndices), chunkSize });

    expect(tables.at(-1)).toEqual({ ...inputIndices });
  });
});

describe('dump', () => {
  it('reports the model and the size', () => {
    expect(connectFakeClient({ data: DUMP }).events).toEqual([
      {
        kind: 'routerInfo',
        routerInfo: { modelName: 'Stand-in Videohub 6x3', inputCount: 6, outputCount: 3 },
      },
    ]);
  });

  it('survives a pause in the middle of a line', () => {
    const { socket, tables } = connectFakeClient({ data: DUMP.slice(0, -3) });

    jest.advanceTimersByTime(200);
    socket.receiveData(DUMP.slice(-3));

    expect(tables).toEqual([TABLE]);
  });

  it('is not reported while an output is missing', () => {
    expect(
      connectFakeClient({ data: IDENTIFICATION + formatRoutingBlock([[0, 2]]) }).tables,
    ).toEqual([]);
  });

  it('is reported with missing outputs at the end marker', () => {
    const data = IDENTIFICATION + formatRoutingBlock([[0, 2]]) + formatBlock('END PRELUDE:');

    expect(connectFakeClient({ data }).tables).toEqual([{ 0: 2 }]);
  });

  it('starts again when the size changes', () => {
    const data = DUMP + formatDeviceBlock(2, 1) + formatRoutingBlock([[0, 1]]);

    expect(connectFakeClient({ data }).tables).toEqual([TABLE, { 0: 1 }]);
  });
});

describe('update', () => {
  it.each([
    ['merges into the table', ['1 3'], { 0: 2, 1: 3, 2: 5 }],
    ['applies a salvo at once', ['0 4', '2 4'], { 0: 4, 1: 0, 2: 4 }],
    ['ignores an output out of range', ['3 1'], TABLE],
    ['ignores a line without an input', ['1'], TABLE],
    ['makes an input out of range unknown', ['1 6'], { 0: 2, 2: 5 }],
    ['makes a negative input unknown', ['1 -1'], { 0: 2, 2: 5 }],
    ['makes a non-numeric input unknown', ['1 d'], { 0: 2, 2: 5 }],
  ])('%s', (_, lines, expectedTable) => {
    const { tables } = connectFakeClient({
      data: DUMP + formatBlock('VIDEO OUTPUT ROUTING:', lines),
    });

    expect(tables).toEqual([TABLE, expectedTable]);
  });

  it('of output index 1 leaves index 12 alone', () => {
    const data = formatVideohubDump(Array(16).fill(0)) + formatRoutingBlock([[1, 3]]);

    expect(connectFakeClient({ data }).tables.at(-1)).toMatchObject({ 1: 3, 12: 0 });
  });

  it('of the router name keeps the table', () => {
    const data =
      DUMP +
      formatBlock('VIDEOHUB DEVICE:', ['Friendly name: Hub: A']) +
      formatRoutingBlock([[1, 3]]);

    expect(connectFakeClient({ data }).tables.at(-1)).toEqual({ ...TABLE, 1: 3 });
  });
});

describe('monitoring outputs', () => {
  const data =
    formatPreamble() +
    formatDeviceBlock(6, 3, ['Video monitoring outputs: 2']) +
    ROUTING +
    formatBlock('VIDEO MONITORING OUTPUT ROUTING:', ['0 1', '1 4']);

  it('count as outputs', () => {
    expect(connectFakeClient({ data }).events[0].routerInfo.outputCount).toBe(5);
  });

  it('are numbered after the main outputs', () => {
    expect(connectFakeClient({ data }).monitoringTables.at(-1)).toEqual({ 3: 1, 4: 4 });
  });

  it('do not overwrite the main output of the same index', () => {
    expect(connectFakeClient({ data }).tables.at(-1)).toEqual(TABLE);
  });
});

it.each(['ACK', 'NAK'])('counts %s as a keep-alive reply', (reply) => {
  expect(connectFakeClient({ data: DUMP + formatBlock(reply) }).events.at(-1)).toEqual({
    kind: 'keepAliveReply',
  });
});

it('does not count a reply while the dump is incomplete', () => {
  const { events } = connectFakeClient({ data: IDENTIFICATION + formatBlock('ACK') });

  expect(events).not.toContainEqual({ kind: 'keepAliveReply' });
});

it.each([
  ['a server without a router', 'noRouter', DUMP.replace('present: true', 'present: false')],
  ['outdated firmware', 'needsUpdate', DUMP.replace('present: true', 'present: needs_update')],
  ['another major version', 'unsupportedVersion', formatPreamble('3.0')],
  [
    'another Blackmagic product',
    'wrongProtocol',
    formatPreamble() + formatBlock('SMARTVIEW DEVICE:'),
  ],
  ['an implausible size', 'wrongProtocol', formatPreamble() + formatDeviceBlock(2, 1e9)],
  [
    'a block without end',
    'wrongProtocol',
    `${DUMP}INPUT LABELS:\n${'0 Camera 1\n'.repeat(MAX_BLOCK_LENGTH / 8)}`,
  ],
])('reports %s as %s', (_, reason, data) => {
  expect(connectFakeClient({ data }).events.at(-1)).toEqual({ kind: 'error', reason });
});
