import { z } from 'zod';
import { MEMBERSHIP_STAGES } from '../activity';
import { instantSchema, textUpTo } from './common';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_NAME_LENGTH = 60;

/** An address as it is stored, however it was typed: a Japanese keyboard gives full-width letters. */
export const accountEmailSchema = z.string().normalize('NFKC').trim().toLowerCase().pipe(z.email().max(254));
export const passwordSchema = textUpTo(MAX_PASSWORD_LENGTH).min(MIN_PASSWORD_LENGTH);
export const displayNameSchema = z.string().trim().pipe(textUpTo(MAX_NAME_LENGTH).min(1));

export const accountSchema = z
  .object({
    id: z.string(),
    authSubject: z.string().describe("The member's id at the portal"),
    displayName: z.string(),
    membershipStage: z.enum(MEMBERSHIP_STAGES),
    linkedAt: instantSchema,
    email: z.string(),
    emailVerified: z.boolean().describe('Results attach only to a verified address'),
  })
  .meta({ id: 'User' });
export type Account = z.infer<typeof accountSchema>;
