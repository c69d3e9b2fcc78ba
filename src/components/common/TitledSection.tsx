import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { SPACE, useIsCramped, type Tone } from '@/theme';
import { AppText } from './AppText';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Grow, Inline } from './Layout';
import { Tappable } from './Tappable';

interface SectionHeadProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  onSeeAll?: () => void;
}

export function SectionHead({ title, icon, tone, onSeeAll }: SectionHeadProps) {
  const { t } = useTexts();
  const isCramped = useIsCramped();
  return (
    <Inline>
      {icon && !isCramped && <IconDisc name={icon} tone={tone} size={28} />}
      <Grow>
        <AppText role="heading" aria-level={2} variant="heading">
          {title}
        </AppText>
      </Grow>
      {onSeeAll && (
        <Tappable aria-label={t('common.seeAllOf', { title })} onPress={onSeeAll} style={styles.seeAll}>
          {!isCramped && (
            <AppText variant="small" color="textSecond">
              {t('common.seeAll')}
            </AppText>
          )}
          <Icon name="chevron-forward" size={isCramped ? 28 : 14} color="textSecond" />
        </Tappable>
      )}
    </Inline>
  );
}

export function TitledSection({ children, ...head }: PropsWithChildren<SectionHeadProps>) {
  return (
    <Column>
      <SectionHead {...head} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  seeAll: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    marginVertical: -SPACE.sm,
  },
});
