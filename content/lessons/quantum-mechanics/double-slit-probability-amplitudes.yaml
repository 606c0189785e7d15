takeaway: When nothing records which route a particle took, you add the routes' complex amplitudes and then square, so that two ways of arriving can cancel.
keywords: [double slit, probability amplitude, interference, phase, superposition, which path, decoherence, observer]
steps:
  build-up:
    title: One at a time
    text: Send electrons towards two slits, so rarely that only one is ever in flight. Each makes a single dot, at an unpredictable place. Let the dots accumulate. There are stripes where almost none land, although they do land there if either slit is closed.
    figure:
      alt: Dots accumulate on a dark screen. The first few look random. With hundreds, they form five bright stripes with empty bands between them.
      caption: A simulation.
      drawing:
        height: 160
        sliders:
          exposure: { label: Exposure, min: 1, max: 20, step: 1, value: 3 }
        readouts: { Electrons: '{exposure^2+4}' }
        svg: |
          <rect x=4 y=4 w=312 h=152 rx=10 fill=#0B1710/>
          <g fill=#7CF7A6><repeat n={exposure^2+4}><circle cx={44+58*floor(4.999*noise(3*i+1))+15*asin(2*noise(3*i+2)-1)} cy={12+136*noise(3*i+3)} r=1.5/></repeat></g>
  amplitudes:
    text: If probabilities simply added, opening a second route could never lower the total. Quantum mechanics gives each route a complex number instead, its **amplitude**, which you can picture as an arrow. Add the arrows first, and then square the length.
    formula: P = |\psi_1 + \psi_2|^2
    symbols: { P: probability of reaching a detector, 'ψ₁, ψ₂': amplitudes for the two routes }
    spoken: the probability is the squared modulus of psi one plus psi two
    figure:
      alt: Two arrows of length 0.1 are joined head to tail. A slider turns the second. Their sum is longest when they are aligned and shrinks to nothing when they are opposed.
      drawing:
        height: 210
        sliders:
          phase: { label: Phase difference, min: 0, max: 360, step: 15, value: 60, unit: ° }
        readouts: { Length of the sum: '{fixed(0.2*abs(cosd(phase/2)), 3)}', Probability: '{fixed(2+2*cosd(phase), 2)}%' }
        svg: |
          <circle cx=170 cy=105 r=92 fill=none stroke=line dashed/><path d="M170 105H262" color=line/>
          <text x=124 y="{phase > 180 ? 90 : 120}" color=blue bold>ψ<sub>1</sub></text><text x=42 y=105 color=purple bold>Sum</text>
          <arrow if="phase != 180" from=78,105 to={170+92*cosd(phase)},{105-92*sind(phase)} color=purple sw=5/>
          <arrow from=78,105 to=170,105 color=blue sw=3/><arrow from=170,105 to={170+92*cosd(phase)},{105-92*sind(phase)} color=orange sw=3/>
          <text x={170+46*cosd(phase)+17*abs(sind(phase))} y="{105-46*sind(phase)+(phase > 180 ? -17 : 17)*cosd(phase)}" color=orange bold halo>ψ<sub>2</sub></text>
  no-gain:
    gap: Either slit alone sends 1% of the electrons to a detector. With both open, it still gets exactly 1% if the phase difference is ___.
    figure: amplitudes
    answer: 120°
    wrong: [45°, 90°, 180°]
    hint: The sum must be just as long as each arrow.
    why: At 120° the three arrows make an equilateral triangle. In phase they would give 4%, and opposed they would give nothing.
  cross-term:
    text: Each arrow makes one full turn for every de Broglie wavelength along its route, so the phase difference changes across the screen. Expanding the square gives the two ordinary probabilities, plus an **interference term** that paints the stripes.
    formula:
      - P = P_1 + P_2 + 2\sqrt{P_1 P_2}\,\cos\delta
      - \delta = 2\pi\, \Delta L / \lambda
    symbols: { 'P₁, P₂': probabilities with one slit open, δ: phase difference, ΔL: difference in path length }
    spoken: P equals P one plus P two plus twice the root of their product times cos delta, where delta is two pi times the path difference over the wavelength
  unequal:
    estimate: One slit alone sends 9% of the particles to a detector, and a narrower one alone sends 1%. With both open, their amplitudes are exactly opposed there. What percentage arrives?
    answer: 4
    unit: '%'
    tolerance: 0.03
    hint: Take square roots to get the lengths of the arrows.
    why: The amplitudes are 0.3 and 0.1, and (0.3 − 0.1)² = 0.04. Opening a route worth 1% has removed five percentage points.
  detectors:
    sort: Two routes to a detector have amplitudes of equal size. Order these path differences by the probability of arrival.
    answer: [1.5 wavelengths, A third of a wavelength, A quarter of a wavelength, 2 wavelengths]
    ends: [Least likely, Most likely]
    hint: Turn each into an angle, ignoring whole turns.
    why: The phases are 180°, 120°, 90° and 0°, giving 0, 1, 2 and 4 times the probability for one route.
  which-path:
    text: Amplitudes add only for routes that end in the *same* state of everything. If a stray photon or air molecule carries off a record of the slit used, the endings differ, and you add probabilities instead. The stripes vanish. This leaking of information is **decoherence**.
    icon: eye
  unread:
    tap: A device reliably records which slit each electron uses, without blocking any. Nobody ever reads its memory. What builds up on the screen?
    answer: A smooth spread with no stripes
    wrong:
      Stripes, until someone reads it: Dots that have landed cannot move. Human awareness plays no part in the rule.
      Stripes that are half as bright: Every electron still arrives. It is the interference term that is lost.
      Stripes, exactly as before: The two routes now leave the device in different states, so they cannot interfere.
    hint: Do the two routes leave the world in the same final state?
    why: It is enough that the record exists. Large objects leave such records in their surroundings constantly, which is why we never see a football interfere.
