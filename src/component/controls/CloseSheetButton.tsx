import { type ComponentProps, createContext, type ReactElement, useContext } from 'react';

import { Button } from './Button';

export const CloseSheetContext = createContext<(() => void) | undefined>(undefined);

/** An OK, Done or Cancel button. It acts like the close button of the sheet that contains it. */
export function CloseSheetButton(
  props: Omit<ComponentProps<typeof Button>, 'onPress'>,
): ReactElement {
  const closeSheet = useContext(CloseSheetContext);
  if (!closeSheet) throw new Error('CloseSheetButton requires an enclosing Sheet');
  return <Button {...props} onPress={closeSheet} />;
}
