import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { device } from '@test/app/device';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { NodeXMLHttpRequest } from '@test/app/NodeXMLHttpRequest';
import { switchToProfile, waitForMapTab } from '@test/app/profileInteractions';
import { createTestProfile } from '@test/support/accounts';
import { sendTestMessage } from '@test/support/actions';

/** Each attached listener, with the paths of the documents in its latest snapshot. */
const mockListeners = new Set();

jest.mock('firebase/firestore', () => {
  const firestore = jest.requireActual('firebase/firestore');
  function onSnapshot(target, options, observer) {
    const listener = { paths: [] };
    mockListeners.add(listener);
    const unsubscribe = firestore.onSnapshot(target, options, {
      ...observer,
      next(snapshot) {
        listener.paths = (snapshot.docs ?? [snapshot]).map(({ ref }) => ref.path);
        observer.next(snapshot);
      },
    });
    return () => {
      mockListeners.delete(listener);
      unsubscribe();
    };
  }
  return { ...firestore, onSnapshot };
});

const PRIVATE_TEXT = 'Only for the first profile';
const OTHER_TEXT = 'For the second profile';

const getListenedPaths = () => [...mockListeners].flatMap(({ paths }) => paths);
const getStoredText = () => [...device.mmkvStores.app.values()].join();
const queryPrivateText = () => screen.queryByText(PRIVATE_TEXT, { includeHiddenElements: true });

/** Holds the app's Firestore requests until the returned function is called. */
function holdFirestoreRequests() {
  const send = jest.spyOn(NodeXMLHttpRequest.prototype, 'send').mockImplementation(() => {});
  return () => {
    const { calls, contexts } = send.mock;
    send.mockRestore();
    contexts.forEach((request, index) => request.send(...calls[index]));
  };
}

afterEach(() => jest.spyOn(NodeXMLHttpRequest.prototype, 'send').mockRestore());

/** The server runs the callable `name`, but its response waits for `release`. */
function holdCallableResponse(name) {
  const deviceFetch = globalThis.fetch;
  const heldResponse = { release: null };
  globalThis.fetch = async (url, options) => {
    const response = await deviceFetch(url, options);
    if (`${options?.body}`.includes(name)) {
      await new Promise((resolve) => (heldResponse.release = resolve));
    }
    return response;
  };
  return heldResponse;
}

/** A profile with one conversation, whose only message it has read. */
async function createProfileWithChat(text, options) {
  const [profile, sender] = await Promise.all([createTestProfile(options), createTestProfile()]);
  const { conversationId } = await sendTestMessage(sender, profile, text);
  await profile.api.markConversationRead({ profileId: profile.id, otherProfileId: sender.id });
  return { ...profile, sender, conversationId };
}

/** The app starts as `first`, the account's newest profile. */
async function createSiblingProfiles() {
  const second = await createProfileWithChat(OTHER_TEXT, { name: 'Trio Lumen' });
  const first = await createProfileWithChat(PRIVATE_TEXT, { account: second.account });
  return { first, second };
}

async function signOut() {
  router.push('/settings');
  await pressControl('Sign out');
  await pressAlertButton('Sign out');
  await screen.findByRole('button', { name: 'Create account' });
}

async function signInAndOpenChats({ auth }, { account }) {
  await auth.signIn(account.email, account.password);
  await waitForMapTab();
  await pressControl('Chats', 'tab');
}

describe('a profile switch', () => {
  it("shows none of the previous profile's chats when they arrive after it", async () => {
    const { first, second } = await createSiblingProfiles();
    await renderApp({ account: first.account, url: '/network' });
    await screen.findByText('No connections yet');
    const releaseRequests = holdFirestoreRequests();
    await pressControl('Chats', 'tab');

    await switchToProfile(second);
    releaseRequests();

    await screen.findByText(OTHER_TEXT);
    expect(queryPrivateText()).not.toBeOnTheScreen();
  });

  it("leaves no listener on the previous profile's private documents", async () => {
    const { first, second } = await createSiblingProfiles();
    await renderApp({ account: first.account, url: '/network' });
    await pressControl('Chats', 'tab');
    const privatePaths = [`networks/${first.id}`, `conversations/${first.conversationId}`];
    await waitFor(() => expect(getListenedPaths()).toEqual(expect.arrayContaining(privatePaths)));

    await switchToProfile(second);

    await screen.findByText(OTHER_TEXT);
    // The switcher lists every profile of the account.
    expect(getListenedPaths().filter((path) => path.includes(first.id))).toEqual([
      `profiles/${first.id}`,
    ]);
  });
});

describe('a sign-out', () => {
  it('leaves no listener of any tab or open chat', async () => {
    const { account } = await createProfileWithChat(PRIVATE_TEXT);
    await renderApp({ account });
    for (const tabName of ['Me', 'Network', 'Feed', 'Chats']) await pressControl(tabName, 'tab');
    await pressControl(RegExp(PRIVATE_TEXT));
    await waitFor(() => expect(getListenedPaths().join()).toContain('/messages/'));

    await signOut();

    await waitFor(() => expect([...mockListeners]).toEqual([]));
  });

  it('leaves the next account nothing of a message whose response arrives after it', async () => {
    const [first, second] = await Promise.all([
      createProfileWithChat('Hello'),
      createProfileWithChat(OTHER_TEXT),
    ]);
    const heldResponse = holdCallableResponse('sendMessage');
    const services = await renderApp({ account: first.account, url: `/chat/${first.sender.id}` });
    await fillField('Message', PRIVATE_TEXT);
    await pressControl('Send');
    await waitFor(() => expect(heldResponse.release).not.toBeNull());

    await signOut();
    await signInAndOpenChats(services, second);
    heldResponse.release();

    await waitFor(() => expect(getStoredText()).toContain(OTHER_TEXT));
    expect(getStoredText()).not.toMatch(RegExp(`${PRIVATE_TEXT}|${first.id}`));
    expect(queryPrivateText()).not.toBeOnTheScreen();
  });
});
