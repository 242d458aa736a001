import { closeApp, renderApp, restartApp } from '@test/app/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { activeProfileIdEntry } from '@/hooks/session/useSwitchProfile';
import { updateStoredDocument } from '@test/app/adminFirestore';
import {
  createChatProfiles,
  fetchStoredMessages,
  renderChatList,
  renderConversation,
  storeNumberedConversations,
  storeNumberedMessages,
  waitForChatsBadge,
} from '@test/app/chat';
import { device } from '@test/app/device';
import { fillField, pressControl, setAppState } from '@test/app/interactions';
import { dropNextRequest, setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, sendTestMessage } from '@test/support/actions';

let nina;
let bob;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
});

describe('the list', () => {
  it('offers the map while there is no conversation', async () => {
    await renderChatList(nina);

    await pressControl('Find people nearby');

    expect(await screen.findByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it('moves a conversation to the top when a message arrives', async () => {
    await sendTestMessage(nina, bob);
    await sendTestMessage(nina, await createTestProfile({ name: 'Lia Prado' }));
    await renderChatList(nina);
    await screen.findByText('Lia Prado');

    await sendTestMessage(bob, nina, 'Still there?');

    await screen.findByText('Still there?');
    expect(screen.getAllByText(/Bob Reis|Lia Prado/)[0]).toHaveTextContent('Bob Reis');
  });

  it('loads one page of 200 conversations', async () => {
    await storeNumberedConversations(nina, 200);

    await renderChatList(nina);

    expect((await screen.findAllByText(/^Note/)).length).toBe(20);
  });

  it('loads the next page at the end of the list', async () => {
    await storeNumberedConversations(nina, 22);
    await renderChatList(nina);
    await screen.findByText('Note 22');

    fireEvent(screen.getByTestId('list'), 'endReached');

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });

  it('continues past a page that holds only blocked profiles', async () => {
    const senderIds = await storeNumberedConversations(nina, 21);
    await updateStoredDocument(`blockLists/${nina.account.uid}`, {
      blockerIds: senderIds.slice(1),
    });

    await renderChatList(nina);

    expect(await screen.findByText('Note 1')).toBeOnTheScreen();
  });

  it('renders names, previews and counts in the first frame of an offline start', async () => {
    await sendTestMessage(bob, nina, 'Hello');
    await renderChatList(nina);
    await screen.findByLabelText(/^Bob Reis, 1 unread/);
    await closeApp();
    setNetworkConnected(false);

    await renderApp({ url: '/chats' });

    expect(screen.getByLabelText(/^Bob Reis, 1 unread, Hello/)).toBeOnTheScreen();
  });

  it('offers Retry offline when nothing is cached', async () => {
    await renderApp({ account: nina.account, url: '/network' });
    setNetworkConnected(false);

    await pressControl('Chats', 'tab');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('resynchronizes after an outage', async () => {
    await renderChatList(nina);
    await screen.findByText('No chats yet');
    setNetworkConnected(false);
    await screen.findByText('Offline');
    await sendTestMessage(bob, nina, 'Missed you');

    setNetworkConnected(true);

    expect(await screen.findByLabelText(/^Bob Reis, 1 unread, Missed you/)).toBeOnTheScreen();
  });
});

describe('unread counts', () => {
  it('reach 0 after the sender has deleted their profile', async () => {
    await sendTestMessage(bob, nina);
    await bob.api.deleteProfile({ profileId: bob.id });
    await renderChatList(nina);

    await pressControl(/^Deleted profile, 1 unread/);

    expect(await waitForChatsBadge(0)).toBeOnTheScreen();
  });

  it.each([
    ['the user blocks the sender', () => blockTestProfile(nina, bob)],
    ['the sender blocks the user', () => blockTestProfile(bob, nina)],
  ])('drop the conversation when %s', async (_description, createBlock) => {
    await sendTestMessage(bob, nina);
    await renderChatList(nina);
    await waitForChatsBadge(1);

    await createBlock();

    await waitForChatsBadge(0);
    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });

  it('show 1 after 111 messages are opened and one more arrives', async () => {
    await storeNumberedMessages(bob, nina, 1, 111);
    await renderChatList(nina);
    await pressControl(/^Bob Reis, 111 unread/);
    await waitForChatsBadge(0);
    await pressControl('Back');

    await sendTestMessage(bob, nina);

    expect(await waitForChatsBadge(1)).toBeOnTheScreen();
  });

  it('belong to the active profile', async () => {
    const trio = await createTestProfile({ account: nina.account, name: 'Trio Lumen' });
    await storeNumberedMessages(bob, nina, 1, 2);
    await storeNumberedMessages(bob, trio, 1, 5);
    const { localStore } = await renderChatList(nina);
    act(() => localStore.write(activeProfileIdEntry, nina.id));
    await screen.findByText('As Nina Costa · 2 unread');

    act(() => localStore.write(activeProfileIdEntry, trio.id));

    expect(screen.getByText('As Trio Lumen · 5 unread')).toBeOnTheScreen();
  });

  it('are erased with the messages and drafts when another account signs in', async () => {
    await sendTestMessage(bob, nina, 'Private message');
    await renderConversation(nina, bob);
    await screen.findByText('Private message');
    await fillField('Message', 'Private draft');

    await restartApp({ account: (await createTestProfile()).account });
    await pressControl('Chats', 'tab');

    await screen.findByText('No chats yet');
    expect([...device.mmkvStores.app.values()].join()).not.toContain('Private');
  });
});

describe('marking messages read', () => {
  async function renderEmptyConversation() {
    const { api } = await renderConversation(nina, bob);
    await screen.findByText('Say hello');
    return jest.spyOn(api, 'markConversationRead');
  }

  it('covers a message that arrives in the open conversation', async () => {
    await renderEmptyConversation();

    await sendTestMessage(bob, nina);

    await waitFor(async () =>
      expect((await fetchStoredMessages(nina, bob))[0].readAt).not.toBeNull(),
    );
  });

  describe.each([
    ['the app is in the background', () => setAppState('background'), () => setAppState('active')],
    [
      'another screen covers the conversation',
      () => act(() => router.push(`/chat/${nina.id}`)),
      () => pressControl('Back'),
    ],
  ])('while %s', (_description, leaveConversation, returnToConversation) => {
    let markConversationRead;

    beforeEach(async () => {
      markConversationRead = await renderEmptyConversation();
      leaveConversation();
      await sendTestMessage(bob, nina);
      await waitForChatsBadge(1);
    });

    it('does not happen', () => {
      expect(markConversationRead).not.toHaveBeenCalled();
    });

    it('happens on return', async () => {
      await returnToConversation();

      expect(await waitForChatsBadge(0)).toBeOnTheScreen();
    });
  });

  it('is repeated after a lost request', async () => {
    await sendTestMessage(bob, nina);
    await renderChatList(nina);
    dropNextRequest('markConversationRead', 'request');

    await pressControl(/^Bob Reis, 1 unread/);

    expect(await waitForChatsBadge(0)).toBeOnTheScreen();
  });
});
