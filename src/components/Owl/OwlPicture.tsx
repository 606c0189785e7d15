import type { OwlAppearance } from '@tawny/domain/companion';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { OwlMood } from '../../utils/owl/moods';
import { renderOwlSvg } from '../../utils/owl/renderOwlSvg';

interface OwlPictureProps {
  appearance: OwlAppearance;
  size: number;
  mood?: OwlMood;
}

export const OwlPicture = memo(function OwlPicture({
  appearance,
  size,
  mood,
}: OwlPictureProps): ReactElement {
  return (
    <View aria-hidden style={styles.container}>
      <SvgXml
        xml={renderOwlSvg(appearance, mood)}
        width={size}
        height={size}
        testID="owl-picture"
      />
    </View>
  );
});

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
});
