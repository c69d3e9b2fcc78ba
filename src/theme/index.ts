export * from './stylesFor';
export * from './textSize';
export * from './themes';
export * from './tokens';
export * from './typography';
export * from './useAppTheme';
export * from './useIsCramped';
export * from './useToneStyles';
