import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewProps } from 'react-native-webview';
import { APPLICATION_ID } from '@domain/links';
import type { VideoPlayerProps } from '../videoPlayer';

/** YouTube refuses an embed (error 153) whose Referer does not name the app in this form. */
const BASE_URL = `https://${APPLICATION_ID}`;
const PLAYER_URL_PREFIXES = ['about:', `${BASE_URL}/`, 'https://www.youtube.com/embed/'];
const UNAVAILABLE_MESSAGE = 'unavailable';

function buildPlayerHtml(videoId: string): string {
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="referrer" content="strict-origin-when-cross-origin">
<style>html, body, #player { display: block; width: 100%; height: 100%; margin: 0; background: #000 }</style>
<div id="player"></div>
<script>
  function reportUnavailable() {
    window.ReactNativeWebView.postMessage('${UNAVAILABLE_MESSAGE}');
  }
  function onYouTubeIframeAPIReady() {
    new YT.Player('player', {
      videoId: '${videoId}',
      playerVars: { autoplay: 1, playsinline: 1, rel: 0, origin: '${BASE_URL}' },
      events: { onError: reportUnavailable },
    });
  }
</script>
<script src="https://www.youtube.com/iframe_api" onerror="reportUnavailable()"></script>`;
}

/** The player's own links, such as its logo, open outside the app and do not replace the player. */
const routeNavigation: WebViewProps['onShouldStartLoadWithRequest'] = ({ url, isTopFrame }) => {
  // Android omits isTopFrame.
  const isPlayerContent =
    isTopFrame === false || PLAYER_URL_PREFIXES.some((prefix) => url.startsWith(prefix));
  if (!isPlayerContent && url.startsWith('https://')) void openURL(url);
  return isPlayerContent;
};

export default function YouTubePlayer({ videoId, onUnavailable }: VideoPlayerProps): ReactElement {
  return (
    <WebView
      source={{ html: buildPlayerHtml(videoId), baseUrl: `${BASE_URL}/` }}
      // Required for an `html` source. routeNavigation decides what loads.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={routeNavigation}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={({ nativeEvent }) => {
        if (nativeEvent.data === UNAVAILABLE_MESSAGE) onUnavailable();
      }}
      onError={() => onUnavailable()}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
