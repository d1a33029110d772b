// A phone app carries all its screens with it, so there is nothing to fetch ahead.
export function keepAppOffline(): void {}
