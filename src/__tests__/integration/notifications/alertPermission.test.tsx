import { renderApp } from '@test/app/renderApp';
import { waitFor } from '@testing-library/react-native';
import { createFakePushService } from '@dev/fakes/fakePushService';
import { createChatProfiles } from '@test/app/chat';
import { device } from '@test/app/device';
import { pressControl } from '@test/app/interactions';
import { findBell, waitForRegisteredDevices } from '@test/app/notifications';
import { sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

let nina, bob;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
});

describe('the permission prompt', () => {
  it('does not appear at launch', async () => {
    await sendTestMessage(bob, nina);

    await renderApp({ account: nina.account });

    await findBell(1);
    expect(device.alerts.promptCount).toBe(0);
  });

  it('appears in the first conversation', async () => {
    await renderApp({ account: nina.account, url: `/chat/${bob.id}` });

    await waitFor(() => expect(device.alerts.promptCount).toBe(1));
  });

  it('registers the device when it is accepted', async () => {
    const deviceToken = createTestId();
    const push = createFakePushService(deviceToken);
    await renderApp({ account: nina.account, url: '/notifications', overrides: { push } });

    await pressControl('Turn on alerts');

    await waitForRegisteredDevices(deviceToken, [{ accountId: nina.account.uid, platform: 'ios' }]);
  });
});
