import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@domain/time';
import { updateStoredDocument } from '@test/app/adminFirestore';
import { pullToRefresh } from '@test/app/feed';
import { createPostFixture, renderPost } from '@test/app/postDetail';

/** Leaves the status 'active', as it is until the expiry job runs. */
function moveExpiryToPast(post) {
  return updateStoredDocument(`posts/${post.id}`, { expiresAt: new Date(Date.now() - HOUR_MS) });
}

describe('acceptance 6: a price of 10000 with a 20% discount', () => {
  it('shows the original price struck through, and 8000', async () => {
    const { visitor, post } = await createPostFixture({ price: '100', discountPct: '20' });

    await renderPost(visitor, post);

    expect(screen.getByText('R$100.00')).toHaveStyle({ textDecorationLine: 'line-through' });
    expect(screen.getByText('R$80.00')).not.toHaveStyle({ textDecorationLine: 'line-through' });
  });
});

describe('acceptance 7: a post whose expiresAt is in the past', () => {
  it('is absent from the Feed after a refresh', async () => {
    const { visitor, post } = await createPostFixture();
    await renderApp({ account: visitor.account, url: '/feed' });
    await screen.findByText(post.title);
    await moveExpiryToPast(post);

    pullToRefresh();

    await waitFor(() => expect(screen.queryByText(post.title)).not.toBeOnTheScreen());
  });

  it('shows as Expired with Renew for the author', async () => {
    const { author, post } = await createPostFixture();
    await moveExpiryToPast(post);

    await renderPost(author, post);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Renew' })).toBeEnabled();
  });
});
