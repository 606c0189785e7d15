takeaway: In a cross-rhythm, the same stretch of time is divided in two ways at once, and both fit on a shared grid of faster pulses.
keywords: [West Africa, Ghana, Ewe, drumming, polyrhythm, cross-rhythm, three against two, bell pattern]
steps:
  two-speeds:
    title: Which one has the beat?
    text: A low drum plays two even strokes. In exactly the same time, a high drum plays three. Among the Ewe of Ghana and Togo, children grow up with this sound. Does it come out as a muddle?
    audio:
      - { label: "Two, then three on top", alt: "A low drum walks. A high drum joins, and together they make a lilting four-stroke pattern.", tempo: 280, instrument: drum, notes: [(G3:3)*10, r:6 (G4:2)*12] }
    reveal: It locks into one catchy pattern. Two conflicting divisions, kept up together, make a **cross-rhythm**.
  grid:
    text: The secret is a finer grid that both parts share. Cut the cycle into six pulses. One drum plays every second pulse, and the other every third. Try it on your knees as **both, right-left-right**, to the words "nice cup of tea". Then try other numbers.
    figure:
      alt: Two rows of evenly spaced strokes on a shared grid. With three against two on six pulses, the high drum plays pulses 1, 3 and 5 and the low drum plays 1 and 4.
      drawing:
        height: 124
        sliders:
          pair: { label: High against low, stages: [3 against 2, 4 against 2, 3 against 4], value: 0 }
        let:
          totals: [6, 4, 12]
          highGaps: [2, 1, 4]
          lowGaps: [3, 2, 3]
          cell: 264/totals[pair]
        svg: |
          <text x=24 y=48 bold color=orange>High</text><text x=24 y=94 bold color=blue>Low</text>
          <repeat n={totals[pair]}>
            <rect x={51+i*cell} y=26 w={cell-2} h=90 rx=5 fill=surface/>
            <text x={50+(i+0.5)*cell} y=13 size=12 color=muted>{i+1}</text>
            <circle if="i % highGaps[pair] == 0" cx={50+(i+0.5)*cell} cy=48 r=10 fill=orange-mid/>
            <circle if="i % lowGaps[pair] == 0" cx={50+(i+0.5)*cell} cy=94 r=10 fill=blue-mid/>
          </repeat>
  no-conflict:
    tap: Four against two is not counted as a cross-rhythm. Why not?
    figure: grid
    answer: Every stroke of the slower part lands on one of the faster
    wrong:
      The two drums never strike together: They meet twice in every cycle.
      The two parts cannot share a grid of pulses: A grid of four holds both.
      One part is unevenly spaced: Both parts are perfectly even, as they are in three against two.
    hint: Look for a low stroke that falls between two high ones.
    why: Four simply subdivides two, so nothing pulls against the beat. Three against two has a stroke that falls in the other part's gap.
  five-against-three:
    gap: One drummer plays five even strokes while another plays three. The smallest grid that holds both has ___ pulses.
    answer: 15
    accept: [fifteen]
    hint: The total has to divide exactly by both numbers.
    why: Fifteen is the smallest multiple of both. One drummer strikes every third pulse and the other every fifth.
  bell:
    title: The bell holds it together
    text: In an Ewe ensemble, everyone listens to an iron double bell, the *gankogui*. In dances such as *agbekor*, it repeats seven strokes over twelve pulses. The dancers step four times in each cycle. But twelve also divides by three and six, so the drums can pull across their feet.
    figure:
      alt: An iron double bell inside a ring of twelve pulses. The bell plays pulses 1, 3, 5, 6, 8, 10 and 12. The feet step on 1, 4, 7 and 10.
      drawing:
        height: 216
        let: { strokes: [1, 0, 1, 0, 1, 1, 0, 1, 0, 1, 0, 1] }
        svg: |
          <circle cx=118 cy=108 r=84 fill=none stroke=line/>
          <path d="M116 56V76L108 90M116 76L133 90" color=grey-mid sw=5/>
          <path d="M104 86H113Q120 120 121 152Q102 158 84 148Q92 114 104 86ZM128 88L135 85Q148 104 155 126Q144 135 130 133Z" fill=grey-mid/>
          <path d="M84 148Q104 144 121 152Q102 158 84 148ZM130 133Q140 125 155 126Q144 135 130 133Z" fill=black opacity=0.5/>
          <repeat n=12><g transform="translate({118+84*sind(30*i)} {108-84*cosd(30*i)})">
            <circle if="i%3 == 0" cx=0 cy=0 r=18 fill=card stroke=blue sw=3/>
            <circle cx=0 cy=0 r=13 fill="{strokes[i] == 1 ? 'orange-mid' : 'surface'}"/>
            <text x=0 y=0 color="{strokes[i] == 1 ? 'black' : 'muted'}" bold>{i+1}</text>
          </g></repeat>
          <circle cx=254 cy=92 r=9 fill=orange-mid/><text x=270 y=92 anchor=start>bell</text><circle cx=254 cy=124 r=9 fill=none stroke=blue sw=3/><text x=270 y=124 anchor=start>feet</text>
    audio:
      - { label: Bell and feet, alt: An uneven seven-stroke pattern circles over four steady thuds., tempo: 330, notes: [{ notes: (x:2 x:2 x x:2 x:2 x:2 x)*3, instrument: click }, { notes: (G3:3)*12, instrument: drum, volume: 0.7 }] }
  divide-twelve:
    match: Four drummers start together on pulse 1 of a twelve-pulse cycle. Match the number of even strokes in each part to the pulse of its second stroke.
    answer: { Two strokes: Pulse 7, Three strokes: Pulse 5, Four strokes: Pulse 4, Six strokes: Pulse 3 }
    hint: Divide the cycle to find each gap, then count on from the first pulse.
    why: The gaps are 6, 4, 3 and 2 pulses. One cycle holds all four speeds, which is why twelve is such a rich number for drummers.
  feet:
    text: A visitor may hear the beat flip between three and four, like a picture that is now a vase and now two faces. Ewe musicians are in no doubt. The main beat is where the dancers step, even when no drum stresses it.
  nearest-miss:
    estimate: Two drums start together and play three against two in a cycle of 1.2 seconds. How long after the faster drum's second stroke does the slower drum's second stroke come?
    answer: 0.2
    unit: s
    tolerance: 0.05
    hint: Work out the time between strokes for each drum.
    why: The faster drum strikes again at 0.4 s and the slower at 0.6 s. The difference, 0.2 s, is one pulse of their shared grid.
