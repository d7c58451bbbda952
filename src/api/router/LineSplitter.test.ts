import { LineSplitter } from './LineSplitter';

it('decodes a character that is split across chunks', () => {
  const splitter = new LineSplitter();

  const lines = [...Buffer.from('Bühne\n')].flatMap((byte) =>
    splitter.splitChunk(Uint8Array.of(byte)),
  );

  expect(lines).toEqual(['Bühne']);
});

it('replaces bytes that are not UTF-8', () => {
  expect(new LineSplitter().splitChunk(Buffer.from('Bühne\n', 'latin1'))).toEqual(['B\uFFFDhne']);
});

it('withholds a line until its line feed arrives', () => {
  expect(new LineSplitter().splitChunk(Buffer.from('0 1\r\n1 1'))).toEqual(['0 1']);
});
