import * as laterScreens from './laterScreens';

export const useLaterScreens = () => laterScreens;

export const useArrivedScreens = (): typeof laterScreens | undefined => laterScreens;

export const prefetchLaterScreens = (): void => undefined;
