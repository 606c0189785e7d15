takeaway: Colours from opposite sides of the wheel intensify each other side by side, and cancel towards grey when mixed.
keywords: [complementary colours, contrast, orange and blue, afterimage, opposite colours, Monet, colour wheel, Chevreul]
steps:
  ghost-colour:
    title: See a colour that is not there
    text: Stare at the dot in the orange disc while you count slowly to twenty. Then look at the dot on the right.
    reveal: Most people see a ghostly **blue** disc. Your vision adapts to orange and tips the other way. It handles colours in opposing pairs.
    figure:
      alt: A vivid orange disc with a black dot at its centre, beside a second black dot on plain white.
      drawing:
        height: 156
        svg: |
          <rect w=320 h=156 rx=8 fill=white/><circle cx=82 cy=78 r=62 fill=#FF7A00/><circle cx=82 cy=78 r=3 fill=black/><circle cx=238 cy=78 r=3 fill=black/>
  sunrise:
    text: Colours that face each other across the wheel are **complementary**. On the painter's wheel the pairs are orange and blue, red and green, yellow and violet. In *Impression, Sunrise* (1872), Monet set a small orange sun in a hazy harbour. Keep his sun, and try other colours for the haze.
    figure:
      alt: An orange sun and its reflection in a misty harbour with a dark boat. The mist moves round a twelve-colour wheel from orange through red and violet to blue, then through green to yellow.
      caption: A sketch after Monet. The sun's colour never changes.
      drawing:
        height: 206
        sliders:
          offset: { label: Steps round the wheel, max: 11, step: 1, value: 1 }
        let:
          hues: [28, 14, 0, 325, 275, 245, 212, 180, 135, 80, 52, 40]
          hue: hues[offset]
        svg: |
          <rect w=320 h=206 fill="{hsl(hue, 42, 62)}"/><rect y=108 w=320 h=98 fill="{hsl(hue, 40, 55)}"/>
          <path d="M0 104 H130 M30 100 V56 M52 100 V42 M74 100 V62 M104 100 V70 M232 104 H320 M258 100 V66 L280 48 M296 100 V60 M20 68 h20 M40 56 h24 M38 70 h28 M280 48 v20" fill=none stroke="{hsl(hue, 34, 49)}" sw=2.5/><path d="M0 108 V90 H44 l6 -6 H90 l4 10 H124 l14 14Z M226 108 l12 -12 H290 v-8 H320 V108Z" fill="{hsl(hue, 34, 49)}"/>
          <repeat n=18><path d="M{noise(i)*300} {118 + i*4.8} h{14 + noise(i + 20)*20}" stroke="{hsl(hue, 36, 45)}" sw=2.5/></repeat>
          <circle cx=196 cy=62 r=11 fill=#FF7420/><repeat n=9><path d="M{184 + noise(i + 4)*12} {116 + i*9} h{8 + noise(i + 9)*14}" stroke=#FF7420 sw=3/></repeat>
          <path d="M124 152 h48 l-8 9 h-32Z M76 128 h30 l-5 6 h-20Z" fill=#22303A/><path d="M142 152 v-14 M154 152 v-7 M90 128 v-6" stroke=#22303A sw=5/><path d="M142 144 l-24 16" stroke=#22303A sw=1.5/>
          <circle cx=282 cy=168 r=33 fill=white/><repeat n=12><circle cx={282 + 24*sind(i*30)} cy={168 - 24*cosd(i*30)} r=6 fill="{hsl(hues[i], 80, 50)}"/></repeat>
          <path d="M282 152 V168 l{16*sind(offset*30)} {-16*cosd(offset*30)}" color=black/>
  find-the-opposite:
    gap: Move the haze until it is the sun's complement. That takes ___ steps round this twelve-colour wheel.
    figure: sunrise
    answer: 6
    accept: [six]
    hint: Watch for the two hands on the small wheel to form a straight line.
    why: Half of twelve steps brings you to blue, close to the haze that Monet chose. Among reds and oranges the same sun nearly disappears.
  rank-backdrops:
    sort: You are photographing red chillies at a market in Mexico. Order these cloths by how strongly their hue contrasts with the chillies.
    answer: [Red-orange, Orange, Yellow, Green]
    ends: [Blends in, Contrasts most]
    hint: Count the distance from red round the painter's wheel.
    why: The cloths are one, two, four and six steps from red. Neighbouring hues give a quiet harmony, and opposite ones the greatest contrast.
  chevreul:
    title: Which grey is warmer?
    text: In 1820s Paris, tapestry weavers complained about dull wool. The chemist Michel Chevreul found that often the dye was fine, and the colour beside it was to blame. His book later guided painters.
    reveal: The squares are **identical**, as the bar between them shows. Each background nudges the grey towards its own complement.
    figure:
      alt: Two identical grey squares, one on blue and one on orange, joined by a thin bar of the same grey.
      drawing:
        height: 150
        svg: |
          <rect w=160 h=150 fill=#3F97F5/><rect x=160 w=160 h=150 fill=#F5861F/><path d="M60 55 h40 v19 H220 v-19 h40 v40 h-40 v-19 H100 v19 h-40Z" fill=#9C9C9C/>
  grey-scarf:
    tap: A painter puts a plain grey scarf on a vivid green coat. How is the scarf likely to look?
    answer: Slightly pink
    wrong:
      Slightly green: That would happen if the paints mixed. Side by side, colours push apart.
      Slightly yellow: Grey leans towards yellow when it is surrounded by violet.
      The same as on any coat: The paint is the same, but we judge every colour against its neighbours.
    hint: Look across the wheel from the coat.
    why: A strong colour tints its neighbour with its own complement. Green's is red, so the grey takes on a faint blush.
  from-wool-to-paint:
    timeline: Trace how a problem in a tapestry workshop reached modern painting.
    answer:
      Weavers complain that some wool looks dull: 1820s
      Chevreul's book explains the effect of neighbouring colours: 1839
      Seurat applies the book's laws in dots of paint: 1880s
    hint: A puzzle comes before its explanation, and an explanation before its use.
    why: Painters had long paired opposites by instinct. Chevreul gave them a rule, and Georges Seurat built whole canvases on it.
  mix-them:
    icon: artist-palette
    text: Side by side, complements shout. **Stirred together**, they cancel, since each absorbs the light that the other reflects. Painters use this to calm a colour. A touch of its opposite dulls it gently, and more gives a rich grey or brown.
  painters-problems:
    match: Match each painter's aim to the right move.
    answer:
      Make a lemon blaze: Paint violet around it
      Dull the lemon's shaded side: Stir a little violet into it
      Make a lawn look greener: Dot red poppies across it
      Tone down a garish lawn: Stir a little red into it
    hint: Find the complement, then decide whether it goes beside the colour or into it.
    why: One tube of paint can do opposite jobs. Placed next to its complement it intensifies, and mixed in it subdues.
