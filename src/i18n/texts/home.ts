import { defineTexts } from '../textTree';

export const homeTexts = defineTexts({});
