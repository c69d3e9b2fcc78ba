import type { Bilingual } from '@domain/vocabulary';
import { lockCatalogue } from '../db/catalogueChanges';
import type { Database } from '../db/database';
import { readSiteValue, writeSiteValue } from '../db/siteValues';

export interface OperatorTexts {
  /** The terms of a race or event that has none of its own. */
  terms: Bilingual;
  /** How to pay, shown on the pay page. */
  paymentInstructions: Bilingual;
}

export const INITIAL_TEXTS: OperatorTexts = {
  terms: {
    ja: [
      '体調を整え、主催者の指示と交通ルールを守って参加します。',
      '支払期限までに入金が確認できない場合、エントリーは失効します。',
      '入力した情報は、大会・イベントの運営のために主催者へ提供されます。',
    ].join('\n'),
    en: [
      "I will take part in good health and follow the organiser's instructions and the traffic rules.",
      'My entry expires if it is not paid by the payment deadline.',
      'What I enter here is passed to the organiser to run the race or event.',
    ].join('\n'),
  },
  paymentInstructions: {
    ja: 'お支払い方法は運営者にお問い合わせください。その際、支払番号をお伝えください。',
    en: 'Ask the operator how to pay, and quote your payment reference.',
  },
};

export const OPERATOR_TEXTS_KEY = 'operatorTexts';

export const readOperatorTexts = async (db: Database): Promise<OperatorTexts> =>
  (await readSiteValue<OperatorTexts>(db, OPERATOR_TEXTS_KEY)) ?? INITIAL_TEXTS;

/** `change` gets the texts as they are under the lock, so two editors' saves take turns. */
export async function changeOperatorTexts(tx: Database, change: (stored: OperatorTexts) => OperatorTexts) {
  await lockCatalogue(tx);
  await writeSiteValue(tx, OPERATOR_TEXTS_KEY, change(await readOperatorTexts(tx)));
}
