takeaway: Metre is a pattern of stressed and light syllables, rising in iambs or falling in trochees, and a change of pattern makes a line stand out.
keywords: [metre, rhythm, iamb, trochee, stress, syllable, William Blake, The Tyger, iambic pentameter, scansion]
steps:
  present:
    title: One spelling, two rhythms
    icon: wrapped-gift
    text: Say "I present you with a present." The same seven letters come twice. How does a listener tell them apart?
    reveal: By **stress**. You lean on a different syllable, first pre-SENT and then PRES-ent.
  feet:
    text: The rising pair, da-DUM, is an **iamb**. The falling pair, DUM-da, is a **trochee** (TRO-kee). Each is a kind of **foot**. Choose words so that one foot repeats, and ordinary speech acquires a beat, called **metre**.
    audio:
      - { label: Iambs, alt: da-DUM four times, notes: (p G3:0.5 f C4!)*4, instrument: drum, tempo: 130 }
      - { label: Trochees, alt: DUM-da four times, notes: (f C4:0.5! p G3:0.5 r:0.5)*4, instrument: drum, tempo: 130 }
    figure:
      alt: In "a-way" a small dot rises to a large one. In "gar-den" a large dot falls to a small one.
      drawing:
        height: 132
        svg: |
          <path d="M54 66 L108 34" color=blue/><circle cx=54 cy=66 r=8 fill=blue-mid/><circle cx=108 cy=34 r=22 fill=blue-mid/><path d="M212 34 L266 66" color=orange/><circle cx=212 cy=34 r=22 fill=orange-mid/><circle cx=266 cy=66 r=8 fill=orange-mid/>
          <g size=17><text x=54 y=92>a</text><text x=108 y=92 bold>WAY</text><text x=212 y=92 bold>GAR</text><text x=266 y=92>den</text></g><text x=84 y=119 color=blue bold>Iamb</text><text x=238 y=119 color=orange bold>Trochee</text>
  country:
    tap: Which country's name is an iamb?
    answer: Brazil
    wrong:
      China: CHI-na leans on its first syllable, so it is a trochee.
      Sweden: SWE-den falls from strong to light.
      Egypt: E-gypt starts strong. Try e-GYPT and hear how wrong it sounds.
    hint: Call each name across a field, and notice which part you stretch.
    why: Bra-ZIL rises from light to strong, as do Ja-PAN and Pe-RU.
  blake:
    text: William Blake published both of these lines in 1794. In "London", the iambs trudge along like someone walking. In "The Tyger", the trochees strike first, like a chant or a hammer. He drops the last light syllable, so that the line ends on a blow too.
    figure:
      alt: Columns show the stresses. "I wander through each chartered street" goes low, high four times. "Tyger Tyger, burning bright" goes high, low and ends on high.
      drawing:
        height: 172
        let: { london: [I, wan, der, through, each, char, tered, street], londonX: [14, 44, 76, 120, 168, 206, 246, 292], tyger: [Ty, ger, Ty, 'ger,', burn, ing, bright] }
        svg: |
          <repeat n=8><rect x={londonX[i] - 10} y={44 - (i % 2)*34} w=20 h={14 + (i % 2)*34} rx=5 fill=blue-mid/><text x={londonX[i]} y=72>{london[i]}</text></repeat>
          <repeat n=7><rect x={14 + i*39} y={96 + (i % 2)*34} w=20 h={48 - (i % 2)*34} rx=5 fill=orange-mid/><text x={24 + i*39} y=158>{tyger[i]}</text></repeat><rect x=287 y=130 w=20 h=14 rx=5 fill=none stroke=muted dashed sw=1/>
  add-one:
    gap: Slide to put one light syllable in front of Blake's line, and watch the pairs regroup. The line is now made of four ___.
    figure:
      alt: The syllables of "Tyger Tyger, burning bright" are bracketed in pairs from the left. Tall bars mark the strong ones, Ty, Ty, burn and bright. Adding "The" at the front shifts every bracket by one syllable.
      drawing:
        height: 124
        sliders:
          added: { label: Opening, stages: [As written, With “The”] }
        let: { syllables: [The, Ty, ger, Ty, 'ger,', burn, ing, bright] }
        svg: |
          <repeat n=8><g if="i > 0 or added == 1"><rect x={12 + i*36} y={48 - (i % 2)*38} w=20 h={16 + (i % 2)*38} rx=5 fill=purple-mid/><text x={22 + i*36} y=80>{syllables[i]}</text></g></repeat><repeat n=4><path d="M{45 - added*36 + i*72} 94 v8 h{i == 3 and added == 0 ? 50 : 62} v-8" color=purple/><text x={76 - added*36 + i*72} y=114 size=12 color=muted>foot {i+1}</text></repeat>
    answer: iambs
    wrong: [trochees, rhymes, syllables]
    hint: Inside each bracket, does the tall column come first or second?
    why: Both metres simply alternate. What differs is where you come in, and one small word turns a chant into a stroll.
  length:
    icon: straight-ruler
    text: Lines are named by their number of feet. Three make a **trimeter**, four a **tetrameter** and five a **pentameter**. So "London" opens in iambic tetrameter. To find a metre, say the line naturally, count the strong beats and check how it starts.
  scan:
    match: Say these new lines aloud, and match each to its metre.
    answer:
      The rain has gone away: Three iambs
      Thunder shakes the window: Three trochees
      A fox is running down the lane: Four iambs
      Seven sailors crossed the ocean: Four trochees
    hint: Is the first syllable strong or light? Then count the strong ones.
    why: The RAIN has GONE a-WAY. THUN-der SHAKES the WIN-dow. A FOX is RUN-ning DOWN the LANE. SEV-en SAIL-ors CROSSED the O-cean.
  syllables:
    estimate: A poem has 14 lines of perfectly regular iambic pentameter. How many syllables does it have?
    answer: 140
    unit: syllables
    tolerance: 0
    hint: Work out the feet in a line, and the syllables in a foot.
    why: Five feet of two syllables make ten a line, and 14 × 10 = 140.
  switch:
    icon: tiger-face
    text: |-
      Once a beat is set, a change is an event. Most of "The Tyger" hammers in trochees, asking who could forge such a beast. Then comes its deepest question, and the line softens into iambs:

      *Did he who made the Lamb make thee?*
  poison-tree:
    tap: Blake's "A Poison Tree" opens with these lines. What does the rhythm do as the anger is let out?
    text: |-
      *I was angry with my friend:*
      *I told my wrath, my wrath did end.*
    answer: It changes from trochees to iambs
    wrong:
      It changes from iambs to trochees: That would need "an-GRY" in the first line, which nobody says.
      It stays in trochees throughout: That would stress "my" twice in the second line, and leave "wrath" light.
    hint: Start from the stresses that you are sure of, in "angry" and "wrath", and work outwards.
    why: I was AN-gry WITH my FRIEND starts on a beat and has seven syllables. In the second line, TOLD, WRATH, WRATH and END each follow a light syllable. The rhythm seems to relax with the speaker.
