import { type ReactElement, useRef, useState } from 'react';
import { Platform } from 'react-native';

import type { ButtonAction } from './Button';
import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';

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
  const [isHidden, setIsHidden] = useState(false);
  const pendingAction = useRef<SheetAction>(undefined);

  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  function deferAction(action: SheetAction): void {
    pendingAction.current = action;
    setIsHidden(true);
  }

  // iOS cannot present another sheet, a picker or the share sheet until this one is dismissed.
  const selectAction = Platform.OS === 'ios' ? deferAction : runAction;

  return (
    <Sheet
      {...sheetProps}
      isHidden={isHidden}
      onHidden={() => pendingAction.current && runAction(pendingAction.current)}
    >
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
              onPress={() => selectAction(action)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
