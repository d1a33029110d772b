// Hears when another tab of this browser saves a setting.
export function onSavedElsewhere(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => event.key === key && listener());
}
