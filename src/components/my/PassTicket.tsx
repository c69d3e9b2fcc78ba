import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useIsPassUnsaved, type RunnerPass } from '@/hooks/usePass';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import { CORNER, GUTTER, themedStyles } from '@/theme';
import { PASS_COLORS } from '@/theme/printColors';
import { AppText, Column, FigureStrip, IconLine, NoticeBanner } from '../common';
import { DisruptionNotice } from '../entry/DisruptionNotice';

const LARGEST_CODE = 320;
/** Of the code's side: at least the four modules that scanners need, for a code of 29 or more. */
const QUIET_ZONE = 0.14;

export function PassTicket({ pass }: { pass: RunnerPass }) {
  const { t } = useTexts();
  const format = useFormats();
  const styles = useStyles();
  const size = Math.min(useWindowDimensions().width - 2 * GUTTER - 2, LARGEST_CODE);
  const { listing } = pass;
  const isUnsaved = useIsPassUnsaved(pass.entryId);

  const km = listing.distanceKm === null ? listing.distanceLabel : format.km(listing.distanceKm);
  const kmLabel = (listing.distanceKm !== null && listing.distanceLabel) || t('common.fact.distance');
  return (
    <Column gap="lg">
      {isUnsaved && <NoticeBanner tone="warning" message={t('my.pass.unsaved')} />}
      {listing.disruption && <DisruptionNotice listing={listing} />}
      <Column gap="xs">
        <AppText role="heading" aria-level={2} variant="figure" centered>
          {format.name(listing)}
        </AppText>
        <AppText color="textSecond" centered>
          {format.joined(format.date(listing.date), listing.startTime)}
        </AppText>
      </Column>
      <View accessible role="img" aria-label={t('my.pass.code')} style={styles.code}>
        <QRCode
          value={pass.codePayload}
          size={size}
          quietZone={size * QUIET_ZONE}
          color={PASS_COLORS.ink}
          backgroundColor={PASS_COLORS.paper}
        />
      </View>
      <View accessible>
        <AppText variant="smallBold" color="textSecond" centered>
          {t('my.pass.bib')}
        </AppText>
        <AppText variant="hero" centered>
          {pass.bibNumber}
        </AppText>
      </View>
      <FigureStrip
        figures={[
          { label: t('my.pass.initials'), value: pass.initials },
          ...(km ? [{ label: kmLabel, value: km }] : []),
          ...(pass.startBlock ? [{ label: t('form.pass.startBlock'), value: pass.startBlock }] : []),
        ]}
      />
      <Column gap="xs">
        <IconLine icon="scan-outline">{t('my.pass.hint')}</IconLine>
        {!isUnsaved && (
          <IconLine icon="download-outline">
            {t('my.pass.cachedAt', { time: format.dateTime(pass.cachedAt) })}
          </IconLine>
        )}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  code: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CORNER.hero,
  },
}));
