import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRunnerPasses, useScannableScreen, type RunnerPass } from '@/hooks/usePass';
import { usePersonTexts } from '@/hooks/usePersonTexts';
import { useTexts } from '@/i18n';
import { useFormats } from '@/i18n/formats';
import type { KeptPass } from '@/services/passes';
import { COLUMN_WIDTH, GUTTER } from '@/theme';
import { Column, IconLine, RadioChips } from '../common';
import { PassTicket } from './PassTicket';

/** A page is as wide as the screen, so that a scanner never sees two codes. */
function PassPages({ passes }: { passes: RunnerPass[] }) {
  const { t } = useTexts();
  const format = useFormats();
  const { nameOf } = usePersonTexts();
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const pages = useRef<ScrollView>(null);
  const [shown, setShown] = useState(0);
  const hasSeveralDistances = new Set(passes.map(({ listing }) => listing.distanceLabel)).size > 1;
  const labelOf = ({ person, initials, listing }: RunnerPass) =>
    format.joined(person ? nameOf(person) : initials, hasSeveralDistances && listing.distanceLabel);

  function turnTo(page: number) {
    setShown(page);
    pages.current?.scrollTo({ x: page * width, animated: false });
  }
  return (
    <Column>
      <RadioChips
        wrap
        label={t('form.whoRuns')}
        options={passes.map((pass, page) => ({ value: page, label: labelOf(pass) }))}
        value={shown}
        onChange={turnTo}
      />
      <ScrollView
        ref={pages}
        testID="passPages"
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        style={styles.pages}
      >
        {passes.map((pass, page) => (
          <View key={pass.participantId} aria-hidden={page !== shown} style={[styles.page, { width }]}>
            <PassTicket pass={pass} />
          </View>
        ))}
      </ScrollView>
      <IconLine icon="swap-horizontal-outline">{t('form.pass.swipe')}</IconLine>
    </Column>
  );
}

/** The passes of everybody whom the member has entered in a race, one swipe apart. */
export function PassPager({ pass }: { pass: KeptPass }) {
  const passes = useRunnerPasses(pass);
  const [first] = passes;
  useScannableScreen();
  if (passes.length > 1) return <PassPages passes={passes} />;
  return first && <PassTicket pass={first} />;
}

const styles = StyleSheet.create({
  pages: { marginHorizontal: -GUTTER, flexGrow: 0 },
  page: { paddingHorizontal: GUTTER },
});
