const none = () => undefined;

export const haptics = { tap: none, success: none, failure: none };
