import { resetFiles } from './fake-files';

jest.mock('expo-file-system', () => require('./fake-files').fileSystem);
jest.mock('expo-sharing', () => require('./fake-files').sharing);
jest.mock('expo-document-picker', () => require('./fake-files').documentPicker);

beforeEach(resetFiles);
