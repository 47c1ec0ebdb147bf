const NAMED_APPS =
  /FBAN|FBAV|FB_IAB|Instagram|Viber|Line\/|MicroMessenger|musical_ly|BytedanceWebview|Telegram/i;

/** A chat app's own browser, in which Google refuses to sign anyone in. */
export function isInAppBrowser(userAgent: string): boolean {
  const androidWebView = userAgent.includes('; wv)');
  const iosWebView =
    /iPhone|iPad/.test(userAgent) && !userAgent.includes('Safari/');
  return androidWebView || iosWebView || NAMED_APPS.test(userAgent);
}
