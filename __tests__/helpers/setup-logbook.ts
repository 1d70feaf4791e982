// An iPhone saves the picture and answers with its bare path.
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '/tmp/shot.png') }));
