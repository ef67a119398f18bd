// Import this module first. audio-decode uses import.meta and dynamic imports, which Jest's CommonJS
// runtime cannot evaluate, so Node's own loader supplies the real library.
jest.doMock("audio-decode", () =>
  process.getBuiltinModule("node:module").createRequire(__filename)("audio-decode"),
);
