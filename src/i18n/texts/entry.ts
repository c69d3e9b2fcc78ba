import { defineTexts } from '../textTree';

export const entryTexts = defineTexts({});
