takeaway: A digital picture is a grid of pixels, and each pixel is three numbers that set the strength of red, green and blue light.
keywords: [pixel, RGB, photo, screen, colour, resolution, megapixel, zoom, blurry]
steps:
  no-yellow:
    title: Is this lemon yellow?
    text: Suppose that you put a strong magnifying glass over the lemon on this screen. What colours would you see?
    reveal: "**Mostly red and green**, in tiny separate dots. Your screen has no yellow lights at all."
    icon: lemon
  grid:
    text: To store a picture, a computer cuts it into a grid of squares called **pixels**. Each pixel is one flat colour, with no detail inside it. Add more and more of them, and your eye stops noticing the squares.
    figure:
      alt: A picture of a sailing boat under the sun, on a square grid. At 4 pixels across it is a few blocks of colour. At 24 across the boat is easy to recognise.
      drawing:
        height: 200
        sliders:
          n: { label: Pixels across, min: 4, max: 24, step: 4, value: 8 }
        let: { cell: 192/n }
        readouts: { Pixels in all: '{n*n}' }
        svg: |
          <repeat n={n} as=j><repeat n={n}><rect x={64+i*cell} y={4+j*cell} w={cell+0.4} h={cell+0.4} fill="{(j+0.5)/n > 0.7 and (j+0.5)/n < 0.84 and abs((i+0.5)/n-0.46) < 1.05-(j+0.5)/n ? '#C8402F' : (j+0.5)/n > 0.78 ? '#1F6FB8' : hypot((i+0.5)/n-0.81, (j+0.5)/n-0.19) < 0.125 ? '#FFD23F' : (j+0.5)/n > 0.1 and abs((i+0.5)/n-0.475) < 0.021 ? '#5A3A1E' : (j+0.5)/n < 0.66 and (j+0.5)/n > 0.1+1.8*abs((i+0.5)/n-0.475) ? '#FFFFFF' : '#8CCBF2'}"/></repeat></repeat>
  twice-as-sharp:
    gap: You double the number of pixels across a picture, and down it too. The picture now has ___ times as many pixels.
    figure: grid
    answer: 4
    accept: [four]
    hint: Compare the totals for 8 across and 16 across.
    why: Every old pixel becomes a block of 2 by 2. So 64 pixels become 256, and a little more sharpness costs a lot more storage.
  mixer:
    text: On the screen, each pixel is three tiny lamps, **red, green and blue**, too close for your eye to separate. One byte sets each lamp, from 0 (off) to 255 (full). These are lights, not paints, so adding more always makes the mix brighter.
    figure:
      alt: Three lamps, red, green and blue, beside the single colour that they make from a distance. Red with green looks yellow, red with blue looks magenta, and all three look white.
      drawing:
        height: 156
        sliders:
          r: { label: Red, min: 0, max: 255, step: 15, value: 255 }
          g: { label: Green, min: 0, max: 255, step: 15, value: 240 }
          b: { label: Blue, min: 0, max: 255, step: 15, value: 0 }
        svg: |
          <rect x=14 y=6 w=120 h=120 rx=10 fill=black stroke=grey-mid sw=1/>
          <text x=74 y=143>One pixel, close up</text><text x=246 y=143>From a distance</text>
          <arrow from=144,66 to=176,66 color=muted/>
          <g stroke=#444444 sw=1><rect x=24 y=16 w=28 h=100 rx=6 fill="{rgb(r, 0, 0)}"/><rect x=60 y=16 w=28 h=100 rx=6 fill="{rgb(0, g, 0)}"/><rect x=96 y=16 w=28 h=100 rx=6 fill="{rgb(0, 0, b)}"/></g>
          <rect x=186 y=6 w=120 h=120 rx=10 fill="{rgb(r, g, b)}" stroke=grey-mid sw=1/>
  recipes:
    match: Each pixel is given as red, green, blue. Match it to the colour that you would see.
    figure: mixer
    answer: { "255, 135, 0": Orange, "120, 120, 120": Grey, "120, 0, 180": Purple, "255, 195, 195": Pale pink }
    hint: Set the sliders to each recipe in turn.
    why: Taking some green out of yellow gives orange. Equal amounts give grey, red with blue gives purple, and adding the other two lamps to red pales it towards white.
  brightness:
    sort: These pixels are given as red, green, blue. Order them by how much light they give out.
    answer: ["0, 0, 0", "90, 0, 0", "255, 0, 0", "255, 255, 0", "255, 255, 255"]
    ends: [Darkest, Brightest]
    hint: Each number is the strength of one lamp.
    why: They are black, dark red, bright red, yellow and white. Each adds light to the one before. Paints would get darker as you mixed in more.
  counting:
    text: Three bytes give 256 × 256 × 256 mixtures, which is nearly 17 million colours. So a photo is one long list of numbers, three for each pixel, row after row. A **megapixel** is a million pixels.
    formula: \text{bytes} = \text{width} \times \text{height} \times 3
    spoken: Bytes equals width times height times three
  raw-photo:
    estimate: A photo is 4,000 pixels wide and 3,000 high, with three bytes for each pixel. How many megabytes (millions of bytes) is that?
    answer: 36
    unit: MB
    tolerance: 0.05
    hint: Count the pixels first.
    why: 12 million pixels × 3 bytes = 36 MB. Yet your phone saves it in about 3 MB, by compressing it.
  enhance:
    tap: In one security photo, a distant number plate covers just 3 pixels. A detective zooms in until it fills the screen. What can she learn?
    answer: Only three colours
    wrong:
      The whole number, on a sharp enough screen: A better screen shows the same three pixels more crisply. It adds nothing.
      The whole number, with good software: Software can invent a likely-looking plate, but that is a guess and not evidence.
    hint: What is stored for the inside of one pixel?
    why: Each pixel recorded one average colour. The letters were never stored, so zooming only makes the three patches bigger.
