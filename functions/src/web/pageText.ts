import type { Language } from '@domain/catalog';

const en = {
  languageName: 'English',
  tagline: 'Earshot is the free map of the musicians, bands and venues near you.',
  openApp: 'Open Earshot',
  installHint:
    'Nothing happened? Install Earshot from your phone’s app store, then open this link again.',
  post: {
    title: 'See this post in Earshot',
    message: 'Open the app to read it, comment and talk to whoever posted it.',
  },
  profile: {
    title: 'See this profile in Earshot',
    message: 'Open the app to listen, connect and send a message.',
  },
  signIn: {
    title: 'Finish signing in',
    message: 'Open the app on this phone and you’re in.',
    codeHint: 'Is Earshot on another device? Enter this code there:',
  },
  incompleteLink: {
    title: 'This link is incomplete',
    message: 'Enter the code from the e-mail in the app, or ask for a new link.',
  },
  notFound: { title: 'Page not found', message: 'The link may be mistyped or cut short.' },
  documentLinks: {
    terms: 'Terms',
    privacy: 'Privacy',
    'child-safety': 'Child safety',
    'delete-account': 'Delete account',
    support: 'Support',
  },
};

const ptBR: typeof en = {
  languageName: 'Português',
  tagline: 'O Earshot é o mapa gratuito de músicos, bandas e casas de shows perto de você.',
  openApp: 'Abrir o Earshot',
  installHint:
    'Não abriu? Instale o Earshot pela loja de apps do seu celular e abra este link de novo.',
  post: {
    title: 'Veja este anúncio no Earshot',
    message: 'Abra o app para ler, comentar e falar com quem publicou.',
  },
  profile: {
    title: 'Veja este perfil no Earshot',
    message: 'Abra o app para ouvir, se conectar e mandar uma mensagem.',
  },
  signIn: {
    title: 'Falta pouco para entrar',
    message: 'É só abrir o app neste celular.',
    codeHint: 'O Earshot está em outro aparelho? Digite este código nele:',
  },
  incompleteLink: {
    title: 'Este link está incompleto',
    message: 'Digite no app o código que está no e-mail ou peça um novo link.',
  },
  notFound: { title: 'Página não encontrada', message: 'O link pode estar errado ou incompleto.' },
  documentLinks: {
    terms: 'Termos',
    privacy: 'Privacidade',
    'child-safety': 'Segurança infantil',
    'delete-account': 'Excluir conta',
    support: 'Suporte',
  },
};

export const PAGE_TEXT: Record<Language, typeof en> = { en, 'pt-BR': ptBR };
