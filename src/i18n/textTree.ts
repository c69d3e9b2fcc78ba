import type { Bilingual, Language } from '@domain/vocabulary';

/** One text in both languages. `enOne` is the English for a `count` of 1. */
type Phrase = Bilingual & { enOne?: string };

export interface TextTree {
  [key: string]: Phrase | TextTree;
}

/** The tree as i18next sees it. Keeping the literal lets it check a text's `{{values}}` too. */
export type TextResource<Tree> = {
  [Key in keyof Tree]: Tree[Key] extends Phrase ? Tree[Key]['en'] : TextResource<Tree[Key]>;
};

/** Each key holds both languages, so one that lacks either is a type error. */
export const defineTexts = <const Tree extends TextTree>(tree: Tree): Tree => tree;

const isPhrase = (node: Phrase | TextTree): node is Phrase => typeof node.ja === 'string';

export function textsIn(language: Language, tree: TextTree): object {
  const resource: Record<string, string | object> = {};
  for (const [key, node] of Object.entries(tree)) {
    resource[key] = isPhrase(node) ? node[language] : textsIn(language, node);
    if (language === 'en' && isPhrase(node) && node.enOne) resource[`${key}_one`] = node.enOne;
  }
  return resource;
}
