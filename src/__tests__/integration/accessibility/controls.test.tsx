import { renderApp } from '@test/app/renderApp';
import { readdirSync } from 'node:fs';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';
import { getAccessibilityFaults } from '@test/app/accessibilityFaults';
import { fillField, pressControl } from '@test/app/interactions';
import { pressMarker } from '@test/app/map';
import { createPopulatedAccount, VIDEO_ID } from '@test/app/populatedAccount';
import { createTestAccount, createTestUser } from '@test/support/accounts';

/**
 * By file in app/. `text` appears once the screen has its data. `user` is a key of `accounts` and
 * defaults to 'viewer'. A `:name` in `url` stands for the id of `fixture[name]`.
 */
const ROUTES = {
  index: { url: '/', text: /\d nearby/ },
  '+not-found': { url: '/no/such/screen', text: 'Go to Earshot' },
  'accept-terms': { url: '/accept-terms', user: 'withoutTerms', text: 'House rules' },
  'create-profile': { url: '/create-profile', user: 'withoutProfile', text: 'Luthier' },
  'delete-account': { url: '/delete-account', text: 'What stays' },
  'legal/[id]': { url: '/legal/privacy', text: 'Privacy policy' },
  support: { url: '/support', text: 'Write to support' },
  '(auth)/forgot-password': { url: '/forgot-password', user: 'signedOut', text: 'Reset password' },
  '(auth)/sign-in': { url: '/sign-in', user: 'signedOut', text: 'Welcome back' },
  '(auth)/sign-in-code': { url: '/sign-in-code?email=a@b.test', user: 'signedOut', text: 'Code' },
  '(auth)/sign-in-link': { url: '/sign-in-link', user: 'signedOut', text: 'Get a sign-in link' },
  '(auth)/sign-up': { url: '/sign-up', user: 'signedOut', text: 'Join Earshot' },
  '(auth)/welcome': { url: '/welcome', user: 'signedOut', text: /^Your music scene/ },
  '(main)/(tabs)/chats': { url: '/chats', text: 'Maré Alta' },
  '(main)/(tabs)/feed': { url: '/feed', text: 'Samba night' },
  '(main)/(tabs)/map': { url: '/map', text: /\d nearby/ },
  '(main)/(tabs)/me': { url: '/me', text: 'Bassist wanted' },
  '(main)/(tabs)/network': { url: '/network', text: /Maré Alta|Otávio Brandt/ },
  '(main)/chat/[profileId]': { url: '/chat/:band', text: 'Samba night' },
  '(main)/compose': { url: '/compose?postId=:ownPost', text: 'Instruments needed' },
  '(main)/hidden-content': { url: '/hidden-content', user: 'spammer', text: 'Cheap followers' },
  '(main)/moderation/index': { url: '/moderation', text: 'Samba night' },
  '(main)/moderation/[reportId]': { url: '/moderation/:report', text: 'Hide content' },
  '(main)/notifications': { url: '/notifications', text: /Otávio Brandt is interested/ },
  '(main)/post/[id]/index': { url: '/post/:bandPost', text: /^At nine/ },
  '(main)/post/[id]/interested': { url: '/post/:ownPost/interested', text: 'Otávio Brandt' },
  '(main)/post/[id]/matches': { url: '/post/:ownPost/matches', text: 'Otávio Brandt' },
  '(main)/post/[id]/photos': { url: '/post/:bandPost/photos', text: '1 / 2' },
  '(main)/profile/[id]': { url: '/profile/:band', text: 'Samba night' },
  '(main)/profile/edit': { url: '/profile/edit', text: 'Commitment' },
  '(main)/profile/new': { url: '/profile/new', text: 'Luthier' },
  '(main)/report': { url: '/report?type=post&id=:bandPost', text: 'Send report' },
  '(main)/search': { url: '/search', text: 'Maré Alta' },
  '(main)/settings/blocked': { url: '/settings/blocked', text: 'Zeca Trovão' },
  '(main)/settings/credits': { url: '/settings/credits', text: 'Map data and imagery' },
  '(main)/settings/index': { url: '/settings', text: 'Language' },
  '(main)/settings/notifications': { url: '/settings/notifications', text: 'Mentions' },
  '(main)/settings/password': { url: '/settings/password', text: 'New password' },
  '(main)/video/[id]': { url: `/video/${VIDEO_ID}`, text: 'Open in YouTube' },
};

/** The name of a sheet, its screen, the button that opens it, and a text inside it. */
const SHEETS = [
  ['filters', '/map', 'Filters', 'Apply'],
  ['profile switcher', '/me', 'Switch profile', 'Escola Compasso'],
  ['own profile menu', '/me', 'More options', 'Delete profile'],
  ['profile menu', '/profile/:band', 'More options', 'Block'],
  ['post menu', '/post/:bandPost', 'More options', 'Block'],
  ['renewal', '/post/:ownPost', 'Renew', '15 days'],
  ['conversation menu', '/chat/:band', 'More options', 'Block'],
  ['date', '/compose?category=gig_event', 'Choose a date', 'Done'],
  ['currency', '/compose', /^Currency/, 'Other currencies'],
  ['city search', '/profile/edit', 'Choose a city', 'Where are you based?'],
  ['language', '/settings', 'Language', 'Português (Brasil)'],
];

