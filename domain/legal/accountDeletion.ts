import type { LegalTranslations } from './legalDocument';

export const accountDeletion: LegalTranslations = {
  en: ({ operatorName, supportEmail }) => ({
    title: 'Delete your account',
    sections: [
      {
        heading: 'In the app',
        paragraphs: [
          'Open the Me tab, then Settings, and choose Delete account. You may be asked to sign in again. The account closes at once, its data is normally erased within minutes, and this cannot be undone.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          `Write to ${supportEmail} from the address of your Earshot account and ask us to delete it. ${operatorName} will confirm with you at that address and delete the account within 15 days.`,
        ],
      },
      {
        heading: 'What is erased',
        paragraphs: [
          'Your e-mail address and password, and every profile with its location, WhatsApp number, posts, photos, comments, interests, connections and notifications.',
        ],
      },
      {
        heading: 'What stays',
        paragraphs: [
          'Messages that you sent stay with their recipients, under “Deleted profile”. Content in an open report stays until the report is resolved. The privacy policy lists the technical records that we keep, and for how long.',
        ],
      },
    ],
  }),

  'pt-BR': ({ operatorName, supportEmail }) => ({
    title: 'Excluir sua conta',
    sections: [
      {
        heading: 'Pelo app',
        paragraphs: [
          'Abra a aba Eu, entre em Configurações e toque em Excluir conta. Talvez seja preciso entrar de novo. A conta é encerrada na hora, os dados costumam ser apagados em poucos minutos e não dá para desfazer.',
        ],
      },
      {
        heading: 'Sem o app',
        paragraphs: [
          `Escreva para ${supportEmail} usando o e-mail da sua conta do Earshot e peça a exclusão. ${operatorName} vai confirmar o pedido com você nesse endereço e excluir a conta em até 15 dias.`,
        ],
      },
      {
        heading: 'O que é apagado',
        paragraphs: [
          'Seu e-mail, sua senha e todos os perfis, com localização, número de WhatsApp, anúncios, fotos, comentários, interesses, conexões e notificações.',
        ],
      },
      {
        heading: 'O que fica',
        paragraphs: [
          'As mensagens que você enviou continuam com quem as recebeu, como “Perfil excluído”. O conteúdo de uma denúncia em aberto fica guardado até ela ser resolvida. A política de privacidade informa quais registros técnicos mantemos e por quanto tempo.',
        ],
      },
    ],
  }),
};
