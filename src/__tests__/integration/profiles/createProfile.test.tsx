import { renderApp } from '@test/app/renderApp';
import { screen } from '@testing-library/react-native';
import { getApproximatePoint } from '@domain/geo/approximateLocation';
import { readStoredDocument, updateStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { fillField, pressControl } from '@test/app/interactions';
import { dragMarker, findMarker } from '@test/app/map';
import { dropNextRequest } from '@test/app/network';
import { chooseProfileCity, waitForMapTab } from '@test/app/profileInteractions';
import { createTestAccount, createTestProfile } from '@test/support/accounts';
import { createTestHandle } from '@test/support/builders';

// In Porto Alegre, which is south of every test area and of the demo data.
const GPS_FIX = { lat: -30.033914, lng: -51.229154 };

async function openForm(typeLabel = 'Musician') {
  const account = await createTestAccount();
  const { api } = await renderApp({ account });
  await pressControl(typeLabel);
  return { account, api };
}

async function fillNameAndHandle(handle = createTestHandle()) {
  await fillField('Display name', 'Rita Lima');
  await fillField('Handle', handle);
}

async function locateDevice() {
  device.location.position = GPS_FIX;
  await pressControl('Use my location');
  await findMarker('Your pin');
}

async function submitAndReadProfile(account) {
  await pressControl('Create profile');
  await waitForMapTab();
  const { activeProfileId } = await readStoredDocument(`accounts/${account.uid}`);
  return readStoredDocument(`profiles/${activeProfileId}`);
}

describe('handle', () => {
  it('is suggested from the name', async () => {
    await openForm();

    await fillField('Display name', 'João');
    await fillField('Display name', 'João do Baixo');

    expect(await screen.findByDisplayValue('joao_do_baixo')).toBeOnTheScreen();
  });

  it('stops following the name once it is typed', async () => {
    await openForm();
    await fillField('Handle', 'my_choice');

    await fillField('Display name', 'João do Baixo');

    expect(screen.getByLabelText('Handle')).toHaveDisplayValue('my_choice');
  });

  it('is reported as available in its stored form', async () => {
    const handle = createTestHandle();
    await openForm();

    await fillField('Handle', `@${handle.toUpperCase()} `);

    expect(await screen.findByText(`@${handle} is available`)).toBeOnTheScreen();
  });

  it('is reported as taken before saving', async () => {
    const otherProfile = await createTestProfile();
    await openForm();

    await fillField('Handle', otherProfile.handle);

    expect(await screen.findByText('That handle is taken')).toBeOnTheScreen();
  });

  it('shows the refusal when another profile takes it after the check', async () => {
    const handle = createTestHandle();
    await openForm();
    await fillNameAndHandle(handle);
    await chooseProfileCity('Porto Alegre');
    await screen.findByText(`@${handle} is available`);
    await createTestProfile({ handle });

    await pressControl('Create profile');

    expect(await screen.findByHintText('That handle is taken')).toHaveDisplayValue(handle);
  });
});

describe('location', () => {
  it('sends the approximate point instead of the GPS fix', async () => {
    const { account, api } = await openForm();
    const createProfile = jest.spyOn(api, 'createProfile');
    await fillNameAndHandle();
    await locateDevice();

    const profile = await submitAndReadProfile(account);

    const [{ fields }] = createProfile.mock.lastCall;
    expect(fields.location.point).toEqual(getApproximatePoint(GPS_FIX, profile.id));
  });

  it('previews the point that is then stored', async () => {
    const { account } = await openForm();
    await fillNameAndHandle();
    await chooseProfileCity('Porto Alegre');
    const { latitude, longitude } = (await findMarker('Your pin')).props.coordinate;

    const profile = await submitAndReadProfile(account);

    expect(profile).toMatchObject({ lat: latitude, lng: longitude, city: 'Porto Alegre' });
  });

  it('stores the dragged pin and the address of an exact business', async () => {
    const entrance = { lat: -30.0345, lng: -51.2301 };
    const { account } = await openForm('Studio');
    await fillNameAndHandle();
    await locateDevice();

    await pressControl('Show my exact location', 'switch');
    await fillField('Address', 'Rua da Praia, 10');
    await dragMarker('Your pin', entrance);

    expect(await submitAndReadProfile(account)).toMatchObject({
      ...entrance,
      address: 'Rua da Praia, 10',
    });
  });

  it.each([
    ['a denied permission', { willGrant: false }, /isn't allowed to use your location/],
    ['a missing GPS fix', { position: null }, /Couldn't find your location/],
    ['a fix far from any city', { position: { lat: -50, lng: -120 } }, /don't know a city near/],
  ])('explains %s', async (_description, deviceLocation, expectedMessage) => {
    Object.assign(device.location, deviceLocation);
    await openForm();

    await pressControl('Use my location');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('shows an error for each missing required field', async () => {
    await openForm();

    await pressControl('Create profile');

    expect(await screen.findByText('Use 2 to 40 characters')).toBeOnTheScreen();
    expect(screen.getByText('Use 3 to 20 characters')).toBeOnTheScreen();
    expect(screen.getByText('Use your location or choose a city')).toBeOnTheScreen();
  });

  it('creates one profile when it is repeated after a lost response', async () => {
    const { account } = await createTestProfile();
    await renderApp({ account, url: '/profile/new' });
    await pressControl('Band');
    await fillNameAndHandle();
    await chooseProfileCity('Porto Alegre');
    dropNextRequest('createProfile', 'response');
    await pressControl('Create profile');
    await screen.findByText(/Can't reach Earshot/);

    await submitAndReadProfile(account);

    expect((await readStoredDocument(`accounts/${account.uid}`)).profileIds).toHaveLength(2);
  });

  it('makes an added profile the active one', async () => {
    const { account } = await createTestProfile();
    await renderApp({ account, url: '/me' });
    await pressControl('Switch profile');
    await pressControl('Add profile');
    await pressControl('Band');
    await fillNameAndHandle();
    await chooseProfileCity('Porto Alegre');

    await submitAndReadProfile(account);

    await pressControl('Me', 'tab');
    expect(await screen.findByRole('heading', { name: 'Rita Lima' })).toBeOnTheScreen();
  });
});

describe('without a profile', () => {
  async function pressAccountAction(label) {
    await renderApp({ account: await createTestAccount() });
    await pressControl('More options');
    await pressControl(label);
  }

  it('offers no form to a suspended account', async () => {
    const account = await createTestAccount();
    await updateStoredDocument(`accounts/${account.uid}`, { status: 'suspended' });

    await renderApp({ account });

    expect(await screen.findByText("Can't create a profile")).toBeOnTheScreen();
  });

  it('offers sign-out', async () => {
    await pressAccountAction('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('offers account deletion', async () => {
    await pressAccountAction('Delete account');

    expect(await screen.findByRole('heading', { name: 'Delete account' })).toBeOnTheScreen();
  });
});
