import type { DOMProps } from 'expo/dom';

/** Where a native build keeps the page. Development loads it from Metro. */
const OWN_PAGE = /^file:[^?#]*\/www\.bundle\/\w+\.html$/;

/** On top of Expo's own, which let the page read `file:` addresses and make it transparent. */
export const WEB_VIEW_SETTINGS: DOMProps = {
  // Expo's own web view cannot read a file on iOS, take the focus, or leave the text's size alone.
  useExpoDOMWebView: false,
  style: { flex: 1 },
  // The page scrolls inside itself.
  scrollEnabled: false,
  overScrollMode: 'never',
  contentInsetAdjustmentBehavior: 'never',
  // The page's `fontSize` already follows the system's text size.
  textZoom: 100,
  // The app has a toolbar of its own above the keyboard, and a tap on that is no gesture in the page.
  hideKeyboardAccessoryView: true,
  keyboardDisplayRequiresUserAction: false,
  allowsInlineMediaPlayback: true,
  // Links open through the app. Any other page in this view could use the bridge.
  allowsLinkPreview: false,
  onShouldStartLoadWithRequest: ({ url }) =>
    OWN_PAGE.test(url) || (__DEV__ && url.includes('/_expo/@dom/')),
};
