import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Even with no compression at all, a picture of this width and height is under 1 MB. */
const MAX_SIDE = 480;

/** A picture from the user's library, shrunk to a PNG in base64, or `null` if they choose none. */
export async function pickLogo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  if (!assets?.[0]) return null;
  const limits = { maxWidth: MAX_SIDE, maxHeight: MAX_SIDE };
  const image = await ImageManipulator.manipulate(assets[0].uri, limits).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.PNG, base64: true });
  return base64 ?? null;
}
