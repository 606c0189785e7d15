import { parseISO } from 'date-fns/parseISO';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';
import { captureRef } from 'react-native-view-shot';

import { IosWidget } from './IosWidget';
import { WIDGET_NAME } from './widgetName';
import type { HomeWidget } from '../services/AppServices';

/** WidgetKit switches to each entry at its local midnight. It cannot draw SVG, so the owl is a PNG. */
export function createHomeWidget(): HomeWidget {
  return {
    async updateTimeline({ days }, owlView) {
      const base64Png = await captureRef(owlView, {
        format: 'png',
        result: 'base64',
        useRenderInContext: true,
      });
      const owlFile = new File(widgetsDirectory, 'owl.png');
      owlFile.create({ overwrite: true });
      owlFile.write(base64Png, { encoding: 'base64' });
      createWidget(WIDGET_NAME, IosWidget).updateTimeline(
        days.map(({ date, ...texts }) => ({
          date: parseISO(date),
          props: { ...texts, owlImageUri: owlFile.uri },
        })),
      );
    },
  };
}
