import type { Language } from '@domain/catalog';
import { formatSignInCode, SIGN_IN_CODE_LIFETIME_MINUTES } from '@domain/signInCode';
import type { ServerConfig } from '../core/context';
import { markup, type Markup } from '../web/markup';
import { DARK_PALETTE as dark, LIGHT_PALETTE as light } from '../web/palette';
import { FONT_FAMILY } from '../web/stylesheet';
import type { Mail } from './sendMail';

type MailContent = { language: Language; displayCode: string; link: string; signature: string };

const en = {
  subject: 'Your Earshot sign-in code',
  title: 'Sign in to Earshot',
  linkInstruction: 'Open this link on the phone where Earshot is installed.',
  button: 'Sign in',
  codeInstruction: 'Or enter this code in the app:',
  validity: `The link and the code work once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don’t share them: we will never ask for your code.`,
  unrequested: 'Didn’t ask to sign in? You can ignore this e-mail.',
};

const ptBR: typeof en = {
  subject: 'Seu código de acesso ao Earshot',
  title: 'Entre no Earshot',
  linkInstruction: 'Abra este link no celular em que o Earshot está instalado.',
  button: 'Entrar',
  codeInstruction: 'Ou digite este código no app:',
  validity: `O link e o código valem por ${SIGN_IN_CODE_LIFETIME_MINUTES} minutos e só funcionam uma vez. Não compartilhe: nós nunca pedimos o seu código.`,
  unrequested: 'Não pediu para entrar? É só ignorar este e-mail.',
};

const MAIL_TEXT: Record<Language, typeof en> = { en, 'pt-BR': ptBR };

function renderPlainText({ language, displayCode, link, signature }: MailContent): string {
  const text = MAIL_TEXT[language];
  return [
    text.title,
    `${text.linkInstruction}\n${link}`,
    `${text.codeInstruction}\n${displayCode}`,
    text.validity,
    text.unrequested,
    signature,
  ].join('\n\n');
}

/** Uses a table and inline styles, because many mail clients drop style sheets and SVG. */
function renderHtml({ language, displayCode, link, signature }: MailContent): Markup {
  const text = MAIL_TEXT[language];
  return markup`<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${text.title}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      body { background: ${dark.background} !important; }
      table { color: ${dark.onSurfaceVariant} !important; }
      h1, .code { color: ${dark.onSurface} !important; }
      .brand { color: ${dark.primary} !important; }
      .card { background: ${dark.surface} !important; border-color: ${dark.outlineVariant} !important; }
      .button { background: ${dark.primary} !important; color: ${dark.onPrimary} !important; }
      .code { background: ${dark.primaryContainer} !important; }
    }
  </style>
</head>
<body style="margin: 0; padding: 24px 16px; background: ${light.background};">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width: 480px; color: ${light.onSurfaceVariant}; font: 17px/24px ${FONT_FAMILY};">
    <tr><td class="brand"
      style="padding: 0 24px 16px; color: ${light.primary}; font-size: 20px; font-weight: 700;">Earshot</td></tr>
    <tr><td class="card"
      style="padding: 24px; border: 1px solid ${light.outlineVariant}; border-radius: 16px; background: ${light.surface};">
      <h1 style="margin: 0; color: ${light.onSurface}; font-size: 28px; line-height: 34px;">${text.title}</h1>
      <p style="margin: 12px 0 20px;">${text.linkInstruction}</p>
      <a class="button" href="${link}"
        style="display: block; padding: 14px; border-radius: 26px; background: ${light.primary};
          color: ${light.onPrimary}; font-weight: 600; text-align: center; text-decoration: none;">${text.button}</a>
      <p style="margin: 24px 0 12px;">${text.codeInstruction}</p>
      <p class="code" translate="no"
        style="margin: 0; padding: 20px 8px; border-radius: 12px; background: ${light.primaryContainer};
          color: ${light.onSurface}; font-size: 28px; font-weight: 700; letter-spacing: 3px; text-align: center;">${displayCode}</p>
      <p style="margin: 20px 0 0; font-size: 15px; line-height: 20px;">${text.validity}</p>
    </td></tr>
    <tr><td style="padding: 16px 24px; font-size: 13px; line-height: 20px;">${text.unrequested}<br>${signature}</td></tr>
  </table>
</body>
</html>`;
}

/** The link is https, because Gmail removes links with a custom scheme. */
export function buildSignInMail(
  { email, code, language }: { email: string; code: string; language: Language },
  { webUrl, operatorName, supportEmail }: ServerConfig,
): Mail {
  const content = {
    language,
    displayCode: formatSignInCode(code),
    link: `${webUrl}/sign-in?${new URLSearchParams({ lang: language, email, code })}`,
    signature: `${operatorName} · ${supportEmail}`,
  };
  return {
    to: email,
    subject: MAIL_TEXT[language].subject,
    text: renderPlainText(content),
    html: renderHtml(content).toString(),
  };
}
