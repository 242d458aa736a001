import { EMPTY_NETWORK } from '@domain/connection';
import { getPairId } from '@domain/ids';
import { PROFILE_RATE_LIMITS } from '@domain/limits';
import { collections } from '@functions/core/collections';
import { createTestProfile } from '@test/support/accounts';
import { connectTestProfiles } from '@test/support/actions';
import { createTestId } from '@test/support/builders';
import { repeatSequentially } from '@test/support/posts';
import {
  buildPairInput,
  createInProcessProfile,
  createProfilePair,
  eraseTestProfile,
} from '@test/support/profilePairs';
import { fetchDocument, fetchNetwork, fetchNotifications } from '@test/support/storedState';

let sender;
let recipient;

beforeEach(async () => {
  [sender, recipient] = await createProfilePair();
});
afterEach(() => jest.restoreAllMocks());

const sendRequest = (actor, other) => actor.api.requestConnection(buildPairInput(actor, other));
const acceptRequest = (actor, other) => actor.api.acceptConnection(buildPairInput(actor, other));
const declineRequest = (actor, other) => actor.api.declineConnection(buildPairInput(actor, other));
const removeConnection = (actor, other) => actor.api.removeConnection(buildPairInput(actor, other));

async function expectNetworks(senderLists, recipientLists) {
  expect(await fetchNetwork(sender)).toEqual({ ...EMPTY_NETWORK, ...senderLists });
  expect(await fetchNetwork(recipient)).toEqual({ ...EMPTY_NETWORK, ...recipientLists });
}

function expectPendingRequest() {
  return expectNetworks({ sentRequestIds: [recipient.id] }, { receivedRequestIds: [sender.id] });
}

function expectConnection() {
  return expectNetworks({ connectedIds: [recipient.id] }, { connectedIds: [sender.id] });
}

describe('requestConnection', () => {
  it('lists the request as sent and as received', async () => {
    await sendRequest(sender, recipient);

    await expectPendingRequest();
  });

  it('rejects requests beyond the daily ceiling, also after cancelling them', async () => {
    const maxCount = 3;
    jest.replaceProperty(PROFILE_RATE_LIMITS.connectionRequest, 'maxCount', maxCount);
    await repeatSequentially(maxCount, async () => {
      await sendRequest(sender, recipient);
      await removeConnection(sender, recipient);
    });

    await expect(sendRequest(sender, recipient)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  it('notifies the recipient', async () => {
    await sendRequest(sender, recipient);

    expect(await fetchNotifications(recipient)).toMatchObject([
      {
        kind: 'connection',
        connectionEvent: 'requested',
        targetType: 'profile',
        targetId: sender.id,
      },
    ]);
  });

  it('keeps one pending request when it is repeated', async () => {
    await sendRequest(sender, recipient);

    await sendRequest(sender, recipient);

    await expectPendingRequest();
  });

  it('connects two profiles whose requests cross', async () => {
    await Promise.all([sendRequest(sender, recipient), sendRequest(recipient, sender)]);

    await expectConnection();
  });

  it.each([
    ['the same profile', () => sender],
    ['a profile of the same account', () => createTestProfile({ account: sender.account })],
    ['an unknown profile', () => ({ id: createTestId() })],
  ])('rejects a request to %s with CANNOT_CONNECT', async (_name, getTarget) => {
    const result = sendRequest(sender, await getTarget());

    await expect(result).rejects.toMatchObject({ code: 'CANNOT_CONNECT' });
  });
});

describe('a pending request', () => {
  beforeEach(() => sendRequest(sender, recipient));

  it('becomes a connection when it is accepted', async () => {
    await acceptRequest(recipient, sender);

    await expectConnection();
  });

  it('notifies its sender when it is accepted', async () => {
    await acceptRequest(recipient, sender);

    expect(await fetchNotifications(sender)).toMatchObject([
      { connectionEvent: 'accepted', actorProfileId: recipient.id },
    ]);
  });

  it('can be accepted twice, as a retry does', async () => {
    await acceptRequest(recipient, sender);

    await acceptRequest(recipient, sender);

    await expectConnection();
  });

  it('cannot be accepted by its sender', async () => {
    const result = acceptRequest(sender, recipient);

    await expect(result).rejects.toMatchObject({ code: 'CONNECTION_NOT_FOUND' });
  });

  it('leaves both lists when it is cancelled', async () => {
    await removeConnection(sender, recipient);

    await expectNetworks(EMPTY_NETWORK, EMPTY_NETWORK);
  });

  it('cannot be accepted after it is cancelled', async () => {
    await removeConnection(sender, recipient);

    const result = acceptRequest(recipient, sender);

    await expect(result).rejects.toMatchObject({ code: 'CONNECTION_NOT_FOUND' });
  });

  it('cannot be cancelled by its recipient', async () => {
    await removeConnection(recipient, sender);

    await expectPendingRequest();
  });
});

describe('a declined request', () => {
  beforeEach(async () => {
    await sendRequest(sender, recipient);
    await declineRequest(recipient, sender);
  });

  it("leaves the recipient's list and stays in the sender's", async () => {
    await expectNetworks({ sentRequestIds: [recipient.id] }, EMPTY_NETWORK);
  });

  it('does not notify its sender', async () => {
    expect(await fetchNotifications(sender)).toEqual([]);
  });

  it('does not notify again when it is cancelled and sent again', async () => {
    const notifications = await fetchNotifications(recipient);
    await removeConnection(sender, recipient);

    await sendRequest(sender, recipient);

    expect(await fetchNotifications(recipient)).toEqual(notifications);
  });

  it('becomes a connection when its recipient sends a request', async () => {
    await sendRequest(recipient, sender);

    await expectConnection();
  });
});

it('lets the profile that accepted a connection remove it', async () => {
  await connectTestProfiles(sender, recipient);

  await removeConnection(recipient, sender);

  await expectNetworks(EMPTY_NETWORK, EMPTY_NETWORK);
});

it("erases a deleted profile's connections and requests in both directions", async () => {
  const requester = await createInProcessProfile();
  await connectTestProfiles(sender, recipient);
  await sendRequest(requester, sender);

  await eraseTestProfile(sender);

  expect(await fetchNetwork(recipient)).toEqual(EMPTY_NETWORK);
  expect(await fetchNetwork(requester)).toEqual(EMPTY_NETWORK);
  expect(await fetchNetwork(sender)).toBeUndefined();
  expect(
    await fetchDocument(collections.connections, getPairId(sender.id, recipient.id)),
  ).toBeUndefined();
});
