import { z } from 'zod';

import { DISPLAY_NAME_MAX_LENGTH, HANDLE_LENGTH, PASSWORD_LENGTH, normalHandle } from './account';

const HANDLE = new RegExp(`^[a-z0-9_]{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}}$`);

const handleSchema = z
  .string('account.errors.handle')
  .overwrite(normalHandle)
  .regex(HANDLE, 'account.errors.handle');

const newPassword = z
  .string('account.errors.password')
  .min(PASSWORD_LENGTH.min, 'account.errors.password')
  .max(PASSWORD_LENGTH.max, 'account.errors.password');

const password = z
  .string('account.errors.passwordMissing')
  .min(1, 'account.errors.passwordMissing')
  .max(PASSWORD_LENGTH.max, 'account.errors.password');

const displayName = z
  .string('account.errors.displayName')
  .trim()
  .min(1, 'account.errors.displayName')
  .max(DISPLAY_NAME_MAX_LENGTH, 'account.errors.displayName');

const recoveryCode = z
  .string('account.errors.recoveryCode')
  .trim()
  .min(1, 'account.errors.recoveryCode')
  .max(100, 'account.errors.recoveryCode');

export const signInSchema = z.object({ handle: handleSchema, password });

export const signUpSchema = z.object({
  handle: handleSchema,
  password: newPassword,
  displayName: displayName.optional(),
});

export const recoverSchema = z.object({
  handle: handleSchema,
  recoveryCode,
  password: newPassword,
});

export const updateMeSchema = z.object({ displayName });

export const deleteMeSchema = z.object({ password });
