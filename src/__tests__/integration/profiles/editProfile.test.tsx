import { renderApp } from '@test/app/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { AppError } from '@domain/errors';
import { readStoredDocument } from '@test/app/adminFirestore';
import { device } from '@test/app/device';
import { fillField, findAlert, pressAlertButton, pressControl } from '@test/app/interactions';
import { setNetworkConnected } from '@test/app/network';
import { waitForMapTab } from '@test/app/profileInteractions';
import { readTestImage } from '@test/app/testImages';
import { createTestProfile } from '@test/support/accounts';
import { buildLocationChoice } from '@test/support/builders';
import { allocateTestArea } from '@test/support/locations';

async function openForm(fields, overrides) {
  const profile = await createTestProfile(fields);
  const services = await renderApp({ account: profile.account, url: '/me', overrides });
  await pressControl('Edit profile');
  await screen.findByLabelText('Display name');
  return { path: `profiles/${profile.id}`, profile, services };
}

async function saveAndRead(path) {
  await pressControl('Save');
  await waitForMapTab();
  return readStoredDocument(path);
}

describe('saving without a change', () => {
  it('keeps every field of a musician', async () => {
    const { path } = await openForm({
      bio: 'Bassist',
      instruments: ['bass'],
      genres: ['choro'],
      youtubeLinks: ['youtu.be/aB3_dE-6gH8'],
      level: 'advanced',
      commitment: 'paid_gigs',
      availableDays: ['fri'],
      isSubstitute: true,
    });
    const expectedProfile = await readStoredDocument(path);

    expect(await saveAndRead(path)).toEqual(expectedProfile);
  });

  it('keeps every field of an exact business', async () => {
    const location = buildLocationChoice(await allocateTestArea(), 'exact');
    const { path } = await openForm({
      type: 'shop',
      location,
      address: 'Rua A, 1',
      openingHours: 'Mon–Fri',
    });
    const expectedProfile = await readStoredDocument(path);

    expect(await saveAndRead(path)).toEqual(expectedProfile);
  });

  it('keeps the private WhatsApp number', async () => {
    const { path } = await openForm({ whatsapp: '(31) 99123-4567' });

    expect((await saveAndRead(`${path}/private/details`)).whatsapp).toBe('+5531991234567');
  });
});

describe('fields', () => {
  it('keeps the handle when the name changes', async () => {
    const { path, profile } = await openForm();

    await fillField('Display name', 'Ana Nova');

    expect(await saveAndRead(path)).toMatchObject({ name: 'Ana Nova', handle: profile.handle });
  });

  it("saves a musician's optional fields", async () => {
    const { path } = await openForm();

    await pressControl('See all, Instruments');
    await pressControl('Cavaquinho', 'checkbox');
    await pressControl('Samba', 'checkbox');
    await pressControl('Advanced', 'radio');
    await pressControl('Paid gigs', 'radio');
    await pressControl('Fri', 'checkbox');
    await pressControl('Available as a substitute', 'switch');
    await pressControl('Add a YouTube video');
    await fillField('YouTube link 1', 'youtu.be/aB3_dE-6gH8');

    expect(await saveAndRead(path)).toMatchObject({
      instruments: ['cavaquinho'],
      genres: ['samba'],
      level: 'advanced',
      commitment: 'paid_gigs',
      availableDays: ['fri'],
      isSubstitute: true,
      youtubeIds: ['aB3_dE-6gH8'],
    });
  });

  it('clears the level on a second press', async () => {
    const { path } = await openForm({ level: 'beginner' });

    await pressControl('Beginner', 'radio');

    expect((await saveAndRead(path)).level).toBeNull();
  });

  it('takes opening hours after the type changes to a business', async () => {
    const { path } = await openForm();

    await pressControl('Profile type, Musician');
    await pressControl('Luthier');
    await fillField('Opening hours', 'By appointment');

    expect(await saveAndRead(path)).toMatchObject({
      type: 'luthier',
      openingHours: 'By appointment',
    });
  });

  it('reduces the location to the city for "Hide me from the map"', async () => {
    const { path } = await openForm();

    await pressControl('Hide me from the map', 'switch');

    expect(await saveAndRead(path)).toMatchObject({
      isMapVisible: false,
      locationPrecision: 'city',
    });
  });

  it('scrolls to the first field with an error', async () => {
    const fieldOffsets = { 'field-bio': 900, 'field-youtubeLinks': 1100 };
    View.prototype.measureLayout.mockImplementationOnce(function measureLayout(_parent, onSuccess) {
      onSuccess(0, fieldOffsets[this.props.testID]);
    });
    await openForm();
    await pressControl('Add a YouTube video');
    await fillField('YouTube link 1', 'not a link');
    await fillField('Bio', 'a'.repeat(501));

    await pressControl('Save');

    await waitFor(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
        expect.objectContaining({ y: 900 }),
      ),
    );
  });

  it('disables Save while offline', async () => {
    await openForm();

    setNetworkConnected(false);

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
  });
});

describe('WhatsApp number', () => {
  it('shows how it was read', async () => {
    await openForm();

    await fillField('WhatsApp number', '011 96123-4567');

    expect(await screen.findByText('Read as +55 11 96123 4567')).toBeOnTheScreen();
  });

  it('opens WhatsApp with it on "Test this number"', async () => {
    const openUrl = jest.fn().mockResolvedValue(true);
    await openForm({ whatsapp: '011 96123-4567' }, { openUrl });

    await pressControl('Test this number');

    expect(openUrl).toHaveBeenCalledWith('whatsapp://send?phone=5511961234567');
  });

  it('asks for a missing area code', async () => {
    await openForm();
    await fillField('WhatsApp number', '96123-4567');

    await pressControl('Save');

    expect(await screen.findByText('Include the area code')).toBeOnTheScreen();
  });
});

describe('avatar', () => {
  beforeEach(() => {
    device.selectedPhotos = [{ width: 3000, height: 3000 }];
  });

  it('is stored at 480 px', async () => {
    const { path } = await openForm();

    await pressControl('Add photo');
    await screen.findByRole('button', { name: 'Remove photo' });

    const { avatarUrl } = await saveAndRead(path);
    expect(readTestImage(avatarUrl)).toMatchObject({ width: 480, height: 480 });
  });

  it('is uploaded on Retry after a failure', async () => {
    const { services } = await openForm();
    const networkError = new AppError('NETWORK_UNAVAILABLE', 'The upload was lost');
    jest.spyOn(services.mediaStore, 'upload').mockRejectedValueOnce(networkError);
    await pressControl('Add photo');

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('needs no confirmation without a change', async () => {
    await openForm();

    await pressControl('Close');

    expect(await screen.findByRole('tab', { name: 'Me', selected: true })).toBeOnTheScreen();
  });

  it('keeps an unsaved change until the user confirms', async () => {
    await openForm();
    await fillField('Bio', 'Unsaved');

    await pressControl('Close');

    expect((await findAlert()).title).toBe('Discard your changes?');
    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Unsaved');
  });

  it('closes the form on Discard', async () => {
    await openForm();
    await fillField('Bio', 'Unsaved');
    await pressControl('Close');

    await pressAlertButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Me', selected: true })).toBeOnTheScreen();
  });
});
