import { AwaitedData, EmptyNote, ScreenFrame } from '@/components/common';
import { PassPager } from '@/components/my/PassPager';
import { usePass } from '@/hooks/usePass';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import type { ScreenProps } from '@/types/navigation';

export function PassScreen({ route }: ScreenProps<'Pass'>) {
  const { t } = useTexts();
  const query = usePass(route.params.entryId);
  const pass = query.data;
  return (
    <ScreenFrame>
      {pass && <PassPager pass={pass} />}
      {pass === undefined && <AwaitedData query={query} offlineTitle={t('my.pass.connectOnce')} />}
      {pass === null && (
        <EmptyNote
          icon="qr-code"
          tone="neutral"
          title={t('my.pass.none')}
          message={t('my.pass.noneHint')}
          action={{ label: t('my.pass.openEntries'), onPress: () => openScreen('Upcoming') }}
        />
      )}
    </ScreenFrame>
  );
}
