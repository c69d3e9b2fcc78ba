import { isText } from '@/utils/shapes';
import { definePersonalStore } from './personalStore';

const REMEMBERED = 500;

const useReadArticles = definePersonalStore<{ ids: string[] }>({ ids: [] }, 'readArticles', { ids: isText });

export const useIsRead = (id: string): boolean => useReadArticles(({ ids }) => ids.includes(id));

export const markArticleRead = (id: string): void =>
  useReadArticles.setState(({ ids }) => ({
    ids: [id, ...ids.filter((other) => other !== id)].slice(0, REMEMBERED),
  }));
