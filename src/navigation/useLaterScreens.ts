import * as laterScreens from './laterScreens';

export const useLaterScreens = () => laterScreens;

export const prefetchLaterScreens = (): void => undefined;
