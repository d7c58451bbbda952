import { useEffect, useMemo } from 'react';

import type { PanelImage } from '../../types/records';
import { applyChangesToMemory } from './applyToMemory';
import { readPanelImages } from './readRecords';
import { useAppState, useAppStore } from './storeContext';

export function createImageUri({ mimeType, base64 }: PanelImage): string {
  return `data:${mimeType};base64,${base64}`;
}

/** Returns a custom panel's picture as a data URI. Pictures are large, so each loads on first use. */
export function usePanelImageUri(imageId: string | undefined): string | undefined {
  const store = useAppStore();
  const image = useAppState(({ tables }) => (imageId ? tables.panelImage.get(imageId) : undefined));

  useEffect(() => {
    if (!imageId || image) return;
    readPanelImages(store, [imageId]).then(
      (changes) => applyChangesToMemory(store, changes),
      // The panel is complete without its picture: it is drawn as an outline with its sockets.
      () => undefined,
    );
  }, [store, imageId, image]);

  return useMemo(() => image && createImageUri(image), [image]);
}
