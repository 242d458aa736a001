import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { doc, setDoc } from 'firebase/firestore/lite';
import { ScrollView, View } from 'react-native';
import { PROFILE_RATE_LIMITS } from '@domain/limits';
import { DAY_MS, HOUR_MS } from '@domain/time';
import * as postReads from '@/database/posts';
import { adminFirestore, updateStoredDocument } from '@test/app/adminFirestore';
import { chooseDateTime } from '@test/app/chooseDateTime';
import { fetchStoredPosts, startTestPost, submitTestPost } from '@test/app/composer';
import { fillField, pressControl } from '@test/app/interactions';
import { createTestProfile } from '@test/support/accounts';
import { publishTestPost } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

const PUBLISH_BUTTON = 'Publish as Ana Souza';

async function addVideoLink(position, link) {
  await pressControl('Add a YouTube video');
  await fillField(`YouTube link ${position}`, link);
}

async function chooseEventDate(time) {
  await pressControl(/^Date/);
  await chooseDateTime(time);
}

async function blockUniqueTerm() {
  const term = `term${createTestId()}`;
  const { account, api } = await createTestProfile();
  await updateStoredDocument(`accounts/${account.uid}`, { role: 'moderator' });
  await api.setBlockedTerm({ term, isBlocked: true });
  return term;
}

describe('publishing', () => {
  it('stores every field of an offer', async () => {
    const author = await createTestProfile({ whatsapp: '(11) 96123-4567' });
    await startTestPost({ author });
    await fillField('Details', 'For beginners');
    await fillField('Price', '1.500');
    await fillField('Discount', '20%');
    await pressControl('per lesson', 'radio');
    await addVideoLink(1, 'https://youtube.com/shorts/aB3_dE-6gH8?si=AAAA');
    await pressControl('Show WhatsApp', 'switch');
    await pressControl('30 days', 'radio');

    expect(await submitTestPost(author)).toMatchObject({
      category: 'service_offer',
      title: 'Piano lessons',
      body: 'For beginners',
      price: 150000,
      currency: 'BRL',
      priceUnit: 'lesson',
      discountPct: 20,
      youtubeIds: ['aB3_dE-6gH8'],
      showWhatsapp: true,
      durationDays: 30,
    });
  });

  it('stores the structure of a seeking post', async () => {
    const author = await startTestPost();
    await pressControl('Musician wanted', 'radio');
    await pressControl('Bass', 'checkbox');
    await pressControl('Samba', 'checkbox');
    await pressControl('One-off', 'radio');

    expect(await submitTestPost(author)).toMatchObject({
      category: 'seeking_musician',
      instruments: ['bass'],
      genres: ['samba'],
      engagement: 'one_off',
    });
  });

  it('opens the post without reading it', async () => {
    const fetchPost = jest.spyOn(postReads, 'fetchPost');
    const author = await startTestPost();

    await submitTestPost(author);

    expect(await screen.findByRole('heading', { name: 'Piano lessons' })).toBeOnTheScreen();
    expect(fetchPost).not.toHaveBeenCalled();
  });

  it('is disabled for a suspended account', async () => {
    const { account } = await startTestPost();

    await updateStoredDocument(`accounts/${account.uid}`, { status: 'suspended' });

    expect(
      await screen.findByRole('button', { name: PUBLISH_BUTTON, disabled: true }),
    ).toBeOnTheScreen();
  });

  it('offers WhatsApp only to a profile with a number', async () => {
    await startTestPost();

    await screen.findByText('Add a number to your profile first.');

    expect(screen.getByRole('switch', { name: 'Show WhatsApp' })).toBeDisabled();
  });
});

describe('price', () => {
  it('shows the parsed amount', async () => {
    await startTestPost();

    await fillField('Price', '1.500');

    expect(await screen.findByText('Shown as R$1,500.00')).toBeOnTheScreen();
  });

  it('shows the amount after the discount', async () => {
    await startTestPost();
    await fillField('Price', '1.500');

    await fillField('Discount', '20');

    expect(await screen.findByText('Now R$1,200.00')).toBeOnTheScreen();
  });

  it('can be in another currency', async () => {
    await startTestPost();
    await fillField('Price', '80');

    await pressControl('Currency, BRL');
    await pressControl('EUR', 'radio');

    expect(await screen.findByText('Shown as €80.00')).toBeOnTheScreen();
  });
});

