import type { RaceInDetail } from '@domain/schemas/details';
import { useTexts } from '@/i18n';
import { AppText, Column, TitledSection } from '../common';

export function RaceGuidelines({ race: { guidelines } }: { race: RaceInDetail }) {
  const { t } = useTexts();
  if (guidelines.length === 0) return null;
  return (
    <TitledSection title={t('raceGuide.guidelines')} icon="document-text" tone="neutral">
      {guidelines.map(({ section, text }) => (
        <Column key={section} gap="xs">
          <AppText role="heading" aria-level={3} variant="bodyBold">
            {t(`raceGuide.section.${section}`)}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      ))}
    </TitledSection>
  );
}
