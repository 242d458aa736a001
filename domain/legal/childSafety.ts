import type { LegalTranslations } from './legalDocument';

export const childSafety: LegalTranslations = {
  en: ({ operatorName, supportEmail }) => ({
    title: 'Child safety standards',
    sections: [
      {
        heading: 'What we prohibit',
        paragraphs: [
          'Earshot is for people aged 18 or older. We prohibit child sexual abuse and exploitation in every form, including abuse material, grooming, sextortion, trafficking and any content that sexualises a minor.',
        ],
      },
      {
        heading: 'How to report',
        paragraphs: [
          `Choose Report on the post, comment, profile or message. You can also write to ${supportEmail}, with or without an account. Tell us where the content is, and do not send a copy of it.`,
          'If a child is in danger now, call the police first. In Brazil, call 190, or Disque 100 to report abuse.',
        ],
      },
      {
        heading: 'What we do',
        paragraphs: [
          'We review reports within 24 hours, remove the content and suspend the account. We report confirmed cases to the competent authorities and cooperate with their investigations, as child safety laws require.',
        ],
      },
      {
        heading: 'Contact',
        paragraphs: [
          `The child safety contact for Earshot is ${operatorName}, at ${supportEmail}.`,
        ],
      },
    ],
  }),

  'pt-BR': ({ operatorName, supportEmail }) => ({
    title: 'Padrões de segurança infantil',
    sections: [
      {
        heading: 'O que proibimos',
        paragraphs: [
          'O Earshot é para pessoas com 18 anos ou mais. Proibimos qualquer forma de abuso e exploração sexual de crianças e adolescentes, incluindo material de abuso, aliciamento, extorsão sexual, tráfico e qualquer conteúdo que sexualize menores.',
        ],
      },
      {
        heading: 'Como denunciar',
        paragraphs: [
          `Toque em Denunciar no anúncio, no comentário, no perfil ou na mensagem. Você também pode escrever para ${supportEmail}, mesmo sem ter conta. Diga onde está o conteúdo e não envie cópias dele.`,
          'Se uma criança estiver em perigo agora, chame a polícia primeiro. No Brasil, ligue 190 ou denuncie pelo Disque 100.',
        ],
      },
      {
        heading: 'O que fazemos',
        paragraphs: [
          'Analisamos as denúncias em até 24 horas, removemos o conteúdo e suspendemos a conta. Comunicamos os casos confirmados às autoridades competentes e colaboramos com as investigações, como exigem as leis de proteção à infância.',
        ],
      },
      {
        heading: 'Contato',
        paragraphs: [
          `O contato de segurança infantil do Earshot é ${operatorName}, pelo e-mail ${supportEmail}.`,
        ],
      },
    ],
  }),
};
