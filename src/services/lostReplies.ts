import { CallError, isPassingFailure } from '@/types/callError';
import { network } from './network';

/**
 * Sends a change that is safe to repeat. Where no verdict comes, it may still have been made: `findOutcome` then looks,
 * and resolves to what the reply would have been, or to undefined if nothing has changed.
 */
export async function sendAndConfirm<Reply>(
  send: () => Promise<Reply>,
  findOutcome: () => Promise<Reply | undefined>,
): Promise<Reply> {
  const mayHaveLeft = network.getState().isOnline;
  try {
    return await send();
  } catch (error) {
    if (!isPassingFailure(error)) throw error;
    const outcome = await findOutcome().catch(() => {
      throw mayHaveLeft ? new CallError('unconfirmed') : error;
    });
    if (outcome === undefined) throw error;
    return outcome;
  }
}
