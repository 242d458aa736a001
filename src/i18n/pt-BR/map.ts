import type { enMap } from '../en/map';

export const ptBrMap: typeof enMap = {
  you: 'Você',
  yourArea: 'Sua região',
  searching: 'Buscando…',
  nearbyCount: '{{total}} por perto',
  showList: 'Ver em lista',
  locate: 'Centralizar na minha localização',
  cluster: {
    label: '{{total}} perfis',
    title: '{{total}} neste local',
  },
  card: {
    listen: 'Ouvir',
    message: 'Mensagem',
    viewProfile: 'Ver perfil',
  },
  empty: {
    title: 'Ninguém por aqui ainda — aumente o raio',
    widestTitle: 'Ninguém por aqui ainda',
    widenRadius: 'Aumentar para {{radiusKm}} km',
    clearFilters: 'Limpar filtros',
    tryAnotherCity: 'Ver outra cidade',
  },
  truncated: {
    mapHint: 'Aproxime o mapa para ver mais',
    listHint: 'Pode haver outros mais longe. Aproxime o mapa para encontrá-los.',
  },
  loadFailed: 'Não foi possível carregar quem está por perto',
  area: {
    locationOff: 'Localização desativada',
    showingCity: 'Mostrando {{city}}',
    enableLocation: 'Ativar',
    exploringCity: 'Explorando {{city}}',
    leaveCity: 'Minha região',
  },
  filters: {
    title: 'Filtros',
    types: 'Tipo',
    bandInstrumentsHint:
      'Mostra bandas que já têm esses instrumentos. Para bandas com vaga, veja “Procuro músico” no Feed.',
    levels: 'Nível',
    commitments: 'Dedicação',
    substitute: 'Disponível para substituições',
    recentlyActive: 'Ativo este mês',
  },
  search: {
    profiles: 'Perfis',
    cities: 'Cidades',
    profilesLabel: 'Nome ou @usuário',
    citiesLabel: 'Nome da cidade',
    area: '{{city}} · até {{radiusKm}} km',
    nearestFirst: 'Mais próximos',
    noMatchTitle: 'Nenhum perfil com esse nome',
    noMatchMessage: 'Confira a grafia ou tente pelo @usuário.',
    searchCities: 'Buscar uma cidade',
  },
  cities: {
    introTitle: 'De mudança ou em turnê?',
    introMessage:
      'Digite uma cidade para conhecer seus músicos, bandas e casas de shows antes de chegar.',
    noMatchTitle: 'Nenhuma cidade com esse nome',
    noMatchMessage: 'Confira a grafia ou tente uma cidade maior da região.',
  },
};
