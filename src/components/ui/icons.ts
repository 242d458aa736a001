import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { SFSymbol } from 'expo-symbols';
import type { ProfileType } from '@domain/catalog';

type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

/** `symbol` is the SF Symbol for iOS and `glyph` the Material Community icon for Android. */
export const ICONS = {
  // Navigation
  back: { symbol: 'chevron.left', glyph: 'chevron-left' },
  chevronRight: { symbol: 'chevron.right', glyph: 'chevron-right' },
  chevronDown: { symbol: 'chevron.down', glyph: 'chevron-down' },
  close: { symbol: 'xmark', glyph: 'close' },
  more: { symbol: 'ellipsis', glyph: 'dots-horizontal' },
  externalLink: { symbol: 'arrow.up.right.square', glyph: 'open-in-new' },
  arrowDown: { symbol: 'arrow.down', glyph: 'arrow-down' },

  // Tabs
  map: { symbol: 'map', glyph: 'map-marker-radius-outline' },
  mapFilled: { symbol: 'map.fill', glyph: 'map-marker-radius' },
  feed: { symbol: 'newspaper', glyph: 'newspaper-variant-outline' },
  feedFilled: { symbol: 'newspaper.fill', glyph: 'newspaper-variant' },
  network: { symbol: 'person.2', glyph: 'account-multiple-outline' },
  networkFilled: { symbol: 'person.2.fill', glyph: 'account-multiple' },
  chat: { symbol: 'message', glyph: 'chat-outline' },
  chatFilled: { symbol: 'message.fill', glyph: 'chat' },

  // Actions
  add: { symbol: 'plus', glyph: 'plus' },
  check: { symbol: 'checkmark', glyph: 'check' },
  checkCircle: { symbol: 'checkmark.circle.fill', glyph: 'check-circle' },
  circle: { symbol: 'circle', glyph: 'circle-outline' },
  checkboxChecked: { symbol: 'checkmark.square.fill', glyph: 'checkbox-marked' },
  checkboxUnchecked: { symbol: 'square', glyph: 'checkbox-blank-outline' },
  clear: { symbol: 'xmark.circle.fill', glyph: 'close-circle' },
  copy: { symbol: 'doc.on.doc', glyph: 'content-copy' },
  delete: { symbol: 'trash', glyph: 'trash-can-outline' },
  edit: { symbol: 'pencil', glyph: 'pencil-outline' },
  filter: { symbol: 'slider.horizontal.3', glyph: 'tune-variant' },
  refresh: { symbol: 'arrow.clockwise', glyph: 'refresh' },
  search: { symbol: 'magnifyingglass', glyph: 'magnify' },
  send: { symbol: 'arrow.up', glyph: 'arrow-up' },
  share: { symbol: 'square.and.arrow.up', glyph: 'share-variant-outline' },
  undo: { symbol: 'arrow.uturn.backward', glyph: 'undo-variant' },
  show: { symbol: 'eye', glyph: 'eye-outline' },
  hide: { symbol: 'eye.slash', glyph: 'eye-off-outline' },

  // Map
  list: { symbol: 'list.bullet', glyph: 'format-list-bulleted' },
  locate: { symbol: 'location', glyph: 'crosshairs-gps' },
  locationOff: { symbol: 'location.slash', glyph: 'map-marker-off-outline' },
  pin: { symbol: 'mappin.and.ellipse', glyph: 'map-marker-outline' },
  city: { symbol: 'building.2', glyph: 'city-variant-outline' },
  radius: { symbol: 'dot.radiowaves.left.and.right', glyph: 'access-point' },

  // Posts
  star: { symbol: 'star', glyph: 'star-outline' },
  starFilled: { symbol: 'star.fill', glyph: 'star' },
  comment: { symbol: 'bubble.left', glyph: 'comment-outline' },
  reply: { symbol: 'arrowshape.turn.up.left', glyph: 'reply-outline' },
  mention: { symbol: 'at', glyph: 'at' },
  camera: { symbol: 'camera', glyph: 'camera-outline' },
  addPhoto: { symbol: 'camera', glyph: 'camera-plus-outline' },
  play: { symbol: 'play.fill', glyph: 'play' },
  video: { symbol: 'play.rectangle', glyph: 'youtube' },
  link: { symbol: 'link', glyph: 'link-variant' },
  calendar: { symbol: 'calendar', glyph: 'calendar-blank-outline' },
  clock: { symbol: 'clock', glyph: 'clock-outline' },
  draft: { symbol: 'doc.text', glyph: 'file-document-edit-outline' },
  music: { symbol: 'music.note', glyph: 'music-note' },
  whatsApp: { symbol: 'phone.bubble.left', glyph: 'whatsapp' },

  // People
  person: { symbol: 'person', glyph: 'account-outline' },
  connect: { symbol: 'person.badge.plus', glyph: 'account-plus-outline' },
  connected: { symbol: 'person.fill.checkmark', glyph: 'account-check-outline' },
  disconnect: { symbol: 'person.badge.minus', glyph: 'account-minus-outline' },
  personOff: { symbol: 'person.fill.xmark', glyph: 'account-off-outline' },
  switchProfile: { symbol: 'arrow.left.arrow.right', glyph: 'swap-horizontal' },

  // Account
  bell: { symbol: 'bell', glyph: 'bell-outline' },
  bellOff: { symbol: 'bell.slash', glyph: 'bell-off-outline' },
  settings: { symbol: 'gearshape', glyph: 'cog-outline' },
  mail: { symbol: 'envelope', glyph: 'email-outline' },
  lock: { symbol: 'lock', glyph: 'lock-outline' },
  key: { symbol: 'key', glyph: 'key-outline' },
  language: { symbol: 'globe', glyph: 'web' },
  document: { symbol: 'doc.plaintext', glyph: 'file-document-outline' },
  privacy: { symbol: 'hand.raised', glyph: 'shield-lock-outline' },
  help: { symbol: 'questionmark.circle', glyph: 'help-circle-outline' },
  signOut: { symbol: 'rectangle.portrait.and.arrow.right', glyph: 'logout' },

  // Safety and status
  report: { symbol: 'flag', glyph: 'flag-outline' },
  block: { symbol: 'nosign', glyph: 'cancel' },
  moderation: { symbol: 'checkmark.shield', glyph: 'shield-check-outline' },
  info: { symbol: 'info.circle', glyph: 'information-outline' },
  warning: { symbol: 'exclamationmark.triangle', glyph: 'alert-outline' },
  error: { symbol: 'exclamationmark.circle', glyph: 'alert-circle-outline' },
  offline: { symbol: 'wifi.slash', glyph: 'wifi-off' },
} as const satisfies Record<string, { symbol: SFSymbol; glyph: GlyphName }>;

export type IconName = keyof typeof ICONS;

/** The same on both platforms, so that avatar badges match the map markers. */
export const PROFILE_TYPE_GLYPHS: Record<ProfileType, GlyphName> = {
  musician: 'account-music',
  band: 'account-group',
  studio: 'tune-vertical',
  school: 'school',
  luthier: 'hammer-wrench',
  shop: 'storefront',
  venue: 'microphone-variant',
};
