// react-native-svg mounts a native view for each element and rasterises each `Svg` into a bitmap.
// Together these limits keep the canvas within 1,500 elements, 1,000 curves and 150 labels.

export const MAX_BITMAP_BYTES = 64_000_000;

export const MAX_SCENE_PANEL_ELEMENT_COUNT = 900;
export const MAX_HIGHLIGHT_PANEL_ELEMENT_COUNT = 200;

export const MAX_SCENE_CURVE_COUNT = 800;
export const MAX_HIGHLIGHT_CURVE_COUNT = 200;

export const MAX_CAPTION_COUNT = 60;
/** Captions, socket labels and panel texts. */
export const MAX_SCENE_LABEL_COUNT = 130;
export const MAX_TAG_COUNT = 20;
