import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { SPACE, useAppTheme } from '@/theme';

export function Spinner() {
  const { t } = useTexts();
  const { colors } = useAppTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xxl } });
