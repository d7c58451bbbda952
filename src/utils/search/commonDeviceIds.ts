/**
 * Widely used devices, which rank first among equally good matches, in this order. The first of
 * each category work together, so that a first setup can be wired without a converter.
 */
export const COMMON_DEVICE_IDS: readonly string[] = [
  'blackmagic-studio-camera-4k-pro-g2',
  'blackmagic-videohub-20x20-12g',
  'behringer-x32',
  'blackmagic-atem-2-me-constellation-4k',
  'blackmagic-smartview-4k-g3',
  'blackmagic-hyperdeck-studio-4k-pro',
  'shure-sm58',
  'yamaha-hs5',
  'netgear-m4250-10g2f-poe-plus',

  'blackmagic-ursa-broadcast-g2',
  'panasonic-aw-ue150',
  'sony-fx6',
  'blackmagic-videohub-40x40-12g',
  'blackmagic-atem-mini-pro',
  'roland-v-8hd',
  'blackmagic-video-assist-7-12g-hdr',
  'blackmagic-web-presenter-4k',
  'shure-sm7b',
  'shure-ulxd4',
  'shure-ulxd2-b58',
  'yamaha-ql1',
  'allen-heath-sq-5',
  'rode-rodecaster-pro-ii',
  'behringer-s16',
  'focusrite-scarlett-2i2-4th-gen',
  'crown-cdi-2-300',
];
