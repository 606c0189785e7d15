takeaway: A raga is more than a scale, because it also lays down routes up and down, notes to dwell on and phrases for the improviser.
keywords: [raga, India, Hindustani, sitar, Indian classical music, improvisation, drone, sargam, alap]
steps:
  never-the-same:
    title: Never the same, always recognised
    text: A North Indian musician may improvise for an hour, and never repeat the performance. Yet listeners can name the **raga** within seconds. It is not a fixed tune. Is it simply a scale?
    audio:
      - { label: A phrase in raga Bhimpalasi, alt: "Over a held note, a flute rises with skips and slides gently back down.", tempo: 110, notes: [{ notes: Bb4 C5 F5:2 Eb5:0.5 F5:0.5 G5:1.5 F5>Eb5:1 Eb5:0.5 D5 C5:2, instrument: flute }, { notes: C4+G3:11, instrument: strings, volume: 0.35 }] }
    reveal: No. Two ragas can have exactly the same notes. A raga is more like a map of **paths** through them.
  sargam:
    text: The seven notes are sung as **Sa, Re, Ga, Ma, Pa, Dha, Ni**. Sa is home, set at whatever pitch suits the performer. A drone sounds it throughout, so every other note is heard by its distance from Sa.
  movable-sa:
    estimate: Pa always vibrates 1.5 times as fast as Sa. One singer has Sa at 140 Hz and Pa at 210 Hz. Another sings the same raga with Sa at 220 Hz. Where is her Pa?
    answer: 330
    unit: Hz
    tolerance: 0.02
    hint: Keep the ratio, rather than the difference.
    why: 220 × 1.5 = 330 Hz. Every frequency has changed, but the raga has not, because it is made of relationships to Sa.
  one-way-streets:
    title: One-way streets
    text: Many ragas climb by one route and descend by another. In Bhimpalasi, an afternoon raga, a rising line **skips Re and Dha**. A falling line may use all seven notes. Follow the route over the hill.
    figure:
      alt: The route rises through Sa, Ga, Ma, Pa, Ni and high Sa, then falls through Ni, Dha, Pa, Ma, Ga, Re and Sa.
      caption: Ga and Ni take their lowered forms in this raga.
      drawing:
        height: 210
        sliders:
          progress: { label: Along the route, min: 0, max: 12, step: 1, value: 3 }
        let:
          names: [Sa, Re, Ga, Ma, Pa, Dha, Ni, Sa]
          levels: [0, 2, 3, 5, 7, 9, 10, 12]
          route: [0, 2, 3, 4, 6, 7, 6, 5, 4, 3, 2, 1, 0]
        readouts: { Note: '{names[route[progress]]}' }
        svg: |
          <repeat n=8><path d="M44 {194-levels[i]*15}H312" color=line sw=1/><text x=36 y={194-levels[i]*15} anchor=end size=12 bold color="{i == 1 or i == 5 ? 'purple' : 'ink'}">{names[i]}</text></repeat>
          <repeat n=12><path d="M{56+i*20.5} {194-levels[route[i]]*15}L{76.5+i*20.5} {194-levels[route[i+1]]*15}" color="{i < 5 ? 'orange' : 'purple'}" sw=3/></repeat>
          <repeat n=13><circle cx={56+i*20.5} cy={194-levels[route[i]]*15} r=5 fill="{i < 6 ? 'orange' : 'purple'}"/></repeat>
          <circle cx={56+progress*20.5} cy={194-levels[route[progress]]*15} r=10/>
  breaks-the-rule:
    tap: A student improvises four phrases in raga Bhimpalasi. Which would the teacher correct?
    figure: one-way-streets
    answer: Rising Ma, Pa, Dha, Ni
    wrong:
      Falling Ni, Dha, Pa, Ma: Dha is welcome on the way down.
      Rising Sa, Ga, Ma, Pa: This skips Re, just as the ascent should.
      Falling Ma, Ga, Re, Sa: This is the raga's usual way home.
    hint: Trace each phrase on the side of the hill that matches its direction.
    why: All four notes belong to the raga, but the climb should jump from Pa to Ni. The right notes can still take the wrong path.
  dwelling:
    text: Emphasis matters too. The ragas Bhupali and Deshkar both use only Sa, Re, Ga, Pa and Dha. But calm Bhupali keeps settling on **Ga**, low in the octave, while brisk Deshkar circles high around **Dha**. Each raga also has signature phrases, and its own ways of sliding between notes.
  which-raga:
    gap: Bhupali dwells low, around Ga. Deshkar has the same five notes but dwells high, around Dha. This phrase suggests ___.
    audio:
      - { label: The phrase, alt: "Pa, a long Dha, high Sa, a long Dha, Pa, Ga, Pa, Dha, Pa.", tempo: 140, notes: [{ notes: G5 A5:2 C6 A5:2 G5:0.5 E5:0.5 G5 A5:2 G5, instrument: flute }, { notes: C4+G3:11, instrument: strings, volume: 0.35 }] }
    answer: Deshkar
    wrong: ["Bhupali", "both equally"]
    hint: Listen to where the long notes lie.
    why: The phrase stays near the top of the octave and lingers three times on Dha, touching Ga only in passing.
  unfolding:
    text: A sitar performance reveals its raga gradually. In the **alap** there is no beat, and the notes are introduced one by one. The **jor** adds a pulse. Only later do the tabla drums enter, with a composed theme in a rhythmic cycle. From there the music gathers speed.
  concert:
    timeline: These four moments come from an imagined half-hour sitar performance. Put them in order.
    answer:
      Slow slides around Sa, with nothing to tap to: Minute 1
      A steady pulse, but still no drums: Minute 9
      The tabla joins a stately theme: Minute 15
      Sitar and tabla race together: Minute 28
    hint: Rhythm is added one layer at a time.
    why: The performance moves from free time to a pulse, then to a drum cycle and a fast climax. The raga's paths stay the same throughout.
