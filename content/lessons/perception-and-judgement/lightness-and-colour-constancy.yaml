takeaway: You see a surface's colour by guessing the lighting and allowing for it, so different guesses about the light give different colours.
keywords: [the dress, blue and black, white and gold, colour constancy, lightness, shadow, illusion, white balance]
steps:
  dress:
    title: One photograph, two dresses
    text: In 2015 a badly lit photograph of a striped dress divided the internet. Some saw blue and black. Others, looking at the very same screen, saw white and gold. Was something wrong with half the world's eyes?
    reveal: No. Their brains had made **different guesses about the lighting**. The real dress was blue and black.
    icon: dress
  product:
    text: The light that reaches your eye depends on two things, the lighting and the surface. White paper reflects about 80% of what falls on it, and coal about 5%. Your eye receives only the result of the multiplication.
    formula: \text{light to eye} = \text{lighting} \times \text{share reflected}
    spoken: Light to the eye equals the lighting times the share reflected
  coal-and-paper:
    sort: Sunshine supplies 100,000 units of light and a room lamp 200. Paper reflects 80% and coal 5%. Order these by how much light they send back.
    answer: [Coal under the lamp, Paper under the lamp, Coal in sunshine, Paper in sunshine]
    ends: [Least light, Most light]
    hint: Multiply each lighting by each share.
    why: They return 10, 160, 5,000 and 80,000 units. Sunlit coal sends back about 30 times as much light as lamplit paper, yet the coal looks black and the paper white.
  surroundings:
    text: So the amount of light cannot tell you what is black or white. Your brain **compares each patch with its surroundings**, which usually share its lighting. Slide the lower square along. Its grey never changes, but it looks lighter among dark neighbours and darker among light ones.
    figure:
      alt: Two identical grey squares on a background that runs from black to white. The one on the dark side looks lighter. Sliding them together shows that they match.
      drawing:
        height: 150
        sliders:
          position: { label: Move the square, min: 0, max: 20, step: 1, value: 20 }
        svg: |
          <defs><linearGradient id=greyRamp x1=0 y1=0 x2=1 y2=0><stop offset=0 stop-color=#080808/><stop offset=1 stop-color=#F8F8F8/></linearGradient></defs>
          <rect x=0 y=0 w=320 h=150 rx=8 fill="url(#greyRamp)"/>
          <rect x=32 y=39 w=36 h=36 fill=#808080/>
          <rect x={32+position*11} y=75 w=36 h=36 fill=#808080/>
  cloud:
    gap: In sunshine a white wall sends your eye 900 units of light and its grey door 300. A cloud passes, and the wall drops to 150 units. The door looks the same grey as before, and now sends ___ units.
    answer: 50
    accept: [fifty]
    hint: The cloud dims both surfaces by the same factor.
    why: The door always sends a third as much as the wall, and 150 ÷ 3 = 50. The ratio survives a change of lighting, which is why the brain relies on it.
  coloured-light:
    text: Light has a colour too. Lamps are yellowish, and shade under a clear sky is bluish. Your brain estimates the tint and discounts it, so a banana looks yellow all day. This is **colour constancy**. These two dresses are painted identically. Add the lighting and compare them.
    figure:
      alt: Two dresses have identical pale blue and brown stripes. One stands in bright yellow light and looks a deeper blue. The other stands in dark blue shade and looks whiter and more golden.
      drawing:
        height: 200
        sliders:
          tint: { label: Lighting, min: 0, max: 100, step: 10, value: 100, unit: '%' }
        svg: |
          <rect x=0 y=0 w=320 h=174 fill=#B4B4B4/>
          <rect x=0 y=0 w=160 h=174 fill=#FFF0B0 opacity={tint/100}/>
          <rect x=160 y=0 w=160 h=174 fill=#222C78 opacity={tint/100}/>
          <repeat n=2><g transform="translate({80+i*160} 14)">
            <path d="M-12 0Q0 12 12 0L28 5L38 28L25 33L19 60L42 146H-42L-19 60L-25 33L-38 28L-28 5Z" fill=#97A3D2/>
            <path d="M-24 36H24L22 46H-22ZM-19 60H19L22 70H-22ZM-26 86H26L29 97H-29ZM-33 112H33L36 123H-36ZM-40 137H40L42 146H-42ZM-12 0Q0 12 12 0L16 20H-16Z" fill=#75633F/>
          </g></repeat>
          <text x=80 y=188>Warm, bright light</text><text x=240 y=188>Bluish shade</text>
  assumed-light:
    match: A patch in a photograph is pale blue. Three viewers make different guesses about the lighting. What does each conclude about the surface?
    answer:
      The light is bluish: It is white
      The light is pure white: It is pale blue
      The light is yellowish: It is a strong blue
    hint: Ask how much of the blueness each viewer can blame on the light. Yellow light works against blue.
    why: Blue light explains all the blue, leaving a white surface. White light explains none. A surface that still looks blue under yellow light must be very blue indeed.
  missing-clues:
    text: Normally a scene is full of clues to its lighting, such as faces, sky and shadows, and everybody makes the same guess. The dress photograph was tightly cropped and washed out. In later studies, people who assumed that it was in shade tended to see white and gold.
  selling-online:
    tap: You are photographing a jumper to sell, and want every buyer to see its true colour. What helps most?
    answer: Lay white paper beside it
    wrong:
      Zoom in until it fills the frame: That removes every clue to the lighting, which is what went wrong with the dress.
      Light it with a warm, cosy lamp: With nothing to compare, buyers cannot tell the lamp's tint from the jumper's.
      Cut out all of the background: The background is evidence about the light, and buyers need that evidence.
    hint: Buyers must be able to tell the light's colour from the jumper's.
    why: Any tint on something known to be white must come from the light. The viewer's brain can then discount that tint from the jumper too.
