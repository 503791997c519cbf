import { Caveat_600SemiBold } from '@expo-google-fonts/caveat/600SemiBold';
import { Asset } from 'expo-asset';

import type { Files } from '@/services/files';
import { FONT_ASSETS } from '@/theme/fonts';

import type { DocumentFonts } from './templates/renderDocument';

async function readFont(files: Files, moduleId: number): Promise<string> {
  // In an Android release a font is a resource inside the APK, which this call copies to a file.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
  return files.readBase64(localUri);
}

export async function loadDocumentFonts(files: Files): Promise<DocumentFonts> {
  return {
    sans: await readFont(files, FONT_ASSETS.DMSans_400Regular),
    sansBold: await readFont(files, FONT_ASSETS.DMSans_700Bold),
    display: await readFont(files, FONT_ASSETS.Fraunces_700Bold),
    handwriting: await readFont(files, Caveat_600SemiBold),
  };
}
