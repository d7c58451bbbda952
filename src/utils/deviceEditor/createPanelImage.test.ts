import { PNG } from 'pngjs';

import { createPanelImage } from './createPanelImage';

const ORIENTATION_6_ENTRY_HEX = '011200030000000100060000';
const GPS_POINTER_ENTRY_HEX = '882500040000000100000026';
const SCAN_HEX = 'ffda0002123456ffd9';

function encodeHex(text) {
  return Buffer.from(text).toString('hex');
}

function createApp1Hex(payloadHex) {
  return `ffe1${(payloadHex.length / 2 + 2).toString(16).padStart(4, '0')}${payloadHex}`;
}

describe('a JPEG with a location in EXIF and XMP', () => {
  const exifHex = `${encodeHex('Exif\0\0MM')}002a000000080002${ORIENTATION_6_ENTRY_HEX}${GPS_POINTER_ENTRY_HEX}00000000`;
  const xmpHex = encodeHex('http://ns.adobe.com/xap/1.0/\0<exif:GPSLatitude>52,31N');
  const bytes = Buffer.from(
    `ffd8${createApp1Hex(exifHex)}${createApp1Hex(xmpHex)}${SCAN_HEX}`,
    'hex',
  );
  const storedHex = Buffer.from(
    createPanelImage(new Uint8Array(bytes)).image.base64,
    'base64',
  ).toString('hex');

  it('loses both locations', () => {
    expect(storedHex).not.toContain(GPS_POINTER_ENTRY_HEX);
    expect(storedHex).not.toContain(encodeHex('GPSLatitude'));
  });

  it('keeps its orientation', () => {
    expect(storedHex).toContain(ORIENTATION_6_ENTRY_HEX);
  });

  it('keeps its scan data', () => {
    expect(storedHex).toContain(SCAN_HEX);
  });
});

it('accepts a PNG screenshot of 2.5 MB', () => {
  const bytes = PNG.sync.write(new PNG({ width: 1600, height: 400 }), {
    deflateLevel: 0,
    filterType: 0,
  });

  expect(createPanelImage(new Uint8Array(bytes)).status).toBe('created');
});

it.each([
  ['unreadable', 'a GIF', Buffer.from('GIF89a......')],
  ['unreadable', 'a truncated JPEG', Buffer.from('ffd8ffe1ffff000000000000', 'hex')],
  ['tooLarge', 'a JPEG over 3 MB', Buffer.alloc(3_000_001, 'ffd8ffe0', 'hex')],
])('reports %s for %s', (status, _name, bytes) => {
  expect(createPanelImage(new Uint8Array(bytes))).toEqual({ status });
});
