import { createPostFixture, renderPost } from '@test/app/postDetail';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { doc, writeBatch } from 'firebase/firestore/lite';
import { DAY_MS } from '@domain/time';
import { adminFirestore, updateStoredDocument } from '@test/app/adminFirestore';
import { fillField, pressControl } from '@test/app/interactions';
import { listCommands } from '@test/app/mocks/legendList';
import { addTestComment } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

const COMMENT_COUNT = 500;
const fetchDocuments = jest.spyOn(require('@/database/firestoreReads'), 'fetchDocuments');

/** Writes "Comment 0" and onwards directly, since that many exceed the rate limit. */
async function createPostWithManyComments() {
  const fixture = await createPostFixture();
  const startTime = Date.now() - DAY_MS;
  const comments = Array.from({ length: COMMENT_COUNT }, (_, index) => {
    const id = createTestId();
    const createdAt = new Date(startTime + index);
    return {
      id,
      postId: fixture.post.id,
      profileId: fixture.author.id,
      parentId: null,
      text: `Comment ${index}`,
      mentions: [],
      mentionHandles: [],
      status: 'visible',
      replyCount: 0,
      sortKey: `${createdAt.toISOString()}_${id}`,
      createdAt,
    };
  });
  const batch = writeBatch(adminFirestore);
  comments.forEach((comment) => batch.set(doc(adminFirestore, 'comments', comment.id), comment));
  await batch.commit();
  await updateStoredDocument(`posts/${fixture.post.id}`, { commentCount: COMMENT_COUNT });
  return { ...fixture, comments };
}

async function renderManyComments(linkedIndex) {
  const fixture = await createPostWithManyComments();
  const linkedComment = fixture.comments[linkedIndex];
  fetchDocuments.mockClear();
  await renderPost(
    fixture.visitor,
    fixture.post,
    linkedComment && `?commentId=${linkedComment.id}`,
  );
  await screen.findByText(linkedComment?.text ?? 'Comment 0');
  return fixture;
}

async function countQueriedComments() {
  const results = await Promise.all(fetchDocuments.mock.results.map(({ value }) => value));
  return results.flat().filter((document) => 'sortKey' in document).length;
}

it('reads each page once', async () => {
  await renderManyComments();

  fireEvent(screen.getByTestId('list'), 'endReached');

  await screen.findByText('Comment 39');
  expect(await countQueriedComments()).toBe(40);
});

it('adds a reply to a loaded page without reading the page again', async () => {
  const { author, post, comments } = await renderManyComments();

  await addTestComment(author, post, 'A late reply', comments[3].id);

  await screen.findByText('A late reply');
  expect(await countQueriedComments()).toBe(20);
});

it('removes a deleted comment from a loaded page', async () => {
  const { author, comments } = await renderManyComments();

  await author.api.deleteComment({ profileId: author.id, commentId: comments[3].id });

  await waitFor(() => expect(screen.queryByText('Comment 3')).not.toBeOnTheScreen());
});

it('shows my new comment although later pages are not loaded', async () => {
  await renderManyComments();

  await fillField('Comment as Nina Costa', 'Still free?');
  await pressControl('Send');

  await screen.findByLabelText('Delete comment');
  expect(screen.getByText('Still free?')).toBeOnTheScreen();
});

describe('a link to a comment beyond the first page', () => {
  it('scrolls to it and highlights it', async () => {
    await renderManyComments(450);

    const highlightedRow = screen.getByTestId('highlighted-comment');
    expect(within(highlightedRow).getByText('Comment 450')).toBeOnTheScreen();
    // It follows the first page and the row that loads more.
    await waitFor(() =>
      expect(listCommands.scrollToIndex).toHaveBeenCalledWith(
        expect.objectContaining({ index: 21 }),
      ),
    );
  });

  it('reads none of the pages before it', async () => {
    await renderManyComments(450);

    fireEvent(screen.getByTestId('list'), 'endReached');

    await screen.findByText('500 comments');
    expect(await countQueriedComments()).toBe(20);
  });
});

it('says when a linked comment is gone', async () => {
  const { visitor, post } = await createPostFixture();

  await renderPost(visitor, post, `?commentId=${createTestId()}`);

  expect(await screen.findByText('This comment is no longer available.')).toBeOnTheScreen();
});
