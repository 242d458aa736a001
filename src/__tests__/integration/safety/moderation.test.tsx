import { renderApp } from '@test/app/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { findMarker, waitForMarkers } from '@test/app/map';
import {
  createModeratorProfile,
  decideTestReport,
  enqueueTestReport,
  grantModeratorRole,
} from '@test/app/moderation';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, publishTestPost, sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { moveNorth } from '@test/support/locations';

let moderator, author, reporter, post, report;

// The queue and the history hold every test's reports, so names and titles are unique.
beforeEach(async () => {
  [moderator, author, reporter] = await Promise.all([
    createModeratorProfile(),
    createTestProfile({ name: `Zeca ${createTestId()}` }),
    createTestProfile(),
  ]);
  post = await publishTestPost(author, { title: `Cheap amp ${createTestId()}` });
  report = await enqueueTestReport(reporter, 'post', post, { note: 'Asked for a deposit' });
});

function openAsModerator(url = '/moderation') {
  return renderApp({ account: moderator.account, url });
}

function findQueueCard(text = post.title) {
  return screen.findByLabelText(RegExp(text));
}

async function confirmDecision(label) {
  await pressControl(label);
  await pressAlertButton(label);
  await screen.findByText('Report actioned');
}

function waitForStoredStatus(path, expectedStatus) {
  return waitFor(async () => expect((await readStoredDocument(path)).status).toBe(expectedStatus));
}

describe('access', () => {
  it.each([
    ['the queue', () => '/moderation'],
    ['a report', () => `/moderation/${report.id}`],
  ])('to %s is refused to a user', async (_description, getUrl) => {
    await renderApp({ account: reporter.account, url: getUrl() });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });

  it('starts without a new sign-in when the role is granted', async () => {
    await renderApp({ account: reporter.account, url: '/moderation' });
    await screen.findByText('For moderators only');

    await grantModeratorRole(reporter.account);

    expect(await findQueueCard()).toBeOnTheScreen();
  });

  it('ends at once when the role is removed', async () => {
    await openAsModerator();
    await findQueueCard();

    await updateStoredDocument(`accounts/${moderator.account.uid}`, { role: 'user' });

    expect(await screen.findByText('For moderators only')).toBeOnTheScreen();
  });
});

describe('the queue', () => {
  it('groups the reports of one target', async () => {
    await enqueueTestReport(moderator, 'post', post, { reason: 'fraud' });

    await openAsModerator();

    expect(await findQueueCard()).toHaveAccessibleName(/2 reports, Fraud, Spam/);
  });

  it('shows the content as it was reported, after an edit', async () => {
    await updateStoredDocument(`posts/${post.id}`, { title: 'A harmless title' });

    await openAsModerator();

    expect(await findQueueCard()).toBeOnTheScreen();
  });

  it('lists an author who has blocked the moderator', async () => {
    await blockTestProfile(author, moderator);

    await openAsModerator();

    expect(await findQueueCard()).toHaveTextContent(RegExp(author.name));
  });

  it('names the deleted sender of a message "Deleted profile"', async () => {
    const message = await sendTestMessage(author, reporter, `Threat ${createTestId()}`);
    await author.api.deleteProfile({ profileId: author.id });
    await enqueueTestReport(reporter, 'message', message);

    await openAsModerator();

    expect(await findQueueCard(message.text)).toHaveTextContent(/Deleted profile/);
  });

  it('drops a report that the moderator has dismissed', async () => {
    await openAsModerator();
    await pressControl(RegExp(post.title));

    await pressControl('Dismiss');
    await pressControl('Done');

    await screen.findByRole('tab', { name: 'Queue' });
    await waitFor(() => expect(screen.queryByText(post.title)).not.toBeOnTheScreen());
  });
});

