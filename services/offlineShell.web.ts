/** Lets the page open with no connection. Some in-app browsers have no service workers. */
export function keepAppOffline(): void {
  // Offline this fails, and the worker from the last visit carries on.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
