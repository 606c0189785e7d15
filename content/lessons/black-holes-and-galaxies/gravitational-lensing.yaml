takeaway: Mass bends passing light into arcs and rings, and the size of the ring measures all the mass inside it, visible or not.
keywords: [gravitational lensing, Einstein ring, bent light, galaxy cluster, microlensing, dark matter, double quasar, arcs]
steps:
  twins:
    title: Identical twins
    text: In 1979 astronomers found two quasars side by side, with matching spectra and the same distance. Whenever one flickers, the other repeats the flicker 14 months later. What is going on?
    reveal: There is only **one** quasar. A galaxy in front bends its light to us along two routes.
    figure:
      alt: Light from one quasar passes on both sides of a galaxy and bends towards Earth. Dashed sight lines lead back to two images, above and below the true position.
      drawing:
        height: 190
        svg: |
          <rect width=320 height=190 rx=12 fill="#101833"/><path d="M160 58L288 22M160 125L288 154" stroke="#7C89BD" dashed sw=1.2/><path d="M288 95L172 61Q160 57 148 61L30 95L148 122Q160 126 172 122Z" fill=none stroke="#FFD76A" sw=1.6/>
          <ellipse cx=160 cy=97 rx=11 ry=17 fill="#FFC98A"/><circle cx=30 cy=95 r=7 fill="#6CB4FF"/><circle cx=288 cy=95 r=5 fill=white/><circle cx=288 cy=22 r=5 fill=white opacity=0.55/><circle cx=288 cy=154 r=5 fill=white opacity=0.55/>
          <g color=white size=12><text x=30 y=116>Earth</text><text x=160 y=144>Galaxy</text><text x=290 y=112>Quasar</text><text x=290 y=40>Image</text><text x=290 y=172>Image</text></g>
  bending:
    text: Mass curves space and time, and light follows the curve. The bend is larger for a greater mass and a closer pass. For a ray grazing the Sun, Einstein predicted 1.75 arcseconds. Stars photographed during the eclipse of 1919 were displaced by about that much.
    formula: \alpha = \frac{4GM}{c^2\, b}
    symbols: { α: angle of the bend, M: mass passed, b: closest distance to its centre }
    spoken: alpha equals four G M over c squared b
  wider-miss:
    estimate: A ray that grazes the Sun is bent by 1.75 arcseconds. By how much is one bent that passes five solar radii from the Sun's centre?
    formula: bending
    answer: 0.35
    unit: arcseconds
    tolerance: 0.04
    hint: Is the distance squared in this formula?
    why: 1.75 ÷ 5 = 0.35. The pull is 25 times weaker, but it acts over a stretch of path five times as long.
  ring:
    text: This is the view through a telescope. A blue galaxy lies far behind an orange one, which acts as a **gravitational lens**. The dashed circle marks where the blue galaxy would appear with no lens. Slide it into line.
    figure:
      alt: An orange galaxy lenses a blue one behind it. Sliders set how far the background galaxy is off centre and the mass of the lens. Far off centre, it appears as two short arcs on opposite sides of the lens. Nearer the centre, both arcs stretch farther round it.
      drawing:
        height: 220
        sliders:
          offset: { label: Distance off centre, min: 0, max: 8, step: 1, value: 5 }
          mass: { label: Mass of the lens, min: 1, max: 4, step: 1, value: 2 }
        let: { shift: offset*6, radius: 42*sqrt(mass) }
        svg: |
          <rect width=320 height=220 rx=12 fill="#101833"/>
          <repeat n=2><curve x="160 + (shift + 8*cos(t))*(1 + (1 - 2*i)*sqrt(1 + 4*radius^2/(shift^2 + 64 + 16*shift*cos(t))))/2" y="110 + 8*sin(t)*(1 + (1 - 2*i)*sqrt(1 + 4*radius^2/(shift^2 + 64 + 16*shift*cos(t))))/2" to=6.2832 fill="{i == 1 and shift < 8 ? '#101833' : '#7FC8FF'}"/></repeat>
          <circle cx=160 cy=110 r=15 fill="#FFB36B" opacity=0.4/><circle cx=160 cy=110 r=8 fill="#FFC98A"/><circle cx={160+shift} cy=110 r=8 fill=none stroke=white dashed sw=1/>
  aligned:
    tap: A distant galaxy lies exactly behind a round, massive one. What do we see of it?
    figure: ring
    answer: A complete ring
    wrong:
      Nothing, since it is hidden: The direct route is blocked, but bent routes go round.
      Two spots on opposite sides: That needs an offset, to make one direction special.
      One enlarged spot in the middle: We see each ray in the direction that it arrives from, off to the side.
    hint: Set the first slider to zero.
    why: With perfect alignment, light can reach us round every side equally. The result is called an Einstein ring.
  scales:
    text: A heavier lens can bend wider rays back to us, so it makes a larger ring. For given distances, the ring's radius grows as the **square root** of the mass inside it. Light responds to all mass, shining or dark. Clusters weighed like this hold about six times the mass of their gas and stars.
  cluster:
    gap: A galaxy makes an Einstein ring 1 arcsecond in radius. At the same distances, a cluster makes one of 30 arcseconds. The larger ring encloses ___ times as much mass.
    answer: 900
    hint: Undo the square root.
    why: The enclosed mass grows as the square of the ring's radius, and 30² = 900. Nothing has to orbit, so this is an independent check on masses found from motion.
  uses:
    match: Match each observation to the lens that causes it.
    answer:
      Giant arcs around a crowd of galaxies: A cluster's whole mass
      A star brightens for a month, just once: A dim star drifting in front
      An extra blip of hours during that month: A planet of the drifting star
    hint: The lighter the lens, the smaller its ring and the sooner it passes.
    why: A single star's ring is too small to see, but it still magnifies the light. This microlensing can reveal objects that give out no light at all.
