import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { companionProblems } from '@domain/form/companions';
import { RUNNER_FIELDS } from '@domain/runnerDetails';
import type { Companion } from '@domain/schemas/companion';
import {
  AppText,
  AwaitedData,
  ConfirmDialog,
  EmptyNote,
  NoticeBanner,
  PillButton,
  ScreenFrame,
  useToasts,
} from '@/components/common';
import { DetailFields, ShirtField } from '@/components/form/DetailFields';
import { FormFrame, useFormCheck } from '@/components/form/FormFrame';
import { useCompanionRemoval, useCompanions, useCompanionSaving } from '@/hooks/useCompanions';
import { useTexts } from '@/i18n';
import { failureLine } from '@/i18n/failureTexts';
import { goBack } from '@/services/navigation';
import { dropCompanionEdit, editCompanion, NEW_COMPANION, useCompanionEdit } from '@/stores/companionEdits';
import type { ScreenProps } from '@/types/navigation';

function RemoveCompanion({ companion }: { companion: Companion }) {
  const { t } = useTexts();
  const [isAsking, setAsking] = useState(false);
  const { mutate, isPending, error } = useCompanionRemoval();
  function leave() {
    setAsking(false);
    dropCompanionEdit(companion.id);
    goBack();
  }
  return (
    <>
      <PillButton kind="danger" label={t('form.companions.remove')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('form.companions.removeQuestion', { name: companion.runner.name ?? '' })}
        message={t('form.companions.removeLead')}
        confirmLabel={t('form.companions.removeYes')}
        busy={isPending}
        error={error && failureLine(error)}
        onConfirm={() => mutate(companion.id, { onSuccess: leave })}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}

function CompanionForm({ slot, saved }: { slot: string; saved: Companion | undefined }) {
  const { t } = useTexts();
  const toasts = useToasts();
  const [first] = useState(() => saved ?? { id: randomUUID(), runner: {}, tshirtSize: null });
  const companion = useCompanionEdit(slot) ?? first;
  const { mutate, reset, isPending, isSuccess, error } = useCompanionSaving();
  const checking = useFormCheck((now) => companionProblems(companion.runner, now));

  function change({ runner, ...rest }: Partial<Companion>) {
    reset();
    editCompanion(slot, (typed = first) => ({ ...typed, ...rest, runner: { ...typed.runner, ...runner } }));
  }
  function leave() {
    toasts.confirm(t('form.companions.saved'));
    goBack();
    dropCompanionEdit(slot);
  }

  const actionBar = (
    <>
      {error && <NoticeBanner tone="error" title={failureLine(error)} />}
      <PillButton
        size="large"
        label={t('form.companions.save')}
        busy={isPending || isSuccess}
        onPress={() => checking.check() && mutate(companion, { onSuccess: leave })}
      />
    </>
  );
  return (
    <FormFrame checking={checking} actionBar={actionBar} gap="lg">
      <AppText variant="small" color="textSecond">
        {t('form.companions.needed')}
      </AppText>
      <DetailFields
        fields={RUNNER_FIELDS}
        runner={companion.runner}
        errors={checking.errors}
        onChange={(runner) => change({ runner })}
      />
      <ShirtField size={companion.tshirtSize} onChange={(tshirtSize) => change({ tshirtSize })} />
      {slot !== NEW_COMPANION && <RemoveCompanion companion={first} />}
    </FormFrame>
  );
}

export function CompanionScreen({ route: { params } }: ScreenProps<'Companion'>) {
  const { t } = useTexts();
  const query = useCompanions();
  const listed = query.data?.find(({ id }) => id === params.id);
  // Once removed they leave the list, while this screen has yet to close.
  const [saved, setSaved] = useState(listed);
  if (listed && !saved) setSaved(listed);

  if (saved || params.id === NEW_COMPANION) return <CompanionForm slot={params.id} saved={saved} />;
  return (
    <ScreenFrame>
      {query.data ? (
        <EmptyNote icon="people" title={t('form.companions.missing')} />
      ) : (
        <AwaitedData query={query} />
      )}
    </ScreenFrame>
  );
}
