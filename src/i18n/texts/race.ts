import { defineTexts } from '../textTree';

export const raceTexts = defineTexts({});
