import { EMPTY_BLOCK_LIST } from '@domain/block';
import { EMPTY_NETWORK } from '@domain/connection';
import { collections } from '@functions/core/collections';
import { createTestProfile } from '@test/support/accounts';
import { blockTestProfile, connectTestProfiles, sendTestMessage } from '@test/support/actions';
import { buildPairInput, createProfilePair, eraseTestProfile } from '@test/support/profilePairs';
import { fetchDocument, fetchNetwork, fetchNotifications } from '@test/support/storedState';

let blocker;
let blocked;

beforeEach(async () => {
  [blocker, blocked] = await createProfilePair();
});

const createSecondProfile = ({ account }) => createTestProfile({ account });
const fetchBlockList = ({ account }) => fetchDocument(collections.blockLists, account.uid);
const unblockProfile = (profile) => blocker.api.unblockProfile(buildPairInput(blocker, profile));

function blockForAllProfiles() {
  return blocker.api.blockProfile({ ...buildPairInput(blocker, blocked), isForAllProfiles: true });
}

function expectMessageRejected(sender, recipient) {
  return expect(sendTestMessage(sender, recipient)).rejects.toMatchObject({
    code: 'CANNOT_MESSAGE',
  });
}

function expectMessageAccepted(sender, recipient) {
  return expect(sendTestMessage(sender, recipient)).resolves.toMatchObject({
    senderProfileId: sender.id,
  });
}

describe('blockProfile', () => {
  it("rejects a profile of the blocker's own account with CANNOT_BLOCK", async () => {
    const result = blockTestProfile(blocker, await createSecondProfile(blocker));

    await expect(result).rejects.toMatchObject({ code: 'CANNOT_BLOCK' });
  });

  it("ends the pair's pending request", async () => {
    await blocked.api.requestConnection(buildPairInput(blocked, blocker));

    await blockTestProfile(blocker, blocked);

    expect(await fetchNetwork(blocker)).toEqual(EMPTY_NETWORK);
    expect(await fetchNetwork(blocked)).toEqual(EMPTY_NETWORK);
  });

  it("covers each of the blocker's profiles with isForAllProfiles", async () => {
    const secondProfile = await createSecondProfile(blocker);

    await blockForAllProfiles();

    await expectMessageRejected(blocked, blocker);
    await expectMessageRejected(blocked, secondProfile);
  });

  it("ends each profile's connection with isForAllProfiles", async () => {
    await connectTestProfiles(blocker, blocked);
    await connectTestProfiles(await createSecondProfile(blocker), blocked);

    await blockForAllProfiles();

    expect(await fetchNetwork(blocked)).toEqual(EMPTY_NETWORK);
  });

  it('reaches the account of a profile that is already deleted', async () => {
    await blocked.api.deleteProfile({ profileId: blocked.id });

    await blockTestProfile(blocker, blocked);

    await expectMessageRejected(await createSecondProfile(blocked), blocker);
  });
});

describe('a block', () => {
  beforeEach(() => blockTestProfile(blocker, blocked));

  it('appears in both block lists', async () => {
    expect(await fetchBlockList(blocker)).toEqual({
      blockedIdsByProfileId: { [blocker.id]: [blocked.id] },
      blockerIds: [],
    });
    expect(await fetchBlockList(blocked)).toEqual({
      blockedIdsByProfileId: {},
      blockerIds: [blocker.id],
    });
  });

  it('rejects messages in both directions', async () => {
    await expectMessageRejected(blocked, blocker);
    await expectMessageRejected(blocker, blocked);
  });

  it('rejects a connection request', async () => {
    const result = blocked.api.requestConnection(buildPairInput(blocked, blocker));

    await expect(result).rejects.toMatchObject({ code: 'CANNOT_CONNECT' });
  });

  it('holds against a second profile of the blocked account', async () => {
    await expectMessageRejected(await createSecondProfile(blocked), blocker);
  });

  it('holds against a recreated profile', async () => {
    await eraseTestProfile(blocked);

    const recreatedProfile = await createTestProfile({
      account: blocked.account,
      handle: blocked.handle,
    });

    await expectMessageRejected(recreatedProfile, blocker);
  });

  it("does not cover the blocker's other profiles", async () => {
    await expectMessageAccepted(blocked, await createSecondProfile(blocker));
  });

  it("is erased with the blocker's profile", async () => {
    await eraseTestProfile(blocker);

    expect(await fetchBlockList(blocker)).toEqual(EMPTY_BLOCK_LIST);
    expect(await fetchBlockList(blocked)).toEqual(EMPTY_BLOCK_LIST);
  });
});

describe("the blocked account's second profile", () => {
  let secondProfile;

  beforeEach(async () => {
    secondProfile = await createSecondProfile(blocked);
    await connectTestProfiles(blocker, secondProfile);
    await blockTestProfile(blocker, blocked);
  });

  it("is not revealed by the blocker's block list", async () => {
    expect(JSON.stringify(await fetchBlockList(blocker))).not.toContain(secondProfile.id);
  });

  it('is not revealed by an ended connection', async () => {
    expect(await fetchNetwork(blocker)).toMatchObject({ connectedIds: [secondProfile.id] });
  });

  it('is not revealed by a refused message', async () => {
    await expectMessageAccepted(blocker, secondProfile);
  });

  it('gets no notification from the blocker', async () => {
    const notifications = await fetchNotifications(secondProfile);

    await sendTestMessage(blocker, secondProfile);

    expect(await fetchNotifications(secondProfile)).toEqual(notifications);
  });
});

describe('unblockProfile', () => {
  beforeEach(() => blockTestProfile(blocker, blocked));

  it('allows messages again', async () => {
    await unblockProfile(blocked);

    await expectMessageAccepted(blocked, blocker);
  });

  it('empties both block lists', async () => {
    await unblockProfile(blocked);

    expect(await fetchBlockList(blocker)).toEqual(EMPTY_BLOCK_LIST);
    expect(await fetchBlockList(blocked)).toEqual(EMPTY_BLOCK_LIST);
  });

  it('does nothing when the blocked profile calls it', async () => {
    await blocked.api.unblockProfile(buildPairInput(blocked, blocker));

    await expectMessageRejected(blocked, blocker);
  });

  it('keeps the account blocked while another of its profiles is', async () => {
    await blockTestProfile(blocker, await createSecondProfile(blocked));

    await unblockProfile(blocked);

    await expectMessageRejected(blocked, blocker);
  });

  it('removes the block of a deleted profile', async () => {
    await eraseTestProfile(blocked);

    await unblockProfile(blocked);

    await expectMessageAccepted(await createSecondProfile(blocked), blocker);
  });

  it('removes the block of a deleted account', async () => {
    await blocked.api.deleteAccount({});

    await unblockProfile(blocked);

    expect(await fetchBlockList(blocker)).toEqual(EMPTY_BLOCK_LIST);
  });
});
