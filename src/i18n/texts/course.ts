import { defineTexts } from '../textTree';

export const courseTexts = defineTexts({});
