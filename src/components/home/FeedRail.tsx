import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTexts } from '@/i18n';
import { openScreen } from '@/services/navigation';
import { narrowHome, useHomeArea } from '@/stores/homeArea';
import { NoticeBanner, CardRail, TitledSection } from '../common';
import { SECTION_LOOKS, type HomeSection } from './sections';

/** The feed holds more, which move up as these leave. */
const CARDS_SHOWN = 10;

interface FeedRailProps<Item> {
  section: HomeSection;
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
}

export function FeedRail<Item extends { id: string }>({ section, items, renderCard }: FeedRailProps<Item>) {
  const { t } = useTexts();
  const { prefectureCodes, isNarrowed } = useHomeArea();
  const head = { ...SECTION_LOOKS[section], title: t(`home.section.${section}`) };

  if (items.length === 0) {
    const nothing = t(`home.nothing.${section}`);
    return (
      <TitledSection {...head}>
        <NoticeBanner
          tone="neutral"
          message={isNarrowed ? t('home.regions.nothingIn') : nothing}
          action={
            isNarrowed ? { label: t('home.regions.showAll'), onPress: () => narrowHome(false) } : undefined
          }
        />
      </TitledSection>
    );
  }
  return (
    <TitledSection
      {...head}
      onSeeAll={() =>
        section === 'articles' ? openScreen('Articles') : openScreen('FeedSection', { section })
      }
    >
      <View testID={`${section}-rail`}>
        {/* Other regions put other cards first, so the rail returns to its start. */}
        <CardRail key={prefectureCodes.join()}>
          {items.slice(0, CARDS_SHOWN).map((item) => (
            <Fragment key={item.id}>{renderCard(item)}</Fragment>
          ))}
        </CardRail>
      </View>
    </TitledSection>
  );
}
