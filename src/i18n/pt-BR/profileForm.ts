import type { enProfileForm } from '../en/profileForm';

export const ptBrProfileForm: typeof enProfileForm = {
  catalog: {
    instrument: 'Instrumentos',
    genre: 'Gêneros',
    showFewer: 'Ver menos',
    selected_one: '{{count}} selecionado',
    selected_other: '{{count}} selecionados',
  },
};
