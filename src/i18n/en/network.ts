export const enNetwork = {
  actingAs: 'As {{name}}',
  connectionCount_one: '{{count}} connection',
  connectionCount_other: '{{count}} connections',
  segment: { connected: 'Connections', received: 'Received', sent: 'Sent', activity: 'Activity' },
  button: { none: 'Connect', sent: 'Requested', received: 'Accept', connected: 'Connected' },
  buttonHint: {
    none: 'Sends a connection request',
    sent: 'Withdraws your connection request',
    received: 'Accepts the connection request',
    connected: 'Removes the connection',
  },
  decline: 'Decline',
  acceptLabel: 'Accept request from {{name}}',
  declineLabel: 'Decline request from {{name}}',
  withdrawLabel: 'Withdraw request to {{name}}',
  messageLabel: 'Message {{name}}',
  removeLabel: 'Remove {{name}}',
  removal: {
    title: 'Remove {{name}} from your connections?',
    message: "They won't be notified. You can send a new request later.",
  },
  withdrawal: { title: 'Withdraw your request to {{name}}?', action: 'Withdraw' },
  findPeople: 'Find people on the map',
  empty: {
    connected: {
      title: 'No connections yet',
      message: 'Connect with musicians, bands and venues to follow what they post.',
    },
    received: {
      title: 'No requests to answer',
      message: 'When someone wants to connect with you, it shows up here.',
    },
    sent: {
      title: 'No requests waiting',
      message: 'Tap Connect on a profile, and your request waits here for an answer.',
    },
    activity: {
      title: 'No activity yet',
      message: 'Recent posts from your connections show up here.',
    },
  },
};
