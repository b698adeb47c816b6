// A browser makes no scratch data.
export {};
