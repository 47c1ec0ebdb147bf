import type { Network } from './backend';

// In Chromium, NetInfo listens only for a change of connection type, and misses these events.
export const deviceNetwork: Network = {
  watch(onChange) {
    const report = () => onChange(navigator.onLine);
    window.addEventListener('online', report);
    window.addEventListener('offline', report);
    report();
  },
};
