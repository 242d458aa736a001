import { startEmulators } from './emulators';
import type { CaughtMail } from './mailCatcher';

export async function startEmulatorsWithDemoData(
  onMail?: (mail: CaughtMail) => void,
): Promise<void> {
  await startEmulators({ onMail });
  // These modules read the emulators' address as they load, and the caller may have just set it.
  await import('./connectAdminToEmulators');
  const { seedDemoData } = await import('../seed/seedDemoData');
  await seedDemoData();
}
