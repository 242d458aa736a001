import type { enComposer } from '../en/composer';

export const ptBrComposer: typeof enComposer = {
  videos: {
    add: 'Adicionar vídeo do YouTube',
    link: 'Link do YouTube {{position}}',
    placeholder: 'Cole o link',
    remove: 'Remover vídeo {{position}}',
  },
};
