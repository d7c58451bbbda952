import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { useSheetDismissal } from './useSheetDismissal';

export interface SheetAction extends ButtonAction {
  description?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Also runs before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { dismissalProps, dismissSheet } = useSheetDismissal(sheetProps.onClose);
  return (
    <Sheet {...sheetProps} {...dismissalProps}>
      <RowGroup>
        {actions.map((action) => {
          const color = action.isDestructive ? 'error' : 'text';
          return (
            <Row
              key={action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={color}
              icon={action.icon}
              iconColor={color}
              hasChevron={false}
              isDisabled={action.isDisabled}
              onPress={() => dismissSheet(action.onPress)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
