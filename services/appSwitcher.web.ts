/** A browser gives a page no say in its picture among the tabs. */
export const hideInAppSwitcher = () => () => {};
