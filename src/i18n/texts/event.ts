import { defineTexts } from '../textTree';

export const eventTexts = defineTexts({});