describe('event date', () => {
  it('is required for a gig', async () => {
    await startTestPost({ category: 'gig_event' });

    await pressControl(PUBLISH_BUTTON);

    expect(await screen.findByText('Choose the date and time')).toBeOnTheScreen();
  });

  it('must be in the future', async () => {
    await startTestPost({ category: 'gig_event' });

    await chooseEventDate(Date.now() - HOUR_MS);

    expect(await screen.findByText('Choose a date in the future')).toBeOnTheScreen();
  });

  it('offers the duration that lasts until the event', async () => {
    await startTestPost({ category: 'gig_event' });
    await chooseEventDate(Date.now() + 10 * DAY_MS);

    await pressControl('Show for 15 days');

    expect(screen.getByRole('radio', { name: '15 days' })).toBeChecked();
    expect(screen.queryByText(/^The post expires on/)).not.toBeOnTheScreen();
  });

  it('advises renewing when no duration lasts until the event', async () => {
    await startTestPost({ category: 'gig_event' });

    await chooseEventDate(Date.now() + 40 * DAY_MS);

    expect(screen.getByText(/before the event starts. Renew it/)).toBeOnTheScreen();
  });
});

describe('errors', () => {
  it.each([
    ['Add a title', 'Title', ' '],
    ['Use at most 80 characters', 'Title', 'a'.repeat(81)],
    ['Use at most 2,000 characters', 'Details', 'a'.repeat(2001)],
    ['Enter one amount, like 80 or 1,250.50', 'Price', '12x de R$ 44,00'],
    ['Choose 1% to 90%', 'Discount', '95'],
    ['A discount needs a price', 'Discount', '20'],
  ])('shows "%s" beside %s', async (expectedMessage, label, text) => {
    await startTestPost();
    await fillField(label, text);

    await pressControl(PUBLISH_BUTTON);

    expect(await screen.findByHintText(expectedMessage)).toHaveAccessibleName(label);
  });

  it('marks the one link that is not a YouTube video', async () => {
    await startTestPost();
    await addVideoLink(1, 'youtu.be/aB3_dE-6gH8');
    await addVideoLink(2, 'https://www.youtube.com/user/SomeBand');

    await pressControl(PUBLISH_BUTTON);

    expect(await screen.findByHintText('Not a YouTube link')).toHaveAccessibleName(
      'YouTube link 2',
    );
  });

  it('scrolls to the first invalid field', async () => {
    const priceSectionY = 480;
    View.prototype.measureLayout.mockImplementationOnce(function (_ancestor, onSuccess) {
      onSuccess(0, this.props.testID === 'price-section' ? priceSectionY : 0);
    });
    await startTestPost();
    await addVideoLink(1, 'not a link');
    await fillField('Price', 'cheap');

    await pressControl(PUBLISH_BUTTON);

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
        y: priceSectionY,
        animated: true,
      }),
    );
  });

  it('names a blocked term beside the field that has it', async () => {
    const term = await blockUniqueTerm();
    await startTestPost();
    await fillField('Details', `Includes ${term} today`);

    await pressControl(PUBLISH_BUTTON);

    expect(await screen.findByHintText(new RegExp(term))).toHaveAccessibleName('Details');
  });

  it('says when a rate-limited profile can publish again', async () => {
    const author = await startTestPost();
    const useTimes = Array(PROFILE_RATE_LIMITS.post.maxCount).fill(Date.now() - 21 * HOUR_MS);
    await setDoc(doc(adminFirestore, `rateLimits/post_profile_${author.id}`), { useTimes });

    await pressControl(PUBLISH_BUTTON);

    expect(await screen.findByText(/Try again in 3 hours/)).toBeOnTheScreen();
  });
});

describe('editing', () => {
  it('changes only the field that was edited', async () => {
    const author = await createTestProfile();
    const { id } = await publishTestPost(author, {
      category: 'seeking_musician',
      price: '1234.50',
      discountPct: '15',
      priceUnit: 'show',
      instruments: ['bass'],
      youtubeLinks: ['youtu.be/aB3_dE-6gH8'],
      eventAt: Date.now() + DAY_MS,
    });
    const [{ updatedAt, ...original }] = await fetchStoredPosts(author);
    await renderApp({ account: author.account, url: `/post/${id}` });
    await pressControl('Edit');
    await fillField('Title', 'Bassist for Friday');

    expect(await submitTestPost(author)).toMatchObject({
      ...original,
      title: 'Bassist for Friday',
    });
  });

  it('keeps a date that has passed', async () => {
    const author = await createTestProfile();
    const { id } = await publishTestPost(author, {
      category: 'gig_event',
      eventAt: Date.now() + DAY_MS,
    });
    await updateStoredDocument(`posts/${id}`, { eventAt: new Date(Date.now() - DAY_MS) });
    await renderApp({ account: author.account, url: `/compose?postId=${id}` });
    await fillField('Details', 'Thanks for coming');

    expect(await submitTestPost(author)).toMatchObject({ body: 'Thanks for coming' });
  });

  it("refuses another account's post", async () => {
    const { id } = await publishTestPost(await createTestProfile());
    const { account } = await createTestProfile();

    await renderApp({ account, url: `/compose?postId=${id}` });

    expect(await screen.findByText("You can't edit this post")).toBeOnTheScreen();
  });
});
