/** The address decides which screen opens after the next sign-in. */
export const resetAddressBar = () => history.replaceState(null, '', '/');
