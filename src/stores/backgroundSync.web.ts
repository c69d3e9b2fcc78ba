/** A closed page cannot sync. */
export function scheduleBackgroundSync(): void {}
