import { defineTexts } from '../textTree';

export const myTexts = defineTexts({});
