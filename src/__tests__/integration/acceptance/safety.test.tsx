import { closeApp, renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { readStoredDocument } from '@test/app/adminFirestore';
import { createChatProfiles } from '@test/app/chat';
import { resetDevice } from '@test/app/device';
import { pressAlertButton, pressControl } from '@test/app/interactions';
import {
  createModeratorProfile,
  enqueueTestReport,
  fetchStoredReports,
} from '@test/app/moderation';
import { createTestProfile } from '@test/support/accounts';
import { addTestComment, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestHandle, createTestId } from '@test/support/builders';

async function renderAppOnOtherDevice(options) {
  await closeApp();
  resetDevice();
  await renderApp(options);
}

describe('acceptance 8: a mention', () => {
  let commentText;

  beforeEach(async () => {
    const [ana, bob] = await Promise.all([
      createTestProfile({ name: 'Ana Souza' }),
      createTestProfile({ name: 'Bob Reis', handle: createTestHandle('bob_drums') }),
    ]);
    const post = await publishTestPost(ana);
    await addTestComment(ana, post, 'An earlier comment');
    await renderApp({ account: bob.account, url: '/chats' });
    commentText = `@${bob.handle} great`;
    await addTestComment(ana, post, commentText);
    await pressControl('Notifications, 1');
  });

  it('gives the mentioned profile a notification', async () => {
    const name = RegExp(`^Unread, Ana Souza mentioned you, ${commentText}`);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('opens the post at that comment', async () => {
    await pressControl(/Ana Souza mentioned you/);

    expect(await screen.findByTestId('highlighted-comment')).toHaveTextContent(RegExp(commentText));
  });
});

describe('acceptance 10: a block', () => {
  let nina, bob;

  beforeEach(async () => {
    ({ nina, bob } = await createChatProfiles());
    await renderApp({ account: nina.account, url: `/profile/${bob.id}` });
    await pressControl('More options');
    await pressControl('Block');
    await pressAlertButton('Block');
    await waitFor(async () => {
      const { blockerIds } = await readStoredDocument(`blockLists/${bob.account.uid}`);
      expect(blockerIds).toEqual([nina.id]);
    });
  });

  it("shows the blocker's profile as not found", async () => {
    await renderAppOnOtherDevice({ account: bob.account, url: `/profile/${nina.id}` });

    expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
  });

  it('offers no conversation with the blocker', async () => {
    await renderAppOnOtherDevice({ account: bob.account, url: `/chat/${nina.id}` });

    expect(await screen.findByText("Can't message this profile")).toBeOnTheScreen();
  });

  it('rejects a message to the blocker', async () => {
    await expect(sendTestMessage(bob, nina)).rejects.toMatchObject({ code: 'CANNOT_MESSAGE' });
  });
});

describe('acceptance 12: a moderator hides a reported comment', () => {
  let profiles, post, comment;

  beforeEach(async () => {
    const [{ nina, bob }, moderator] = await Promise.all([
      createChatProfiles(),
      createModeratorProfile(),
    ]);
    profiles = { reporter: nina, author: bob };
    post = await publishTestPost(nina);
    comment = await addTestComment(bob, post, `Rude ${createTestId()}`);
    await addTestComment(nina, post, 'A polite comment');
    await enqueueTestReport(nina, 'comment', comment);
    await renderApp({ account: moderator.account, url: '/moderation' });
    await pressControl(RegExp(comment.text));
    await pressControl('Hide content');
    await pressAlertButton('Hide content');
    await screen.findByText('Report actioned');
  });

  it.each(['reporter', 'author'])('removes it from the post for its %s', async (viewer) => {
    await renderAppOnOtherDevice({ account: profiles[viewer].account, url: `/post/${post.id}` });

    await screen.findByText('A polite comment');
    expect(screen.queryByText(comment.text)).not.toBeOnTheScreen();
  });

  it("sets the report's status to actioned", async () => {
    expect(await fetchStoredReports(comment)).toMatchObject([{ status: 'actioned' }]);
  });
});
