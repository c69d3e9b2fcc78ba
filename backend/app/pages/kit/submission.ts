import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Bilingual } from '@domain/vocabulary';
import { Refusal } from '../../core/refusal';
import { refuse } from '../../http/refusals';
import { notice } from './parts';

export type FormValues = Record<string, string>;

/** What a form shows: what was typed, and why it was refused. */
export interface FormState {
  values: FormValues;
  errors: Record<string, string>;
  /** A refusal of the whole form. */
  message?: string;
}

export const EMPTY_FORM: FormState = { values: {}, errors: {} };

/** Thrown while a form is acted on, to show it again in this state. */
export class RefusedForm extends Error {
  constructor(
    readonly status: number,
    readonly form: FormState,
  ) {
    super('The form was refused');
  }
}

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

type Fault = Bilingual | ((typed: string) => Bilingual);

interface Submission<Input> {
  schema: z.ZodType<Input>;
  /** What to say beside each field that its schema refuses. */
  faults: Record<keyof NoInfer<Input>, Fault>;
  act(input: Input): Promise<unknown>;
  show(form: FormState): Promise<unknown>;
}

/** Runs `act`. If that is refused, the form is shown again with its input, and each error by its field. */
export async function actOrShow(
  reply: FastifyReply,
  show: (form: FormState) => Promise<unknown>,
  act: (typed: FormValues) => Promise<unknown>,
) {
  const values = typedValues(reply.request);
  try {
    return await act(values);
  } catch (error) {
    if (error instanceof RefusedForm) {
      reply.status(error.status);
      return show(error.form);
    }
    if (!(error instanceof Refusal)) throw error;
    const { messages, details } = refuse(error, reply.request, reply);
    const message = messages[reply.request.language];
    return show(
      details.field ? { values, errors: { [details.field]: message } } : { values, errors: {}, message },
    );
  }
}

/** As `actOrShow`, for a form that a schema reads. */
export const submit = <Input>(reply: FastifyReply, { schema, faults, act, show }: Submission<Input>) =>
  actOrShow(reply, show, (values) => {
    const parsed = schema.safeParse(values);
    if (parsed.success) return act(parsed.data);
    const errors = parsed.error.issues.map(({ path }) => {
      const name = path[0] as keyof Input & string;
      const fault: Fault = faults[name];
      return [
        name,
        (typeof fault === 'function' ? fault(values[name] ?? '') : fault)[reply.request.language],
      ];
    });
    throw new RefusedForm(400, { values, errors: Object.fromEntries(errors) });
  });
