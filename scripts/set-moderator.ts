// Grants or revokes the moderator role in the project that GOOGLE_CLOUD_PROJECT names, with the
// operator's Application Default Credentials.
import { emailSchema } from '@domain/account';
import { setModeratorRole } from '@functions/moderation/setModeratorRole';
import { runOperatorCommand } from './runOperatorCommand';

runOperatorCommand(async () => {
  const [command, emailArgument] = process.argv.slice(2);
  const email = emailSchema.safeParse(emailArgument).data;
  if ((command !== 'grant' && command !== 'revoke') || !email) {
    throw new Error('Usage: npm run moderator -- <grant|revoke> <email>');
  }
  await setModeratorRole(email, command === 'grant');
  console.log(`${email} now has the role '${command === 'grant' ? 'moderator' : 'user'}'.`);
});
