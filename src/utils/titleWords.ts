/** Words that race names join to others without a change of script. */
const JOINED =
  /(ハーフ|ウルトラ|リレー|マラソン|ランニング|クロスカントリー|フェスティバル|駅伝|大会|練習会|公園)/;
/** A lone kanji takes the kana after it, which are its ending: 選び, 見るべき. */
const RUN_OF_ONE_SCRIPT =
  /[「『（(【]?(?:第[\d０-９]+回|[\dA-Za-z.:'’&-]+|[ァ-ヺー]+|[一-鿿][ぁ-ゖ]+|[々一-鿿ヶ]+|[ぁ-ゖー]+|[^])/gu;
/** A particle, a long vowel, a closing mark or a space stays with what it follows. */
const TAIL = /^(?:[ぁ-ゖ]$|[ー」』）)】、。・！？!?\s])/;

/** A title's words, between which a line may break. Joined, they are the title again. */
export function titleWords(title: string): string[] {
  const words: string[] = [];
  for (const run of title.split(JOINED).flatMap((part) => part.match(RUN_OF_ONE_SCRIPT) ?? []))
    words.push(TAIL.test(run) ? (words.pop() ?? '') + run : run);
  return words;
}
