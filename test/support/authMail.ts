import { DEV_PROJECT_ID } from '@dev/emulatorConfig';
import { AUTH_URL, nodeFetch } from './emulator';

/** The kinds of e-mail, such as 'PASSWORD_RESET', that the Auth emulator holds for `email`. */
export async function fetchAuthMailTypes(email) {
  const response = await nodeFetch(`${AUTH_URL}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`);
  const { oobCodes } = JSON.parse(await response.text());
  return oobCodes.filter((code) => code.email === email).map(({ requestType }) => requestType);
}
