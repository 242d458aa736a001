import { palettes, type ThemeName } from './colors';

const lightMapColors = {
  land: '#E6EBF0',
  road: '#FFFFFF',
  park: '#CDE7D0',
  water: '#B5D7F0',
  label: palettes.light.onSurfaceVariant,
  circleStroke: `${palettes.light.primary}99`,
  circleFill: `${palettes.light.primary}12`,
};

export type MapColors = typeof lightMapColors;

export const MAP_COLORS: Record<ThemeName, MapColors> = {
  light: lightMapColors,
  dark: {
    land: '#0D1220',
    road: '#1A2236',
    park: '#0F2419',
    water: '#0C2440',
    label: palettes.dark.onSurfaceVariant,
    circleStroke: `${palettes.dark.primary}99`,
    circleFill: `${palettes.dark.primary}12`,
  },
};
