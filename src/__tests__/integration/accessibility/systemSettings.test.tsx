import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import {
  createChatProfiles,
  renderChatList,
  renderConversation,
  sendTypedMessage,
} from '@test/app/chat';
import { fillField, pressControl } from '@test/app/interactions';
import { createNeighbor } from '@test/app/mapFixtures';
import { listCommands } from '@test/app/mocks/legendList';
import { createTestProfile } from '@test/support/accounts';
import { sendTestMessage } from '@test/support/actions';

describe('with a screen reader', () => {
  const { announceForAccessibility } = AccessibilityInfo;

  function expectAnnouncement(text) {
    return waitFor(() => expect(announceForAccessibility).toHaveBeenCalledWith(text));
  }

  async function openConversation() {
    const { nina, bob } = await createChatProfiles();
    await sendTestMessage(bob, nina, 'An earlier message');
    await renderConversation(nina, bob);
    await screen.findByText('An earlier message');
    return { nina, bob };
  }

  beforeEach(() => void announceForAccessibility.mockClear());

  it("announces the map's result count", async () => {
    const viewer = await createTestProfile();
    await createNeighbor(viewer, 8);

    await renderApp({ account: viewer.account });

    await expectAnnouncement('1 nearby');
  });

  it('announces that a search found nothing', async () => {
    await renderApp({ account: (await createTestProfile()).account, url: '/search' });

    await fillField('Name or @handle', 'xyzzy');

    await expectAnnouncement('No results');
  });

  it('announces a message that arrives in the open conversation', async () => {
    const { nina, bob } = await openConversation();

    await sendTestMessage(bob, nina, 'Are you there?');

    await expectAnnouncement('Are you there?');
  });

  it('does not announce a message from before the conversation opened', async () => {
    await openConversation();

    expect(announceForAccessibility).not.toHaveBeenCalledWith('An earlier message');
  });

  it('announces that an own message was sent', async () => {
    await openConversation();

    await sendTypedMessage('Hello');

    await expectAnnouncement('Sent');
  });
});

describe('with large text', () => {
  const defaultWindow = Dimensions.get('window');

  afterAll(() => Dimensions.set({ window: defaultWindow }));

  it.each([1, 2, 3])(
    "gives a chat's one-line name as many lines as font scale %i",
    async (fontScale) => {
      const { nina, bob } = await createChatProfiles();
      await sendTestMessage(bob, nina);
      Dimensions.set({ window: { ...defaultWindow, fontScale } });

      await renderChatList(nina);

      expect(await screen.findByText('Bob Reis')).toHaveProp('numberOfLines', fontScale);
    },
  );
});

describe('with Reduce Motion', () => {
  beforeAll(() => void AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true));
  afterAll(() => void AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false));

  it('returns to the top of the selected tab without animation', async () => {
    await renderApp({ account: (await createTestProfile()).account, url: '/feed' });
    await screen.findByText('No posts yet — create the first');

    await pressControl('Feed', 'tab');

    await waitFor(() =>
      expect(listCommands.scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false }),
    );
  });
});
