import { renderApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { createChatProfiles } from '@test/app/chat';
import { fillField, findAlert, pressAlertButton, pressControl } from '@test/app/interactions';
import { fetchStoredReports } from '@test/app/moderation';
import { dropNextRequest, setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  blockTestProfile,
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

async function chooseMenuAction(url, label) {
  await openPath(url);
  await pressControl('More options');
  await pressControl(label);
}

function waitForStoredBlocks(expected) {
  return waitFor(async () => {
    const blockList = await readStoredDocument(`blockLists/${nina.account.uid}`);
    expect(blockList.blockedIdsByProfileId).toEqual(expected);
  });
}

describe('Block', () => {
  it("leaves the blocked profile's screen", async () => {
    await chooseMenuAction(`/profile/${bob.id}`, 'Block');

    await pressAlertButton('Block');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('from a chat removes the conversation from the list', async () => {
    await sendTestMessage(bob, nina);
    await openPath('/chats');
    await pressControl(/^Bob Reis/);
    await pressControl('More options');
    await pressControl('Block');

    await pressAlertButton('Block');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });

  describe('with two own profiles', () => {
    let trio;

    beforeEach(async () => {
      trio = await createTestProfile({ account: nina.account });
      await updateStoredDocument(`accounts/${nina.account.uid}`, { activeProfileId: nina.id });
      await chooseMenuAction(`/profile/${bob.id}`, 'Block');
    });

    it('can apply to the active one only', async () => {
      await pressAlertButton('Block for this profile');

      await waitForStoredBlocks({ [nina.id]: [bob.id] });
    });

    it('can apply to both', async () => {
      await pressAlertButton('Block for all my profiles');

      await waitForStoredBlocks({ [nina.id]: [bob.id], [trio.id]: [bob.id] });
    });
  });
});

describe('Unblock', () => {
  beforeEach(() => blockTestProfile(nina, bob));

  async function unblockProfile(name) {
    await openPath('/settings/blocked');
    await pressControl(`Unblock ${name}`);
    await pressAlertButton('Unblock');
  }

  it('removes the block', async () => {
    await unblockProfile('Bob Reis');

    await waitForStoredBlocks({});
  });

  it('works for a profile that has since been deleted', async () => {
    await bob.api.deleteProfile({ profileId: bob.id });

    await unblockProfile('Deleted profile');

    await waitForStoredBlocks({});
  });

  it('lists the profile again when the request fails', async () => {
    dropNextRequest('unblockProfile', 'request');

    await unblockProfile('Bob Reis');

    await screen.findByText(/^Can't reach Earshot/, { includeHiddenElements: true });
    expect(await screen.findByRole('button', { name: 'Unblock Bob Reis' })).toBeOnTheScreen();
  });
});

describe('Report', () => {
  /** Each opens the report screen from its own menu, and returns the target. */
  const ENTRY_POINTS = {
    async profile() {
      await chooseMenuAction(`/profile/${bob.id}`, 'Report');
      return bob;
    },
    async post() {
      const post = await publishTestPost(bob);
      await chooseMenuAction(`/post/${post.id}`, 'Report');
      return post;
    },
    async comment() {
      const comment = await addTestComment(bob, await publishTestPost(nina));
      await openPath(`/post/${comment.postId}`);
      await pressControl('Report comment');
      return comment;
    },
    async message() {
      const message = await sendTestMessage(bob, nina, 'Pay me first');
      await openPath(`/chat/${bob.id}`);
      fireEvent(await screen.findByRole('button', { name: /^Pay me first/ }), 'longPress');
      await pressControl('Report');
      return message;
    },
  };

  function openReportForm() {
    return openPath(`/report?type=profile&id=${bob.id}`);
  }

  async function sendFraudReport() {
    await pressControl(/^Fraud/, 'radio');
    await fillField('Note (optional)', 'Asked for a deposit');
    await pressControl('Send report');
  }

  it.each(Object.keys(ENTRY_POINTS))('of a %s stores its reason and note', async (targetType) => {
    const target = await ENTRY_POINTS[targetType]();

    await sendFraudReport();

    await screen.findByText('Report sent');
    expect(await fetchStoredReports(target)).toMatchObject([
      { targetType, reporterProfileId: nina.id, reason: 'fraud', note: 'Asked for a deposit' },
    ]);
  });

  it("is in a chat's menu, for the other profile", async () => {
    await chooseMenuAction(`/chat/${bob.id}`, 'Report');

    expect(await screen.findByText('Report profile')).toBeOnTheScreen();
  });

  it('needs a reason', async () => {
    await openReportForm();

    await pressControl('Send report');

    expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
  });

  it('keeps the note when sending fails', async () => {
    await openReportForm();
    dropNextRequest('submitReport', 'request');

    await sendFraudReport();

    await screen.findByRole('alert', { name: /^Can't reach Earshot/ });
    expect(screen.getByDisplayValue('Asked for a deposit')).toBeOnTheScreen();
  });

  it('asks before discarding a note', async () => {
    await openReportForm();
    await fillField('Note (optional)', 'Asked for a deposit');

    await pressControl('Close');

    expect(await findAlert()).toMatchObject({ title: 'Discard this report?' });
  });

  it('closes without a question once it is sent', async () => {
    await openReportForm();
    await sendFraudReport();

    await pressControl('Done');

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  });

  it('cannot be sent offline', async () => {
    await openReportForm();

    setNetworkConnected(false);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled());
  });

  it('explains a link with a malformed id', async () => {
    await openPath('/report?type=post&id=short');

    expect(await screen.findByText("This link doesn't go anywhere")).toBeOnTheScreen();
  });
});
