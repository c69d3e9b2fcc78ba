/** Mounted once, for as long as the app runs: the place for keeping a member's data in step with the backend. */
export function useMemberSync(): void {}
