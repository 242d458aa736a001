import { useRef, type ReactElement } from 'react';
import AppIcon from './AppIcon';
import type { IconName } from './icons';
import ListRow from './ListRow';
import Sheet from './Sheet';

export type MenuAction = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
};

type Props = {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  actions: readonly MenuAction[];
};

/** Runs the chosen action after the sheet has hidden: iOS cannot present two modals at once. */
export default function ActionMenuSheet({
  isVisible,
  onClose,
  title,
  actions,
}: Props): ReactElement {
  const pendingActionRef = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    pendingActionRef.current = action;
    onClose();
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    action?.onPress();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} onHidden={runPendingAction} title={title}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          title={action.label}
          icon={action.icon}
          isDestructive={action.isDestructive}
          isDisabled={action.isDisabled}
          aria-selected={action.isSelected}
          hasPadding={false}
          trailing={action.isSelected ? <AppIcon name="checkCircle" color="primary" /> : null}
          onPress={() => selectAction(action)}
        />
      ))}
    </Sheet>
  );
}
