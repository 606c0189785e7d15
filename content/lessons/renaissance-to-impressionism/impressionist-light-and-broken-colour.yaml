takeaway: The Impressionists painted the colour of light at one moment, in quick separate strokes, instead of the colour that things are known to be.
keywords: [Impressionism, Monet, haystacks, light, broken colour, blue shadows, plein air, brushstrokes]
steps:
  stacks:
    title: What colour is a haystack?
    text: In 1890 and 1891, Claude Monet painted the stacks of grain near his house some 25 times. He kept several canvases going, and switched as the light changed. What he was chasing, above all, was the light that fell on them.
    figure:
      alt: A stack in snow at four times. It is mauve at dawn, golden with a blue shadow at noon, dull brown with almost no shadow under cloud, and fiery red with a long violet-blue shadow at sunset.
      caption: A sketch in the manner of the series.
      drawing:
        height: 190
        sliders:
          time: { label: Light, stages: [Dawn, Noon, Overcast, Sunset], value: 1 }
        let:
          skies: ['#ecd0cc', '#bcd8ee', '#c9cbcc', '#f4b866']
          hills: ['#a9a4cc', '#8aa6d0', '#9aa0a4', '#8a76b4']
          snows: ['#e2dcec', '#fbf4e0', '#dedfdd', '#f2c8b0']
          lights: ['#c996a0', '#e2ac4c', '#94806a', '#e2582c']
          darks: ['#7c6c9c', '#96683f', '#7f6e5c', '#63345c']
          shadows: ['#aab0dc', '#8fb0e6', '#cfd0d0', '#7f84cc']
          reaches: [-110, 44, 4, 120]
        svg: |
          <rect x=0 y=0 w=320 h=190 fill={skies[time]}/><path d="M0 66Q80 48 170 62T320 56V100H0Z" fill={hills[time]}/><rect x=0 y=92 w=320 h=98 fill={snows[time]}/>
          <ellipse cx={160+reaches[time]*0.6} cy=154 rx={50+abs(reaches[time])*0.5} ry=15 fill={shadows[time]}/>
          <repeat n=90><path d="M{noise(i)*312} {4+i*2.05}h9" stroke="{i%2 == 0 ? shadows[time] : skies[time]}" sw=3 opacity=0.5/></repeat>
          <path d="M116 150L110 106Q136 62 160 44Q184 62 210 106L204 150Q160 160 116 150Z" fill={darks[time]}/>
          <repeat n=120><path d="M{160+(time == 0 ? -1 : 1)*(noise(i+7)^1.8*2-1)*min(44,3+i*0.66)} {49+i*0.8}l-1 5" stroke="{i%7 == 0 ? hills[time] : lights[time]}" sw=3.5/></repeat>
  shadow-colour:
    tap: Compare noon with the overcast day. Why is the shadow on the snow blue only in clear weather?
    figure: stacks
    answer: It is lit by the blue sky alone
    wrong:
      Snow turns blue as it gets colder: The same snow looks white again the moment that sun reaches it.
      The stack reflects blue onto it: The stack is golden, and would add warmth if anything.
    hint: The stack blocks the sun. What light can still get there?
    why: A shadow takes the colour of whatever light remains. Critics mocked the Impressionists' blue and violet shadows, but they are really there.
  local-colour:
    text: The colour that we know a thing to be, such as white for snow, is its **local colour**. The brain works hard to recover it and discount the lighting. Monet tried to undo that habit and record each patch as it arrived. That meant working outdoors, and fast.
  white-dress:
    match: An Impressionist paints one white dress in four places. Match each to the tint that she uses.
    answer:
      Under sunlit leaves: Green
      Facing the setting sun: Orange
      In open shade below a clear sky: Blue
      Beneath a crimson parasol: Pink
    hint: Ask what the light has passed through or come from.
    why: White returns whatever light reaches it, which is why Monet, Berthe Morisot and their friends loved white dresses and snow.
  broken-colour:
    text: There was no time for smooth layers. They set down separate dabs, called **broken colour**. From far off the dabs merge. From close up they are just paint. In between, the eye keeps switching, and the surface seems to flicker like real light on water.
    figure:
      alt: Two pictures of an orange sun over blue-grey water. In one, the reflection is a smooth band. In the other, water and reflection are made of separate dashes.
      drawing:
        height: 170
        let: { waters: ['#5d8a9c', '#8fb0b0', '#6f7cb0', '#a9b8c8'] }
        svg: |
          <defs><linearGradient id=reflection x1=0 y1=0 x2=0 y2=1><stop offset=0 stop-color=#ee7a44/><stop offset=1 stop-color=#7c9aac/></linearGradient></defs>
          <repeat n=2><rect x={4+i*160} y=0 w=152 h=144 fill=#7c9aac/><rect x={4+i*160} y=0 w=152 h=54 fill=#a9a8b4/><circle cx={80+i*160} cy=30 r=9 fill=#f0642c/></repeat>
          <path d="M72 54H88L94 144H66Z" fill="url(#reflection)"/>
          <repeat n=110><path d="M{167+noise(i)*132} {57+i*0.77}h13" stroke={waters[i%4]} sw=3.5/></repeat><repeat n=11><path d="M{228+noise(i+3)*14} {58+i*7.6}h{7+noise(i)*10}" stroke=#f47c40 sw=3/></repeat><repeat n=12><path d="M{168+noise(i+5)*120} {6+i*3.8}l20 -2" stroke=#dcae9c sw=3 opacity=0.6/></repeat>
          <text x=80 y=158>Blended</text><text x=240 y=158>Broken</text>
  canvases:
    estimate: Suppose an effect of light lasts half an hour, and a canvas needs 6 hours of work in that same light. On how many days must the painter return to it?
    answer: 12
    unit: days
    tolerance: 0.05
    hint: Each day offers that light only once.
    why: It takes 12 days with matching weather. Pictures that look dashed off often took weeks, and Monet finished many in the studio.
  name:
    text: Tired of the official Salon's jury, the group held its own show in 1874. A critic seized on one of Monet's titles, *Impression, Sunrise*. An impression was a painter's word for a quick first note, the kind made before starting on the real picture.
  insult:
    gap: By calling Monet and his friends Impressionists, critics meant that their paintings looked ___.
    answer: unfinished
    wrong: [old-fashioned, too dark, too detailed]
    hint: Think of visible strokes, in an age of polished surfaces.
    why: Visible dabs belonged to sketches. The painters adopted the insult, since a first glance was just what they were after.
