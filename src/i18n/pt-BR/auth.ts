import type { enAuth } from '../en/auth';

export const ptBrAuth: typeof enAuth = {
  welcome: {
    title: 'Sua cena musical em um só mapa',
    message:
      'Encontre músicos, bandas, estúdios e casas de shows perto de você. Anuncie e converse de graça.',
  },
  email: 'E-mail',
  password: 'Senha',
  passwordHint: 'Pelo menos 8 caracteres',
  createAccount: 'Criar conta',
  signIn: 'Entrar',
  signInTitle: 'Que bom te ver',
  signInSubtitle: 'Entre para ver quem está por perto.',
  signUpTitle: 'Crie sua conta',
  signUpSubtitle: 'Ninguém mais vê o seu e-mail.',
  haveAccount: 'Já tenho uma conta',
  forgotPassword: 'Esqueceu a senha?',
  useLink: 'Receber link por e-mail',
  sendLink: 'Enviar link',
  checkEmail: 'Confira seu e-mail',
  reset: {
    title: 'Redefinir senha',
    subtitle: 'Vamos enviar um link para você escolher uma nova.',
    sent: 'Se {{email}} tiver uma conta, o link para escolher uma nova senha já está a caminho.',
    backToSignIn: 'Voltar para o login',
  },
  link: {
    title: 'Entrar com link',
    subtitle: 'Não precisa de senha. Se você ainda não tem conta, o link cria uma.',
    sent: 'Enviamos um link e um código para {{email}}. Abra o link neste celular ou digite o código.',
    confirmTitle: 'Quase lá',
    confirmSubtitle: 'Você está entrando como {{email}}.',
    code: 'Código',
    codeHint: 'Vale por {{minutes}} minutos e só funciona uma vez.',
    resend: 'Enviar um novo código',
    resent: 'Novo código enviado. Só o mais recente funciona.',
    passwordRemovedTitle: 'Sua senha antiga não funciona mais',
    passwordRemovedMessage:
      'Este e-mail nunca tinha sido confirmado, então removemos a senha e desconectamos os outros aparelhos. Você pode criar uma nova senha em Configurações.',
  },
};
