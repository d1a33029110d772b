// A browser's Back button belongs to its history.
export function useSystemBack(_handler: (() => void) | undefined): void {}
