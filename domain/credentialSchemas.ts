import { z } from 'zod';
import { emailSchema, newPasswordSchema } from './account';
import { signInCodeSchema } from './signInCode';

const currentPasswordSchema = z.string().min(1, 'passwordRequired');

export const emailFormSchema = z.object({ email: emailSchema });
export const signInFormSchema = emailFormSchema.extend({ password: currentPasswordSchema });
export const signUpFormSchema = emailFormSchema.extend({ password: newPasswordSchema });
export const signInCodeFormSchema = z.object({ code: signInCodeSchema });
export const passwordFormSchema = z.object({ password: currentPasswordSchema });
export const passwordChangeFormSchema = passwordFormSchema.extend({
  newPassword: newPasswordSchema,
});
