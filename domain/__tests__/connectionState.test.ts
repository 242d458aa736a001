import { applyConnectionChange, getConnectionState } from '../connectionState';

// Each profile id is the name of its state.
const network = {
  connectedIds: ['connected'],
  sentRequestIds: ['sent'],
  receivedRequestIds: ['received'],
};

describe('applyConnectionChange', () => {
  it.each([
    ['requestConnection', 'none', 'sent'],
    ['requestConnection', 'received', 'connected'],
    ['requestConnection', 'connected', 'connected'],
    ['acceptConnection', 'received', 'connected'],
    ['acceptConnection', 'none', 'none'],
    ['declineConnection', 'received', 'none'],
    ['removeConnection', 'sent', 'none'],
    ['removeConnection', 'connected', 'none'],
    ['removeConnection', 'received', 'received'],
  ])('%s takes the state %s to %s', (action, otherProfileId, expectedState) => {
    const result = applyConnectionChange(network, { action, otherProfileId });

    expect(getConnectionState(result, otherProfileId)).toBe(expectedState);
  });

  it('moves the profile to the end of its new list and keeps the others', () => {
    const change = { action: 'acceptConnection', otherProfileId: 'received' };

    expect(applyConnectionChange(network, change)).toEqual({
      connectedIds: ['connected', 'received'],
      sentRequestIds: ['sent'],
      receivedRequestIds: [],
    });
  });
});
