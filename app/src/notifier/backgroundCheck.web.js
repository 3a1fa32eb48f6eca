// A browser runs nothing for a page that is closed.
export function startBackgroundCheck() {}
export function stopBackgroundCheck() {}
