import type { enShell } from '../en/shell';

export const ptBrShell: typeof enShell = {
  tabs: {
    map: 'Mapa',
    feed: 'Feed',
    network: 'Rede',
    chats: 'Conversas',
    me: 'Eu',
  },
  switchProfile: 'Trocar de perfil',
  offlineMessage: 'Mostrando o que já foi carregado.',
  suspendedTitle: 'Conta suspensa',
  suspendedMessage: 'Você pode ler, mas não anunciar, comentar, enviar mensagens ou se conectar.',
  getHelp: 'Ajuda',
  startFailedTitle: 'Não foi possível carregar sua conta',
  signOut: 'Sair',
  crashTitle: 'Algo deu errado',
  crashMessage: 'O Earshot teve um problema inesperado. Seus rascunhos estão salvos.',
  unknownLinkTitle: 'Este link não leva a lugar nenhum',
  unknownLinkMessage: 'Ele pode estar incompleto ou ser de uma versão mais nova do Earshot.',
  goHome: 'Ir para o Earshot',
  location: {
    blockedTitle: 'A localização está desativada para o Earshot',
    blockedMessage: 'Permita nos ajustes do aparelho para ver quem está por perto.',
    unavailable: 'Não encontramos sua localização. Confira se ela está ativada.',
  },
};
