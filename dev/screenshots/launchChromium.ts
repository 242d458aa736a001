import { chromium, type Browser } from 'playwright-core';
import { findCommand } from '../server/prerequisites';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-gpu',
  '--disable-sync',
  '--font-render-hinting=none',
  // Screens request YouTube thumbnails, and this run must reach loopback only.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findCommand('chromium');
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  // Playwright's own Ctrl-C handler would exit before runScript has stopped the emulators.
  return chromium.launch({ executablePath, args: CHROMIUM_ARGUMENTS, handleSIGINT: false });
}
