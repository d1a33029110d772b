// Loads the app afresh, which also fetches any screen whose download failed.
export const restartAtHome = (): void => location.assign('/');
