import { closeApp, renderApp, restartApp } from '@test/app/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PROFILE_RATE_LIMITS } from '@domain/limits';
import { activeProfileIdEntry } from '@/hooks/session/useSwitchProfile';
import { updateStoredDocument } from '@test/app/adminFirestore';
import {
  createChatProfiles,
  fetchStoredMessages,
  getShownMessageTexts,
  renderConversation,
  sendTypedMessage,
} from '@test/app/chat';
import { device } from '@test/app/device';
import { fillField, pressControl } from '@test/app/interactions';
import { listCommands } from '@test/app/mocks/legendList';
import { deferNextCall, dropNextRequest, setNetworkConnected } from '@test/app/network';
import { createTestProfile } from '@test/support/accounts';
import { sendTestMessage } from '@test/support/actions';
import { createTestId } from '@test/support/builders';

let nina;
let bob;
let services;

beforeEach(async () => {
  ({ nina, bob } = await createChatProfiles());
  services = await renderConversation(nina, bob);
  await screen.findByText('Say hello');
});

async function fetchStoredTexts() {
  return (await fetchStoredMessages(nina, bob)).map(({ text }) => text);
}

async function sendFailingMessage(text) {
  dropNextRequest('sendMessage', 'request');
  await sendTypedMessage(text);
  await screen.findByText('Not sent');
}

