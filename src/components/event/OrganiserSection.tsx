import { Linking } from 'react-native';
import { contactWaysIn, type ContactWay } from '@domain/contact';
import type { RunEvent } from '@domain/schemas/event';
import { useTexts } from '@/i18n';
import { openInBrowser } from '@/services/webPages';
import { FactRow, LinkRow, RowGroup, TitledSection, useToasts } from '../common';
import { FollowSwitch } from './FollowSwitch';

const WAY_ICONS = { web: 'globe', mail: 'mail', phone: 'call' } as const;

/** Who runs it, how to reach them, and following their further dates. */
export function OrganiserSection({ event: { organiser, contact, series } }: { event: RunEvent }) {
  const { t } = useTexts();
  const toasts = useToasts();
  if (!organiser && !contact && !series) return null;

  function reach({ kind, href }: ContactWay) {
    if (kind === 'web') openInBrowser(href);
    else Linking.openURL(href).catch(() => toasts.fail(t('event.noAppFor')));
  }

  return (
    <TitledSection title={t('event.organiser')} icon="megaphone" tone="info">
      <RowGroup>
        <FactRow label={t('event.organiser')} value={organiser ?? t('common.unknown')} muted={!organiser} />
        {!!contact && <FactRow label={t('event.contact')} value={contact} />}
        {contactWaysIn(contact ?? '').map((way, index) => (
          <LinkRow
            key={index}
            external
            icon={WAY_ICONS[way.kind]}
            label={t(`event.reach.${way.kind}`)}
            detail={way.text}
            onPress={() => reach(way)}
          />
        ))}
        {!!series && <FollowSwitch organiser={organiser} series={series} />}
        {!!organiser && <FollowSwitch organiser={organiser} series={null} />}
      </RowGroup>
    </TitledSection>
  );
}
