import { restartApp } from '@test/app/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { fillField, pressAlertButton, pressControl } from '@test/app/interactions';
import { dropNextRequest, setNetworkConnected } from '@test/app/network';
import { createPostFixture, renderPost } from '@test/app/postDetail';
import { createTestProfile } from '@test/support/accounts';
import { addTestComment, blockTestProfile } from '@test/support/actions';

const INPUT_LABEL = 'Comment as Nina Costa';

/** Opens, as the visitor, a post on which its author has commented "Any questions?". */
async function renderCommentedPost() {
  const fixture = await createPostFixture();
  const comment = await addTestComment(fixture.author, fixture.post, 'Any questions?');
  const services = await renderPost(fixture.visitor, fixture.post);
  await screen.findByRole('button', { name: 'Reply to Maré Alta' });
  return { ...fixture, comment, services };
}

async function sendComment(text) {
  await fillField(INPUT_LABEL, text);
  await pressControl('Send');
}

/** Only a comment that the server has saved offers Delete. */
function findSavedComment() {
  return screen.findByRole('button', { name: 'Delete comment' });
}

function typeWithCaret(text, caretIndex = text.length) {
  const input = screen.getByLabelText(INPUT_LABEL);
  fireEvent.changeText(input, text);
  fireEvent(input, 'selectionChange', {
    nativeEvent: { selection: { start: caretIndex, end: caretIndex } },
  });
}

describe('reading', () => {
  it("shows another profile's comment as it arrives", async () => {
    const { author, post } = await renderCommentedPost();

    await addTestComment(author, post, 'Doors open at eight');

    expect(await screen.findByText('Doors open at eight')).toBeOnTheScreen();
  });

  it("neither counts nor lists a blocked profile's comment", async () => {
    const { visitor, post } = await renderCommentedPost();
    const stranger = await createTestProfile({ point: post });
    await addTestComment(stranger, post, 'Sell the piano');
    await screen.findByText('2 comments');

    await blockTestProfile(visitor, stranger);

    await screen.findByText('1 comment');
    expect(screen.queryByText('Sell the piano')).not.toBeOnTheScreen();
  });

  it('keeps a placeholder above the reply to a deleted comment', async () => {
    const { author, visitor, post, comment } = await renderCommentedPost();
    await addTestComment(visitor, post, 'When?', comment.id);

    await author.api.deleteComment({ profileId: author.id, commentId: comment.id });

    expect(await screen.findByText('Comment deleted')).toBeOnTheScreen();
  });

  it("opens the report form for another profile's comment", async () => {
    await renderCommentedPost();

    await pressControl('Report comment');

    expect(await screen.findByRole('heading', { name: 'Report comment' })).toBeOnTheScreen();
  });

  it('links only the mentions that the server resolved', async () => {
    const { author, visitor, post } = await renderCommentedPost();

    await addTestComment(author, post, `@${visitor.handle} and @nobody_has_this`);

    expect(await screen.findByRole('link', { name: `@${visitor.handle}` })).toBeOnTheScreen();
    expect(screen.queryByRole('link', { name: '@nobody_has_this' })).not.toBeOnTheScreen();
  });
});

