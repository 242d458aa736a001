import { getRegionAtZoom, getRegionZoom } from '../mapRegion';

const MAP_WIDTH = 390;

describe('getRegionAtZoom', () => {
  it('gives a region that fills the width of the map at that zoom', () => {
    const region = getRegionAtZoom({ lat: -23.55, lng: -46.63 }, 13, MAP_WIDTH);

    expect(getRegionZoom(region, MAP_WIDTH)).toBeCloseTo(13);
  });

  it.each([
    [0, 1 / 4],
    [60, 1 / 8],
  ])('gives a region a quarter as high as it is wide at latitude %d', (lat, expectedSpanRatio) => {
    const { latitudeSpan, longitudeSpan } = getRegionAtZoom({ lat, lng: 0 }, 13, MAP_WIDTH);

    expect(latitudeSpan / longitudeSpan).toBeCloseTo(expectedSpanRatio);
  });
});
