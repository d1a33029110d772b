// A phone has no browser tab to name.
export function usePageTitle(_title: string): void {}
