import { renderApp } from './renderApp';
import { screen } from '@testing-library/react-native';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';
import { allocateTestArea } from '@test/support/locations';

/** A band's post, with `postValues` overriding the form's values, and a musician beside it. */
export async function createPostFixture(postValues) {
  const point = await allocateTestArea();
  const [author, visitor] = await Promise.all([
    createTestProfile({ point, type: 'band', name: 'Maré Alta', whatsapp: '(11) 96123-4567' }),
    createTestProfile({ point, name: 'Nina Costa' }),
  ]);
  return { author, visitor, post: await publishTestPost(author, postValues) };
}

/** Starts the app at the post as `reader`, and waits for its content. */
export async function renderPost(reader, post, query = '') {
  const services = await renderApp({ account: reader.account, url: `/post/${post.id}${query}` });
  await screen.findByRole('heading', { name: post.title });
  return services;
}
