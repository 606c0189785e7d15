import { getPhase } from '@tawny/domain/elements';
import type { ElementPack } from '@tawny/domain/elements';
import { formatFixed } from '@tawny/domain/expressions';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ElementLegend } from './ElementLegend';
import { ElementSummary } from './ElementSummary';
import { ElementTable } from './ElementTable';
import { useLayout } from '../../../context/LayoutContext';
import { useIsLargeText } from '../../../hooks/layout/useIsLargeText';
import { SPACE, WORLD_COLORS } from '../../../theme';
import { createPhaseColoring } from '../../../utils/elements/createPhaseColoring';
import type { Stage } from '../../../utils/worlds/stage';
import { AppText } from '../../AppText';
import { GlyphButton } from '../../GlyphButton';
import { LabeledSlider } from '../../LabeledSlider';
import { PanelScroll } from '../../PanelScroll';
import { ChoiceChips } from '../ChoiceChips';
import { Readouts } from '../Readouts';
import { SceneLayout } from '../SceneLayout';

const ZERO_CELSIUS_KELVINS = 273.15;
const ROOM_KELVINS = 293;
const MAX_KELVINS = 6000;
/** The slider is quadratic in temperature, so that the cold end has fine steps. */
const SLIDER_STEP_COUNT = 300;
const CARBON_INDEX = 5;
const MAX_ATOM_SIZE = 210;

export function ElementView({ elements, colorings }: ElementPack): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState(CARBON_INDEX);
  const [coloringName, setColoringName] = useState(colorings[0]?.name);
  const [kelvins, setKelvins] = useState(ROOM_KELVINS);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const phaseColoring = createPhaseColoring(elements, kelvins);
  const coloring = colorings.find(({ name }) => name === coloringName) ?? phaseColoring;
  const coloringNames = colorings.map(({ name }) => name);
  const element = elements[selectedIndex];
  // On a phone the facts scroll with the stage, so that the panel does not cover the summary.
  const { isTablet } = useLayout();
  // With large text the legend is taller than the stage, so it follows the summary.
  const isLargeText = useIsLargeText();
  const facts = element && <Readouts values={element.facts} />;

  function setTemperature(sliderPosition: number): void {
    setKelvins(Math.round(MAX_KELVINS * (sliderPosition / SLIDER_STEP_COUNT) ** 2));
    setColoringName(phaseColoring.name);
  }

  function renderStage({ width, topInset }: Stage): ReactNode {
    return (
      <PanelScroll style={{ marginTop: topInset }} contentContainerStyle={styles.stage}>
        <ElementTable
          elements={elements}
          coloring={coloring}
          width={width}
          isEnlarged={isEnlarged}
          selectedIndex={selectedIndex}
          onSelect={setSelectedIndex}
        />
        {!isLargeText && <ElementLegend coloring={coloring} />}
        {element && (
          <ElementSummary
            element={element}
            color={colorings[0]?.colors[selectedIndex] ?? WORLD_COLORS.coverAccent}
            phaseText={getPhase(element, kelvins) ?? 'state unknown'}
            atomSize={Math.min(0.3 * width, MAX_ATOM_SIZE)}
          />
        )}
        {!isTablet && <View style={styles.facts}>{facts}</View>}
        {isLargeText && <ElementLegend coloring={coloring} />}
      </PanelScroll>
    );
  }

  return (
    <SceneLayout
      renderStage={renderStage}
      hasAboutCard
      actions={
        <GlyphButton
          glyph={isEnlarged ? 'contract-outline' : 'expand-outline'}
          label={isEnlarged ? 'Show the whole table' : 'Enlarge the table'}
          onPress={() => setIsEnlarged(!isEnlarged)}
        />
      }
      controls={
        <>
          {/* The enlarged table pushes the summary out of view. */}
          {isEnlarged && <AppText variant="heading">{element?.name}</AppText>}
          <ChoiceChips
            label="Colour by"
            options={[...coloringNames.slice(0, 1), phaseColoring.name, ...coloringNames.slice(1)]}
            selectedOption={coloringName}
            onSelect={setColoringName}
          />
          <LabeledSlider
            label="Temperature"
            min={0}
            max={SLIDER_STEP_COUNT}
            step={1}
            value={Math.round(SLIDER_STEP_COUNT * Math.sqrt(kelvins / MAX_KELVINS))}
            valueText={`${formatFixed(kelvins - ZERO_CELSIUS_KELVINS, 0)} °C · ${kelvins} K`}
            onChange={setTemperature}
          />
          {isTablet && facts}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  facts: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
});
