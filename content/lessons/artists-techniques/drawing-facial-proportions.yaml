takeaway: An adult's eyes lie about halfway down the head, and measuring one part against another corrects what you wrongly think you see.
keywords: [draw a face, portrait, proportions, eyes, head, sketching, measuring, caricature]
steps:
  eye-line:
    title: Where do the eyes go?
    text: Beginners usually put the eyes too high on the head. We tend to overlook foreheads and hair, and give the features too much room. Slide until this face looks like a real adult's.
    reveal: The eyes belong about **halfway** between the chin and the top of the skull.
    figure:
      alt: A face whose eyes, nose and mouth can be moved up or down within the same head. With the eyes low, the forehead is huge and the features crowd together above a tiny chin.
      drawing:
        height: 220
        sliders:
          eyeHeight: { label: Eyes above chin, min: 35, max: 75, step: 5, value: 70, unit: '%' }
        let: { span: eyeHeight*1.8, eyeY: 194-span }
        svg: |
          <rect x=50 y=0 w=220 h=220 rx=8 fill=#e9e2d4/><path d="M132 170V206L100 220H220L188 206V170Z" fill=#b47c55/>
          <repeat n=2><ellipse cx={96+i*128} cy={eyeY+span*0.14} rx=8 ry=19 fill=#b47c55/></repeat>
          <path d="M96 88C92 -10 228 -10 224 88C226 150 194 194 160 194S94 150 96 88Z" fill=#cb9468/>
          <path d="M95 88C88 -14 232 -14 225 88Q220 {eyeY*0.42} 160 {eyeY*0.4}Q100 {eyeY*0.42} 95 88Z" fill=#33241d/>
          <repeat n=2><g transform="translate({135+i*50} {eyeY})"><path d="M-12.5 0Q0 -11 12.5 0Q0 9 -12.5 0Z" fill=white stroke=#33241d sw=1.2/><circle cx=0 cy=-0.5 r=4.5 fill=#33241d/><path d="M-14 -12Q0 -19 14 -12" fill=none stroke=#33241d sw=3/></g></repeat>
          <path d="M154 {eyeY+6}L149 {eyeY+span*0.33}q11 10 23 0" fill=none stroke=#8a5636/>
          <path d="M141 {eyeY+span*0.62}q19 -9 38 0q-19 14 -38 0Z" fill=#9c4f42/>
  younger:
    tap: Move the eyes well below the halfway line. What impression does the face now give?
    figure: eye-line
    answer: A small child
    wrong:
      An elderly person: The eye line hardly shifts once the skull is fully grown.
      Someone looking upwards: Tipping the head back moves the features up, and shows less forehead.
    hint: Who has a big skull and a small jaw?
    why: A baby's brain case is large and its jaw undeveloped, so its features sit low. Cartoonists lower the eyes to make a character look young.
  scaffold:
    text: A few more averages make a scaffold. From hairline to brows, brows to the base of the nose, and nose to chin are three roughly equal steps. The ears fill the middle step. The head is about five eyes wide, with a gap of one eye in the centre.
    figure:
      alt: A head with guide lines at the hairline, brows, base of the nose and chin, equally spaced. Five eye shapes fit across it, of which the second and fourth are the real eyes.
      drawing:
        height: 206
        let: { names: [Hairline, Brows, Nose, Chin] }
        svg: |
          <ellipse cx=54 cy=117 rx=8 ry=24 color=brown/><ellipse cx=182 cy=117 rx=8 ry=24 color=brown/>
          <path d="M54 88C50 -10 186 -10 182 88C184 150 152 194 118 194S52 150 54 88Z" color=brown/>
          <repeat n=4><path d="M30 {41+i*51}H226" color=blue dashed sw=1/><text x=234 y={41+i*51} anchor=start color=blue>{names[i]}</text></repeat>
          <repeat n=5><path d="M{55.5+i*25} 105q12.5 -11 25 0q-12.5 9 -25 0Z" fill=none stroke="{i%2 == 1 ? 'ink' : 'orange'}" sw=1.4/></repeat>
          <circle cx=93 cy=104 r=4 fill=ink/><circle cx=143 cy=104 r=4 fill=ink/><path d="M80 93q13 -6 26 0M130 93q13 -6 26 0M112 112l-5 26q11 9 22 0M100 161q18 6 36 0M60 76Q66 42 118 41T176 76" color=brown/>
  mural-head:
    estimate: On a mural, an adult face measures 40 cm from the brows to the base of the nose. About how far is it from hairline to chin?
    answer: 120
    unit: cm
    tolerance: 0.08
    hint: How many steps of that size make up a face?
    why: Three equal steps give 120 cm. Proportions hold at any scale, so one measurement sets all the others.
  sighting:
    icon: pencil
    text: No real person matches the averages, and a likeness lies in the differences. To find them, hold a pencil at arm's length, shut one eye and mark a length with your thumb. Then see how often it fits into another length. Keep your elbow locked, or the unit changes.
  working-order:
    sort: Order the stages of a portrait so that mistakes are found while they are still easy to fix.
    answer: [Block in the head's height and width, Rule faint lines for the eyes and nose, Draw the shapes of the features, Add eyelashes and highlights]
    hint: Each stage should give the next one somewhere to go.
    why: Work from large to small. A beautifully finished eye in the wrong place has to be rubbed out.
  caricature:
    gap: A caricaturist exaggerates how a face differs from the average. The gap between a sitter's eyes is 0.8 of an eye's width, so she might draw it as ___.
    answer: 0.4
    wrong: [0.8, "1.0", 1.6]
    hint: Is this gap wider or narrower than usual?
    why: The average is about 1, so these eyes are close-set, and she pushes them closer still. Drawing 1.0 would erase the very thing that makes the face recognisable.
  critique:
    match: Match each problem in a beginner's portrait to its likely cause.
    answer:
      The top of the head looks sliced off: The eye line is too high
      The adult looks like a toddler: The eye line is too low
      It is a fine face, but nobody in particular: The averages were never adjusted
      No two measurements agree: The arm was bent by varying amounts
    hint: Two faults concern placement, one observation and one method.
    why: Knowing the scaffold lets you name what is wrong, instead of just feeling that something is.
