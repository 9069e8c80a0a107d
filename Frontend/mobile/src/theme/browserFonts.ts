import regular from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import medium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import semibold from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import bold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { Asset } from 'expo-asset';
import './browser.css';

/** Inter stands in for a phone's system font. Every weight loads now, while there is a signal. */
export function loadBrowserFonts(): Promise<unknown> {
  const files = { 400: regular, 500: medium, 600: semibold, 700: bold };
  return Promise.allSettled(
    Object.entries(files).map(async ([weight, file]) => {
      const face = new FontFace('Inter', `url("${Asset.fromModule(file).uri}")`, { weight });
      document.fonts.add(await face.load());
    }),
  );
}
