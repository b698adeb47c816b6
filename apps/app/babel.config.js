/**
 * Expo fixes the app's base path when it builds. On the web, read it from the address instead:
 * every screen is one word below the base, so the base is the page's own folder.
 */
function basePathFromAddress({ template }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.EXPO_BASE_URL')) {
          path.replaceWith(template.expression.ast`location.pathname.replace(/\\/[^/]*$/, '')`);
        }
      },
    },
  };
}

/** On the web a worklet is an ordinary function, and needs no copy of its source for a UI thread. */
const expo = ['babel-preset-expo', { web: { worklets: false, reanimated: false } }];

module.exports = (api) => {
  const isWebPage = api.caller((caller) => caller?.platform === 'web' && caller.baseUrl === '.');
  return { presets: [expo], plugins: isWebPage ? [basePathFromAddress] : [] };
};
