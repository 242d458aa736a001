import type { ReactElement } from 'react';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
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
  const { closeWithAction, runPendingAction } = useDeferredSheetAction(onClose);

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
          onPress={() => closeWithAction(action.onPress)}
        />
      ))}
    </Sheet>
  );
}
