import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '../../config/fonts';

/** A page that a WebView loads from a string cannot read the app's files. */
export async function loadFontDataUrl(assetName: keyof typeof FONT_ASSETS): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(FONT_ASSETS[assetName]).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}
