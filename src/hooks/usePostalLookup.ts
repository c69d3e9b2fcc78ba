import { useMutation } from '@tanstack/react-query';
import { callApi } from '@/services/api';

/** Quiet: the address can always be typed, so an expired session need not interrupt the form. */
export const usePostalLookup = () =>
  useMutation({
    mutationFn: (postalCode: string) =>
      callApi('POST', '/postal-codes/lookup', { body: { postalCode }, quiet: true }),
  });
