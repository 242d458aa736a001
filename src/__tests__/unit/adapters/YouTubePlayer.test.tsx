import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import YouTubePlayer from '@/services/native/YouTubePlayer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const CHANNEL_URL = 'https://www.youtube.com/@channel';

function renderPlayer(onUnavailable = jest.fn()) {
  render(<YouTubePlayer videoId="abcdefghijk" onUnavailable={onUnavailable} />);
  return screen.getByTestId('web-view');
}

/** Returns whether the web view may load `request`. */
function requestNavigation(request) {
  return renderPlayer().props.onShouldStartLoadWithRequest(request);
}

beforeEach(() => openURL.mockClear());

it.each([
  ['iOS', { url: CHANNEL_URL, isTopFrame: true }],
  ['Android', { url: CHANNEL_URL }],
])('does not let a link replace the player on %s', (_platform, request) => {
  expect(requestNavigation(request)).toBe(false);
});

it('loads a frame inside the player', () => {
  expect(requestNavigation({ url: 'https://ads.example/frame', isTopFrame: false })).toBe(true);
});

it('opens no link whose scheme is not https', () => {
  requestNavigation({ url: 'intent://channel', isTopFrame: true });

  expect(openURL).not.toHaveBeenCalled();
});

it('reports a page that fails to load as unavailable', () => {
  const onUnavailable = jest.fn();

  fireEvent(renderPlayer(onUnavailable), 'error');

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
