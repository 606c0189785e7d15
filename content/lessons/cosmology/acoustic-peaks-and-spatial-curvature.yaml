takeaway: Sound in the early universe left a pattern of known length, and its apparent size on the sky shows that space is very nearly flat.
keywords: [flat universe, curvature, acoustic peaks, sound horizon, CMB, standard ruler, power spectrum, shape of the universe]
steps:
  triangle:
    title: The largest triangle
    icon: triangular-ruler
    text: On a globe, the angles of a big triangle add up to more than 180°. You could test space in the same way, given a triangle billions of light-years long. You would need to know the length of its far side. What could serve as a ruler out there?
    reveal: The distance travelled by **sound**.
  sound:
    text: Before atoms formed, light and plasma made one springy fluid. Every slightly dense spot sent out a pressure wave at about half the speed of light. At recombination the light escaped and the waves stalled. All had run the same distance, the **sound horizon**, which expansion has since stretched to 145 Mpc.
  flat-angle:
    estimate: In today's distances, the sound horizon is 145 Mpc long and lies 13,900 Mpc away. If space is flat, what angle does it span? One radian is 57.3°.
    answer: 0.6
    unit: degrees
    tolerance: 0.06
    hint: A small angle in radians is the length divided by the distance.
    why: 145 ÷ 13,900 = 0.0104 radians, or 0.6°. That is a little wider than the full Moon.
  peaks:
    text: The microwave background is mottled, by a few parts in 100,000. Sort the mottling by angular size, and peaks appear. The first comes from waves that had just reached their greatest compression when the light escaped. The others are overtones. Their spacing measures the sound horizon's angle.
    figure:
      alt: The strength of temperature ripples has a tall peak at multipole 220, about one degree, and smaller peaks near 540, 810 and 1,120.
      caption: A sketch of the measured spectrum. Patch size is roughly 180° ÷ ℓ.
      plot:
        height: 190
        x: { min: 0, max: 1300, step: 400, title: Multipole ℓ (finer patches to the right) }
        y: { min: 0, max: 6.6, title: Strength of ripples, ticks: none }
        series: [{ y: 0.7 + 5*exp(-((x - 220)/125)^2) + 1.85*exp(-((x - 535)/125)^2) + 1.8*exp(-((x - 815)/115)^2) + 0.52*exp(-((x - 1125)/100)^2), color: purple, fill: true }]
        points: [[220, 5.7, About 1°, orange]]
  curved:
    text: Curved space would act like a lens. If Ω is above 1, space is curved like a sphere, and rays bow like lines of longitude. If it is below 1, they bow the other way. The ruler and its distance stay fixed here. Watch the angle at which its light arrives.
    figure:
      alt: Two rays run from the ends of a distant ruler to an observer. A slider sets Omega, which bows the rays. A sample of sky shows patches that look larger as Omega rises.
      caption: A schematic, with the effect exaggerated.
      drawing:
        height: 240
        sliders:
          omega: { label: Ω, min: 0.4, max: 1.6, step: 0.1, value: 1 }
        let: { bow: 22*omega^1.6, size: omega^0.8 }
        svg: |
          <defs><clipPath id=sky><rect x=8 y=146 w=304 h=88 rx=10/></clipPath><radialGradient id=hot><stop offset=0.2 stop-color="#F0662B"/><stop offset=1 stop-color="#F0662B" stop-opacity=0/></radialGradient><radialGradient id=cold><stop offset=0.2 stop-color="#2F7FE0"/><stop offset=1 stop-color="#2F7FE0" stop-opacity=0/></radialGradient></defs>
          <path d="M280 26L30 70L280 114" color=line dashed/><path d="M280 26V114" color=purple sw=5/><text x=298 y=70 rotate=90 color=purple bold>Ruler</text><circle cx=26 cy=70 r=7 fill=blue-mid/><text x=26 y=92>Us</text><text x=10 y=134 anchor=start color=muted>How the sky looks</text><rect x=8 y=146 w=304 h=88 rx=10 fill="#F3E6C8"/>
          <path d="M280 26Q155 {70-bow} 30 70Q155 {70+bow} 280 114" color=orange sw=2.5/>
          <g clip-path="url(#sky)"><repeat n=90><circle if="i < 30/size^1.5" cx={8+304*((i*0.618)%1)} cy={146+88*((i*0.4142)%1)} r={size*(15+10*noise(i))} fill="{noise(i+7) > 0.5 ? 'url(#hot)' : 'url(#cold)'}"/></repeat></g>
  verdicts:
    match: Flat space predicts that a certain ruler spans 0.6° on the sky. Match each possible measurement to the geometry that it implies.
    figure: curved
    answer:
      0.4°: Saddle-like, with Ω below 1
      0.6°: Flat, with Ω equal to 1
      0.8°: Sphere-like, with Ω above 1
    hint: Move the slider each way, and watch the patches.
    why: Positive curvature magnifies distant things, and negative curvature shrinks them.
  shifted-peak:
    tap: In flat space, the first acoustic peak falls near ℓ = 220. Larger ℓ means smaller patches. Where would it fall if space were saddle-like?
    answer: At a higher ℓ
    wrong:
      At a lower ℓ: That would mean larger patches, the sign of sphere-like space.
      Still at 220, but less tall: Curvature changes apparent sizes, so it slides the peaks sideways.
    hint: Does negative curvature magnify or shrink?
    why: With Ω = 0.3 and nothing else, the peak would be near 400. In 2000, a balloon-borne telescope flown over Antarctica reported it near 200.
  result:
    text: Combined with galaxy surveys, the pattern now gives Ω = 1 to within about half a per cent. Space is flat as far as we can tell. It could still curve on a scale far beyond our view, just as a field looks flat on the round Earth.
  missing:
    gap: Flat space needs 100% of the critical density. Ordinary matter supplies 5% and dark matter 26%. That leaves ___% to be something else.
    answer: 69
    hint: Radiation is negligible today.
    why: Geometry counts all energy, even a kind that never clumps. This shortfall is evidence for dark energy that does not rely on supernovae.
