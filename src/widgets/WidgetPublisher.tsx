import { formatLocalDate } from '@tawny/domain/progress';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useServices } from '../context/ServicesContext';
import { usePackSource } from '../hooks/content/usePackSource';
import { useOwlAppearance } from '../hooks/owl/useOwlAppearance';
import { useProgress } from '../hooks/progress/useProgress';
import { useNow } from '../hooks/useNow';
import { renderOwlSvg } from '../utils/owl/renderOwlSvg';
import { createWidgetDays } from '../utils/widget/widgetTimeline';

const OWL_SIZE = 120;
/** Combines consecutive changes, and lets a changed owl reach its native view before the capture. */
const PUBLISH_DELAY_MS = 300;

/** Sends the widget a timeline whenever it changes. The off-screen owl is the source of iOS's PNG. */
export function WidgetPublisher(): ReactNode {
  const { widget } = useServices();
  const source = usePackSource();
  const progress = useProgress();
  const appearance = useOwlAppearance();
  const now = useNow();
  const owlSvg = useMemo(() => renderOwlSvg(appearance), [appearance]);
  const [owlView, setOwlView] = useState<View | null>(null);
  const publishedJson = useRef('');

  useEffect(() => {
    async function publishTimeline(): Promise<void> {
      const timeline = {
        owlSvg,
        days: await createWidgetDays(source, progress, formatLocalDate(now)),
      };
      const json = JSON.stringify([timeline, now.getTimezoneOffset()]);
      if (owlView && json !== publishedJson.current) {
        await widget.updateTimeline(timeline, owlView);
        publishedJson.current = json;
      }
    }
    // After a failure the widget keeps its previous timeline, and the next change of `now` retries.
    const timer = setTimeout(
      () =>
        publishTimeline().catch((error: unknown) => console.warn('updateTimeline failed', error)),
      PUBLISH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [now, owlSvg, owlView, progress, source, widget]);

  return (
    <View ref={setOwlView} aria-hidden collapsable={false} style={styles.owl}>
      <SvgXml xml={owlSvg} width={OWL_SIZE} height={OWL_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  owl: { position: 'absolute', top: 0, left: -2 * OWL_SIZE, pointerEvents: 'none' },
});
