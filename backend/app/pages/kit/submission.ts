import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import { Refusal } from '../../core/refusal';
import { refuse } from '../../http/refusals';
import { notice } from './parts';

/** What a form shows: what was typed, and why it was refused. */
export interface FormState {
  values: Record<string, string>;
  errors: Record<string, string>;
  /** A refusal of the whole form. */
  message?: string;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

const formBody = z.record(z.string(), z.string().catch('')).catch({});

/** What was posted, before any rule is applied. */
export const typedValues = ({ body }: FastifyRequest) => formBody.parse(body);

/** The part of a `Field` that comes from the form's state. */
export const stateOf = ({ values, errors }: FormState, name: string) => ({
  name,
  value: values[name],
  error: errors[name],
});

export const refusalNotice = ({ message }: FormState) => message && notice(message, 'error');

interface Submission<Input> {
  schema: z.ZodType<Input>;
  /** What to say beside each field that its schema refuses. */
  faults: Record<keyof NoInfer<Input>, Bilingual>;
  act(input: Input): Promise<unknown>;
  show(form: FormState): Promise<unknown>;
}

/** Acts on a posted form. A refused one is shown again with its input, and each error by its field. */
export async function submit<Input>(reply: FastifyReply, { schema, faults, act, show }: Submission<Input>) {
  const { language } = reply.request;
  const values = typedValues(reply.request);
  const parsed = schema.safeParse(values);
  if (!parsed.success) {
    const names = parsed.error.issues.map(({ path }) => path[0] as keyof Input);
    reply.status(400);
    return show({ values, errors: Object.fromEntries(names.map((name) => [name, faults[name][language]])) });
  }
  try {
    return await act(parsed.data);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { messages, details } = refuse(error, reply.request, reply);
    const message = messages[language];
    return show(
      details.field ? { values, errors: { [details.field]: message } } : { values, errors: {}, message },
    );
  }
}
