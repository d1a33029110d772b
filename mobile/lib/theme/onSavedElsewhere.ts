// A phone runs one copy of the app, so nothing else saves its settings.
export function onSavedElsewhere(_key: string, _listener: () => void): void {}
