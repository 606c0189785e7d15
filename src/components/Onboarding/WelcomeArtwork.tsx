import amphora from '@iconify-icons/fluent-emoji-flat/amphora';
import dna from '@iconify-icons/fluent-emoji-flat/dna';
import magnet from '@iconify-icons/fluent-emoji-flat/magnet';
import ringedPlanet from '@iconify-icons/fluent-emoji-flat/ringed-planet';
import violin from '@iconify-icons/fluent-emoji-flat/violin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND, ELEVATION, PALETTES, RADIUS } from '../../theme';
import { Illustration } from '../Illustration';
import { AnimatedLearnerOwl } from '../Owl/AnimatedLearnerOwl';

const SUBJECT_ICONS = [ringedPlanet, dna, violin, amphora, magnet];
const FIRST_ICON_ANGLE_RADIANS = -1.15;

interface WelcomeArtworkProps {
  size: number;
}

/** The owl inside a ring of subject icons. */
export function WelcomeArtwork({ size }: WelcomeArtworkProps): ReactNode {
  const ringRadius = size * 0.43;
  return (
    <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
      <View style={[styles.circle, styles.ring]} />
      <View style={[styles.circle, styles.owl]}>
        <AnimatedLearnerOwl size={size * 0.48} mood="encouraging" />
      </View>
      {SUBJECT_ICONS.map((icon, index) => {
        const angle = FIRST_ICON_ANGLE_RADIANS + (2 * Math.PI * index) / SUBJECT_ICONS.length;
        const transform = [
          { translateX: ringRadius * Math.cos(angle) },
          { translateY: ringRadius * Math.sin(angle) },
        ];
        return (
          <View key={index} style={[styles.circle, styles.subject, { transform }]}>
            <Illustration icon={icon} size={size * 0.11} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTES.light.brandSoft,
  },
  ring: { width: '86%', height: '86%', backgroundColor: BRAND.heroCircle },
  owl: { width: '60%', height: '60%', paddingBottom: '5%', ...ELEVATION.raised },
  subject: { width: '18%', height: '18%', ...ELEVATION.raised },
});
