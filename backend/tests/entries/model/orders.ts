import { recordPayment } from '@backend/services/entries/payments';
import { sweepEntries } from '@backend/tasks/sweepEntries';

/** Carries out a sweep, a payment or a request on one server. */
export const serveOrders =
  ({ site, server }) =>
  async ({ sweep, payment, method, path, token, body }) => {
    if (sweep) return sweepEntries(site).then(() => ({}));
    if (payment)
      return recordPayment(site, payment).then(
        () => ({ id: payment.entryId }),
        ({ code, stack }) => (code ? { code } : { fault: stack }),
      );
    const reply = await server.inject({
      method,
      url: `/api/v1${path}`,
      payload: body,
      headers: token ? { authorization: `Bearer ${token}` } : {},
    });
    return reply.statusCode >= 500 ? { fault: reply.body } : reply.json();
  };
