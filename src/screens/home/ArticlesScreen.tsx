import { useEffect, useState } from 'react';
import type { ArticlePage } from '@domain/schemas/feed';
import { MAX_KEYWORD_LENGTH } from '@domain/searchLimits';
import { ArticleRow } from '@/components/article/ArticleRow';
import { ChipRow, ChoiceChip, EmptyNote, NoticeBanner, ScreenFrame, SearchField } from '@/components/common';
import { PagedList } from '@/components/common/PagedList';
import { SECTION_LOOKS } from '@/components/home/sections';
import { useFeedList } from '@/hooks/useFeedList';
import { useTexts } from '@/i18n';
import type { ScreenProps } from '@/types/navigation';

const TYPING_PAUSE_MS = 250;

export function ArticlesScreen({ navigation, route }: ScreenProps<'Articles'>) {
  const { t } = useTexts();
  const { q = '', tag } = route.params ?? {};
  const [typed, setTyped] = useState<string>();
  useEffect(() => {
    if (typed === undefined) return;
    const timer = setTimeout(() => {
      navigation.setParams({ q: typed.trim() });
      setTyped(undefined);
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [navigation, typed]);

  const isFiltered = !!q || !!tag;
  const { query, items, firstPage } = useFeedList<ArticlePage>(
    '/articles',
    { q: q.slice(0, MAX_KEYWORD_LENGTH), tag },
    isFiltered ? undefined : ({ articles }) => articles,
  );
  const offered = firstPage?.tags ?? [];
  const tags = tag && !offered.includes(tag) ? [tag, ...offered] : offered;

  const filters = (
    <>
      <SearchField
        label={t('home.article.search')}
        placeholder={t('home.article.searchHint')}
        text={typed ?? q}
        onChangeText={setTyped}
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
        label: t('home.article.clearFilters'),
        onPress: () => navigation.setParams({ q: undefined, tag: undefined }),
      }}
    />
  ) : (
    <EmptyNote {...SECTION_LOOKS.articles} title={t('home.nothing.articles')} />
  );
  return (
    <ScreenFrame scrolls={false} top={filters}>
      <PagedList
        key={`${tag} ${q}`}
        query={query}
        items={items}
        renderItem={(article) => <ArticleRow article={article} />}
        header={
          firstPage?.approximate && <NoticeBanner tone="neutral" message={t('home.article.approximate')} />
        }
        empty={empty}
      />
    </ScreenFrame>
  );
}
