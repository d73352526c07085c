// Expo's preset replaces fetch with one that needs native code.
globalThis.nodeFetch = globalThis.fetch;
