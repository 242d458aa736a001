// Deletes the account of someone who asked by e-mail, as the /delete-account page offers. Runs in
// the project that GOOGLE_CLOUD_PROJECT names, with the operator's Application Default Credentials.
import { getAuth } from 'firebase-admin/auth';
import { Timestamp } from 'firebase-admin/firestore';
import { emailSchema } from '@domain/account';
import { deleteAccountById } from '@functions/accounts/deleteAccount';
import { runOperatorCommand } from './runOperatorCommand';

runOperatorCommand(async () => {
  const email = emailSchema.safeParse(process.argv[2]).data;
  if (!email) throw new Error('Usage: npm run delete-account -- <email>');
  const { uid } = await getAuth().getUserByEmail(email);
  await deleteAccountById(uid, Timestamp.now());
  console.log(`The account of ${email} is deleted. The deployed functions erase its content.`);
});
