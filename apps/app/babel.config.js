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

module.exports = (api) => {
  const isWebPage = api.caller((caller) => caller?.platform === 'web' && caller.baseUrl === '.');
  return { presets: ['babel-preset-expo'], plugins: isWebPage ? [basePathFromAddress] : [] };
};
