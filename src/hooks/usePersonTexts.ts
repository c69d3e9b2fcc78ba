import type { Person } from '@domain/form/participants';
import { RUNNER_SEXES, type RunnerField } from '@domain/runnerDetails';
import { useTexts } from '@/i18n';

export function usePersonTexts() {
  const { t } = useTexts();
  return {
    nameOf: ({ isMember, runner }: Person): string =>
      isMember ? t('form.me') : runner?.name?.trim() || t('form.newRunner'),

    /** One of a runner's details, for reading. */
    spell(runner: Person['runner'], field: RunnerField): string | undefined {
      if (field === 'birthDate') return runner?.birthDate?.replaceAll('-', '/');
      const sex = field === 'sex' && RUNNER_SEXES.find((known) => known === runner?.sex);
      return sex ? t(`entry.sex.${sex}`) : runner?.[field];
    },
  };
}
