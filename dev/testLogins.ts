// These accounts exist only in the emulators, where `npm run dev` creates them.

export const TEST_PASSWORD = 'earshot-demo';

export const TEST_LOGINS = {
  /** A keyboardist with three profiles, posts, connections, chats and notifications. */
  nina: 'nina@earshot.test',
  /** A drummer, for the other side of a chat. */
  bob: 'bob@earshot.test',
  /** The band Maré Alta, which is looking for a bassist. */
  band: 'mare@earshot.test',
  /** The owner of five businesses, so the account is at its profile limit. */
  business: 'aurora@earshot.test',
  moderator: 'moderator@earshot.test',
  suspended: 'suspended@earshot.test',
  /** One profile in a town with nobody else, so every list is empty. */
  newcomer: 'newcomer@earshot.test',
  /** Every text at its maximum length. */
  longText: 'long@earshot.test',
};

export type TestLoginName = keyof typeof TEST_LOGINS;
