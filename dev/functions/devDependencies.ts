import type { Dependencies } from '@functions/core/context';
import { getDevServerUrl, getEmulatedFunctionsUrl, LOOPBACK_HOST } from '../emulatorConfig';
import { DEV_OPERATOR } from '../operator';
import { getEmulatorAddress } from '../server/address';
import { recordingPushSender } from './recordingPushSender';

const address = getEmulatorAddress();

export const devDependencies: Dependencies = {
  getConfig: () => ({
    ...DEV_OPERATOR,
    webUrl: `${getEmulatedFunctionsUrl(address)}/web`,
    mediaUrl: `${getEmulatedFunctionsUrl(address)}/media`,
    mailFrom: 'Earshot <hello@earshot.test>',
  }),
  getSmtpUrl: () => `smtp://${LOOPBACK_HOST}:${address.ports.smtp}`,
  pushSender: recordingPushSender,
  externalMediaUrlPrefixes: ['file://', `${getDevServerUrl(address)}/images/`],
};
