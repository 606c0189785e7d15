takeaway: Excited atoms give out only the colours that match the gaps between their energy levels, so a pattern of lines identifies an element.
keywords: [flame test, emission spectrum, fireworks, colour, spectral lines, photon, energy level, sodium, helium]
steps:
  flames:
    title: Why a boiled-over pan flares yellow
    text: Spill salty water on a gas ring, and the blue flame turns yellow. Baking soda does the same, and so does every other sodium compound. Other metals give other colours. Firework makers use this to paint the sky, and chemists use it to name a metal.
    figure:
      alt: Four burner flames. Lithium is crimson, sodium yellow, copper blue-green and potassium lilac.
      drawing:
        height: 160
        let: { names: [Lithium, Sodium, Copper, Potassium], shades: ['#F0284A', '#FFC01E', '#25D6A8', '#C49BF5'] }
        svg: |
          <rect x=0 y=0 w=320 h=160 rx=12 fill=#14161F />
          <repeat n=4><g transform="translate({46 + i*76} 98)"><path d="M0 0C-34 -10 -18 -44 -6 -60Q0 -70 1 -86C14 -62 36 -14 0 0Z" fill={shades[i]}/><path d="M0 0C-14 -6 -6 -24 0 -38C6 -24 14 -6 0 0Z" fill=white opacity=0.55/><path d="M-6 0H6V26L18 32H-18L-6 26Z" fill=#8A93A3 /><text x=0 y=47 color=white>{names[i]}</text></g></repeat>
  levels:
    text: Heat knocks an electron up to a higher **energy level**. As it drops back, the difference leaves as one packet of light, a photon. The levels are fixed, like stairs, so only certain colours appear. Spread out by a prism, they form sharp **lines**. These are hydrogen's.
    figure:
      alt: An electron in hydrogen falls to level 2 from a level chosen by a slider. The matching line is marked among four on a dark strip, and its wavelength is shown.
      drawing:
        height: 226
        sliders:
          level: { label: Falls from level, min: 3, max: 6, step: 1, value: 3 }
        let: { shades: ['#FF3B30', '#22D3EE', '#5B6CFF', '#A855F7'], waves: [656, 486, 434, 410], start: -6 + 600/level^2 }
        readouts: { Wavelength: '{waves[level - 3]} nm' }
        svg: |
          <repeat n=5><path d="M74 {600/(i + 2)^2 - 6}H250" color=muted sw=1.5/></repeat>
          <g anchor=end size=12><text x=68 y=144>Level 2</text><text x=68 y=61>3</text><text x=68 y=32>4</text><text x=68 y=10>6</text></g><text x=260 y=18 size=12>5</text>
          <arrow from=284,144 to=284,12 color=muted sw=1.3/><text x=300 y=80 rotate=-90 color=muted>Energy</text>
          <rect x=6 y=166 w=308 h=36 rx=6 fill=#14161F />
          <repeat n=4><rect x={22 + (waves[i] - 400)*0.9} y=166 w=3 h=36 fill={shades[i]}/><text x={24 + i*90} y=215 size=12 color=muted>{400 + i*100}{i == 3 ? ' nm' : ''}</text></repeat>
          <arrow from=160,{start} to=160,143 stroke={shades[level - 3]} sw=3.5/><circle cx=160 cy={start} r=5 fill=ink/>
          <path d="M{23.5 + (waves[level - 3] - 400)*0.9} 164l-6 -9h12Z" fill=ink/>
  which-drop:
    gap: A glowing gas cloud in Orion shows a blue-green line at 486 nm. It comes from electrons in hydrogen falling to level 2 from level ___.
    figure: levels
    answer: 4
    accept: [four]
    hint: Try each starting level and read its wavelength.
    why: That drop gives exactly this line, in a nebula or a laboratory. The smaller drop from level 3 gives red.
  photon:
    text: A **bigger drop** makes a photon of **shorter wavelength**, towards the violet end. Each element has its own nuclear charge and its own set of electrons, so its stairs are spaced like no other's.
    formula: \Delta E = \frac{h\,c}{\lambda}
    symbols: { ΔE: gap between the levels, h: Planck's constant, c: speed of light, λ: wavelength }
    spoken: Delta E equals h c over lambda
  drops:
    sort: Order these emission lines by the size of the electron's drop in energy.
    answer: ["Lithium's red, 671 nm", "Sodium's yellow, 589 nm", "Thallium's green, 535 nm", "Caesium's blue, 456 nm"]
    ends: [Smallest drop, Biggest drop]
    hint: Energy is inversely proportional to wavelength.
    why: The longest wavelength carries the least energy per photon. Thallium and caesium were both discovered by their lines, and named after those colours.
  barcode:
    tap: Which elements are glowing in the unknown lamp?
    figure:
      alt: Lines in nanometres. Hydrogen has 410, 434, 486 and 656. Helium has 447, 502, 588 and 668. Mercury has 405, 436, 546 and 578. The unknown has 405, 436, 447, 502, 546, 578, 588 and 668.
      caption: Main lines only.
      drawing:
        height: 170
        let:
          names: [Hydrogen, Helium, Mercury, Unknown]
          waves: [410, 434, 486, 656, 447, 502, 588, 668, 405, 436, 546, 578]
          hues: [275, 245, 188, 0, 228, 160, 42, 0, 280, 243, 100, 56]
        svg: |
          <repeat n=4><rect x=76 y="{4 + i*38 + (i == 3 ? 14 : 0)}" w=240 h=32 rx=4 fill=#0B0C12 /><text x=68 y="{20 + i*38 + (i == 3 ? 14 : 0)}" anchor=end>{names[i]}</text></repeat>
          <repeat n=12><g fill="{hsl(hues[i], 100, 62)}"><rect x={86 + (waves[i] - 400)*0.8} y={4 + floor(i/4)*38} w=2.5 h=32/><rect if="i > 3" x={86 + (waves[i] - 400)*0.8} y=132 w=2.5 h=32/></g></repeat>
    answer: Helium and mercury
    wrong:
      Hydrogen and helium: That leaves the bright green line unexplained.
      Hydrogen and mercury: Hydrogen's blue-green line is missing, and its red one is in a slightly different place.
      All three: An element that is glowing shows all its main lines. Look for hydrogen's blue-green one.
    hint: Match positions, not just colours.
    why: Every helium and mercury line appears, and nothing else. In a mixture, each element keeps its own pattern.
  sun:
    icon: sun
    text: During an eclipse seen from India in 1868, the Sun's edge showed a yellow line. It proved to be close to sodium's, but not on it. No known element fitted. What was it?
    reveal: "**Helium**, named after the Greek for Sun. It was not isolated on Earth for another 27 years."
  hidden-potassium:
    tap: A salt turns a flame bright yellow. You suspect that it also holds potassium, whose lilac is faint. How can you tell?
    answer: Spread the light out with a prism
    wrong:
      Put much more of the salt in the flame: The yellow grows brighter too, and still swamps the lilac.
      See whether sodium's line has shifted: Sodium's levels do not depend on its company.
    hint: Your eye blends wavelengths. What would keep them apart?
    why: Once the light is spread out, sodium's glare is confined to one place, and potassium's lines show up elsewhere.
