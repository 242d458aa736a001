import { renderApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredDocument } from '@test/app/adminFirestore';
import { createChatProfiles } from '@test/app/chat';
import { device } from '@test/app/device';
import { pressAlertButton, pressControl, setAppState } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { findBell, storeUnreadNotifications } from '@test/app/notifications';
import { createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  blockTestProfile,
  connectTestProfiles,
  publishTestPost,
  sendTestMessage,
} from '@test/support/actions';

let nina, bob;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
});

function openPath(url) {
  return renderApp({ account: nina.account, url });
}

async function openList() {
  await openPath('/chats');
  await pressControl(/^Notifications/);
}

function findRow(name) {
  return screen.findByRole('button', { name });
}

function waitForRowCount(labelPattern, expectedCount) {
  return waitFor(() => expect(screen.queryAllByLabelText(labelPattern).length).toBe(expectedCount));
}

describe('the bell', () => {
  it.each(['map', 'feed', 'network', 'chats', 'me'])(
    'shows the unread count on %s',
    async (tab) => {
      await storeUnreadNotifications(bob, nina, 2);

      await openPath(`/${tab}`);

      expect(await screen.findByRole('button', { name: 'Notifications, 2' })).toBeOnTheScreen();
    },
  );

  it("does not count another own profile's notifications", async () => {
    const trio = await createTestProfile({ account: nina.account, name: 'Trio Lumen' });
    await Promise.all([
      storeUnreadNotifications(bob, nina, 3),
      storeUnreadNotifications(bob, trio, 3),
    ]);

    await openPath('/chats');

    expect(await findBell(3)).toBeOnTheScreen();
  });

  it('reaches 0 when the sender of an unread message is blocked', async () => {
    await sendTestMessage(bob, nina);
    await openPath('/chats');
    await findBell(1);

    await blockTestProfile(nina, bob);

    expect(await findBell(0)).toBeOnTheScreen();
  });

  it('can reach 0 after the sender of an unread message deletes their profile', async () => {
    await sendTestMessage(bob, nina);
    await openPath('/chats');
    await findBell(1);
    await bob.api.deleteProfile({ profileId: bob.id });

    await pressControl(/1 unread/);

    expect(await findBell(0)).toBeOnTheScreen();
  });
});

