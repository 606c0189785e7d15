takeaway: Many pop songs loop chords I, V, vi and IV, which cover the whole scale and change mood with their order and starting point.
keywords: [four chords, pop song, chord progression, loop, songwriting, I V vi IV, doo-wop, guitar chords]
steps:
  heard-before:
    title: Haven't I heard this before?
    text: There is no tune here, only four chords. Yet a song may already be starting in your head. Which one is it?
    audio:
      - { label: Four chords, alt: "C, G, A minor and F, in a steady pulse.", tempo: 84, notes: (C3+E4+G4+C5)*2 (G3+D4+G4+B4)*2 (A3+E4+A4+C5)*2 (F3+F4+A4+C5)*2 }
    reveal: There are hundreds of right answers. **I, V, vi, IV** opens "Let It Be" and runs through "With or Without You".
  coverage:
    text: These are the key's three major chords, plus one minor for shade. Their notes overlap, so most changes keep something in place. And between them they hold every note of the scale, which gives a singer plenty of room.
    figure:
      alt: A grid of the seven notes of C major. Chord C has C, E, G. Chord G has G, B, D. A minor has A, C, E. F has F, A, C.
      drawing:
        height: 198
        let:
          notes: [C, D, E, F, G, A, B]
          roots: [0, 4, 5, 3]
          names: [I · C, V · G, vi · Am, IV · F]
          hues: [green, orange, purple, blue]
        svg: |
          <repeat n=7><path d="M40 {158-i*24}H310" color=line sw=1/><text x=22 y={158-i*24} bold>{notes[i]}</text></repeat>
          <repeat n=4 as=chord><repeat n=3><rect x={46+chord*66} y={149-((roots[chord]+2*i)%7)*24} w=60 h=18 rx=6 fill={hues[chord]}-mid/></repeat><text x={76+chord*66} y=185 bold color={hues[chord]}>{names[chord]}</text></repeat>
  held-note:
    gap: A singer holds one note right through the loop C, G, Am, F. The note that belongs to the most chords is ___.
    figure: coverage
    answer: C
    wrong: [E, G, A]
    hint: Read across the rows.
    why: The tonic is in three of the four chords. That is one reason why a pop hook can hammer one note while the harmony moves beneath it.
  smoothness:
    sort: Order these chord changes by how many notes the two chords share.
    figure: coverage
    answer: [G to Am, C to G, Am to F]
    ends: [Fewest, Most]
    hint: Compare neighbouring columns.
    why: G and Am share nothing, C and G share one note, and Am and F share two. Am becomes F by moving a single note one semitone.
  wheel:
    title: Same wheel, different door
    text: A loop has no real beginning, but listeners give most weight to the chord that starts each phrase. Enter this one at vi and it turns brooding, although no chord has changed. Notice too that V never goes straight to I. With no perfect cadence, the loop rolls on.
    figure:
      alt: Chords I, V, vi and IV run clockwise round a wheel. Turning it brings any of them to the start.
      drawing:
        height: 204
        sliders:
          turn: { label: Start on, stages: [I, V, vi, IV], value: 0 }
        let: { names: [I, V, vi, IV], hues: [green, orange, purple, blue] }
        svg: |
          <repeat n=4><g transform="rotate({i*90} 160 104)"><arrow d="M190 41Q214 52 223 74" color=muted/></g></repeat>
          <text x=64 y=24 bold>Start</text><arrow from=86,24 to=130,26/>
          <repeat n=4><circle cx={160+70*sind(90*(i-turn))} cy={104-70*cosd(90*(i-turn))} r=25 fill={hues[i]}-mid/><text x={160+70*sind(90*(i-turn))} y={104-70*cosd(90*(i-turn))} size=18 bold color=black>{names[i]}</text></repeat>
    audio:
      - { label: Starting on vi, alt: "A minor, F, C and G sound more sombre.", tempo: 84, notes: (A3+E4+A4+C5)*2 (F3+F4+A4+C5)*2 (C3+E4+G4+C5)*2 (G3+D4+G4+B4)*2 }
  not-a-rotation:
    tap: Three of these loops are I, V, vi, IV entered at another point. Which has a different order?
    figure: wheel
    answer: I, vi, IV, V
    wrong:
      IV, I, V, vi: Start on IV and go clockwise, and you get exactly this.
      V, vi, IV, I: This is the wheel turned by one place.
      vi, IV, I, V: This is the wheel entered at its minor chord.
    hint: On the wheel, which chord always follows the tonic?
    why: Here the tonic is followed by vi. This is the "doo-wop" progression of the 1950s, whose final V leads firmly back to the start.
  disguise:
    text: Different keys hide the resemblance on paper. G, D, Em, C looks nothing like C, G, Am, F until you number the chords. Songs that share a loop still differ in melody, rhythm, words and sound, which is where most of their identity lies.
  complete-loops:
    match: Each loop is I, V, vi, IV in some major key. Match it to its missing last chord.
    answer:
      D, A, Bm, …: G
      A, E, F♯m, …: D
      F, C, Dm, …: B♭
      E, B, C♯m, …: A
    hint: Count four letters up from the first chord, including it.
    why: Chord IV is built on the fourth note of the key. Its root is always a tone below that of the loop's second chord, V.
  how-many-loops:
    estimate: A three-minute song runs at 96 beats a minute. Each chord of its four-chord loop lasts four beats. How many times does the loop go round?
    answer: 18
    unit: times
    tolerance: 0.03
    hint: Compare the beats in the song with the beats in one loop.
    why: The song has 288 beats and the loop 16, so it goes round 18 times. In such a song, the contrast between verse and chorus must come from something other than the chords.
