takeaway: Baroque painters such as Artemisia Gentileschi used one harsh light in deep darkness to put the viewer inside a story's tensest moment.
keywords: [Baroque, tenebrism, chiaroscuro, Artemisia Gentileschi, Caravaggio, Judith, candlelight, dramatic lighting]
steps:
  tent:
    title: Did someone hear?
    text: Judith has just killed the general who was besieging her town. She and her maid are still inside his tent, and both freeze. Artemisia Gentileschi painted this moment around 1625, and lit it with a single candle. Turn down the daylight and see what the darkness does.
    figure:
      alt: A woman in gold holds a sword and raises a hand beside a candle, while her maid crouches below. As the slider darkens the tent, its furniture disappears and only lit faces, arms and cloth remain.
      caption: A free sketch after Judith and Her Maidservant.
      drawing:
        height: 250
        sliders:
          darkness: { label: Darkness, min: 0, max: 100, step: 10, value: 0, unit: '%' }
        svg: |
          <rect x=40 y=0 w=240 h=250 fill=#a08e74/><repeat n=6><path d="M{60+i*40} 0V200" stroke=#8a785e sw=8/></repeat><rect x=40 y=200 w=240 h=50 fill=#7a6448/><path d="M170 0H280V120Q250 30 170 0Z" fill=#a82c28/>
          <rect x=40 y=128 w=66 h=76 fill=#4f7350/><rect x=236 y=170 w=44 h=44 fill=#6b4423/><path d="M72 128V112M64 128h16" stroke=#b9953f sw=4/>
          <path d="M168 70Q196 60 212 80L206 122Q236 170 232 240H156Q152 170 170 122Z" fill=#b98a26/><ellipse cx=186 cy=44 rx=16 ry=18 fill=#6b3a1e/><ellipse cx=180 cy=49 rx=12 ry=15 fill=#c99a74/>
          <path d="M122 176Q160 164 178 200L190 246H100Z" fill=#54508a/>
          <rect x=40 y=0 w=240 h=250 fill=#0c0806 opacity={darkness*0.009}/>
          <path d="M168 70Q178 66 188 68L182 120Q176 160 190 206L160 176Q160 146 170 122Z" fill=#ecb838/><path d="M194 134Q208 180 206 232" fill=none stroke=#c8962a sw=3/>
          <path d="M176 35Q166 42 168 50L165 54L169 56Q170 64 178 64Q172 50 176 35Z" fill=#fbdcb4/>
          <g fill=none><path d="M170 78L146 88" stroke=#f6ecd4 sw=14/><path d="M142 88L112 76L104 60" stroke=#fbdcb4 sw=9/><path d="M198 88L186 112" stroke=#e6d8ba sw=13/><path d="M184 114L156 126" stroke=#f2cda2 sw=9/><path d="M154 128Q186 150 224 146" stroke=#d5dade sw=4/><path d="M160 122l-6 14" stroke=#b9953f sw=3/></g>
          <path d="M120 156Q128 140 144 150Q154 162 146 178L134 164Z" fill=#f2ead6/><path d="M122 154Q114 162 116 166L120 168Q122 176 132 174L134 162Z" fill=#f2cda2/><path d="M126 186L114 208" stroke=#e6dcc4 sw=12/><path d="M113 212L98 232" stroke=#dfb58c sw=8/>
          <path d="M72 112V88" stroke=#f8f0d8 sw=5/><path d="M72 86Q64 78 72 66Q80 78 72 86Z" fill=#ffe07a/>
  what-dark-does:
    tap: Slide to full darkness. How does it change the way that you read the scene?
    figure: { from: tent, alt: "Two women in a furnished tent with a candle, and a slider for darkness. As it rises, the furniture disappears, while their faces, a raised hand and a sword stay lit." }
    answer: Only the gestures are left to look at
    wrong:
      The size of the tent becomes easier to judge: The walls vanish, so anything could be out there.
      The women seem to stand much farther away: With no background, they seem to press forwards.
    hint: List what you can still see.
    why: Darkness edits. It removes the setting, isolates faces and hands, and leaves us as unsure as they are about what lies beyond the light.
  tenebrism:
    text: Any modelling with light and shade is **chiaroscuro**. When darkness swallows most of the picture, it is **tenebrism**. Caravaggio made it famous in Rome around 1600, using ordinary people as models. Gentileschi, the first woman admitted to Florence's academy of art, was among the most forceful painters to take it up.
  candle:
    text: A nearby flame gives this effect naturally. Its light spreads out, so at twice the distance a surface gets only a quarter as much. Daylight, from a source vastly farther off, falls equally on the near and the far.
    figure:
      alt: Three identical balls at one, two and three steps from a candle receive all, a quarter and a ninth as much light.
      drawing:
        height: 120
        let: { tones: ['#ffe2ae', '#89785b', '#5d513c'], shares: ['1', 1/4, 1/9] }
        svg: |
          <rect x=0 y=0 w=320 h=120 rx=8 fill=#120d0a/><icon name=candle x=26 y=68 size=54/>
          <repeat n=3><circle cx={112+i*86} cy=52 r=22 fill=#221a14/><path d="M{112+i*86} 30a22 22 0 0 0 0 44q8 -22 0 -44Z" fill={tones[i]}/><text x={110+i*86} y=98 color=white>{shares[i]}</text></repeat>
  falloff:
    estimate: Doubling the distance from a candle quarters its light. A face is 0.5 m from the flame, and the wall is 2 m from it. How many times more light falls on the face?
    answer: 16
    unit: times
    tolerance: 0.05
    hint: Count the doublings.
    why: Two doublings give 4 × 4 = 16. A painter who matches the face correctly has to make the wall nearly black.
  baroque:
    text: This is one face of the **Baroque**, the leading style of the 1600s. The Catholic Church, answering the Reformation, wanted pictures that gripped the emotions. Where Raphael offers a lasting, balanced state, Baroque painters choose a split second, set it on a diagonal and push it close to us.
  makeover:
    match: You are turning a High Renaissance picture into a Baroque one. Match each feature to its replacement.
    answer:
      Even daylight: One beam from the side
      A stable pyramid: A plunging diagonal
      Flawless, ideal people: Wrinkles and dirty feet
      A distant landscape: A wall of darkness
    hint: Pair light with light, shape with shape, and so on.
    why: Each change trades calm for immediacy. Film-makers still light thrillers this way.
  pick-moment:
    gap: A Baroque painter is asked for a picture of a prison escape. She is most likely to show the prisoner ___.
    answer: as the guard stirs
    wrong: [safely home years later, posing with his family, asleep the week before]
    hint: When is the outcome least certain?
    why: Baroque art favours the instant when everything hangs in the balance, so that the viewer supplies what happens next.
