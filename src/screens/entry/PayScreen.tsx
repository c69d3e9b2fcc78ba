import { useEffect } from 'react';
import { AwaitedData, PillButton, ScreenFrame } from '@/components/common';
import { WebFrame } from '@/components/web/WebFrame';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useTexts } from '@/i18n';
import { backendUrl, callApi } from '@/services/api';
import { refreshRoutes } from '@/services/apiQueries';
import { goBack } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';

/** A new link would reload the page under the runner, so one is asked for only on opening and on Retry. */
const usePayLink = (id: string) =>
  useApiQuery({
    queryKey: ['member', 'payLink', id],
    queryFn: () => callApi('POST', '/entries/{id}/pay-link', { params: { id } }),
    gcTime: 0,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

/** Neither the page nor closing it proves a payment: the backend is asked. */
const fetchEntryAgain = () => void refreshRoutes('/me/entries', '/me/reminders', '/me/summary');

export function PayScreen({ route }: ScreenProps<'Pay'>) {
  const { t } = useTexts();
  const link = usePayLink(route.params.entryId);
  useEffect(() => fetchEntryAgain, []);
  return (
    <ScreenFrame
      scrolls={!link.data}
      actionBar={<PillButton kind="secondary" label={t('common.done')} onPress={goBack} />}
    >
      {link.data ? (
        <WebFrame url={backendUrl(link.data.url)} title={t('screens.Pay')} onRetry={link.refetch} />
      ) : (
        <AwaitedData query={link} />
      )}
    </ScreenFrame>
  );
}
