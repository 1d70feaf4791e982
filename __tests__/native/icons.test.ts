import everyGlyph from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

import { GLYPHS } from '@/constants/glyphs';

test('each icon is where the font has it', () => {
  expect(everyGlyph).toMatchObject(GLYPHS);
});
