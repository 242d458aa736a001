import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { readStoredDocument } from '@test/app/adminFirestore';
import { fillField, pressControl } from '@test/app/interactions';
import { findMarkerColor } from '@test/app/map';
import {
  chooseProfileCity,
  openProfileSwitcher,
  waitForMapTab,
} from '@test/app/profileInteractions';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { createTestHandle } from '@test/support/builders';

const BLUISH_GRAY = '#607D96';
const LIMIT_MESSAGE = "You've reached the limit of 5 profiles. Delete one to add another.";

describe('acceptance 1: a new account creates a musician profile', () => {
  it('lands on the Map with its own marker in bluish-gray', async () => {
    await renderApp({ account: await createTestAccount() });

    await pressControl('Musician');
    await fillField('Display name', 'Rita Lima');
    await fillField('Handle', createTestHandle());
    await chooseProfileCity('Porto Alegre');
    await pressControl('Create profile');

    await waitForMapTab();
    expect(await findMarkerColor('You, Rita Lima')).toBe(BLUISH_GRAY);
  });
});

describe('acceptance 2: an account with 5 profiles', () => {
  let account;

  beforeAll(async () => {
    account = await createTestAccount();
    for (let index = 0; index < 5; index += 1) await createTestProfile({ account });
  });

  it('sees the limit message on "Add profile" and gets no sixth profile', async () => {
    await renderApp({ account });
    await openProfileSwitcher();

    await pressControl('Add profile');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect((await readStoredDocument(`accounts/${account.uid}`)).profileIds).toHaveLength(5);
  });

  it('sees the limit message when a link opens the form', async () => {
    await renderApp({ account, url: '/profile/new' });

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });
});
