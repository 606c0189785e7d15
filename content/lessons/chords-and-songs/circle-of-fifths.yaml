takeaway: Keys a fifth apart differ by one note, so the circle of fifths shows key signatures, closely related keys and a key's main chords at a glance.
keywords: [circle of fifths, keys, key signature, related keys, sharps, flats, ii V I, chord progression]
steps:
  nearest:
    title: Which key is next door?
    text: On a piano, D♭ is right beside C, while G is seven keys away. Which scale has more in common with C major, D♭ major or G major?
    audio:
      - { label: C to G, alt: An easy change of chord., notes: C4+E4+G4:1.5 B3+D4+G4:2 }
      - { label: C to D♭, alt: A jolting change of chord., notes: C4+E4+G4:1.5 Db4+F4+Ab4:2 }
    reveal: G major, which shares **six** of its seven notes. D♭ major shares only two. Keys need a different map from the keyboard.
  circle:
    text: Start a major scale a fifth higher, and just one note has to be sharpened. Do it twelve times and you are back at C. This is the **circle of fifths**. Each clockwise step adds a sharp or removes a flat. Each key's relative minor sits inside it.
    figure:
      alt: Clockwise from the top, the major keys are C, G, D, A, E, B, F sharp or G flat, D flat, A flat, E flat, B flat and F. Their relative minors, starting A, E, B, form an inner ring. A window covers three neighbours.
      drawing:
        height: 268
        sliders:
          fifths: { label: Steps clockwise from C, min: -5, max: 5, step: 1, value: 0 }
        let:
          majors: [C, G, D, A, E, B, F♯/G♭, D♭, A♭, E♭, B♭, F]
          minors: [Am, Em, Bm, F♯m, C♯m, G♯m, E♭m, B♭m, Fm, Cm, Gm, Dm]
        readouts: { Key: '{majors[(fifths+12)%12]} major' }
        svg: |
          <circle cx=160 cy=134 r=129 fill=surface/>
          <sector x=160 y=134 r=129 from={45-30*fifths} to={135-30*fifths} color=blue/>
          <circle cx=160 cy=134 r=92 fill=none stroke=muted sw=1/><circle cx=160 cy=134 r=50 fill=card/>
          <circle cx={160+110*sind(30*fifths)} cy={134-110*cosd(30*fifths)} r=16 fill=card stroke=blue/>
          <repeat n=12><text x={160+110*sind(30*i)} y={134-110*cosd(30*i)} size=16 bold>{majors[i]}</text><text x={160+72*sind(30*i)} y={134-72*cosd(30*i)} size=12>{minors[i]}</text></repeat>
  sharps-in-b:
    gap: C major has no sharps. According to the circle of fifths, B major has ___.
    figure: circle
    answer: 5
    accept: [five]
    hint: Count clockwise steps from the top.
    why: G, D, A, E and B are five steps, and each adds one sharp.
  closeness:
    sort: Order these major keys by how many notes they share with D major.
    figure: circle
    answer: [A major, C major, B major, E♭ major]
    ends: [Most, Fewest]
    hint: Take the shorter way round. Each step changes one note.
    why: They lie 1, 2, 3 and 5 steps from D, and share 6, 5, 4 and 2 notes with it. The nearest on the keyboard, E♭, is the most remote.
  window:
    title: Six chords in one window
    text: Now read the letters as chords. With C in the middle of the window, its neighbours F and G are chords IV and V. Beneath them lie Dm, Am and Em, which are ii, vi and iii. The window frames all the major and minor chords of any key.
  outsider:
    tap: You are writing a song in B♭ major. Which of these chords lies outside the key?
    figure: circle
    answer: Am
    wrong:
      E♭: This is chord IV, one step anticlockwise.
      Dm: This is chord iii, just inside F.
      Cm: This is chord ii, just inside E♭.
    hint: Turn the window until B♭ is in the middle.
    why: The window holds E♭, B♭ and F, with Cm, Gm and Dm. A minor needs the note E, and this key has E♭.
  falling:
    text: Going **anticlockwise**, each root falls a fifth, just as in the move from V to I. A chain of such steps gives a strong sense of rolling towards home. Its last three links, ii, V, I, are the basic phrase of jazz.
    audio:
      - { label: "Em, Am, Dm, G, C", alt: Each chord tips into the next until the last one rests., tempo: 76, notes: E3+G4+B4+E5 A3+A4+C5+E5 D3+F4+A4+D5 G3+G4+B4+D5 C3+E4+G4+C5:2 }
  ragtime:
    sort: In this ragtime ending, every root falls a fifth to the next, finishing on F. Put the chords in order.
    answer: [A7, D7, G7, C7, F]
    ends: [First, Last]
    hint: Work backwards. Which chord is V of the last one?
    why: C7 points to F, G7 to C, D7 to G and A7 to D. The progression starts four steps clockwise and rolls home.
  full-lap:
    estimate: A fifth is 7 semitones and an octave is 12. If you really climbed a piano through all twelve fifths, from C back to a C, how many octaves would you cover?
    answer: 7
    unit: octaves
    tolerance: 0
    hint: Find the total in semitones first.
    why: 12 × 7 = 84 semitones, or seven octaves. It just fits between the lowest and highest C of a full-size piano.
