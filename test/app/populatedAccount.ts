import { DAY_MS } from '@domain/time';
import { createTestProfile } from '@test/support/accounts';
import {
  addTestComment,
  blockTestProfile,
  connectTestProfiles,
  publishTestPost,
  sendTestMessage,
} from '@test/support/actions';
import { createNeighbor } from './mapFixtures';
import { decideTestReport, enqueueTestReport, grantModeratorRole } from './moderation';

export const VIDEO_ID = 'aB3dE5gH7jK';

const MUSIC = { instruments: ['bass'], genres: ['jazz'], youtubeLinks: [`youtu.be/${VIDEO_ID}`] };
const PERFORMER_VALUES = {
  ...MUSIC,
  bio: 'Dates at https://example.com/dates',
  level: 'advanced',
  commitment: 'paid_gigs',
  availableDays: ['fri'],
  isSubstitute: true,
  whatsapp: '(11) 96123-4567',
};

function requestConnection(requester, recipient) {
  return requester.api.requestConnection({ profileId: requester.id, otherProfileId: recipient.id });
}

/**
 * `viewer` is a moderator with a second profile and a row in every list. `spammer` has a comment
 * that `viewer` has hidden.
 */
export async function createPopulatedAccount() {
  const school = await createTestProfile({ type: 'school', name: 'Escola Compasso' });
  const { account } = school;
  const [viewer, band, bassist, singer, spammer] = await Promise.all([
    createNeighbor(school, 1, { account, name: 'Nina Costa', ...PERFORMER_VALUES }),
    createNeighbor(school, 16, { type: 'band', name: 'Maré Alta', ...PERFORMER_VALUES }),
    createNeighbor(school, -8, { name: 'Otávio Brandt', ...PERFORMER_VALUES }),
    createNeighbor(school, -16, { name: 'Helena Quadros' }),
    createNeighbor(school, 5, { name: 'Zeca Trovão' }),
  ]);
  const [ownPost, bandPost] = await Promise.all([
    publishTestPost(viewer, { category: 'seeking_musician', title: 'Bassist wanted', ...MUSIC }),
    publishTestPost(band, {
      category: 'gig_event',
      title: 'Samba night',
      body: 'Tickets at https://example.com/tickets',
      photos: ['file:///1.jpg', 'file:///2.jpg'],
      youtubeLinks: MUSIC.youtubeLinks,
      price: '40',
      discountPct: '25',
      eventAt: Date.now() + 3 * DAY_MS,
      showWhatsapp: true,
    }),
  ]);

  await grantModeratorRole(account);
  await connectTestProfiles(viewer, band);
  await requestConnection(bassist, viewer);
  await requestConnection(viewer, singer);
  await bassist.api.setInterest({ profileId: bassist.id, postId: ownPost.id, isInterested: true });
  await sendTestMessage(viewer, band, 'Do you need keys?', bandPost.id);
  await sendTestMessage(band, viewer, 'Charts are at https://example.com/charts');
  const question = await addTestComment(viewer, bandPost, 'When do you start?');
  await addTestComment(band, bandPost, `At nine, @${viewer.handle}`, question.id);

  const spam = await addTestComment(spammer, bandPost, 'Cheap followers');
  await decideTestReport(viewer, await enqueueTestReport(band, 'comment', spam), 'hide');
  await blockTestProfile(viewer, spammer);
  const report = await enqueueTestReport(singer, 'post', bandPost);
  return { viewer, band, spammer, ownPost, bandPost, report };
}
