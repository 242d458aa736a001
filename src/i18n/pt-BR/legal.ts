import type { enLegal } from '../en/legal';

export const ptBrLegal: typeof enLegal = {
  documents: {
    terms: 'Termos e regras da comunidade',
    privacy: 'Política de privacidade',
    'child-safety': 'Padrões de segurança infantil',
  },
  acceptTitle: 'Regras da casa',
  acceptSubtitle: 'O Earshot funciona quando dá para confiar nas pessoas.',
  rules: {
    respect: {
      title: 'Trate bem as pessoas',
      text: 'Tolerância zero com assédio, ódio, ameaças ou conteúdo sexual.',
    },
    honesty: {
      title: 'Jogue limpo e fale de música',
      text: 'Nada de spam, golpes ou se passar por outra pessoa.',
    },
    safety: {
      title: 'Denuncie e bloqueie',
      text: 'A moderação remove conteúdos e suspende contas que violam as regras.',
    },
  },
  acceptLabel: 'Tenho 18 anos ou mais e aceito os termos e a política de privacidade',
  notAccepted: 'Aceite os termos para continuar',
};
