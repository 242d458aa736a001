import type { LegalTranslations } from './legalDocument';

/** Describes what the code stores and for how long, so it changes together with that code. */
export const privacyPolicy: LegalTranslations = {
  en: ({ operatorName, supportEmail }) => ({
    title: 'Privacy policy',
    sections: [
      {
        heading: 'In short',
        paragraphs: [
          `${operatorName} is responsible for your data in Earshot. We use it to provide the service that you asked for and to keep it safe. We do not sell it, show ads or track you across other apps.`,
        ],
      },
      {
        heading: 'What we store',
        paragraphs: [
          'Your account: e-mail address, language, settings and the date on which you accepted the terms. Your password, if you have one, is kept only as a hash.',
          'What you create: profiles, posts, photos, comments, interests, connections, messages, blocks and reports. We also keep your notifications and the day on which each profile was last active.',
          'Technical data: server logs with IP addresses and the links requested, and crash reports with your device model and app version. Crash reports carry no e-mail address, message text or location.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'With your permission, the app reads your position while you use it, to search nearby and to place your profile. Your GPS position is never stored: your pin is another point in an area about 1 km across. If you pick a city or hide from the map, only a point near the city center is stored.',
          'A business can choose to show its exact location and address.',
        ],
      },
      {
        heading: 'Who sees what',
        paragraphs: [
          'Anyone signed in can see your profiles, posts and comments. A photo can also be opened by anyone who is given its link. Other users never see your e-mail address, and your profiles are not shown as belonging to one account.',
          'Your WhatsApp number is given only to someone who taps WhatsApp on an active post where you turned that on.',
          'In the app, a chat can be read only by its two participants. If a message is reported, moderators see a copy of that message. Chats are not end-to-end encrypted.',
        ],
      },
      {
        heading: 'Who processes it for us',
        paragraphs: [
          'Google provides sign-in, the database and the servers (Firebase), the map (Google Maps) and the videos and their thumbnails (YouTube). Sentry receives crash reports, and an e-mail provider delivers sign-in codes. They may process data outside your country.',
          'We give data to the authorities only when the law requires it or to protect a child.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'Your content stays until you delete it, its profile or your account. If content is reported, moderators keep a copy until you delete its profile. A photo that nothing uses is removed after 7 days. A sign-in code lasts 15 minutes. Server logs and alerts about nearby posts last 30 days, and crash reports up to 90 days.',
          'Deleting your account erases your personal data, with two exceptions. Messages that you sent stay with their recipients, under “Deleted profile”. Content in an open report stays until the report is resolved. What other people wrote is theirs, and may still name you.',
          'To prevent abuse we also keep random identifiers of deleted accounts and profiles and the record of moderators’ decisions, and we reserve a released @handle, as a hash, for 30 days.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          `You can correct or delete your data in the app. To get a copy, object to its use or exercise any other right under the LGPD or the GDPR, write to ${supportEmail}. You can also complain to your data protection authority, which in Brazil is the ANPD.`,
          'Earshot is for adults. If we learn that an account belongs to someone under 18, we close it.',
        ],
      },
    ],
  }),

  'pt-BR': ({ operatorName, supportEmail }) => ({
    title: 'Política de privacidade',
    sections: [
      {
        heading: 'Em resumo',
        paragraphs: [
          `${operatorName} é responsável pelos seus dados no Earshot. Usamos esses dados para prestar o serviço que você pediu e mantê-lo seguro. Não vendemos dados, não exibimos publicidade e não rastreamos você em outros apps.`,
        ],
      },
      {
        heading: 'O que armazenamos',
        paragraphs: [
          'Sua conta: e-mail, idioma, configurações e a data em que você aceitou os termos. Sua senha, se houver, é guardada apenas como hash.',
          'O que você cria: perfis, anúncios, fotos, comentários, interesses, conexões, mensagens, bloqueios e denúncias. Também guardamos suas notificações e o último dia de atividade de cada perfil.',
          'Dados técnicos: registros do servidor, com endereços IP e os links acessados, e relatórios de falhas, com o modelo do aparelho e a versão do app. Os relatórios de falhas não incluem e-mail, texto de mensagens nem localização.',
        ],
      },
      {
        heading: 'Sua localização',
        paragraphs: [
          'Com a sua permissão, o app consulta sua posição durante o uso, para buscar por perto e posicionar seu perfil. A posição do GPS nunca é armazenada: seu marcador fica em outro ponto de uma área de cerca de 1 km. Se você escolher uma cidade ou se ocultar do mapa, guardamos apenas um ponto perto do centro da cidade.',
          'Um negócio pode optar por mostrar a localização exata e o endereço.',
        ],
      },
      {
        heading: 'Quem vê o quê',
        paragraphs: [
          'Qualquer pessoa com conta pode ver seus perfis, anúncios e comentários. Uma foto também pode ser aberta por quem receber o link dela. Outros usuários nunca veem seu e-mail, e seus perfis não aparecem como sendo da mesma conta.',
          'Seu número de WhatsApp só é informado a quem toca em WhatsApp em um anúncio ativo no qual você ativou essa opção.',
          'No app, só os dois participantes podem ler uma conversa. Se uma mensagem for denunciada, a moderação vê uma cópia dela. As conversas não têm criptografia de ponta a ponta.',
        ],
      },
      {
        heading: 'Quem trata os dados para nós',
        paragraphs: [
          'O Google fornece o login, o banco de dados e os servidores (Firebase), o mapa (Google Maps) e os vídeos e suas miniaturas (YouTube). O Sentry recebe os relatórios de falhas, e um provedor de e-mail entrega os códigos de acesso. Eles podem tratar dados fora do seu país.',
          'Só fornecemos dados às autoridades quando a lei exige ou para proteger crianças e adolescentes.',
        ],
      },
      {
        heading: 'Por quanto tempo guardamos',
        paragraphs: [
          'Seu conteúdo fica guardado até você excluir o conteúdo, o perfil ou a conta. Se um conteúdo for denunciado, a moderação guarda uma cópia até você excluir o perfil. Fotos sem uso são removidas após 7 dias. Um código de acesso vale por 15 minutos. Registros do servidor e avisos de anúncios próximos ficam por 30 dias, e relatórios de falhas, por até 90 dias.',
          'Excluir a conta apaga seus dados pessoais, com duas exceções. As mensagens que você enviou continuam com quem as recebeu, como “Perfil excluído”. O conteúdo de uma denúncia em aberto fica guardado até ela ser resolvida. O que outras pessoas escreveram pertence a elas e ainda pode citar você.',
          'Para evitar abusos, também mantemos identificadores aleatórios de contas e perfis excluídos e o histórico de decisões da moderação, e reservamos por 30 dias, como hash, o @ que foi liberado.',
        ],
      },
      {
        heading: 'Seus direitos',
        paragraphs: [
          `Você pode corrigir ou excluir seus dados no app. Para pedir uma cópia, opor-se ao uso ou exercer qualquer outro direito previsto na LGPD ou no GDPR, escreva para ${supportEmail}. Você também pode reclamar à autoridade de proteção de dados, que no Brasil é a ANPD.`,
          'O Earshot é para adultos. Se soubermos que uma conta é de alguém com menos de 18 anos, ela será encerrada.',
        ],
      },
    ],
  }),
};
