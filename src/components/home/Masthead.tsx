import { Platform } from 'react-native';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { AppText, Grow, IconButton, Inline } from '../common';

/** A browser has no pull to refresh, so there it has a button. */
export function Masthead({ isRefreshing, onRefresh }: { isRefreshing: boolean; onRefresh: () => void }) {
  const { t } = useTexts();
  const [first, second] = t('common.appName').toUpperCase().split(' ');
  return (
    <Inline gap="xs">
      <Grow>
        <AppText role="heading" aria-label={t('common.appName')} variant="title">
          {first}{' '}
          <AppText variant="title" color="brandText">
            {second}
          </AppText>
        </AppText>
      </Grow>
      {Platform.OS === 'web' && (
        <IconButton
          icon="refresh"
          filled
          size="small"
          label={t('home.refresh')}
          disabled={isRefreshing}
          onPress={onRefresh}
        />
      )}
      <IconButton
        icon="search"
        filled
        size="small"
        label={t('search.start.races')}
        onPress={() => openScreen('Search', { kind: 'races' })}
      />
    </Inline>
  );
}
