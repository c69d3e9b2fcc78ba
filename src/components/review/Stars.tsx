import { REVIEW_STARS } from '@domain/reviews';
import { StyleSheet } from 'react-native';
import { useTexts } from '@/i18n';
import { Icon, Inline, Tappable } from '../common';

export function Stars({ count }: { count: number }) {
  const { t } = useTexts();
  return (
    <Inline role="img" aria-label={t('raceGuide.reviews.stars', { count })} style={styles.close}>
      {REVIEW_STARS.map((star) => (
        <Icon key={star} name={star <= count ? 'star' : 'star-outline'} size={14} color="stars" />
      ))}
    </Inline>
  );
}

export function StarPicker({
  label,
  value,
  onChange,
}: {
  label: string;
  value: number | undefined;
  onChange: (stars: number) => void;
}) {
  const { t } = useTexts();
  return (
    <Inline role="radiogroup" aria-label={label} gap="xs" wrap>
      {REVIEW_STARS.map((count) => (
        <Tappable
          key={count}
          role="radio"
          aria-checked={count === value}
          aria-label={t('raceGuide.reviews.stars', { count })}
          onPress={() => onChange(count)}
          style={styles.star}
        >
          <Icon name={count <= (value ?? 0) ? 'star' : 'star-outline'} size={32} color="stars" />
        </Tappable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  close: { gap: 2 },
  star: { alignItems: 'center', justifyContent: 'center' },
});
