import type { enNotifications } from '../en/notifications';

export const ptBrNotifications: typeof enNotifications = {
  title: 'Notificações',
  forProfile: 'Para {{name}}',
  unread: 'Não lida',
  unreadHeading: 'Não lidas',
  markAllRead: 'Marcar todas como lidas',
  openSettings: 'Configurações de notificações',
  emptyTitle: 'Nenhuma notificação ainda',
  emptyMessage: 'Comentários, menções, mensagens e novos anúncios perto de você aparecem aqui.',
  emptyAction: 'Ver o feed',
  event: {
    nearby_post: '{{name}} anunciou perto de você',
    interest: '{{name}} tem interesse no seu anúncio',
    comment: '{{name}} comentou no seu anúncio',
    reply: '{{name}} respondeu ao seu comentário',
    mention: '{{name}} mencionou você',
    message: '{{name}} enviou uma mensagem',
    connection: '{{name}} quer se conectar',
    connectionAccepted: '{{name}} aceitou seu convite',
  },
  gone: {
    post: 'Este anúncio não está mais disponível.',
    comment: 'Este comentário não está mais disponível.',
    conversation: 'Esta conversa não está mais disponível.',
    profile: 'Este perfil não está mais disponível.',
  },
  permission: {
    requestTitle: 'Não perca nenhuma resposta',
    requestMessage: 'Receba um alerta quando alguém escrever para você.',
    requestAction: 'Ativar alertas',
    refusedTitle: 'Os alertas do Earshot estão desativados',
    refusedMessage: 'Você continua vendo tudo no sino.',
  },
  settings: {
    title: 'Notificações',
    activity: 'Avisar sobre',
    area: 'Na minha região',
    radius: 'Raio dos alertas',
    areaHint:
      'Medido a partir da localização deste perfil em {{city}}. No máximo {{limit}} por dia.',
    kind: {
      nearby_post: 'Novos anúncios na minha região',
      interest: 'Interesse nos meus anúncios',
      comment: 'Comentários nos meus anúncios',
      reply: 'Respostas aos meus comentários',
      mention: 'Menções',
      message: 'Mensagens',
      connection: 'Conexões',
    },
  },
};
