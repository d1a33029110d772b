// The phone app is one bundle, with nothing left to load later.

export function fetchLaterScript(): void {}
