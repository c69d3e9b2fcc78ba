import { ageOn } from '@domain/form/age';
import type { Companion } from '@domain/schemas/companion';
import { tokyoDate } from '@domain/time';
import {
  AppText,
  EmptyNote,
  LinkRow,
  PillButton,
  QueryView,
  RowGroup,
  ScreenFrame,
} from '@/components/common';
import { useClock } from '@/hooks/useClock';
import { useCompanions } from '@/hooks/useCompanions';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openScreen } from '@/services/navigation';
import { NEW_COMPANION } from '@/stores/companionEdits';

export function CompanionsScreen() {
  const { t } = useTexts();
  const format = useFormats();
  const query = useCompanions();
  const today = useClock(tokyoDate);
  const detailOf = ({ runner: { birthDate }, tshirtSize }: Companion) =>
    format.joined(birthDate && t('form.age', { age: ageOn(birthDate, today) }), tshirtSize);

  return (
    <ScreenFrame
      onRefresh={query.refetch}
      actionBar={
        <PillButton
          size="large"
          icon="person-add"
          label={t('form.companions.add')}
          onPress={() => openScreen('Companion', { id: NEW_COMPANION })}
        />
      }
    >
      <QueryView query={query}>
        {(companions) =>
          companions.length === 0 ? (
            <EmptyNote icon="people" title={t('form.companions.none')} message={t('form.companions.lead')} />
          ) : (
            <>
              <AppText color="textSecond">{t('form.companions.lead')}</AppText>
              <RowGroup>
                {companions.map((companion) => (
                  <LinkRow
                    key={companion.id}
                    icon="person"
                    label={companion.runner.name ?? ''}
                    detail={detailOf(companion)}
                    onPress={() => openScreen('Companion', { id: companion.id })}
                  />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
