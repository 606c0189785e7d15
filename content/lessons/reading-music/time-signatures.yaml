takeaway: A time signature says how many notes of which kind fill a bar, and also how they group into beats.
keywords: [time signature, bar, measure, 4/4, 3/4, 6/8, waltz, jig, compound time]
steps:
  not-a-fraction:
    title: When ¾ is not six eighths
    text: In arithmetic, 3/4 and 6/8 are the same. Here are six equal notes, played twice in the time that musicians call 3/4 and twice in 6/8. What differs?
    audio:
      - { label: In 3/4, alt: DA-da DA-da DA-da., tempo: 130, notes: [(G4:0.5)*12, { notes: (ff C4 mp C4 C4)*2, instrument: drum }] }
      - { label: In 6/8, alt: DA-da-da DA-da-da., tempo: 130, notes: [(G4:0.5)*12, { notes: (ff C4:1.5 mp C4:1.5)*2, instrument: drum }] }
    reveal: The **grouping**. One is three pairs, like a waltz. The other is two threes, like a jig.
  two-numbers:
    text: Upright lines cut the music into **bars**, each starting on a strong beat. The **time signature** says what fills one. Its lower number names a note by how many fit in a semibreve, so 2 means minims, 4 crotchets and 8 quavers. Its upper number says how many fill a bar.
    figure:
      alt: Three bars in three-four time. One has three crotchets, one a minim and a crotchet, and one two quavers and a minim. Each adds up to three beats.
      caption: Any mixture will do, if it adds up to three crotchets.
      staff:
        clef: rhythm
        time: 3/4
        notes: B B B | B2 B | B/2B/2 B2 |]
        labels: 1 @blue 1 @blue 1 @blue 2 @orange 1 @orange ½ @teal ½ @teal 2 @teal
  decode:
    match: Match each time signature to a bar that fills it exactly.
    answer:
      2/4: One minim
      3/8: A crotchet and a quaver
      3/2: A semibreve and a minim
      5/4: Two minims and a crotchet
    hint: Read the lower number as a kind of note, then measure each bar in that kind.
    why: A minim is 2 crotchets. A crotchet and a quaver make 3 quavers. A semibreve and a minim make 3 minims. Two minims and a crotchet make 5 crotchets.
  misprint:
    tap: The printer has left a note out of this tune. Which bar is too short?
    figure:
      alt: A tune in four-four. Bar 1 has a minim and two crotchets. Bar 2 has four quavers and a crotchet. Bar 3 has one semibreve.
      staff: { time: 4/4, notes: "G2 E G | A/2G/2F/2E/2 D | C4 |]" }
    answer: Bar 2
    wrong:
      Bar 1: A minim and two crotchets make 2 + 1 + 1, a full bar.
      Bar 3: It has only one note, but a semibreve lasts four crotchets.
    hint: Add up the lengths in each bar, rather than counting the notes.
    why: Four quavers make two beats, and the crotchet makes three. The busiest-looking bar is a beat short.
  regroup:
    title: Twos or threes
    text: In 2/4, 3/4 and 4/4, every beat splits into two quavers. This is **simple time**. In 6/8, 9/8 and 12/8, the quavers gather in threes, and each three is felt as one beat. This is **compound time**. The beams show you the groups.
    figure:
      alt: One bar of quavers in a choice of time signatures. In two-four and three-four they are beamed in pairs, and in six-eight and nine-eight in threes. A drum marks the start of each group.
      drawing:
        height: 136
        sliders:
          metre: { label: Time signature, stages: [2/4, 3/4, 6/8, 9/8], value: 1 }
        let:
          groups: [2, 3, 2, 3]
          sizes: [2, 2, 3, 3]
          tops: [2, 3, 6, 9]
          bottoms: [4, 4, 8, 8]
          per: sizes[metre]
        readouts: { Quavers: '{groups[metre]*per}', Beats felt: '{groups[metre]}' }
        svg: |
          <text x=22 y=34 size=26 bold>{tops[metre]}</text><text x=22 y=66 size=26 bold>{bottoms[metre]}</text>
          <repeat n={groups[metre]} as=beat>
            <g transform="translate({48+beat*per*29} 0)">
              <rect x=0 y=12 w={per*29-4} h=72 rx=8 fill="{per == 2 ? 'blue-soft' : 'orange-soft'}"/>
              <repeat n={per}><ellipse cx={12+i*29} cy=66 rx=7.5 ry=5.5 fill=ink/><path d="M{18.6+i*29} 65V28" sw=1.8/></repeat>
              <rect x=17.7 y=26 w={(per-1)*29+1.8} h=5 fill=ink/>
              <icon name=drum x=14 y=108 size="{beat == 0 ? 36 : 25}"/>
            </g>
          </repeat>
          <path d="M{50+groups[metre]*per*29} 12V84"/>
  twelve-eight:
    gap: Many slow blues songs are written in 12/8. Following the pattern of 6/8 and 9/8, you would tap your foot ___ times in each bar.
    figure: regroup
    answer: 4
    accept: [four]
    hint: In compound time, how many quavers share one beat?
    why: Twelve quavers in groups of three make four beats, each with a rolling "one-and-a" inside it.
  set-the-words:
    tap: A chant repeats the words "MER-ri-ly, MER-ri-ly" once a bar, with one quaver for each syllable. Which time signature suits it?
    answer: 6/8
    wrong:
      3/4: Six quavers fit, but the stresses would fall as MER-ri, LY-mer, RI-ly.
      2/4: That has two beats, but room for only four quavers.
      9/8: That would need the word three times in each bar.
    hint: Count the syllables, then see how the stresses group them.
    why: There are six quavers, stressed in two groups of three. That is why "Row, Row, Row Your Boat" is usually written this way.
  how-long:
    estimate: A waltz in 3/4 has 32 bars, played at 120 crotchets a minute. How many seconds does it last?
    answer: 48
    unit: s
    tolerance: 0.04
    hint: Find the total number of crotchets first.
    why: 32 bars × 3 = 96 crotchets. At two a second, they take 48 s.
