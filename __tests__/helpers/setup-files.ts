import { resetFiles } from './fake-files';

jest.mock('expo-file-system', () => require('./fake-files').fileSystem);
jest.mock('expo-sharing', () => require('./fake-files').sharing);
jest.mock('expo-document-picker', () => require('./fake-files').documentPicker);

// The real decoder. It ships only as ES modules, which Node loads and jest does not.
jest.mock('@exodus/bytes/encoding-lite.js', () =>
  require('node:vm')
    .runInThisContext('process')
    .getBuiltinModule('node:module')
    .createRequire(__filename)('@exodus/bytes/encoding-lite.js'),
);

beforeEach(resetFiles);
