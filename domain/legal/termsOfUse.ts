import type { LegalTranslations } from './legalDocument';

/** A change of meaning needs a new TERMS_VERSION in domain/account.ts. */
export const termsOfUse: LegalTranslations = {
  en: ({ operatorName, supportEmail }) => ({
    title: 'Terms and community rules',
    sections: [
      {
        heading: 'About Earshot',
        paragraphs: [
          `Earshot helps musicians, bands and music businesses find each other. It is free, and it is run by ${operatorName}. By creating an account you agree to these terms.`,
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          'You must be 18 or older. Create profiles only for yourself, or for a band or business that you represent.',
          'You are responsible for what your profiles do. Keep your password and sign-in codes to yourself: we will never ask for them.',
        ],
      },
      {
        heading: 'Community rules',
        paragraphs: [
          'We have zero tolerance for objectionable content and abusive users. These rules apply to profiles, posts, photos, comments and messages.',
          'Respect people. No harassment, threats, hate speech or discrimination, and no sharing of anyone’s address, number or pictures without their consent.',
          'Keep it safe. No sexual or graphically violent content, nothing illegal, and nothing that exploits or endangers a child.',
          'Be honest. No impersonation, scams, fake gigs, stolen gear or misleading prices.',
          'Keep it about music. No spam or bulk messages, and no automated collection of other people’s data.',
        ],
      },
      {
        heading: 'Reports and moderation',
        paragraphs: [
          'You can report any post, comment, profile or message, and block any profile. The other person is not told who reported them.',
          `We review reports within 24 hours. We hide content that breaks the rules and may suspend the account behind it, without warning. If you think we got it wrong, write to ${supportEmail}.`,
        ],
      },
      {
        heading: 'Your content',
        paragraphs: [
          'What you publish stays yours. You allow us to store it and show it in Earshot until you delete it. Publish only what you have the right to share.',
          'Videos play from YouTube, under YouTube’s own terms of service.',
        ],
      },
      {
        heading: 'Deals and meeting people',
        paragraphs: [
          'Gigs, lessons and sales are agreed between you and the other person. We take no part in them, handle no payments and do not verify identities.',
          'Meet in a public place the first time, and be wary of anyone who asks for money up front.',
        ],
      },
      {
        heading: 'Ending and changes',
        paragraphs: [
          'You can delete your account in Settings at any time.',
          'Earshot is provided as it is, and it may change or be unavailable at times. Changes to these terms are published here. Nothing in them limits the rights that consumer law gives you.',
        ],
      },
      { heading: 'Contact', paragraphs: [`Write to ${operatorName} at ${supportEmail}.`] },
    ],
  }),

  'pt-BR': ({ operatorName, supportEmail }) => ({
    title: 'Termos e regras da comunidade',
    sections: [
      {
        heading: 'Sobre o Earshot',
        paragraphs: [
          `O Earshot ajuda músicos, bandas e negócios da música a se encontrarem. É gratuito e mantido por ${operatorName}. Ao criar uma conta, você concorda com estes termos.`,
        ],
      },
      {
        heading: 'Sua conta',
        paragraphs: [
          'Você precisa ter 18 anos ou mais. Crie perfis apenas para você ou para uma banda ou um negócio que você represente.',
          'Você responde pelo que seus perfis fazem. Não compartilhe sua senha nem seus códigos de acesso: nós nunca pedimos esses dados.',
        ],
      },
      {
        heading: 'Regras da comunidade',
        paragraphs: [
          'Temos tolerância zero com conteúdo ofensivo e com usuários abusivos. Estas regras valem para perfis, anúncios, fotos, comentários e mensagens.',
          'Respeite as pessoas. Nada de assédio, ameaças, discurso de ódio ou discriminação, nem de divulgar endereço, telefone ou imagens de alguém sem consentimento.',
          'Cuide da segurança de todos. Nada de conteúdo sexual, de violência explícita, ilegal ou que explore ou coloque em risco crianças e adolescentes.',
          'Jogue limpo. Nada de se passar por outra pessoa, aplicar golpes ou anunciar shows falsos, equipamento roubado ou preços enganosos.',
          'O assunto aqui é música. Nada de spam, mensagens em massa ou coleta automatizada de dados de outras pessoas.',
        ],
      },
      {
        heading: 'Denúncias e moderação',
        paragraphs: [
          'Você pode denunciar qualquer anúncio, comentário, perfil ou mensagem e bloquear qualquer perfil. A outra pessoa não fica sabendo quem denunciou.',
          `Analisamos as denúncias em até 24 horas. Ocultamos o conteúdo que viola as regras e podemos suspender a conta responsável, sem aviso prévio. Se achar que erramos, escreva para ${supportEmail}.`,
        ],
      },
      {
        heading: 'Seu conteúdo',
        paragraphs: [
          'O que você publica continua sendo seu. Você nos autoriza a armazenar e exibir esse conteúdo no Earshot até excluí-lo. Publique apenas o que você tem o direito de compartilhar.',
          'Os vídeos são reproduzidos pelo YouTube e seguem os termos de serviço do próprio YouTube.',
        ],
      },
      {
        heading: 'Negociações e encontros',
        paragraphs: [
          'Shows, aulas e vendas são combinados entre você e a outra pessoa. Não participamos desses acordos, não intermediamos pagamentos e não verificamos identidades.',
          'Marque o primeiro encontro em um lugar público e desconfie de quem pede dinheiro adiantado.',
        ],
      },
      {
        heading: 'Encerramento e alterações',
        paragraphs: [
          'Você pode excluir sua conta em Configurações quando quiser.',
          'O Earshot é oferecido no estado em que se encontra e pode mudar ou ficar indisponível em alguns momentos. As alterações destes termos são publicadas aqui. Nada neles limita seus direitos de consumidor.',
        ],
      },
      { heading: 'Contato', paragraphs: [`Fale com ${operatorName} pelo e-mail ${supportEmail}.`] },
    ],
  }),
};
