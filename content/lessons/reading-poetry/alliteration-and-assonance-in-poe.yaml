takeaway: Repeated consonants and vowels bind words together, and a poet can choose them so that a line sounds like what it describes.
keywords: [alliteration, assonance, onomatopoeia, Edgar Allan Poe, The Raven, The Bells, sound, vowels, consonants]
steps:
  curtain:
    title: Say it aloud
    text: |-
      *And the silken, sad, uncertain rustling of each purple curtain*

      In Edgar Allan Poe's "The Raven", a man sits alone at midnight. Whisper the line. What is your mouth doing?
    reveal: "**Rustling.** The s sound comes four times, once disguised as a c."
    audio:
      - { label: The line, alt: 'A hiss runs through silken, sad, uncertain and rustling', say: 'And the silken, sad, uncertain rustling of each purple curtain', language: en-GB }
  two-kinds:
    text: A syllable has a start, a vowel and an end, and a poet can repeat any of them. Repeating the start is **alliteration**. Repeating the vowel is **assonance**. Repeat both the vowel and the end, and you have rhyme. Only the sound counts, never the spelling.
    figure:
      alt: Words are split into start, vowel and end. Bell and bat share the start, bell and wed share the vowel, and bell and tell share the vowel and the end.
      drawing:
        height: 136
        let: { names: [Alliteration, Assonance, Rhyme], upper: [b, e, ll], lower: [b, a, t, w, e, d, t, e, ll], hues: [blue, grey, grey, grey, orange, grey, grey, purple, purple] }
        svg: |
          <repeat n=3 as=j><text x={54 + j*106} y=16 bold>{names[j]}</text><repeat n=3><rect if="hues[j*3+i] != 'grey'" x={11 + j*106 + i*29} y=34 w=28 h=92 rx=8 color={hues[j*3+i]}/><g size=24 bold><text x={25 + j*106 + i*29} y=58 color={hues[j*3+i]}>{upper[i]}</text><text x={25 + j*106 + i*29} y=102 color={hues[j*3+i]}>{lower[j*3+i]}</text></g></repeat></repeat><path d="M107 10 V126 M213 10 V126" color=line sw=1/>
  by-ear:
    tap: Which pair of words alliterates?
    answer: Knotted net
    wrong:
      City cat: Both start with the letter c, but one sounds as s and the other as k.
      Phantom pain: The first starts with an f sound, and the second with p.
      Thin tiger: The sound th is not the sound t.
    hint: Shut your eyes and say them.
    why: The k is silent, so both words open with n. Poems are made for the ear.
  count-d:
    estimate: 'Poe writes, "Doubting, dreaming dreams no mortal ever dared to dream before". How many words share its main opening sound?'
    answer: 5
    unit: words
    tolerance: 0
    hint: Tap the table each time that a word starts like the first one.
    why: Doubting, dreaming, dreams, dared, dream. The five thuds fall on the line's most important words and tie them together.
  bells:
    text: In "The Bells", Poe tunes his vowels. Say "ee", then "oh". For the first your tongue is high and forward, which makes a thin, bright sound. For the second it draws back and your lips round, which sounds hollow and dark. Compare three of his bells.
    audio:
      - { label: Small bells, alt: Quick high chimes, notes: (E6:0.5 G6:0.5)*3, instrument: bell, tempo: 140 }
      - { label: Great bell, alt: Two slow low strokes, notes: A3:2 A3:2, instrument: bell, tempo: 80 }
    figure:
      alt: A small silver bell goes with "tinkle, tinkle, tinkle". A larger golden bell goes with "mellow wedding bells". A huge iron bell goes with "floats, throats, groan".
      drawing:
        height: 204
        sliders:
          metal: { label: Bell, stages: [Silver, Golden, Iron] }
        let: { metals: ['#C9D1DC', '#E7B84B', '#6B7280'], uses: [Sleigh ride, Wedding, Funeral] }
        svg: |
          <rect w=320 h=164 rx=10 fill=#1F2740/><text x=12 y=18 anchor=start color=white>{uses[metal]}</text>
          <g transform="translate(160 82) scale({0.45 + metal*0.42})"><circle cy=-48 r=7 fill=none stroke={metals[metal]} sw=4/><circle cy=46 r=9 fill={metals[metal]}/><path d="M-48 40 Q-30 22 -29 -12 Q-28 -42 0 -42 T29 -12 Q30 22 48 40Z" fill={metals[metal]}/><path d="M-17 -24 Q-20 6 -27 22" stroke=white opacity=0.5 sw=4 fill=none/><path d="M-39 30 H39" stroke=black opacity=0.25/><path d="M-62 -14 q-12 22 0 44 M62 -14 q12 22 0 44 M-76 -22 q-16 30 0 60 M76 -22 q16 30 0 60" stroke=white opacity=0.5 fill=none/></g>
          <g size=18 bold><text if="metal == 0" x=160 y=186>t<tspan color=orange>i</tspan>nkle, t<tspan color=orange>i</tspan>nkle, t<tspan color=orange>i</tspan>nkle</text><text if="metal == 1" x=160 y=186>m<tspan color=orange>e</tspan>llow w<tspan color=orange>e</tspan>dding b<tspan color=orange>e</tspan>lls</text><text if="metal == 2" x=160 y=186>fl<tspan color=orange>oa</tspan>ts … thr<tspan color=orange>oa</tspan>ts … gr<tspan color=orange>oa</tspan>n</text></g>
  invented-bells:
    sort: Compare Poe's three bells and their vowels. On the same plan, order these invented noises by the size of the thing that makes them.
    figure: bells
    answer: [Plink, Plenk, Ploank]
    ends: [Smallest, Largest]
    hint: Match each vowel to one of the bells.
    why: Only the vowel differs, yet you hear a size. Small objects ring high and large ones low, and speakers of many languages link bright vowels with smallness.
  onomatopoeia:
    icon: bell
    text: A word that imitates a noise, like "tinkle" or "clang", is **onomatopoeia**. But a sound has no fixed meaning. The s that rustles in a curtain can hiss in a snake or soothe in "soft sleep". Sound backs up the sense, so always start from what the line says.
  name-device:
    match: Match each phrase to its sound effect.
    answer:
      Weary winter wolves: Alliteration
      A slow road home: Assonance
      A light at night: Rhyme
      Buzz, splash, thud: Onomatopoeia
    hint: Ask which part of the syllable comes back, if any.
    why: The wolves share a start, and the road shares a vowel under three spellings. Light and night share vowel and end. The last three imitate noises.
  tune-a-line:
    gap: 'Keep the assonance going in this line. "The grey waves ___ in the bay."'
    answer: break
    wrong: [crash, wash, beat]
    hint: Listen to the vowel that the other main words share.
    why: Grey, waves, break and bay spell one vowel in four ways. "Beat" looks like "break", but sounds different.
