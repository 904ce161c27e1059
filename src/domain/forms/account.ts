import { z } from 'zod';
import {
  CONFIRMATION_WORD,
  isConfirmationWord,
} from '../../../contract/confirmation';
import { emailSchema, newPasswordSchema } from '../../../contract/credentials';

const knownPassword = z.string().min(1, { error: 'Enter your password.' });

export const signInRule = z.object({
  email: emailSchema,
  password: knownPassword,
});

export const signUpRule = z.object({
  email: emailSchema,
  password: newPasswordSchema,
});

export const emailOnlyRule = z.object({ email: emailSchema });

export const passwordChangeRule = z.object({
  currentPassword: knownPassword,
  newPassword: newPasswordSchema,
});

export const confirmationRule = z.object({
  word: z.string().refine(isConfirmationWord, {
    error: `Type ${CONFIRMATION_WORD} in capital letters.`,
  }),
});

export const disclaimerRule = z.object({
  accepted: z.boolean().refine(Boolean, { error: 'Tick the box to go on.' }),
});
