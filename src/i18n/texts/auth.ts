import { defineTexts } from '../textTree';

export const authTexts = defineTexts({});
