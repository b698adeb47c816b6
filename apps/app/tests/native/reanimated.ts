// The real library, which under Jest runs its worklets on the one thread, less what needs a view.
const real = jest.requireActual<object>('react-native-reanimated');

module.exports = {
  ...real,
  __esModule: true,
  // Only their first values would reach the tree, so the drawer would hide the screen for good.
  useAnimatedProps: () => undefined,
  scrollTo: jest.fn(),
};
