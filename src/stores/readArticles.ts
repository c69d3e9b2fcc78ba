import { isText } from '@/utils/shapes';
import { defineStore } from './defineStore';

const REMEMBERED = 500;

const useReadArticles = defineStore<{ ids: string[] }>({ ids: [] }, 'device/readArticles', { ids: isText });

export const useIsRead = (id: string): boolean => useReadArticles(({ ids }) => ids.includes(id));

export const markArticleRead = (id: string): void =>
  useReadArticles.setState(({ ids }) => ({
    ids: [id, ...ids.filter((other) => other !== id)].slice(0, REMEMBERED),
  }));
