import { act, fireEvent, render, screen } from '@testing-library/react-native';
import ActionMenuSheet from '@/components/ui/ActionMenuSheet';
import TabCapsule from '@/components/ui/TabCapsule';
import { showToast } from '@/components/ui/toast';
import ToastHost from '@/components/ui/ToastHost';
import '@/i18n';
import { getPresentedModalCount } from '@test/app/mocks/modal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('ActionMenuSheet', () => {
  async function selectDeleteAction() {
    const onPress = jest.fn();
    const props = { actions: [{ label: 'Delete', onPress }], onClose: jest.fn() };
    render(<ActionMenuSheet isVisible {...props} />);
    await act(() => jest.advanceTimersByTimeAsync(1000));
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    screen.rerender(<ActionMenuSheet isVisible={false} {...props} />);
    return onPress;
  }

  it('does not run the action while the sheet is closing', async () => {
    expect(await selectDeleteAction()).not.toHaveBeenCalled();
  });

  it('runs the action once after the sheet has hidden', async () => {
    const onPress = await selectDeleteAction();

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('runs the action only when iOS presents no modal', async () => {
    const onPress = await selectDeleteAction();
    onPress.mockImplementation(getPresentedModalCount);

    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(onPress).toHaveReturnedWith(0);
  });
});

describe('ToastHost', () => {
  it('shows the message of showToast', () => {
    render(<ToastHost />);

    act(() => showToast('Saved'));

    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
  });

  it('removes the toast after its timeout', () => {
    render(<ToastHost />);
    act(() => showToast('Saved'));

    act(() => jest.advanceTimersByTime(4000));

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('TabCapsule', () => {
  const meTab = {
    key: 'me',
    label: 'Me',
    isSelected: false,
    onPress: jest.fn(),
    profile: { name: 'Nina Costa', type: 'musician' },
  } as const;

  it('includes the badge count in the label of a tab', () => {
    render(<TabCapsule items={[{ ...meTab, badgeCount: 3 }]} />);

    expect(screen.getByRole('tab')).toHaveAccessibleName('Me, 3');
  });

  it('runs longPressAction on a long press', () => {
    const longPressAction = { label: 'Switch profile', onPress: jest.fn() };
    render(<TabCapsule items={[{ ...meTab, longPressAction }]} />);

    fireEvent(screen.getByRole('tab'), 'longPress');

    expect(longPressAction.onPress).toHaveBeenCalledTimes(1);
  });
});
