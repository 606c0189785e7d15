import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** The browser preview has no share sheet for files, so it downloads the image. */
export async function downloadView(view: View): Promise<void> {
  const link = document.createElement('a');
  link.href = await captureRef(view, { format: 'png', result: 'data-uri' });
  link.download = 'tawny-post.png';
  link.click();
}