describe('a report', () => {
  it("removes a hidden profile from the moderator's map", async () => {
    const neighbor = await createTestProfile({
      point: moveNorth(moderator, 8),
      name: createTestId(),
    });
    await enqueueTestReport(reporter, 'profile', neighbor);
    await openAsModerator('/map');
    await findMarker(neighbor.name);
    await pressControl('Me', 'tab');
    await pressControl(/^Moderation/);
    await pressControl(RegExp(`^Profile, ${neighbor.name}`));

    await confirmDecision('Hide content');

    act(() => router.dismissTo('/map'));
    await waitForMarkers([`You, ${moderator.name}`]);
  });

  function openReport() {
    return openAsModerator(`/moderation/${report.id}`);
  }

  it("shows the reporter's note", async () => {
    await openReport();

    expect(await screen.findByText('Asked for a deposit')).toBeOnTheScreen();
  });

  it('also shows a later version that was reported', async () => {
    await updateStoredDocument(`posts/${post.id}`, { title: 'A worse title' });
    await enqueueTestReport(moderator, 'post', post);

    await openReport();

    expect(await screen.findByText('A worse title')).toBeOnTheScreen();
  });

  it('opens its target in context', async () => {
    await openReport();

    await pressControl('Open the post');

    expect(await screen.findByText('Interested')).toBeOnTheScreen();
  });

  it('says when its content has been erased', async () => {
    await updateStoredDocument(`reports/${report.id}`, { content: null });

    await openReport();

    expect(await screen.findByText(/^This content was erased/)).toBeOnTheScreen();
  });

  it("suspends the author's account", async () => {
    await openReport();

    await confirmDecision('Suspend account');

    await waitForStoredStatus(`accounts/${author.account.uid}`, 'suspended');
  });

  it('offers Undo right after Hide content', async () => {
    await openReport();
    await confirmDecision('Hide content');
    await waitForStoredStatus(`posts/${post.id}`, 'hidden');

    await pressControl('Undo');

    await waitForStoredStatus(`posts/${post.id}`, 'active');
  });

  it('shows the outcome when another moderator has decided first', async () => {
    await openReport();
    await screen.findByText(post.title);
    await decideTestReport(await createModeratorProfile(), report, 'hide');

    await pressControl('Dismiss');

    expect(await screen.findByText('Report actioned')).toBeOnTheScreen();
  });

  it('is not found under a malformed id', async () => {
    await openAsModerator('/moderation/short');

    expect(await screen.findByText('Report not found')).toBeOnTheScreen();
  });
});

describe('the history', () => {
  beforeEach(async () => {
    await openAsModerator();
    await decideTestReport(moderator, report, 'suspend');
    await pressControl('History', 'tab');
  });

  async function undoSuspension() {
    await pressControl(`Undo, Account suspended, ${author.name}`);
    await pressAlertButton('Undo');
  }

  it('names who decided', async () => {
    expect(await screen.findByText(RegExp(`^By ${moderator.name}`))).toBeOnTheScreen();
  });

  it('undoes a suspension', async () => {
    await undoSuspension();

    await waitForStoredStatus(`accounts/${author.account.uid}`, 'active');
  });

  it('names who undid a decision', async () => {
    await undoSuspension();

    expect(await screen.findByText(RegExp(`^Undone by ${moderator.name}`))).toBeOnTheScreen();
  });
});

describe('blocked terms', () => {
  async function addTerm(term) {
    await openAsModerator();
    await pressControl('Blocked terms', 'tab');
    await fillField('Word or phrase', term);
    await pressControl('Add');
  }

  it('make the server refuse a post that has an added term', async () => {
    const term = createTestId();

    await addTerm(term);

    await screen.findByLabelText(`Remove ${term}`);
    await expect(publishTestPost(author, { title: term })).rejects.toMatchObject({
      code: 'BLOCKED_TERM',
    });
  });

  it('can be removed', async () => {
    const term = createTestId();
    await addTerm(term);

    await pressControl(`Remove ${term}`);
    await pressAlertButton('Remove');

    await waitFor(() => expect(screen.queryByText(term)).not.toBeOnTheScreen());
  });

  it('need a letter or a digit', async () => {
    await addTerm(' !? ');

    expect(await screen.findByText('Enter a word or phrase')).toBeOnTheScreen();
  });
});