describe('a new message', () => {
  it('shows as sending before the server has it', async () => {
    deferNextCall(services.api, 'sendMessage');

    await sendTypedMessage('On my way');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('is scrolled into view when the user was reading older ones', async () => {
    await sendTestMessage(nina, bob);
    await screen.findByText('Hello');
    listCommands.scrollToEnd.mockClear();
    listCommands.getState.mockReturnValueOnce({ isFollowingEnd: false });
    deferNextCall(services.api, 'sendMessage');

    await sendTypedMessage('On my way');

    expect(listCommands.scrollToEnd).toHaveBeenCalledTimes(1);
  });

  it('waits for a slower one before it', async () => {
    const resumeSend = deferNextCall(services.api, 'sendMessage');
    for (const text of ['Part 1', 'Part 2', 'Part 3']) await sendTypedMessage(text);

    resumeSend();

    await screen.findByText(/· Sent$/);
    expect(await fetchStoredTexts()).toEqual(['Part 1', 'Part 2', 'Part 3']);
    expect(getShownMessageTexts(/^Part/)).toEqual(['Part 1', 'Part 2', 'Part 3']);
  });

  it('is sent after the user has left the screen', async () => {
    const resumeSend = deferNextCall(services.api, 'sendMessage');
    for (const text of ['Part 1', 'Part 2']) await sendTypedMessage(text);
    await pressControl('Back');

    resumeSend();

    await waitFor(async () => expect(await fetchStoredTexts()).toEqual(['Part 1', 'Part 2']));
  });

  it('stays with the profile that wrote it after a switch', async () => {
    const trio = await createTestProfile({ account: nina.account, name: 'Trio Lumen' });
    const resumeSend = deferNextCall(services.api, 'sendMessage');
    for (const text of ['Part 1', 'Part 2']) await sendTypedMessage(text);
    act(() => services.localStore.write(activeProfileIdEntry, trio.id));
    await screen.findByText('Chatting as Trio Lumen');

    resumeSend();

    await waitFor(async () => expect(await fetchStoredTexts()).toEqual(['Part 1', 'Part 2']));
    expect(screen.queryByText('Part 1')).not.toBeOnTheScreen();
  });

  it('is shown once, as sent, when the connection drops after the commit', async () => {
    dropNextRequest('sendMessage', 'response');

    await sendTypedMessage('On my way');

    await screen.findByText(/· Sent$/);
    expect(getShownMessageTexts('On my way')).toEqual(['On my way']);
  });
});

describe('a failed message', () => {
  it('is stored once by Retry when the connection dropped before the commit', async () => {
    await sendFailingMessage('On my way');

    await pressControl('Retry');

    await screen.findByText(/· Sent$/);
    expect(await fetchStoredTexts()).toEqual(['On my way']);
  });

  it('is not duplicated when the reply was lost while the screen was closed', async () => {
    const resumeSend = deferNextCall(services.api, 'sendMessage');
    await sendTypedMessage('Part 1');
    await pressControl('Back');
    dropNextRequest('sendMessage', 'response');
    resumeSend();
    await screen.findByText(/^Your message wasn't sent/);

    act(() => router.push(`/chat/${bob.id}`));
    fireEvent.press(screen.getByLabelText('Retry'));
    await sendTypedMessage('Part 2');

    await waitFor(async () => expect(await fetchStoredTexts()).toEqual(['Part 1', 'Part 2']));
  });

  it('can be retried after a restart', async () => {
    await sendFailingMessage('On my way');
    await restartApp({ url: `/chat/${bob.id}` });

    await pressControl('Retry');

    await screen.findByText(/· Sent$/);
    expect(await fetchStoredTexts()).toEqual(['On my way']);
  });

  it('is sent ahead of the next message', async () => {
    await sendFailingMessage('Part 1');

    await sendTypedMessage('Part 2');

    await screen.findByText(/· Sent$/);
    expect(await fetchStoredTexts()).toEqual(['Part 1', 'Part 2']);
  });

  it('can be discarded', async () => {
    await sendFailingMessage('On my way');

    fireEvent(screen.getByText('On my way'), 'longPress');
    await pressControl('Discard');

    expect(await screen.findByText('Say hello')).toBeOnTheScreen();
  });

  it('is flagged in the chat list', async () => {
    await sendTestMessage(nina, bob);
    await sendFailingMessage('On my way');

    act(() => router.dismissTo('/chats'));

    expect(await screen.findByLabelText(/^Bob Reis, A message wasn't sent/)).toBeOnTheScreen();
  });

  it('says when to try again at the rate limit', async () => {
    await sendTestMessage(nina, bob);
    const useTimes = Array(PROFILE_RATE_LIMITS.message.maxCount).fill(Date.now());
    await updateStoredDocument(`rateLimits/message_profile_${nina.id}`, { useTimes });

    await sendTypedMessage('One too many');

    expect(await screen.findByText(/limit for now. Try again in \d+ minutes/)).toBeOnTheScreen();
  });
});

describe('Send', () => {
  it.each([
    ['offline', () => setNetworkConnected(false)],
    [
      'suspended',
      () => updateStoredDocument(`accounts/${nina.account.uid}`, { status: 'suspended' }),
    ],
  ])('is disabled while %s', async (_description, enterState) => {
    await fillField('Message', 'On my way');

    await enterState();

    expect(await screen.findByRole('button', { name: 'Send', disabled: true })).toBeOnTheScreen();
  });

  it('is disabled for text that has only invisible characters', async () => {
    await fillField('Message', '\u200B\u200B');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('a draft', () => {
  it('survives a restart', async () => {
    await fillField('Message', 'Half a thought');

    await restartApp({ url: `/chat/${bob.id}` });

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it('does not appear in another conversation', async () => {
    const lia = await createTestProfile({ name: 'Lia Prado' });
    await fillField('Message', 'For Bob only');

    act(() => router.push(`/chat/${lia.id}`));

    await screen.findByText('Lia Prado');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

it('reads the draft and the outbox that version 1.0 stored', async () => {
  await closeApp();
  device.mmkvStores.app.set(`chatDraft:${nina.id}:${bob.id}`, '"Old draft"');
  device.mmkvStores.app.set(
    `chatOutbox:${nina.id}:${bob.id}`,
    `[{"id":"${createTestId()}","text":"Old message","originPostId":null,"queuedAt":1799380800000,"sentAt":null}]`,
  );

  await renderApp({ url: `/chat/${bob.id}` });

  expect(await screen.findByText('Old message')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Old draft');
});
