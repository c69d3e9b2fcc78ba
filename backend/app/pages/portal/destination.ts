import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { textUpTo } from '@domain/schemas/common';

export const ACCOUNT_PAGE = '/portal/account';

/** Where a sign-in leads: to the app whose request is in `authorize`, or to one of our pages. */
const destinationSchema = z.object({
  authorize: textUpTo(2000).optional().catch(undefined),
  next: z
    .string()
    .regex(/^\/(portal|office)([/?][!-~]*)?$/)
    .optional()
    .catch(undefined),
});

export const destinationOf = (request: FastifyRequest) => destinationSchema.parse(request.query);

/** The address of another of the sign-in pages, leading to the same place. */
export function sameWayTo(page: 'sign-in' | 'sign-up' | 'forgot-password', request: FastifyRequest): string {
  const { authorize, next } = destinationOf(request);
  const query = { ...(authorize && { authorize }), ...(next && { next }), lang: request.language };
  return `/portal/${page}?${new URLSearchParams(query)}`;
}
