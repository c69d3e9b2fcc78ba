import { useMutation } from '@tanstack/react-query';
import type { BankAccount } from '@domain/money/bankAccount';
import type { Entry } from '@domain/schemas/entry';
import { useTexts } from '@/i18n';
import { callApi } from '@/services/api';
import { apiQuery, refreshRoutes } from '@/services/apiQueries';
import { noteEntry } from '@/services/entries';
import { saveFile } from '@/services/saveFile';
import { useApiQuery } from './useApiQuery';

/** The details behind an entry's sums. The sums are in its key, so that it is fetched again when they change. */
export function useEntryMoney({ id, paidYen, repaidYen }: Entry) {
  const { language } = useTexts();
  const options = apiQuery('/entries/{id}/money', { params: { id }, quiet: true });
  return useApiQuery({
    ...options,
    queryKey: [...options.queryKey, paidYen, repaidYen, language],
    refetchOnMount: 'always',
  }).data;
}

export const useRefundAccountSaving = ({ id }: Entry) =>
  useMutation({
    mutationFn: (body: BankAccount) =>
      callApi('PUT', '/entries/{id}/refund-account', { params: { id }, body }),
    async onSuccess(entry) {
      await noteEntry(entry);
      void refreshRoutes('/entries/{id}/money');
    },
  });

export function useReceiptSaving({ id, paymentReference }: Entry) {
  const { t } = useTexts();
  const title = `${t('money.receiptName')} ${paymentReference}`;
  return useMutation({
    mutationFn: () => saveFile('/entries/{id}/receipt', { params: { id } }, { title, type: 'html' }),
  });
}
