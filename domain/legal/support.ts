import type { LegalTranslations } from './legalDocument';

export const support: LegalTranslations = {
  en: ({ operatorName, supportEmail }) => ({
    title: 'Support',
    sections: [
      {
        heading: 'Write to us',
        paragraphs: [
          `Earshot is run by ${operatorName}. Send questions and problems to ${supportEmail}, with your @handle and your phone model. Never send a password or a sign-in code.`,
        ],
      },
      {
        heading: 'I can’t sign in',
        paragraphs: [
          'On the sign-in screen, reset your password or ask for a sign-in link. If the e-mail does not arrive, look in your spam folder. Only the newest code works.',
        ],
      },
      {
        heading: 'Someone is bothering me',
        paragraphs: [
          'Open the menu on their profile or in the chat, and choose Block or Report. We review reports within 24 hours.',
        ],
      },
      {
        heading: 'A moderator got it wrong',
        paragraphs: [
          'If your content was hidden or your account was suspended by mistake, write to us from the address of your account and we will look again.',
        ],
      },
    ],
  }),

  'pt-BR': ({ operatorName, supportEmail }) => ({
    title: 'Suporte',
    sections: [
      {
        heading: 'Fale com a gente',
        paragraphs: [
          `O Earshot é mantido por ${operatorName}. Envie dúvidas e problemas para ${supportEmail}, com o seu @ e o modelo do seu celular. Nunca envie senhas nem códigos de acesso.`,
        ],
      },
      {
        heading: 'Não consigo entrar',
        paragraphs: [
          'Na tela de entrada, redefina sua senha ou peça um link de acesso. Se o e-mail não chegar, confira a caixa de spam. Só o código mais recente funciona.',
        ],
      },
      {
        heading: 'Alguém está me incomodando',
        paragraphs: [
          'Abra o menu no perfil da pessoa ou na conversa e toque em Bloquear ou Denunciar. Analisamos as denúncias em até 24 horas.',
        ],
      },
      {
        heading: 'A moderação errou',
        paragraphs: [
          'Se seu conteúdo foi ocultado ou sua conta foi suspensa por engano, escreva para nós usando o e-mail da conta e vamos analisar de novo.',
        ],
      },
    ],
  }),
};
