/** A phone app carries its code with it, so it has nothing to register. */
export function registerServiceWorker(): void {}
