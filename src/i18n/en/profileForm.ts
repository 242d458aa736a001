export const enProfileForm = {
  catalog: {
    instrument: 'Instruments',
    genre: 'Genres',
    showFewer: 'Show fewer',
    selected_one: '{{count}} selected',
    selected_other: '{{count}} selected',
  },
};
