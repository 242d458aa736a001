import { fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressControl } from './interactions';

export async function openProfileSwitcher() {
  fireEvent(await screen.findByRole('tab', { name: 'Me' }), 'longPress');
}

/** Resolves once the sheet has closed and the profile is active. */
export async function switchToProfile({ name }) {
  await openProfileSwitcher();
  await pressControl(name, 'radio');
  await screen.findByText(`Switched to ${name}`, { includeHiddenElements: true });
}

/** Picks the best match for `cityName` in the profile form. */
export async function chooseProfileCity(cityName) {
  await pressControl('Choose a city');
  await fillField('Search for a city', cityName);
  fireEvent.press((await screen.findAllByRole('button', { name: cityName }))[0]);
}

export function waitForMapTab() {
  return screen.findByRole('tab', { name: 'Map', selected: true });
}
