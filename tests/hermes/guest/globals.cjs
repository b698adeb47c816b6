// What React Native and Expo add to Hermes, from the same sources. Metro adds the streams.
const add = (globals) => Object.assign(globalThis, globals);

add({ TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });
add({ structuredClone: require('@ungap/structured-clone').default });
add({ Headers: require('whatwg-fetch').Headers });
add({ AbortController: require('abort-controller/dist/abort-controller').AbortController });
const { URL, URLSearchParams } = require('whatwg-url-minimum');
add({ URL, URLSearchParams });

// Libraries tell their platform by these.
add({ window: globalThis, self: globalThis, navigator: { product: 'ReactNative' } });
add({ process: { env: { NODE_ENV: 'production' } } });
// Some take hold of these as they load. The core's own timers come through its clock.
add({ setInterval: undefined, clearInterval: undefined });
