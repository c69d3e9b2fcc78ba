import { MAX_KEYWORD_LENGTH } from '@domain/searchLimits';
import { ArticleRow } from '@/components/article/ArticleRow';
import { ChipRow, ChoiceChip, EmptyNote, NoticeBanner, ScreenFrame, SearchField } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { HomeRegions } from '@/components/home/HomeRegions';
import { EmptySection } from '@/components/home/SectionLists';
import { useCachedFeed } from '@/hooks/useFeed';
import { useFeedList } from '@/hooks/useFeedList';
import { useTypedKeyword } from '@/hooks/useSearch';
import { useTexts } from '@/i18n';
import { useHomeArea } from '@/stores/homeArea';
import type { ScreenProps } from '@/types/navigation';
import { arrangedFor, withinArea } from '@/utils/feedSections';

export function ArticlesScreen({ navigation, route }: ScreenProps<'Articles'>) {
  const { t } = useTexts();
  const { q = '', tag } = route.params ?? {};
  const keyword = useTypedKeyword(q, (typed) => navigation.setParams({ q: typed }));
  const area = useHomeArea();
  const onHome = useCachedFeed().data?.articles ?? [];

  const isFiltered = !!q || !!tag;
  const { query, items, firstPage } = useFeedList(
    '/articles',
    { query: { q: q.slice(0, MAX_KEYWORD_LENGTH), tag } },
    isFiltered ? undefined : (feed) => feed.articles,
  );
  // The feed has brought those of the home regions, which may lie many pages down.
  const leading = area.prefectureCodes.length > 0 ? arrangedFor(onHome, area) : [];
  const articles = isFiltered ? items : [...leading, ...withinArea(items, area)];
  const offered = firstPage?.tags ?? [];
  const tags = tag && !offered.includes(tag) ? [tag, ...offered] : offered;

  const filters = (
    <>
      <SearchField
        label={t('home.article.search')}
        placeholder={t('home.article.searchHint')}
        text={keyword.text}
        onChangeText={keyword.type}
      />
      {tags.length > 0 && (
        <ChipRow>
          {tags.map((each) => (
            <ChoiceChip
              key={each}
              label={each}
              selected={each === tag}
              onPress={() => navigation.setParams({ tag: each === tag ? undefined : each })}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  const empty = isFiltered ? (
    <EmptyNote
      icon="search"
      title={t('home.article.noMatches')}
      action={{
        label: t('search.clearFilters'),
        onPress: () => navigation.setParams({ q: undefined, tag: undefined }),
      }}
    />
  ) : (
    <EmptySection section="articles" />
  );
  return (
    <ScreenFrame scrolls={false} top={filters}>
      <PagedList
        key={`${tag} ${q}`}
        query={query}
        items={articles}
        renderItem={(article) => <ArticleRow article={article} />}
        header={
          isFiltered
            ? firstPage?.approximate && <NoticeBanner message={t('home.article.approximate')} />
            : area.prefectureCodes.length > 0 && <HomeRegions />
        }
        empty={empty}
      />
    </ScreenFrame>
  );
}
