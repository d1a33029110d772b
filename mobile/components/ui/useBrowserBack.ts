// On a phone, a Modal is given Android's Back by itself.
export function useBrowserBack(_onBack: () => void): void {}