/** The name of a segment that is not selected at first, its screen, and a text inside it. */
const SEGMENTS = [
  ['Received', '/network', 'Otávio Brandt'],
  ['Sent', '/network', 'Helena Quadros'],
  ['Activity', '/network', 'Samba night'],
  ['Cities', '/search', 'Moving or touring?'],
  ['History', '/moderation', 'Undo'],
  ['Blocked terms', '/moderation', 'Word or phrase'],
];

describe('the app', () => {
  let fixture;
  let accounts;

  beforeAll(async () => {
    fixture = await createPopulatedAccount();
    accounts = {
      viewer: fixture.viewer.account,
      spammer: fixture.spammer.account,
      withoutProfile: await createTestAccount(),
      withoutTerms: await createTestUser(),
      signedOut: undefined,
    };
  });

  function openUrl(urlTemplate, user = 'viewer') {
    const url = urlTemplate.replace(/:(\w+)/, (_match, name) => fixture[name].id);
    return renderApp({ url, account: accounts[user] });
  }

  async function waitForContent(text) {
    await screen.findAllByText(text);
    await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  }

  it('has no route file that is missing from ROUTES', () => {
    const routeNames = readdirSync('app', { recursive: true })
      .filter((path) => /\.tsx?$/.test(path) && !path.endsWith('_layout.tsx'))
      .map((path) => path.replace(/\.tsx?$/, ''));

    expect(Object.keys(ROUTES).sort()).toEqual(routeNames.sort());
  });

  it.each(Object.entries(ROUTES))('has no fault on %s', async (_name, { url, user, text }) => {
    await openUrl(url, user);
    await waitForContent(text);

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it.each(SHEETS)('has no fault in the %s sheet', async (_name, url, buttonName, text) => {
    await openUrl(url);
    await pressControl(buttonName);
    await waitForContent(text);

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it.each(SEGMENTS)('has no fault in the %s segment of %s', async (name, url, text) => {
    await openUrl(url);
    await pressControl(name, 'tab');
    await waitForContent(text);

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it('has no fault in the marker card', async () => {
    await openUrl('/map');
    await pressMarker('Maré Alta');
    await waitForContent('Listen');

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it('has no fault in the results of a name search', async () => {
    await openUrl('/search');
    await fillField('Name or @handle', `@${fixture.band.handle}`);
    await waitForContent(`@${fixture.band.handle} · Band`);

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it("has no fault in the menu that offers a message's link to a screen reader", async () => {
    await openUrl('/chat/:band');
    fireEvent(await screen.findByRole('button', { name: /^Charts/ }), 'accessibilityAction');
    await waitForContent(/^Open .*example\.com/);

    expect(getAccessibilityFaults()).toEqual([]);
  });
});

describe('getAccessibilityFaults', () => {
  function SaveButton(props) {
    const style = { minWidth: 44, minHeight: 44 };
    return (
      <Pressable role="button" aria-label="Save" onPress={jest.fn()} style={style} {...props} />
    );
  }

  function renderUnderHeading(element) {
    render(
      <View>
        <Text role="heading">Title</Text>
        {element}
      </View>,
    );
  }

  it('accepts a complete control under a heading', () => {
    renderUnderHeading(<SaveButton />);

    expect(getAccessibilityFaults()).toEqual([]);
  });

  it.each([
    ['a button without a role', <SaveButton role={undefined} />, '"Save" has no role'],
    ['a button without a label', <SaveButton aria-label={undefined} />, '"View" has no label'],
    [
      'an input without a label',
      <TextInput style={{ width: 200, height: 44 }} />,
      '"TextInput" has no label',
    ],
    [
      'a narrow target',
      <SaveButton style={{ width: 43, height: 44 }} />,
      '"Save" has a target below 44 pt',
    ],
    [
      'a short target',
      <SaveButton style={{ width: 44, height: 43 }} />,
      '"Save" has a target below 44 pt',
    ],
    [
      'a button inside an accessible view',
      <View accessible>
        <SaveButton />
      </View>,
      '"Save" is nested in an accessible element',
    ],
    [
      'an inline link inside a button',
      <SaveButton>
        <Text>
          <Text role="link">Terms</Text>
        </Text>
      </SaveButton>,
      '"Terms" is nested in an accessible element',
    ],
  ])('reports %s', (_description, element, expectedFault) => {
    renderUnderHeading(element);

    expect(getAccessibilityFaults()).toEqual([expectedFault]);
  });

  it('reports a screen without a heading', () => {
    render(<SaveButton />);

    expect(getAccessibilityFaults()).toEqual(['The screen has no heading']);
  });
});
