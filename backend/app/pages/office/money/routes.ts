import { bankFilePages } from './bankFile';
import { callOffPages } from './callOff';
import { correctionPages } from './corrections';
import { paymentPages } from './payments';
import { refundAccountPages } from './refundAccount';
import { refundPages } from './refunds';
import { statementPages } from './statements';
import { takingsPages } from './takings';
import { unmatchedPages } from './unmatched';

export const MONEY_PAGES = [
  bankFilePages,
  callOffPages,
  correctionPages,
  paymentPages,
  refundAccountPages,
  refundPages,
  statementPages,
  takingsPages,
  unmatchedPages,
];
