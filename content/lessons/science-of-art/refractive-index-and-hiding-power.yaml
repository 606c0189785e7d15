takeaway: A white paint hides by scattering light at the edges of its grains, which works only if their refractive index differs from the binder's.
keywords: [refractive index, hiding power, opacity, white paint, chalk, lead white, titanium white, scattering, Fresnel]
steps:
  snow:
    title: White things are made of clear things
    icon: snowflake
    text: Ice is clear, but snow is white. Under a microscope, grains of chalk are clear too. Whiteness is light turned back by thousands of surfaces. So what happens if you stir brilliant white chalk into linseed oil?
    reveal: You get a murky, **translucent putty**. The grains are still there, but light hardly notices their edges.
  fresnel:
    text: Light reflects and bends only where the **refractive index** changes. For light that meets a boundary head-on, Fresnel's formula gives the share reflected. Chalk, at about 1.57, reflects 4.9% per surface in air. In oil, at 1.48, it reflects 0.09%.
    formula: r = \left(\frac{n_1 - n_2}{n_1 + n_2}\right)^2
    spoken: r equals the square of a fraction, which is the difference n one minus n two, over the sum n one plus n two
    figure:
      alt: Among grains in air, a ray zigzags and comes back out of the top. Among the same grains in oil, it runs almost straight down to the dark layer beneath.
      drawing:
        height: 170
        svg: |
          <rect x=166 y=36 w=148 h=98 fill=#e3c565 opacity=0.55/>
          <repeat n=2 as=panel><rect x={6+panel*160} y=134 w=148 h=12 fill=#4a3a30/><repeat n=20><circle cx={20+panel*160+(i%5)*27+(floor(i/5)%2)*12} cy={50+floor(i/5)*24} r=10.5 fill=white fill-opacity=0.3 stroke=grey sw={1.5-panel}/></repeat></repeat>
          <arrow d="M34 6L48 44L60 76L78 94L88 70L104 54L122 8" color=red sw=2.5/><arrow d="M204 6L220 38L232 74L241 100L252 133" color=red sw=2.5/>
          <text x=80 y=160 bold>Chalk in air</text><text x=240 y=160 bold>Chalk in oil</text>
  lead-white:
    estimate: Lead white has a refractive index of about 2.0. What percentage does one of its surfaces reflect in oil of index 1.48?
    formula: fresnel
    answer: 2.2
    unit: '%'
    tolerance: 0.07
    hint: Divide the difference by the sum, then square.
    why: (0.52 ÷ 3.48)² = 2.2%, about 25 times the figure for chalk. That is why oil painters put up with a poisonous white for centuries.
  stack:
    text: A paint film holds many boundaries. Treat it as a stack of N clear surfaces, with light bouncing between them, and their reflections combine as below. Here two whites, each with 100 surfaces, cover a black drawing. Change what fills the gaps between the grains.
    formula: R = \frac{N r}{1 + (N-1)\,r}
    spoken: R equals N r over the sum of two terms, which are one, and r times the difference N minus one
    figure:
      alt: Patches of chalk and of lead white over black stripes. A slider for the index of the medium changes how much the stripes show through each.
      caption: A simple model. Air is 1.0, water 1.33 and fresh oil 1.48.
      drawing:
        height: 140
        sliders:
          medium: { label: Index of the medium, min: 1, max: 1.69, step: 0.03, value: 1 }
        let:
          chalkSurface: ((1.57-medium)/(1.57+medium))^2
          leadSurface: ((2-medium)/(2+medium))^2
          chalkFilm: 100*chalkSurface/(1+99*chalkSurface)
          leadFilm: 100*leadSurface/(1+99*leadSurface)
        readouts: { Chalk returns: '{round(100*chalkFilm)}%', Lead white returns: '{round(100*leadFilm)}%' }
        svg: |
          <rect x=0 y=0 w=320 h=116 fill=#b08c5c/><repeat n=4><rect x=0 y={20+i*22} w=320 h=10 fill=#111111/></repeat><text x=84 y=130 bold>Chalk</text><text x=236 y=130 bold>Lead white</text>
          <rect x=24 y=10 w=120 h=96 rx=8 fill=#ffffff opacity={chalkFilm^0.6}/><rect x=176 y=10 w=120 h=96 rx=8 fill=#ffffff opacity={leadFilm^0.6}/>
  vanish:
    gap: Slide until the chalk vanishes, and then keep raising the medium's index. The chalk ___.
    figure: stack
    answer: begins to reappear
    wrong: [stays invisible, turns black]
    hint: Does a square care about the sign of a difference?
    why: Scattering depends on the mismatch, in either direction. Microscopists identify grains by finding the liquid in which they disappear.
  hiding-order:
    sort: Order these pigments by how strongly they scatter light in oil of index 1.48.
    answer: ["Ultramarine, 1.50", "Barium sulphate, 1.64", "Lead white, 2.0", "Titanium white, 2.7"]
    ends: [Most transparent, Most opaque]
    hint: Compare each index with the oil's.
    why: Ultramarine barely scatters, and so makes a deep, clear glaze. Titanium white has the largest mismatch, and has replaced lead in almost all white paint.
  ageing:
    text: Chalk bound with only a little glue stays white, because air remains between the grains. Oil fills those gaps. And over centuries oil's index creeps up towards 1.57, while some lead white reacts with it to form translucent soaps.
  ghosts:
    tap: In some Dutch paintings of the 1600s, floor tiles now show through a woman's skirt. What is the likeliest reason?
    answer: The skirt scatters less than it once did
    wrong:
      The painter intended her to look like a ghost: When fresh, the paint would have hidden the floor.
      The dark paint has floated up to the top: Dry layers stay in order. It is light that now gets farther down.
    hint: What happens to the mismatch as the oil's index rises?
    why: The figure was painted over a finished floor. As the mismatch shrank, her paint lost its hiding power.
  everyday:
    match: Match each effect to what has happened in the gaps between particles.
    answer:
      A pastel darkens for good when varnished: Resin has replaced air
      Limewash whitens as it dries: Air has replaced water
      A white shirt turns see-through in rain: Water has replaced air
    hint: More mismatch means more whiteness.
    why: Air gives the largest mismatch of any filler. That is why conservators must be so careful when gluing down powdery, matt paint.
