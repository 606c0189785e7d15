takeaway: The clave is a five-stroke pattern that plays both on and off the beat, and the other parts in a Cuban band line up with its two unequal halves.
keywords: [clave, Cuba, salsa, son, rumba, syncopation, offbeat, tresillo, Latin music]
steps:
  two-sticks:
    title: Two sticks run the band
    text: In Cuban *son*, the parent of salsa, trumpets, bass and drums all defer to a pair of hardwood sticks. Their pattern, which has African roots, is the **clave** (KLAH-veh). Are its five strokes evenly spaced?
    audio:
      - { label: Son clave, alt: "Three spread-out clicks and then a closer pair, twice, over a steady drum.", tempo: 380, notes: [{ notes: (x:3 x:3 x:4 x:2 x:4)*2, instrument: click }, { notes: (G3:4)*8, instrument: drum, volume: 0.55 }] }
    reveal: No. They come as a group of **three** and a group of **two**, and most of them miss the drum beat.
  sixteen:
    text: Divide each of four beats into four pulses. The first three strokes come **three** pulses apart, while the beats come **four** apart, so the second stroke arrives just early. Stressing a moment off the beat like this is **syncopation**. It feels like a push forwards.
    figure:
      alt: Two crossed sticks inside a ring of 16 pulses. The beats are pulses 1, 5, 9 and 13. Son clave strikes 1, 4, 7, 11 and 13. Rumba clave moves the third stroke to 8.
      drawing:
        height: 228
        sliders:
          style: { label: Clave, stages: [Son, Rumba], value: 0 }
        svg: |
          <path d="M88 140L152 90" color=brown-mid sw=13/><path d="M86 94L152 136" color=brown-mid sw=13/><path d="M88 91L152 132" color=white opacity=0.35 sw=3/>
          <circle cx=252 cy=98 r=9 fill=orange-mid/><text x=268 y=98 anchor=start>clave</text><circle cx=252 cy=130 r=9 fill=none stroke=blue sw=3/><text x=268 y=130 anchor=start>beat</text>
          <repeat n=16><g transform="translate({118+92*sind(22.5*i)} {114-92*cosd(22.5*i)})">
            <circle if="i%4 == 0" cx=0 cy=0 r=17 fill=none stroke=blue sw=3/>
            <circle cx=0 cy=0 r=12.5 fill="{i == 0 or i == 3 or i == 6+style or i == 10 or i == 12 ? 'orange-mid' : 'surface'}"/>
            <text x=0 y=0 size=12 bold color="{i == 0 or i == 3 or i == 6+style or i == 10 or i == 12 ? 'black' : 'muted'}">{i+1}</text>
          </g></repeat>
  off-the-beat:
    estimate: What percentage of the son clave's strokes fall off the four main beats?
    figure: sixteen
    answer: 60
    unit: '%'
    tolerance: 0.03
    hint: Count the strokes that have no beat ring round them.
    why: The strokes on 4, 7 and 11 miss the beat, which is three out of five. The pattern starts on the ground, floats, and lands with its last stroke.
  rumba-gaps:
    tap: The gaps between son clave strokes are 3, 3, 4, 2 and 4 pulses. What are they in rumba clave?
    figure: sixteen
    answer: 3, 4, 3, 2, 4
    wrong:
      3, 4, 4, 2, 4: That adds up to 17. Delaying one stroke also shortens the gap after it.
      4, 3, 3, 2, 4: That would move the second stroke as well.
      3, 2, 5, 2, 4: That moves the third stroke earlier instead of later.
    hint: Switch the slider, and see which stroke moves and which way.
    why: Only the third stroke moves, one pulse later. The gap before it grows and the gap after it shrinks, and the total is still 16.
  two-sides:
    title: A question and an answer
    text: The half with three strokes builds tension, and the half with two releases it. A song can start on either, so musicians speak of **3–2** or **2–3** clave. A tune's accents should agree with the side that is sounding. If they fit the opposite side, the music is *cruzado*, crossed.
    figure:
      alt: Two rows of sixteen boxes. In 3–2 clave, strokes fall on 1, 4, 7, 11 and 13. In 2–3 clave the two halves of eight boxes change places.
      drawing:
        height: 130
        let: { names: [3–2, 2–3] }
        svg: |
          <repeat n=2 as=row>
            <text x=22 y={42+row*62} bold>{names[row]}</text>
            <repeat n=2 as=half><g transform="translate({46+half*138} {28+row*62})">
              <text x=64 y=-13 size=12 bold color="{row == half ? 'orange' : 'teal'}">{row == half ? 'three side' : 'two side'}</text>
              <repeat n=8><rect x={i*16.3} y=0 w=14.5 h=28 rx=3 fill="{row == half ? (i%3 == 0 ? 'orange-mid' : 'line') : (i == 2 or i == 4 ? 'teal-mid' : 'line')}"/></repeat>
            </g></repeat>
          </repeat>
    audio:
      - { label: 2–3 clave, alt: "The drum starts alone. A close pair of clicks comes first, then three spread-out ones.", tempo: 380, notes: [{ notes: (r:2 x:2 x:4 x:3 x:3 x:2)*2, instrument: click }, { notes: (G3:4)*8, instrument: drum, volume: 0.55 }] }
  fit-the-riff:
    gap: A trumpet riff has accents on pulses 3, 5, 9 and 12 of sixteen. It fits ___.
    figure: two-sides
    answer: 2–3 clave
    wrong: [3–2 clave, both equally, neither]
    hint: Count along each row and see where those pulses are coloured.
    why: With the two side first, the strokes fall on 3, 5, 9, 12 and 15. All four accents agree. The other way round, none would.
  tresillo:
    text: The three side, looped by itself, divides eight pulses as 3 + 3 + 2. This is the **tresillo**. You can hear it in the habanera, in New Orleans piano playing and under nearly every reggaeton song.
    audio:
      - { label: A tresillo bass, alt: "Long, long, short, repeated over a steady tick.", tempo: 380, notes: [{ notes: (C4:3 E4:3 G4:2)*4, instrument: pluck }, { notes: (x:4)*8, instrument: click, volume: 0.4 }] }
  most-syncopated:
    sort: The beats fall on pulses 1, 5, 9 and 13. Order these four-stroke patterns by how many strokes are off the beat.
    answer: ["1, 5, 9, 13", "1, 5, 8, 13", "1, 4, 9, 12", "1, 4, 7, 10"]
    ends: [Fewest, Most]
    hint: Cross out every number that is also a beat.
    why: They have none, one, two and three strokes off the beat. The last is perfectly even in itself, so syncopation lies in how a pattern meets the beat.
