import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { EMPTY_NETWORK } from '@domain/connection';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import {
  createViewerAndAuthor,
  expectRowTitles,
  scrollToListEnd,
  storeProfileCopies,
} from '@test/app/feed';
import { findAlert, pressAlertButton, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { blockTestProfile, connectTestProfiles, publishTestPost } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

const fetchProfile = jest.spyOn(require('@/database/profiles'), 'fetchProfile');

let viewer;
let band;

beforeEach(async () => {
  ({ viewer, author: band } = await createViewerAndAuthor());
  fetchProfile.mockClear();
});

function sendRequest(sender, recipient) {
  return sender.api.requestConnection({ profileId: sender.id, otherProfileId: recipient.id });
}

async function openNetwork(segment) {
  await renderApp({ account: viewer.account, url: '/network' });
  if (segment) await pressControl(new RegExp(`^${segment}`), 'tab');
}

function expectStoredNetwork(lists) {
  return waitFor(async () => {
    const network = await readStoredDocument(`networks/${viewer.id}`);
    expect(network).toEqual({ ...EMPTY_NETWORK, ...lists });
  });
}

/** Keeps the calls of `callableName` from the server. Returns a function that makes them fail. */
function interceptCallable(callableName) {
  const { fetch } = globalThis;
  let failCalls;
  const failure = new Promise((_resolve, reject) => {
    failCalls = () => reject(new TypeError('Request was lost'));
  });
  globalThis.fetch = (url, options) =>
    `${options?.body}`.includes(callableName) ? failure : fetch(url, options);
  return failCalls;
}

describe('a received request', () => {
  const ACCEPT_LABEL = 'Accept request from Maré Alta';

  beforeEach(() => sendRequest(band, viewer));

  it('is counted on the Network tab', async () => {
    await renderApp({ account: viewer.account, url: '/feed' });

    expect(await screen.findByRole('tab', { name: 'Network, 1' })).toBeOnTheScreen();
  });

  it('becomes a connection on Accept', async () => {
    await openNetwork('Received');

    await pressControl(ACCEPT_LABEL);

    await expectStoredNetwork({ connectedIds: [band.id] });
  });

  it('is removed on Decline', async () => {
    await openNetwork('Received');

    await pressControl('Decline request from Maré Alta');

    await expectStoredNetwork({});
  });

  it('shows as accepted until the call fails, and then returns', async () => {
    await openNetwork('Received');
    const failCalls = interceptCallable('acceptConnection');
    await pressControl(ACCEPT_LABEL);
    await screen.findByText('As Ana Souza · 1 connection');

    failCalls();

    expect(await screen.findByRole('button', { name: ACCEPT_LABEL })).toBeOnTheScreen();
  });

  it('cannot be accepted by a suspended account', async () => {
    await updateStoredDocument(`accounts/${viewer.account.uid}`, { status: 'suspended' });

    await openNetwork('Received');

    expect(await screen.findByRole('button', { name: ACCEPT_LABEL })).toBeDisabled();
  });

  it('can still be declined when its sender has been hidden', async () => {
    await updateStoredDocument(`profiles/${band.id}`, { hidden: true });
    await openNetwork('Received');

    await pressControl('Decline request from Deleted profile');

    await expectStoredNetwork({});
  });

  it('is neither listed nor counted when its sender is blocked', async () => {
    await blockTestProfile(viewer, band);
    await updateStoredDocument(`networks/${viewer.id}`, { receivedRequestIds: [band.id] });

    await openNetwork('Received');

    await screen.findByText('No requests to answer');
    expect(screen.queryByRole('tab', { name: 'Network, 1' })).not.toBeOnTheScreen();
  });
});

it('withdraws a sent request on Cancel', async () => {
  await sendRequest(viewer, band);
  await openNetwork('Sent');

  await pressControl('Withdraw request to Maré Alta');

  await expectStoredNetwork({});
});

describe('a connection', () => {
  beforeEach(() => connectTestProfiles(viewer, band));

  it('is removed after a confirmation', async () => {
    await openNetwork();
    await pressControl('Remove Maré Alta');

    await pressAlertButton('Remove');

    await expectStoredNetwork({});
  });

  it('cannot be removed offline', async () => {
    await openNetwork();
    await screen.findByRole('button', { name: 'Remove Maré Alta' });

    setNetworkConnected(false);

    await screen.findByRole('alert', { name: /^Offline/ });
    expect(screen.getByRole('button', { name: 'Remove Maré Alta' })).toBeDisabled();
  });

  it('has its posts listed under Activity', async () => {
    await publishTestPost(band, { title: 'Post 0' });

    await openNetwork('Activity');

    await expectRowTitles(['Post 0']);
  });
});

describe('with 500 connections', () => {
  function buildLatestNames(count) {
    return Array.from({ length: count }, (_, index) => `Member ${40 - index}`);
  }

  beforeEach(async () => {
    const latestMembers = await storeProfileCopies(band, 40);
    const earlierIds = Array.from({ length: 460 }, createTestId);
    const connectedIds = [...earlierIds, ...latestMembers.map(({ id }) => id)];
    await updateStoredDocument(`networks/${viewer.id}`, { connectedIds });
    await openNetwork();
    await expectRowTitles(buildLatestNames(20), 'Member');
  });

  it('reads only the profiles of the rows that are shown', () => {
    expect(fetchProfile).toHaveBeenCalledTimes(20);
  });

  it('shows the next rows at the end of the list', async () => {
    scrollToListEnd();

    await expectRowTitles(buildLatestNames(40), 'Member');
  });
});

describe('the Connect button', () => {
  function openBandProfile() {
    return renderApp({ account: viewer.account, url: `/profile/${band.id}` });
  }

  it('sends a request', async () => {
    await openBandProfile();

    await pressControl('Connect');

    await expectStoredNetwork({ sentRequestIds: [band.id] });
  });

  it('withdraws a sent request after a confirmation', async () => {
    await sendRequest(viewer, band);
    await openBandProfile();
    await pressControl('Requested');

    await pressAlertButton('Withdraw');

    await expectStoredNetwork({});
  });

  it('accepts a received request', async () => {
    await sendRequest(band, viewer);
    await openBandProfile();

    await pressControl('Accept');

    await expectStoredNetwork({ connectedIds: [band.id] });
  });

  it('asks before it removes a connection', async () => {
    await connectTestProfiles(viewer, band);
    await openBandProfile();

    await pressControl('Connected');

    expect((await findAlert()).title).toBe('Remove Maré Alta from your connections?');
  });
});
