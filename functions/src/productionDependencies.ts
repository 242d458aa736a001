import { defineSecret, defineString, projectID } from 'firebase-functions/params';
import { getFunctionsUrl } from '@domain/links';
import type { Dependencies } from './core/context';
import { productionPushSender } from './notifications/pushSender';

const operatorName = defineString('OPERATOR_NAME', {
  description: 'The person or company that the terms and the privacy policy name',
});
const supportEmail = defineString('SUPPORT_EMAIL', {
  description: 'The published address for support and child-safety reports',
});
const mailFrom = defineString('MAIL_FROM', { description: 'The sender of sign-in e-mails' });

export const smtpUrlSecret = defineSecret('SMTP_URL');

export const productionDependencies: Dependencies = {
  getConfig: () => ({
    webUrl: `${getFunctionsUrl(projectID.value())}/web`,
    mediaUrl: `${getFunctionsUrl(projectID.value())}/media`,
    operatorName: operatorName.value(),
    supportEmail: supportEmail.value(),
    mailFrom: mailFrom.value(),
  }),
  getSmtpUrl: () => smtpUrlSecret.value(),
  pushSender: productionPushSender,
  externalMediaUrlPrefixes: [],
};
