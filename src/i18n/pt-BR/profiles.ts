import type { enProfiles } from '../en/profiles';

export const ptBrProfiles: typeof enProfiles = {
  activity: { week: 'Ativo esta semana', month: 'Ativo este mês' },
  message: 'Mensagem',
  edit: 'Editar perfil',
  share: 'Compartilhar perfil',
  switchTo: 'Trocar para este perfil',
  listen: 'Ouça',
  availability: 'Disponibilidade',
  freeDays: 'Dias livres',
  substitute: 'Disponível para substituições',
  visit: 'Visite',
  openingHours: 'Horário de funcionamento',
  directions: 'Como chegar',
  posts: 'Anúncios',
  postCount_one: '{{count}} anúncio',
  postCount_other: '{{count}} anúncios',
  noPosts: 'Nenhum anúncio ativo no momento.',
  notFoundMessage: 'Ele pode ter sido excluído, ou o link pode estar errado.',
  openMap: 'Abrir o mapa',
  visibility: {
    moderatedTitle: 'Ocultado pela moderação',
    moderatedMessage: 'Só você vê este perfil e os anúncios dele.',
    offMapTitle: 'Fora do mapa',
    offMapMessage: 'Os outros veem só a sua cidade. Mude isso em Editar perfil.',
  },
  switcher: {
    title: 'Seus perfis',
    usage: '{{profileCount}} de {{maxCount}}',
    add: 'Adicionar perfil',
    unread_one: '{{count}} mensagem não lida',
    unread_other: '{{count}} mensagens não lidas',
    switched: 'Você trocou para {{name}}',
  },
  deletion: {
    action: 'Excluir perfil',
    title: 'Excluir {{name}}?',
    message:
      'Os anúncios, as fotos e as conexões são removidos para sempre. As mensagens enviadas ficam, como “Perfil excluído”. Não dá para desfazer.',
    done: 'O perfil {{name}} foi excluído',
  },
  me: {
    view: 'Ver perfil',
    settings: 'Configurações',
    moderation: 'Moderação',
    moderationHint: 'Analisar denúncias abertas',
    segments: {
      active: 'Ativos',
      expired: 'Expirados',
      drafts: 'Rascunhos',
      interested: 'Interesses',
    },
    createPost: 'Criar anúncio',
    openFeed: 'Ver o feed',
    empty: {
      active: {
        title: 'Nenhum anúncio ativo',
        message: 'Conte a quem está por perto o que você procura ou oferece.',
      },
      expired: {
        title: 'Nenhum anúncio expirado',
        message: 'Quando um anúncio expira, ele fica aqui para você renovar.',
      },
      drafts: {
        title: 'Nenhum rascunho',
        message: 'O anúncio que você começar fica salvo aqui enquanto você digita.',
      },
      interested: {
        title: 'Nada marcado ainda',
        message: 'Toque em Tenho interesse em um anúncio para guardá-lo aqui.',
      },
    },
  },
};
