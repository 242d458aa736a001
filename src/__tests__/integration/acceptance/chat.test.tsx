import { createChatProfiles, renderChatList, waitForChatsBadge } from '@test/app/chat';
import { screen } from '@testing-library/react-native';
import { pressControl } from '@test/app/interactions';
import { sendTestMessage } from '@test/support/actions';

describe('acceptance 9: three unread messages', () => {
  beforeEach(async () => {
    const { nina, bob } = await createChatProfiles();
    await renderChatList(nina);
    for (const text of ['One', 'Two', 'Three']) await sendTestMessage(bob, nina, text);
  });

  it('shows 3 on the Chats tab', async () => {
    expect(await screen.findByRole('tab', { name: 'Chats, 3' })).toHaveTextContent(/3/);
  });

  it('sets the badge to 0 when the conversation is opened', async () => {
    await pressControl(/^Bob Reis, 3 unread/);

    expect(await waitForChatsBadge(0)).not.toHaveTextContent(/\d/);
  });
});