describe('writing', () => {
  it('shows a comment before the server answers', async () => {
    const { services } = await renderCommentedPost();
    jest.spyOn(services.api, 'addComment').mockReturnValue(new Promise(() => {}));

    await sendComment('Is Tuesday good?');

    expect(screen.getByText('Is Tuesday good?')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('saves a reply in its thread', async () => {
    const { comment } = await renderCommentedPost();

    await pressControl('Reply to Maré Alta');
    await fillField('Reply as Nina Costa', 'When?');
    await pressControl('Send');

    await findSavedComment();
    expect(await readStoredDocument(`comments/${comment.id}`)).toMatchObject({ replyCount: 1 });
  });

  it('deletes an own comment after a confirmation', async () => {
    const { visitor, post } = await renderCommentedPost();
    await addTestComment(visitor, post, 'Wrong post');

    await pressControl('Delete comment');
    await pressAlertButton('Delete');

    await waitFor(() => expect(screen.queryByText('Wrong post')).not.toBeOnTheScreen());
  });

  it('keeps a draft across a restart', async () => {
    const { post } = await renderCommentedPost();
    await fillField(INPUT_LABEL, 'Is Tues');

    await restartApp({ url: `/post/${post.id}` });

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveDisplayValue('Is Tues');
  });

  it('disables Send while offline', async () => {
    await renderCommentedPost();
    await fillField(INPUT_LABEL, 'Is Tuesday good?');

    setNetworkConnected(false);

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  });

  it('re-renders no comment row while typing', async () => {
    const renderRow = jest.spyOn(require('@/components/comments/CommentRow'), 'default');
    await renderCommentedPost();
    // The first event also commits renders that a network response has scheduled.
    ['x', ''].forEach((text) => typeWithCaret(text));
    const renderCount = renderRow.mock.calls.length;

    ['H', 'Hi', 'Hi @', 'Hi @m'].forEach((text) => typeWithCaret(text));

    expect(renderCount).toBeGreaterThan(0);
    expect(renderRow).toHaveBeenCalledTimes(renderCount);
  });
});

describe('a dropped connection', () => {
  async function sendWithFault(stage) {
    const fixture = await renderCommentedPost();
    dropNextRequest('addComment', stage);
    await sendComment('Is Tuesday good?');
    return fixture;
  }

  async function expectSavedOnce(post) {
    await findSavedComment();
    expect(screen.getAllByText('Is Tuesday good?').length).toBe(1);
    expect(await readStoredDocument(`posts/${post.id}`)).toMatchObject({ commentCount: 2 });
  }

  it('before the commit, gives one comment after Retry', async () => {
    const { post } = await sendWithFault('request');

    await pressControl('Retry');

    await expectSavedOnce(post);
  });

  it('after the commit, gives one comment without Retry', async () => {
    const { post } = await sendWithFault('response');

    await expectSavedOnce(post);
  });

  it('after the commit, gives one comment after Retry when the listener has not reported it', async () => {
    jest
      .spyOn(require('@/database/comments'), 'subscribeToNewComments')
      .mockReturnValueOnce(() => {});
    const { post } = await sendWithFault('response');

    await pressControl('Retry');

    await expectSavedOnce(post);
  });

  it('keeps the comment for Retry after a restart', async () => {
    const { post } = await sendWithFault('request');
    await screen.findByText('Not sent');
    await restartApp({ url: `/post/${post.id}` });

    await pressControl('Retry');

    await expectSavedOnce(post);
  });

  it('returns the comment to the composer for editing', async () => {
    await sendWithFault('request');

    await pressControl('Edit');

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('Is Tuesday good?');
  });
});

describe('the stored format of version 1', () => {
  async function restartWithStoredValue(keyPrefix, buildValue) {
    const { visitor, post, comment } = await renderCommentedPost();
    const replyTarget = { commentId: comment.id, threadId: comment.id, authorName: 'Maré Alta' };
    const value = buildValue(post.id, { text: 'Stored text', replyTarget });
    device.mmkvStores.app.set(`${keyPrefix}.${visitor.id}`, JSON.stringify(value));
    await restartApp({ url: `/post/${post.id}` });
  }

  it('opens as a draft', async () => {
    await restartWithStoredValue('commentDrafts', (postId, draft) => ({ [postId]: draft }));

    expect(await screen.findByDisplayValue('Stored text')).toBeOnTheScreen();
  });

  it('opens as an unsent comment', async () => {
    await restartWithStoredValue('unsentComments', (postId, draft) => [
      { id: 'a'.repeat(20), postId, ...draft },
    ]);

    expect(await screen.findByText('Stored text')).toBeOnTheScreen();
  });
});

describe('mention suggestions', () => {
  it('insert someone in the thread at the caret, without a search', async () => {
    const { author } = await renderCommentedPost();
    typeWithCaret('Hi @mar, when?', 'Hi @mar'.length);

    fireEvent.press(screen.getByRole('button', { name: `Mention Maré Alta, @${author.handle}` }));

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue(`Hi @${author.handle}, when?`);
  });

  it('find a profile outside the thread by its handle', async () => {
    const { post } = await renderCommentedPost();
    const { handle } = await createTestProfile({ point: post, name: 'Bob Reis' });

    typeWithCaret(`@${handle.slice(0, -1)}`);

    expect(
      await screen.findByRole('button', { name: `Mention Bob Reis, @${handle}` }),
    ).toBeOnTheScreen();
  });
});
