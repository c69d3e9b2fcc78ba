import type { z } from 'zod';
import { idParams } from '@domain/schemas/common';
import { forGuests } from '../../http/routes';

export const listRoute = <Query extends z.ZodType, Reply extends z.ZodType>(
  summary: string,
  querystring: Query,
  reply: Reply,
) => ({
  config: forGuests,
  schema: { summary, querystring, response: { 200: reply } },
});

export const itemRoute = <Reply extends z.ZodType>(summary: string, reply: Reply) => ({
  config: forGuests,
  schema: { summary, params: idParams, response: { 200: reply } },
});