describe('the list', () => {
  const EVENTS = {
    'posted near you': async () =>
      publishTestPost(await createTestProfile({ name: bob.name, point: nina })),
    'is interested in your post': async () => {
      const { id: postId } = await publishTestPost(nina);
      await bob.api.setInterest({ profileId: bob.id, postId, isInterested: true });
    },
    'commented on your post': async () => addTestComment(bob, await publishTestPost(nina)),
    'replied to your comment': async () => {
      const post = await publishTestPost(bob);
      await addTestComment(bob, post, 'Yes', (await addTestComment(nina, post)).id);
    },
    'sent you a message': () => sendTestMessage(bob, nina),
    'wants to connect': () =>
      bob.api.requestConnection({ profileId: bob.id, otherProfileId: nina.id }),
    'accepted your request': () => connectTestProfiles(nina, bob),
  };

  it.each([
    ['posted near you', 'Interested'],
    ['is interested in your post', 'Edit'],
    ['commented on your post', '1 comment'],
    ['replied to your comment', '2 comments'],
    ['sent you a message', 'Chatting as Nina Costa'],
    ['wants to connect', 'Accept'],
    ['accepted your request', 'Connected'],
  ])('opens the target of "Bob Reis %s"', async (event, expectedText) => {
    await EVENTS[event]();
    await openList();

    await pressControl(RegExp(`^Unread, Bob Reis ${event}`));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks only the opened notification as read', async () => {
    await storeUnreadNotifications(bob, nina, 2);
    await openList();

    fireEvent.press((await screen.findAllByLabelText(/^Unread, Bob Reis/))[0]);

    expect(await findBell(1)).toBeOnTheScreen();
  });

  it('says that a deleted comment is gone', async () => {
    const comment = await addTestComment(bob, await publishTestPost(nina));
    await bob.api.deleteComment({ profileId: bob.id, commentId: comment.id });

    await openList();

    expect(await findRow(/This comment is no longer available/)).toBeOnTheScreen();
  });

  it('says that a post is gone after the user has deleted it', async () => {
    await EVENTS['is interested in your post']();
    await openList();
    await pressControl(/is interested in your post/);

    await pressControl('More options');
    await pressControl('Delete post');
    await pressAlertButton('Delete');

    expect(await findRow(/This post is no longer available/)).toBeOnTheScreen();
  });

  it('adds a notification that arrives while it is open', async () => {
    await openList();
    await screen.findByText('No notifications yet');

    await sendTestMessage(bob, nina, 'Free on Friday?');

    expect(
      await findRow(/^Unread, Bob Reis sent you a message, Free on Friday\?/),
    ).toBeOnTheScreen();
  });

  it("removes a profile's notifications when it is blocked", async () => {
    await sendTestMessage(bob, nina);
    await openList();
    await findRow(/Bob Reis sent you a message/);

    await blockTestProfile(nina, bob);

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen();
  });

  it('lists an older notification behind a full page from a blocked profile', async () => {
    await storeUnreadNotifications(await createTestProfile({ name: 'Lia Souza' }), nina, 1);
    await blockTestProfile(nina, bob);
    await storeUnreadNotifications(bob, nina, 20);

    await openList();

    expect(await findRow(/Lia Souza wants to connect/)).toBeOnTheScreen();
  });

  it('loads the next page at its end', async () => {
    await storeUnreadNotifications(bob, nina, 25);
    await openList();
    await waitForRowCount(/wants to connect/, 20);

    fireEvent(screen.getByTestId('list'), 'endReached');

    await waitForRowCount(/wants to connect/, 25);
  });

  it('marks all as read, beyond the limit of the unread listener', async () => {
    await storeUnreadNotifications(bob, nina, 211);
    await openList();

    await pressControl('Mark all as read');

    await waitFor(() => expect(screen.queryByText('Mark all as read')).not.toBeOnTheScreen());
    await sendTestMessage(bob, nina);
    expect(await findBell(1)).toBeOnTheScreen();
  });

  it('shows an older page as read after "Mark all as read"', async () => {
    await storeUnreadNotifications(bob, nina, 25);
    await openList();
    await waitForRowCount(/^Unread, Bob Reis/, 20);
    fireEvent(screen.getByTestId('list'), 'endReached');
    await waitForRowCount(/^Unread, Bob Reis/, 25);

    await pressControl('Mark all as read');

    await waitForRowCount(/^Bob Reis wants to connect/, 25);
  });

  it('offers Retry when it opens offline with nothing cached', async () => {
    await openPath('/chats');
    setNetworkConnected(false);

    await pressControl('Notifications');

    await screen.findByText('For Nina Costa');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('after the permission for alerts is refused', () => {
  beforeEach(async () => {
    device.alerts.willGrant = false;
    await openList();
    await pressControl('Turn on alerts');
    await screen.findByText('Alerts are off for Earshot');
  });

  it('still lists new notifications', async () => {
    await sendTestMessage(bob, nina);

    expect(await findRow(/^Unread, Bob Reis sent you a message/)).toBeOnTheScreen();
  });

  it("removes the banner once the user grants it in the system's settings", async () => {
    setAppState('background');
    device.alerts.isGranted = true;

    setAppState('active');

    await waitFor(() => expect(screen.queryByText(/^Alerts are off/)).not.toBeOnTheScreen());
  });
});

describe('the settings', () => {
  function waitForStoredPrefs(expected) {
    return waitFor(async () =>
      expect(await readStoredDocument(`notificationPrefs/${nina.id}`)).toMatchObject(expected),
    );
  }

  beforeEach(() => openPath('/settings/notifications'));

  it('start with all seven kinds on', async () => {
    expect((await screen.findAllByRole('switch', { checked: true })).length).toBe(7);
  });

  it('store each kind that is turned off', async () => {
    await pressControl('Messages', 'switch');
    await screen.findByRole('switch', { name: 'Messages', checked: false });

    await pressControl('Mentions', 'switch');

    await waitForStoredPrefs({ kinds: { message: false, mention: false, comment: true } });
  });

  it('store the alert radius', async () => {
    fireEvent(await screen.findByTestId('radius-slider'), 'slidingComplete', 60);

    await waitForStoredPrefs({ nearbyRadiusKm: 60 });
  });

  it('cannot be changed offline', async () => {
    await screen.findByRole('switch', { name: 'Messages' });

    setNetworkConnected(false);

    await waitFor(() => expect(screen.getByRole('switch', { name: 'Messages' })).toBeDisabled());
  });
});
