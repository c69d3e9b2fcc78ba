import type { Course } from '@domain/schemas/course';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { isWebAddress, openInBrowser } from '@/services/webPages';
import { AppText, FactRow, LinkRow, TitledSection } from '../common';
import { FactTable } from '../detail/FactTable';

export function CourseFacts({ course }: { course: Course }) {
  const { t } = useTexts();
  const { shape, surface, terrain, lighting, trafficSignals: count } = course;
  const signals =
    count === null ? null : count === 0 ? t('course.noSignals') : t('course.signalCount', { count });
  return (
    <TitledSection title={t('course.facts')} icon="information-circle">
      <FactTable
        missing="unknown"
        facts={[
          [t('common.fact.station'), course.nearestStation],
          [t('course.shape'), shape && t(`common.courseShape.${shape}`)],
          [t('course.surface'), surface && t(`common.courseSurface.${surface}`)],
          [t('course.terrain'), terrain && t(`common.courseTerrain.${terrain}`)],
          [t('course.lighting'), lighting && t(`common.courseLighting.${lighting}`)],
          [t('course.signals'), signals],
        ]}
      />
    </TitledSection>
  );
}

export function CourseSources({ course: { sources, factsDate } }: { course: Course }) {
  const { t } = useTexts();
  const format = useFormats();
  return (
    <TitledSection title={t('course.sources')} icon="document-text" tone="neutral">
      <FactTable missing="unknown" facts={[[t('course.factsDate'), factsDate && format.date(factsDate)]]}>
        {sources.length === 0 && <FactRow muted label={t('course.source')} value={t('common.unknown')} />}
        {sources.map((source, index) =>
          isWebAddress(source) ? (
            <LinkRow
              key={index}
              external
              label={new URL(source).hostname}
              onPress={() => openInBrowser(source)}
            />
          ) : (
            <FactRow key={index} label={t('course.source')} value={source} />
          ),
        )}
      </FactTable>
      <AppText variant="caption" color="textSecond">
        {t('course.mayHaveChanged')}
      </AppText>
    </TitledSection>
  );
}
