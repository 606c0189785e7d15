alt: A sunbeam fans out into a spectrum behind a prism. A slit lets one colour through to a second prism. Drag to adjust, and tap to run.
prediction:
  prompt: England, about 1666. A prism turns sunlight into a rainbow. If you send just one of those colours through a second prism, what comes out?
  answer: The same single colour
  wrong:
    A whole new rainbow: That would happen if glass made the colours. It only sorts them.
    White light again: White needs a mixture of colours, and the slit has blocked all but one.
method: Send three different colours through the slit. Compare how widely each prism fans its light out.
action: Open slit
sliders:
  wavelength: { label: Colour at the slit, min: 410, max: 690, step: 5, value: 530, unit: nm }
  incidence: { label: Angle onto the glass, min: 61, max: 72, step: 0.5, value: 63, unit: ° }
readouts:
  Colour: '{wavelength} nm'
  Bent by: '{fixed(deviation, 1)}°'
  First fan: '{fixed(whiteSpread, 1)}°'
  Second: '{fixed(bandSpread, 2)}°'
conclusion:
  prompt: Where do the colours come from?
  answer: They were already in the white light
  wrong:
    The glass stains light as it passes: Then the second prism would have stained it again.
    Bending creates them from any light: The second prism bent the beam just as far, and made no new colours.
explanation: >-
  White light is a mixture. Glass bends each colour by its own fixed amount, violet most and red least,
  so a prism sorts what was there all along. A colour that has been singled out cannot be split again.
  Newton called this his crucial experiment. The dense glass used here spreads colours more than his did.
overlay: |
  <g font-family="Inter_600SemiBold" fill="#C3CAE0"><text x="8" y="150">Sunlight</text><text x="28" y="254">What falls on the board</text><text x="28" y="328">400 nm</text><text x="212" y="328" text-anchor="end">700 nm</text></g>
