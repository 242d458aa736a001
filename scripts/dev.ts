// Starts everything that development needs. `--lan` makes it reachable from a phone.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { getBindHost, getEmulatorAddress } from '@dev/server/address';
import { startEmulatorsWithDemoData } from '@dev/server/demoEmulators';
import { requireFreePorts } from '@dev/server/prerequisites';
import { runProcess, runScript } from '@dev/server/processes';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanAddress) throw new Error('--lan needs a network connection with an IPv4 address.');
  return lanAddress.address;
}

function runMetro(projectRoot: string, port: number, ...options: string[]): Promise<void> {
  return runProcess('expo', ['start', projectRoot, '--port', String(port), ...options], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: getEmulatorAddress().host },
  });
}

runScript(async () => {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  if (values.lan) process.env.EARSHOT_HOST ??= getLanAddress();
  const address = getEmulatorAddress();
  const { host, ports } = address;
  await requireFreePorts(getBindHost(address), [ports.metro, ports.preview]);

  console.log('Starting the Firebase emulators and creating the demo data…');
  await startEmulatorsWithDemoData(({ to, subject, text }) =>
    console.log(`\nMail to ${to}: ${subject}\n${text}`),
  );

  console.log(`
Earshot is running. Press Ctrl-C to stop it.

  Browser preview   http://${host}:${ports.preview}/phone.html
  Signed in         http://${host}:${ports.preview}/phone.html?login=nina
  Dev client        http://${host}:${ports.metro}
  Test logins       dev/README.md
`);
  const hostOption = values.lan ? '--lan' : '--localhost';
  await Promise.race([
    runMetro('dev', ports.metro, hostOption, '--dev-client'),
    runMetro('dev/preview', ports.preview, hostOption),
  ]);
});
