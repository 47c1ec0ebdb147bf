/** An installed app has none. */
export function resetAddressBar(): void {}
