import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, IconDisc, PillButton } from '@/components/common';
import { useTexts } from '@/i18n';
import { useSession } from '@/stores/session';
import { leaveSignIn, signInAtPortal, useSignIn } from '@/stores/signIn';
import { GUTTER, SPACE, themedStyles } from '@/theme';

const BENEFITS = [
  ['enter', 'flag'],
  ['remind', 'notifications'],
  ['collect', 'medal'],
] as const;

export function SignInScreen() {
  const { t } = useTexts();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const lapsed = useSession(({ member, isExpired }) => (isExpired ? member : null));
  const { isFinishing, hasFailed } = useSignIn();

  useEffect(() => leaveSignIn, []);

  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom: insets.bottom + GUTTER }]}>
      <View style={styles.group}>
        <AppText variant="title" role="heading">
          {t(lapsed ? 'auth.expiredHeadline' : 'auth.headline')}
        </AppText>
        <AppText color="textSecond">
          {lapsed ? t('auth.expiredLead', { email: lapsed.email }) : t('auth.lead')}
        </AppText>
      </View>

      <View style={styles.benefits}>
        {BENEFITS.map(([benefit, icon]) => (
          <View key={benefit} style={styles.benefit}>
            <IconDisc name={icon} />
            <AppText variant="bodyBold" style={styles.benefitText}>
              {t(`auth.benefits.${benefit}`)}
            </AppText>
          </View>
        ))}
      </View>

      <View style={styles.group}>
        {hasFailed && (
          <AppText variant="small" color="error" role="alert">
            {t('auth.failed')}
          </AppText>
        )}
        <PillButton
          size="large"
          label={t('auth.signIn')}
          busy={isFinishing}
          onPress={() => signInAtPortal('login')}
        />
        <PillButton
          size="large"
          kind="secondary"
          label={t('auth.createAccount')}
          disabled={isFinishing}
          onPress={() => signInAtPortal('create')}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles(() => ({
  page: { flexGrow: 1, padding: GUTTER, gap: SPACE.section },
  group: { gap: SPACE.md },
  benefits: { flexGrow: 1, gap: SPACE.xl },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  benefitText: { flex: 1 },
}));
