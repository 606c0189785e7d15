import { useMutation } from '@tanstack/react-query';
import { createFormulaSvg, formatSliderValue } from '@tawny/domain/figures';
import type { FormulaArtPack } from '@tawny/domain/patterns';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { ArtPicture } from './ArtPicture';
import { useServices } from '../../../context/ServicesContext';
import { useLabelScale } from '../../../hooks/worlds/useLabelScale';
import { FONT_FAMILY, SPACE, TABLET_MIN_WIDTH, WORLD_COLORS } from '../../../theme';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { FormMessage } from '../../FormMessage';
import { GlyphButton } from '../../GlyphButton';
import { ChoiceChips } from '../ChoiceChips';
import { GestureArea } from '../GestureArea';
import { SceneLayout } from '../SceneLayout';
import { SliderList } from '../SliderList';
import { useSliderValues } from '../useSliderValues';

const FORMULA_FONT_SIZES = { phone: 18, tablet: 26 };

export function FormulaArtView({ families, glyphs }: FormulaArtPack): ReactNode {
  const { sharing } = useServices();
  const [family, setFamily] = useState(families[0]);
  const sliderState = useSliderValues(family.sliders);
  const labelScale = useLabelScale();
  const posterRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const shareMutation = useMutation({
    mutationFn: async () => {
      if (posterRef.current && anchorRef.current) {
        await sharing.shareView(posterRef.current, anchorRef.current);
      }
    },
  });
  const valueTexts = family.sliders.map(
    (slider) =>
      `${slider.name} = ${formatSliderValue(slider, sliderState.values[slider.name] ?? slider.initialValue)}`,
  );

  function renderStage({ width, topInset }: Stage): ReactNode {
    const fontSize = Math.min(
      labelScale * FORMULA_FONT_SIZES[width < TABLET_MIN_WIDTH ? 'phone' : 'tablet'],
      (width - 2 * SPACE.md) / family.formula.widthEm,
    );
    return (
      <View ref={posterRef} collapsable={false} style={[styles.poster, { marginTop: topInset }]}>
        <View style={styles.picture}>
          <ArtPicture key={family.name} family={family} values={sliderState.values} />
          <GestureArea
            label={`${family.name} with ${valueTexts.join(', ')}. Drag to reshape it.`}
            onDrag={sliderState.dragValues}
          />
        </View>
        <View accessible role="img" aria-label={family.formula.alt}>
          <SvgXml
            xml={createFormulaSvg(family.formula, glyphs)}
            width="100%"
            height={family.formula.heightEm * fontSize}
            color={WORLD_COLORS.onCover}
          />
        </View>
        <AppText variant="caption" tone="textSecondary" isCentered style={styles.values}>
          {valueTexts.join('  ·  ')}
        </AppText>
      </View>
    );
  }

  return (
    <SceneLayout
      renderStage={renderStage}
      hasAboutCard
      actions={
        <View ref={anchorRef} collapsable={false}>
          <GlyphButton
            glyph="share-outline"
            label="Share image"
            isDisabled={shareMutation.isPending}
            onPress={() => shareMutation.mutate()}
          />
        </View>
      }
      controls={
        <>
          {shareMutation.isError && (
            <FormMessage kind="error" message="The image couldn’t be shared. Try again." />
          )}
          <ChoiceChips
            label="Formula"
            options={families.map(({ name }) => name)}
            selectedOption={family.name}
            onSelect={(name) =>
              setFamily(families.find((candidate) => candidate.name === name) ?? family)
            }
          />
          <AppText variant="caption" tone="textSecondary">
            {family.note}
          </AppText>
          <SliderList key={family.name} {...sliderState} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, gap: SPACE.xs, padding: SPACE.md, backgroundColor: WORLD_COLORS.stage },
  picture: { flex: 1 },
  values: { fontFamily: FONT_FAMILY.prose },
});
