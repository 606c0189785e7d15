takeaway: Oil paint can be spread as a clear glaze that filters light or heaped as impasto that catches it.
keywords: [oil painting, glaze, impasto, layers, Rembrandt, Van Gogh, texture, thick paint, fat over lean]
steps:
  stained-glass:
    title: A red that glows
    icon: gem-stone
    text: The red robes in Flemish paintings of the 1400s seem lit from within. No single coat of red looks like that. Where is the light coming from?
    reveal: From **behind the colour**. It passes through clear red layers, bounces off pale paint beneath and comes back out.
  glazes:
    text: A **glaze** is a little transparent pigment in plenty of oil. The painter first models the light and shade in solid paint, lets it dry, and then tints it, as if laying on sheets of coloured glass. Add some glazes to this grey cloth.
    figure:
      alt: A hanging cloth with folds painted in greys. Each red glaze makes it a deeper, richer red, while the folds stay visible. Each glaze halves the green light returned.
      caption: The percentages are examples.
      drawing:
        height: 180
        sliders:
          glazeCount: { label: Red glazes, min: 0, max: 6, step: 1, value: 0 }
        readouts: { Red light returned: '{round(100*0.95^glazeCount)}%', Green light returned: '{round(100*0.5^glazeCount)}%' }
        svg: |
          <rect x=0 y=0 w=320 h=180 rx=8 fill=#2a2622/>
          <repeat n=48><path d="M{88+i*3} 14h3.8Q{80+i*3.6+4} 90 {45.8+i*5} {160+7*sin((i+1)*0.55)}L{40+i*5} {160+7*sin(i*0.55)}Q{79+i*3.6} 90 {88+i*3} 14Z" fill={rgb((170+75*sin(i*0.55+0.6))*0.977^glazeCount,(168+75*sin(i*0.55+0.6))*0.73^glazeCount,(164+75*sin(i*0.55+0.6))*0.76^glazeCount)}/></repeat>
          <path d="M76 14H244" stroke=#b08a48 sw=5/>
  enough-glazes:
    gap: A red looks rich when little green light comes back. Here it takes ___ glazes to bring the green below 10%.
    figure: glazes
    answer: 4
    accept: [four]
    hint: Each layer halves what the last one left.
    why: The green falls to 50, 25, 13 and then 6%, while about four fifths of the red survives. The colour grows purer without hiding the folds.
  dark-ground:
    tap: A painter brushes a transparent yellow glaze over black paint. What does she get?
    answer: Something very close to black
    wrong:
      A bright, clear yellow: A glaze has almost no light of its own to send back.
      A pale cream: Nothing in a glaze adds white.
    hint: How much light comes back up from underneath?
    why: A glaze can only remove light. That is why glowing colours are built over a pale underlayer.
  impasto:
    text: Oil can also do the opposite. Used stiff, it keeps every ridge left by the brush or knife. This is **impasto**. The ridges catch real light and cast real shadows. Rembrandt heaped it on jewels and noses, and Van Gogh covered whole skies with it. Lower the lamp.
    figure:
      alt: Swirling strokes of thick blue paint on the same blue. As the lamp is lowered to one side, they gain bright edges and long shadows.
      drawing:
        height: 160
        sliders:
          lampAngle: { label: Lamp above the surface, min: 15, max: 90, step: 5, value: 70, unit: ° }
        svg: |
          <rect x=0 y=0 w=320 h=160 fill=#3f6fb5/>
          <repeat n=110><g transform="translate({160+16.5*sqrt(i+0.6)*cosd(i*137.5)} {80+11*sqrt(i+0.6)*sind(i*137.5)})">
            <path d="M-22 -4Q0 -12 26 -1Q2 2 -20 8Z" transform="translate({1.4/tand(lampAngle)} {1.4/tand(lampAngle)}) rotate({i*137.5+90})" fill=#1a3260/>
            <path d="M-22 -4Q0 -12 26 -1Q2 2 -20 8Z" transform="translate(-1.2 -1.2) rotate({i*137.5+90})" fill=#cfe2fa opacity={cosd(lampAngle)}/>
            <g transform="rotate({i*137.5+90})"><path d="M-22 -4Q0 -12 26 -1Q2 2 -20 8Z" fill=#4677bf/><path d="M-20 -1Q0 -7 18 -2M-19 3Q-4 -2 10 -1" fill=none stroke=#264a88 sw=0.9 opacity={cosd(lampAngle)}/></g>
          </g></repeat>
  effects:
    match: Match each effect to the way of getting it.
    answer:
      Wine glowing in a glass: A clear red layer over pale paint
      A sparkle that leaps off a gold chain: One thick, raised dab
      A cheek that turns softly into shadow: Two wet colours brushed together
    hint: Which needs filtering, which needs real light and which needs slow drying?
    why: Oil allows all three in one picture. Many painters kept their shadows thin and clear, and their highlights thick.
  fat-over-lean:
    text: Layers take time, because each must dry before the next. They also need the right order. A film rich in oil, called **fat**, stays flexible and keeps moving for longer. A **lean** film, with little oil, soon turns rigid, and cracks if whatever lies under it shifts.
  layer-order:
    sort: Order these layers so that an oil painting is least likely to crack.
    answer: [Primed canvas, Paint thinned with solvent, Paint straight from the tube, Glaze with extra oil]
    ends: [Bottom, Top]
    hint: Each layer of paint should be more flexible than the one beneath.
    why: The studio rule is "fat over lean". The other way round, a brittle skin sits on a soft bed and splits.
  waiting:
    estimate: An underpainting needs 10 days to dry, and each of five glazes needs 4 days. How long is it until the last glaze is dry?
    answer: 30
    unit: days
    tolerance: 0.04
    hint: The waits cannot overlap.
    why: 10 + 5 × 4 = 30 days. Van Gogh, putting thick wet paint straight into wet paint, could finish a canvas in one.
