import { defineTexts } from '../textTree';

export const searchTexts = defineTexts({});
