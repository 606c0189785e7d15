takeaway: An X-ray of a painting mostly maps its lead, summed through every layer, and so reveals changes and whole pictures that were painted over.
keywords: [X-ray, radiograph, pentimento, hidden painting, lead white, attenuation, overpainted, Van Gogh]
steps:
  hidden-head:
    title: Someone under the flowers
    text: Van Gogh and the young Picasso often saved money by painting over old canvases. X-rays pass through the whole object to a detector behind it, and whatever blocks them appears **white**. Fade from this painting to its radiograph.
    figure:
      alt: A white vase with two red flowers on a brown table. In the X-ray the vase and the left flower are bright, the right flower vanishes, and a head with a collar appears behind them, along with nails round the edge.
      caption: An invented example.
      drawing:
        height: 220
        sliders:
          exposure: { label: Towards X-ray, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <rect x=50 y=0 w=220 h=220 fill=#4a4630/><rect x=50 y=176 w=220 h=44 fill=#7a5230/><path d="M122 140L96 66M128 140L160 60" stroke=#6f9448 sw=3/><path d="M112 130H138Q134 144 148 160Q154 190 138 196H112Q96 190 102 160Q116 144 112 130Z" fill=#f0ead8/>
          <repeat n=2 as=flower><repeat n=6><circle cx={94+flower*68+12*cosd(i*60)} cy={56-flower*8+12*sind(i*60)} r=9 fill=#cc3428/></repeat><circle cx={94+flower*68} cy={56-flower*8} r=6 fill=#2a1c14/></repeat>
          <g opacity={exposure/100}><rect x=50 y=0 w=220 h=220 fill=#181a1c/><rect x=59 y=9 w=202 h=202 fill=none stroke=#33363a sw=18/>
            <repeat n=5><path d="M51 {26+i*42}h10M269 {26+i*42}h-10" stroke=white sw=2.5/></repeat>
            <ellipse cx=184 cy=100 rx=34 ry=44 fill=#85888c/><g fill=#33363a><ellipse cx=170 cy=92 rx=9 ry=5/><ellipse cx=199 cy=92 rx=9 ry=5/><path d="M187 94l6 20h-12ZM172 124q12 -4 24 0q-12 7 -24 0Z"/></g><path d="M160 136L184 152L208 136L240 170L196 178L184 156L172 178L124 170Z" fill=white opacity=0.55/>
            <path d="M112 130H138Q134 144 148 160Q154 190 138 196H112Q96 190 102 160Q116 144 112 130Z" fill=white opacity=0.7/><repeat n=6><circle cx={94+12*cosd(i*60)} cy={56+12*sind(i*60)} r=9 fill=#b9bcc0/></repeat></g>
  attenuation:
    text: Visible colour is irrelevant. At these energies, absorption climbs steeply with atomic number. At 30 keV, a gram of lead or mercury attenuates about a hundred times as strongly as a gram of carbon. Since oil painters long mixed lead white into most light tones, a radiograph resembles a ghostly picture.
    formula: \frac{I}{I_0} = e^{-\mu_m\,m}
    symbols: { I/I₀: share transmitted, μm: "about 30 cm²/g for lead and 0.26 for carbon", m: mass per unit area }
    spoken: I over I nought equals e to the minus mu m times m
  two-reds:
    tap: One flower is vermilion, which is mercury sulphide. The other is a red dye made mostly of carbon. Use the X-ray to decide which is vermilion.
    figure: hidden-head
    answer: The left one
    wrong:
      The right one: That flower vanishes, so X-rays pass through it easily.
      There is no telling: They match in visible light, but their atoms differ greatly in weight.
    hint: Bright areas are those that stopped the beam.
    why: Mercury, element 80, absorbs almost as well as lead. The dye is nearly invisible to X-rays.
  highlight:
    estimate: A highlight contains 0.02 g of lead per cm², and lead's attenuation coefficient is 30 cm²/g. What percentage of the beam gets through?
    formula: attenuation
    answer: 55
    unit: '%'
    tolerance: 0.05
    hint: Multiply the two numbers to get the exponent.
    why: 30 × 0.02 = 0.6, and e to the power −0.6 is 55%. A film about as thick as a hair stops more of the beam than a centimetre of oak.
  superposition:
    text: Transmissions multiply, and multiplication ignores order. So a radiograph has no depth. The surface, a buried figure, the wooden bars and a seal on the back all land in one image. A shape counts as hidden only once you have failed to find it on either side.
  overlap:
    gap: A painted vase transmits 50% of an X-ray beam, and a buried collar transmits 60%. Where they overlap, ___ gets through.
    answer: 30%
    wrong: [10%, 55%, 50%]
    hint: The second layer acts on whatever the first lets by.
    why: 0.5 × 0.6 = 0.3, whichever is on top. The overlap is therefore the brightest part of both.
  brightness:
    sort: Order these parts of an old painting by how bright they look in a radiograph.
    answer: [A hole where paint and ground are lost, Thin carbon black over a lead ground, Thin lead-white flesh over that ground, A thick lead-white pearl over that ground]
    ends: [Darkest, Brightest]
    hint: Add up the lead along the beam's path.
    why: Even black paint has the ground behind it. Losses are darkest of all, so an X-ray maps old damage however well it has been retouched.
  pentimenti:
    text: An artist's own change is a **pentimento**, from the Italian for repentance. Painters often left a gap, or **reserve**, in the background for each planned figure. Changes suggest a mind still composing, but are not proof of authorship. Pupils also revise, and forgers know what laboratories look for.
  interpret:
    match: Match each X-ray finding to its likeliest story.
    answer:
      One arm in two positions: The pose was revised
      An unrelated portrait, upside down: The canvas was reused
      Bright sky continues behind a tower: It was added over finished paint
      A tower-shaped gap in the bright sky: It was planned from the start
    hint: Ask what the painter knew when each layer went on.
    why: The buried lead records the order of decisions, even though the image itself has no depth.
