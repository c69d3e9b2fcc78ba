// The IPA dictionary, through kuromoji. Lighter analysers give only the likeliest reading of a word, which for many
// towns is the wrong one: 古河, 三田, 羽生.
import type { IpadicFeatures, Tokenizer, ViterbiLattice, ViterbiNode } from 'kuromoji';
import { loadTokenizer } from './loadTokenizer';

/** Positions in a dictionary entry's comma-separated features. */
const FEATURE = { kindOfProperNoun: 3, reading: 8 };

let tokenizer: Tokenizer<IpadicFeatures> | undefined;
let loading: Promise<void> | undefined;

/** It is large, so it is loaded when the first listing is indexed. */
export const loadDictionary = (): Promise<void> =>
  (loading ??= loadTokenizer().then((built) => void (tokenizer = built)));

function loaded(): Tokenizer<IpadicFeatures> {
  if (!tokenizer) throw new Error('loadDictionary has not finished');
  return tokenizer;
}

export const tokensOf = (text: string): IpadicFeatures[] => loaded().tokenize(text);

/** Every reading that the dictionary has for a word, but for those of people's names. */
export function dictionaryReadings(word: string): string[] {
  const lattice: ViterbiLattice & { nodes_end_at?: ViterbiNode[][] } = loaded().getLattice(word);
  const entries = lattice.nodes_end_at?.[[...word].length] ?? [];
  return entries
    .filter(({ type, surface_form }) => type === 'KNOWN' && surface_form === word)
    .map(({ name }) => loaded().token_info_dictionary.getFeatures(name).split(','))
    .filter((features) => features[FEATURE.kindOfProperNoun] !== '人名')
    .flatMap((features) => features[FEATURE.reading] ?? []);
}
