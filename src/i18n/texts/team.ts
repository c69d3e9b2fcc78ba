import { defineTexts } from '../textTree';

export const teamTexts = defineTexts({});
