/** Keeps Apple's library, which is for iOS alone, out of the web build. */
export const AppleButton = () => null;
