import type { Draw } from '@domain/schemas/entry';
import { BACKEND_ORIGIN } from '@/config/backend';
import { useDraw, useDrawCheck } from '@/hooks/useDraw';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { openInBrowser } from '@/services/webPages';
import { AppText, Column, FactRow, LinkRow, NoticeBanner, QueryView, RowGroup, Sheet } from '../common';

interface DrawProps {
  roundId: string;
  /** The member's own, if they applied. */
  applicationNumber: number | null;
}

/** How a draw is made, and what anybody needs to check it. */
export function DrawSheet({
  visible,
  onClose,
  ...draw
}: DrawProps & { visible: boolean; onClose: () => void }) {
  const { t } = useTexts();
  return (
    <Sheet visible={visible} title={t('entry.draw.title')} onClose={onClose}>
      <FetchedDraw {...draw} />
    </Sheet>
  );
}

function FetchedDraw(props: DrawProps) {
  return (
    <QueryView query={useDraw(props.roundId)}>{(draw) => <DrawFacts draw={draw} {...props} />}</QueryView>
  );
}

function DrawFacts({ draw, roundId, applicationNumber }: DrawProps & { draw: Draw }) {
  const { t } = useTexts();
  const format = useFormats();
  const isSound = useDrawCheck(draw, applicationNumber);
  const { seed, seedHash, order, drawnAt, isOrganisersList } = draw;
  if (isOrganisersList) return <NoticeBanner tone="neutral" message={t('entry.draw.byOrganiser')} />;

  const position = applicationNumber === null ? 0 : (order?.indexOf(applicationNumber) ?? -1) + 1;
  const address = `${BACKEND_ORIGIN}/api/v1/rounds/${encodeURIComponent(roundId)}/draw`;
  return (
    <Column gap="lg">
      {isSound !== undefined && (
        <NoticeBanner
          tone={isSound ? 'success' : 'error'}
          message={t(
            isSound ? (position > 0 ? 'entry.draw.ownAgrees' : 'entry.draw.agrees') : 'entry.draw.disagrees',
          )}
        />
      )}
      <AppText variant="small">{t('entry.draw.method')}</AppText>
      <RowGroup>
        {applicationNumber !== null && (
          <FactRow label={t('entry.draw.number')} value={String(applicationNumber)} />
        )}
        {order && position > 0 && (
          <FactRow
            label={t('entry.draw.position')}
            value={t('entry.draw.positionOf', {
              position: format.number(position),
              all: format.number(order.length),
            })}
          />
        )}
        {!!drawnAt && <FactRow label={t('entry.draw.drawnAt')} value={format.dateTime(drawnAt)} />}
        <FactRow label={t('entry.draw.seedHash')} value={seedHash} />
        <FactRow
          label={t('entry.draw.seed')}
          value={seed ?? t('entry.draw.afterDraw')}
          muted={seed === null}
        />
        {order && (
          <LinkRow external label={t('entry.draw.wholeOrder')} onPress={() => openInBrowser(address)} />
        )}
      </RowGroup>
    </Column>
  );
}
