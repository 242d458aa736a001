import { closeApp, renderApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import * as MessageRowModule from '@/components/chat/MessageRow';
import * as firestoreReads from '@/database/firestoreReads';
import { updateStoredDocument } from '@test/app/adminFirestore';
import {
  buildNumberedTexts,
  createChatProfiles,
  getShownMessageTexts,
  renderChatList,
  renderConversation,
  storeNumberedMessages,
} from '@test/app/chat';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { blockTestProfile, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let nina;
let bob;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
});

describe('messages', () => {
  it('change from Sent to Read when the other party opens them', async () => {
    await sendTestMessage(nina, bob);
    await renderConversation(nina, bob);
    await screen.findByText(/· Sent$/);

    await bob.api.markConversationRead({ profileId: bob.id, otherProfileId: nina.id });

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  it('are replaced by a notice when a moderator hides them', async () => {
    const { id, conversationId } = await sendTestMessage(bob, nina);
    await renderConversation(nina, bob);
    await screen.findByText('Hello');

    await updateStoredDocument(`conversations/${conversationId}/messages/${id}`, {
      text: '',
      hidden: true,
    });

    expect(await screen.findByText('Hidden by a moderator')).toBeOnTheScreen();
  });

  it('show a web address as a link', async () => {
    await sendTestMessage(bob, nina, 'Charts at https://example.com/charts');

    await renderConversation(nina, bob);

    expect(
      await screen.findByRole('link', { name: 'https://example.com/charts' }),
    ).toBeOnTheScreen();
  });

  it('are in the first frame of a start without a network', async () => {
    await sendTestMessage(nina, bob, 'See you at 8');
    await renderConversation(nina, bob);
    await screen.findByText('See you at 8');
    await closeApp();
    setNetworkConnected(false);

    await renderApp({ url: `/chat/${bob.id}` });

    expect(screen.getByText('See you at 8')).toBeOnTheScreen();
  });

  it('resynchronize after an outage', async () => {
    await renderConversation(nina, bob);
    await screen.findByText('Say hello');
    setNetworkConnected(false);
    await screen.findByText('Offline');
    await sendTestMessage(bob, nina, 'Missed you');

    setNetworkConnected(true);

    expect(await screen.findByText('Missed you')).toBeOnTheScreen();
  });

  it('do not render again while the user types', async () => {
    const renderRow = jest.spyOn(MessageRowModule, 'default');
    await sendTestMessage(nina, bob);
    await renderConversation(nina, bob);
    await waitFor(() => expect(renderRow).toHaveBeenCalled());
    renderRow.mockClear();

    fireEvent.changeText(screen.getByLabelText('Message'), 'Typing');

    expect(screen.getByDisplayValue('Typing')).toBeOnTheScreen();
    expect(renderRow).not.toHaveBeenCalled();
  });
});

describe('older messages', () => {
  async function scrollBackTo(text) {
    fireEvent(screen.getByTestId('message-list'), 'startReached');
    await screen.findByText(text);
  }

  it('are each read once, a page at a time, in a chat of 2,000', async () => {
    await storeNumberedMessages(nina, bob, 1, 2000);
    await renderConversation(nina, bob);
    await screen.findByText('Note 2000');
    const fetchDocuments = jest.spyOn(firestoreReads, 'fetchDocuments');

    await scrollBackTo('Note 1941');
    await scrollBackTo('Note 1911');

    const documents = (
      await Promise.all(fetchDocuments.mock.results.map(({ value }) => value))
    ).flat();
    const fetchedTexts = documents
      .filter(({ conversationId }) => conversationId)
      .map(({ text }) => text);
    expect(fetchedTexts.reverse()).toEqual(buildNumberedTexts(1911, 1970));
  });

  it('stay when new messages push them out of the live page', async () => {
    await storeNumberedMessages(nina, bob, 1, 30);
    await renderConversation(nina, bob);
    await screen.findByText('Note 30');

    await storeNumberedMessages(nina, bob, 31, 33);

    await screen.findByText('Note 33');
    expect(getShownMessageTexts(/^Note/)).toEqual(buildNumberedTexts(1, 33));
  });

  it('have no gap after more than a page has arrived in the absence of the user', async () => {
    await storeNumberedMessages(nina, bob, 1, 3);
    await renderChatList(nina);
    await pressControl(/^Bob Reis/);
    await screen.findByText('Note 1');
    await pressControl('Back');
    await storeNumberedMessages(nina, bob, 4, 40);

    await pressControl(/^Bob Reis/);
    await screen.findByText('Note 40');
    await scrollBackTo('Note 4');

    expect(getShownMessageTexts(/^Note/)).toEqual(buildNumberedTexts(1, 40));
  });
});

describe('About this post', () => {
  it('shows the post that the other party started from', async () => {
    const post = await publishTestPost(nina, { title: 'Piano lessons' });
    await sendTestMessage(bob, nina, 'Hello', post.id);

    await renderConversation(nina, bob);

    expect(
      await screen.findByRole('button', { name: 'About this post, Piano lessons' }),
    ).toBeOnTheScreen();
  });

  it('is sent with a message that is started from a post', async () => {
    const post = await publishTestPost(bob);
    const { api } = await renderApp({
      account: nina.account,
      url: `/chat/${bob.id}?postId=${post.id}`,
    });
    jest.spyOn(api, 'sendMessage');

    await fillField('Message', 'Is this still on?');
    await pressControl('Send');

    await screen.findByText(/· Sent$/);
    expect(api.sendMessage).toHaveBeenCalledWith(
      expect.objectContaining({ originPostId: post.id }),
    );
  });
});

describe('menus', () => {
  beforeEach(async () => {
    await sendTestMessage(bob, nina, 'Rua Harmonia, 55');
    await renderConversation(nina, bob);
    await screen.findByText('Bob Reis');
  });

  it('copy a message', async () => {
    fireEvent(await screen.findByText('Rua Harmonia, 55'), 'longPress');

    await pressControl('Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith('Rua Harmonia, 55');
  });

  it('open the report form for a message', async () => {
    fireEvent(await screen.findByText('Rua Harmonia, 55'), 'longPress');

    await pressControl(/^Report/);

    expect(await screen.findByRole('heading', { name: 'Report message' })).toBeOnTheScreen();
  });

  it('block the other profile', async () => {
    await pressControl('More options');

    await pressControl(/^Block/);
    await pressAlertButton('Block');

    await pressControl(/^Chats/, 'tab');
    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});

describe("Can't message this profile", () => {
  it('is shown for a profile that has blocked the user', async () => {
    await blockTestProfile(bob, nina);

    await renderConversation(nina, bob);

    expect(await screen.findByText("Can't message this profile")).toBeOnTheScreen();
  });

  it('offers the blocked profiles when the user has blocked it', async () => {
    await blockTestProfile(nina, bob);

    await renderConversation(nina, bob);

    expect(await screen.findByRole('button', { name: 'Blocked profiles' })).toBeOnTheScreen();
  });

  it.each([
    ["a profile of the user's own account", () => nina],
    ['a profile that does not exist', () => ({ id: createTestId() })],
  ])('is shown for %s', async (_description, getOtherProfile) => {
    await renderConversation(nina, getOtherProfile());

    expect(
      await screen.findByRole('heading', { name: "Can't message this profile" }),
    ).toBeOnTheScreen();
  });

  it("replaces the composer under a deleted profile's messages", async () => {
    await sendTestMessage(nina, bob, 'Goodbye');
    await bob.api.deleteProfile({ profileId: bob.id });

    await renderConversation(nina, bob);

    await screen.findByText('Goodbye');
    await screen.findByText("Can't message this profile");
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

it('says that a link with a malformed id is not found', async () => {
  await renderConversation(nina, { id: '__bad__' });

  expect(await screen.findByText('Chat not found')).toBeOnTheScreen();
});
