/** Adds `code` to a generated source file, once. Fails the prebuild if Expo's template has changed. */
module.exports = function insertBefore(mod, anchor, code) {
  const { contents, path } = mod.modResults;
  if (!contents.includes(anchor)) throw new Error(`${path} no longer holds "${anchor}"`);
  if (!contents.includes(code)) mod.modResults.contents = contents.replace(anchor, code + anchor);
  return mod;
};
