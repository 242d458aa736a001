import type { enNetwork } from '../en/network';

export const ptBrNetwork: typeof enNetwork = {
  actingAs: 'Como {{name}}',
  connectionCount_one: '{{count}} conexão',
  connectionCount_other: '{{count}} conexões',
  segment: {
    connected: 'Conexões',
    received: 'Recebidos',
    sent: 'Enviados',
    activity: 'Atividade',
  },
  button: { none: 'Conectar', sent: 'Pendente', received: 'Aceitar', connected: 'Conectado' },
  buttonHint: {
    none: 'Envia um convite de conexão',
    sent: 'Retira seu convite de conexão',
    received: 'Aceita o convite de conexão',
    connected: 'Remove a conexão',
  },
  decline: 'Recusar',
  acceptLabel: 'Aceitar convite de {{name}}',
  declineLabel: 'Recusar convite de {{name}}',
  withdrawLabel: 'Retirar convite para {{name}}',
  messageLabel: 'Enviar mensagem para {{name}}',
  removeLabel: 'Remover {{name}}',
  removal: {
    title: 'Remover {{name}} das suas conexões?',
    message: 'Ninguém será avisado. Você pode enviar um novo convite depois.',
  },
  withdrawal: { title: 'Retirar seu convite para {{name}}?', action: 'Retirar' },
  findPeople: 'Encontrar pessoas no mapa',
  empty: {
    connected: {
      title: 'Nenhuma conexão ainda',
      message: 'Conecte-se com músicos, bandas e casas de shows para acompanhar o que publicam.',
    },
    received: {
      title: 'Nenhum convite para responder',
      message: 'Quando alguém quiser se conectar com você, o convite aparece aqui.',
    },
    sent: {
      title: 'Nenhum convite pendente',
      message: 'Toque em Conectar em um perfil e seu convite fica aqui até ser respondido.',
    },
    activity: {
      title: 'Nenhuma atividade ainda',
      message: 'Os anúncios recentes das suas conexões aparecem aqui.',
    },
  },
};
