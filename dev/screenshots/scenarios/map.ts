import type { Page } from 'playwright-core';
import { createCrowdedCity } from '../createCrowdedCity';
import { abortFirestore } from '../pageActions';
import type { Scenario } from '../scenario';

/** Every map search starts by counting, and no other read of the Map tab uses this request. */
const COUNT_REQUEST_PATTERN = /runAggregationQuery/;
/** The middle of the map between its controls, in the phone viewport. */
const MAP_CENTER = { x: 195, y: 444 };

function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** A marker can be partly under another one or under a control. */
function pressMarker(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().dispatchEvent('click');
}

export default [
  {
    name: 'map/browse',
    login: 'bob',
    async run({ page, openPath, captureScreen }) {
      await openPath('/map?location=granted');
      await page.getByText(/\d nearby/).waitFor();
      await captureScreen('map/overview', { isMainScreen: true });

      await pressLastButton(page, 'Filters');
      await page.getByRole('checkbox', { name: 'Band', exact: true }).click();
      await page.getByRole('checkbox', { name: 'Advanced' }).click();
      await captureScreen('map/filters', { isMainScreen: true });
      await pressLastButton(page, 'Apply');
      await page.getByRole('button', { name: 'Apply' }).waitFor({ state: 'hidden' });

      await page.mouse.move(MAP_CENTER.x, MAP_CENTER.y);
      await page.mouse.wheel(0, -300);
      await pressMarker(page, /, Band$/);
      await captureScreen('map/marker-card', { isMainScreen: true });
    },
  },
  {
    name: 'map/search',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await openPath('/map');
      await page.getByText(/\d nearby/).waitFor();
      await captureScreen('map/no-permission');
      await pressLastButton(page, 'Turn on');
      await pressLastButton(page, 'Show as list');
      await page
        .getByText(/^\d km$/)
        .first()
        .waitFor();
      await captureScreen('map/list', { isMainScreen: true });

      await page.getByRole('searchbox').fill('mar');
      await page.getByText('@mare_alta').waitFor();
      await captureScreen('map/name-search');
      await page.getByRole('searchbox').fill('bom jesus');
      await page.getByText('No profile with that name').waitFor();
      await captureScreen('map/name-no-match');
      await pressLastButton(page, 'Search cities instead');
      await captureScreen('map/cities');
      await pressLastButton(page, 'Clear search');
      await captureScreen('map/cities-intro');
    },
  },
  {
    name: 'map/crowded-city',
    login: 'nina',
    async run({ page, openPath, captureScreen }) {
      await createCrowdedCity({ lat: 38.72, lng: -9.14 });
      await openPath('/map');
      await pressLastButton(page, /^Search/);
      await page.getByRole('tab', { name: 'Cities' }).click();
      await page.getByRole('searchbox').fill('lisboa portugal');
      await page
        .getByRole('button', { name: /^Lisbo/ })
        .first()
        .click();
      await page.getByText('Zoom in to see more').waitFor();
      await captureScreen('map/truncated');
      await page.mouse.click(MAP_CENTER.x, MAP_CENTER.y);
      await page.getByText('at this spot').waitFor();
      await captureScreen('map/cluster-list');
    },
  },
  {
    name: 'map/empty',
    login: 'newcomer',
    async run({ page, openPath, captureScreen }) {
      await openPath('/map');
      await page.getByText('Nobody here yet').waitFor();
      await captureScreen('map/empty');
      await pressLastButton(page, 'Show as list');
      await captureScreen('map/list-empty');
    },
  },
  {
    name: 'map/unavailable',
    login: 'bob',
    async run({ page, openPath, captureScreen }) {
      await page.route(COUNT_REQUEST_PATTERN, () => undefined);
      await openPath('/map?location=granted');
      await page.getByText('Searching…').waitFor();
      await captureScreen('map/loading');
      await pressLastButton(page, 'Show as list');
      await captureScreen('map/list-loading');

      await page.route(COUNT_REQUEST_PATTERN, (route) => route.abort());
      await openPath('/map?location=granted');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen('map/error');

      await abortFirestore(page);
      await openPath('/map?location=granted');
      await page.getByText('Offline').waitFor();
      await captureScreen('map/offline');
    },
  },
  {
    name: 'map/long-text',
    login: 'longText',
    language: 'pt-BR',
    async run({ page, openPath, captureScreen }) {
      await openPath('/map');
      await page.getByText(/\d por perto/).waitFor();
      await page.mouse.move(MAP_CENTER.x, MAP_CENTER.y);
      await page.mouse.wheel(0, -300);
      await pressMarker(page, /^Orquestra Mambembe/);
      await captureScreen('map/long-text-pt', { isMainScreen: true });
      await pressLastButton(page, 'Ver em lista');
      await captureScreen('map/list-long-text-pt', { isMainScreen: true });
    },
  },
] satisfies Scenario[];
