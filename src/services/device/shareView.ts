import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export async function shareView(view: View, anchorView: View): Promise<void> {
  const path = await captureRef(view, { format: 'png', fileName: 'tawny-post' });
  // The capture is a file URI on Android and a bare path on iOS.
  const uri = path.startsWith('file://') ? path : `file://${path}`;
  const { x, y, width, height } = anchorView.getBoundingClientRect();
  await shareAsync(uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
    anchor: { x, y, width, height },
  });
}
