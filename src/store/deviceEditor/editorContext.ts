import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { createImageUri, usePanelImageUri } from '../core/usePanelImageUri';
import type { EditorState, EditorStore } from './editorStore';

export const EditorContext = createContext<EditorStore | undefined>(undefined);

export function useEditor(): EditorStore {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}

/** `selector` must return an identical value for an unchanged state. */
export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditor(), selector);
}

/** Returns the data URI of a stored picture, or of one that was picked in this session. */
export function useDraftImageUri(imageId: string | undefined): string | undefined {
  const newImage = useEditorState(({ newImages }) => newImages.find(({ id }) => id === imageId));
  const storedUri = usePanelImageUri(newImage ? undefined : imageId);
  return useMemo(() => (newImage ? createImageUri(newImage) : storedUri), [newImage, storedUri]);
}
