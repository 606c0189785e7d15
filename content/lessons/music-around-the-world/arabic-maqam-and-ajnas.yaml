takeaway: An Arabic maqam is built by linking short runs of notes called ajnas, some of which use pitches that lie between a piano's keys.
keywords: [maqam, Arabic music, quarter tone, jins, oud, Rast, Hijaz, Middle East, microtone]
steps:
  in-the-crack:
    title: Neither major nor minor
    text: The first run has a major third, E. The second has a minor third, E♭. The last is one of the best-loved sounds from Cairo to Baghdad. Which piano key is its third note?
    audio:
      - { label: With E, alt: A bright run., tempo: 150, instrument: pluck, notes: C4 D4 E4 F4 E4 D4 C4 }
      - { label: With E♭, alt: A dark run., tempo: 150, instrument: pluck, notes: C4 D4 Eb4 F4 Eb4 D4 C4 }
      - { label: Rast, alt: A run whose colour lies between the other two., tempo: 150, instrument: pluck, notes: C4 D4 320Hz F4 320Hz D4 C4 }
    reveal: None. It lies **in the crack** between the two, and is called E half-flat.
  fretless:
    text: The oud, the Arab lute, has no frets, so a finger can stop the string anywhere. Move just the third note and you get three different building blocks. Each short run is a **jins**, plural *ajnas*. Steps are named to the nearest quarter tone, though players fine-tune them by ear.
    figure:
      alt: An oud, with its fretless neck enlarged. Fingers mark C, D and F. The note between D and F is E flat in Nahawand, E half-flat in Rast and E in Ajam.
      caption: Steps are in tones.
      drawing:
        height: 216
        sliders:
          third: { label: Jins, stages: [Nahawand, Rast, Ajam], value: 1 }
        let:
          names: [E♭, E half-flat, E]
          sizes: [½, ¾, "1"]
          noteX: 184+third*24
        svg: |
          <path d="M150 43Q190 6 228 8C278 12 278 88 228 92Q190 94 150 57Z" fill=yellow-mid stroke=brown-mid sw=3/>
          <path d="M152 43H88L56 60L61 70L90 57H152Z" fill=brown-mid/>
          <repeat n=4><path d="M{60+i*7} {54-i*4}l10 20" color=brown-mid sw=2.5/></repeat>
          <g fill=black opacity=0.6><circle cx=194 cy=50 r=13/><circle cx=222 cy=27 r=6/><circle cx=222 cy=73 r=6/><rect x=243 y=36 w=5 h=28/></g>
          <path d="M88 46H244M88 50H244M88 54H244" color=white sw=0.8/>
          <path d="M90 62L14 132M150 62L306 132" color=muted dashed sw=1/>
          <rect x=12 y=134 w=296 h=38 rx=4 fill=brown-mid/><path d="M12 153H308" color=white/>
          <g fill=white><circle cx=40 cy=153 r=11/><circle cx=136 cy=153 r=11/><circle cx=280 cy=153 r=11/></g>
          <g color=black bold><text x=40 y=153>C</text><text x=136 y=153>D</text><text x=280 y=153>F</text></g>
          <circle cx={noteX} cy=153 r=11 fill=teal-mid stroke=white/><text x={noteX} y=122 bold color=teal halo>{names[third]}</text>
          <path d="M40 178v8H280v-8M136 178v8M{noteX} 178v8" color=muted sw=1.3/>
          <g bold size=16><text x=88 y=201>1</text><text x={(136+noteX)/2} y=201>{sizes[third]}</text><text x={(280+noteX)/2} y=201>{sizes[2-third]}</text></g>
  last-step:
    sort: Order these ajnas by the size of the step from their third note up to F.
    figure: fretless
    answer: [Ajam, Rast, Nahawand]
    ends: [Smallest, Largest]
    hint: F stays still, so a higher third note leaves less room.
    why: The steps are ½, ¾ and 1 tone. Whatever one step gains, its neighbour loses, so C to F is always 2½ tones.
  hijaz:
    text: Several other ajnas share out the same 2½ tones differently. **Bayati** begins with two three-quarter steps. **Hijaz** squeezes its first and last steps to a semitone each, which leaves a striking stride in the middle.
    audio:
      - { label: Bayati, alt: Two gentle equal steps and a wider one., tempo: 150, instrument: pluck, notes: D4 320Hz F4 G4 F4 320Hz D4 }
      - { label: Hijaz, alt: "A tiny step, a wide stride and a tiny step.", tempo: 150, instrument: pluck, notes: D4 Eb4 F#4 G4 F#4 Eb4 D4 }
  hijaz-gap:
    estimate: Jins Hijaz covers 2.5 tones in three steps. The first and last are half a tone each. How wide is the middle one?
    answer: 1.5
    unit: tones
    tolerance: 0.02
    hint: Take both outer steps from the total.
    why: 2.5 − 0.5 − 0.5 = 1.5 tones, from E♭ to F♯. No step in a major scale is that wide.
  linking:
    title: From jins to maqam
    text: A **maqam** links ajnas together, with customary ways of travelling between them. The melody explores the lower jins, which names the maqam, climbs to an upper one, and finally comes home. Swapping the upper jins along the way changes the colour while the foundation stays.
    figure:
      alt: Maqam Rast has jins Rast from C up to G. From G to high C it uses either Rast again, with B half-flat, or Nahawand, with B flat.
      drawing:
        height: 150
        svg: |
          <rect x=10 y=56 w=174 h=36 rx=18 fill=teal-soft/><rect x=170 y=24 w=144 h=36 rx=18 fill=teal-soft/><rect x=170 y=88 w=144 h=36 rx=18 fill=purple-soft/>
          <g bold><text x=26 y=74>C</text><text x=62 y=74>D</text><text x=99 y=74>E½♭</text><text x=134 y=74>F</text>
          <text x=188 y=42>G</text><text x=224 y=42>A</text><text x=261 y=42>B½♭</text><text x=298 y=42>C</text>
          <text x=188 y=106>G</text><text x=224 y=106>A</text><text x=252 y=106>B♭</text><text x=298 y=106>C</text></g>
          <arrow from=148,70 to=178,48 color=muted sw=1.5/><arrow from=178,100 to=148,78 color=muted sw=1.5/>
          <text x=80 y=43 color=teal bold>Rast on C</text><text x=240 y=12 color=teal bold>Rast, often rising</text><text x=228 y=138 color=purple bold>Nahawand, often falling</text>
  identify:
    match: A jins keeps its steps wherever it starts. Match each run on G to its steps in tones.
    text: G to A and A to B are tones. B to C is half a tone.
    answer:
      G, A, B♭, C: 1, ½, 1 (Nahawand)
      G, A♭, B, C: ½, 1½, ½ (Hijaz)
      G, A half-flat, B♭, C: ¾, ¾, 1 (Bayati)
      G, A, B half-flat, C: 1, ¾, ¾ (Rast)
    hint: A flat lowers a note by half a tone, and a half-flat by a quarter.
    why: Lowering a note shrinks the step before it and widens the step after it. All four runs share their outer notes, which makes them easy to swap.
  on-a-piano:
    tap: An ordinary piano moves only in multiples of half a tone. Which jins is furthest out of its reach?
    answer: "Bayati: ¾, ¾, 1"
    wrong:
      "Hijaz: ½, 1½, ½": It may sound unfamiliar, but 1½ tones is simply three keys.
      "Nahawand: 1, ½, 1": Those are the first steps of a minor scale.
      "Kurd: ½, 1, 1": The white keys E, F, G and A give those steps.
    hint: Try turning each step into a whole number of keys.
    why: Three quarters of a tone would be a key and a half. Electronic keyboards made for Arabic music have switches that lower chosen notes by a quarter tone.
