takeaway: A ballad stanza alternates four beats and three, and the silent beat after each short line makes its rhyme land and its story easy to sing.
keywords: [ballad, ballad stanza, Ancient Mariner, Coleridge, albatross, common metre, folk song, beats, story poem]
steps:
  ice:
    title: Tap your foot
    icon: ice
    text: |-
      *The ice was here, the ice was there,*
      *The ice was all around:*

      In Samuel Taylor Coleridge's *The Rime of the Ancient Mariner*, a ship is driven towards the South Pole. Say the lines twice over, tapping the beat. What happens after "around"?
    reveal: "**You tap once in silence.** The words stop, and the beat goes on."
  grid:
    text: Coleridge borrowed this shape in 1798 from **ballads**, old songs that tell stories. A **ballad stanza** has lines of 4, 3, 4 and 3 beats, and its short lines rhyme. Step through the beats of this one, which ends with an old word for a faint.
    figure:
      alt: Four rows of four beats. The rows read ice, here, ice, there; ice, all, round and a rest; cracked, growled, roared, howled; noises, in, swound and a rest.
      drawing:
        height: 190
        sliders:
          beat: { label: Beat, min: 1, max: 16, step: 1, value: 1 }
        let:
          lights: [The, was, the, was, The, was, a-, ' ', It, and, and, and, Like, -es, a, ' ']
          strongs: [ice, 'here,', ice, 'there,', ice, all, 'round:', ' ', cracked, 'growled,', roared, 'howled,', nois-, in, 'swound!', ' ']
        svg: |
          <repeat n=16><g transform="translate({6 + (i % 4)*78} {4 + floor(i/4)*46})"><rect w=74 h=42 rx=8 fill="{i == beat - 1 ? 'orange-soft' : i % 8 == 7 ? 'card' : 'blue-soft'}" stroke="{i == beat - 1 ? 'orange' : 'line'}"/><g if="i % 8 != 7"><text x=6 y=12 anchor=start size=12 color=muted>{lights[i]}</text><text x=39 y=29 bold>{strongs[i]}</text></g></g></repeat>
  silent-share:
    estimate: Step through the stanza. What percentage of its beats pass in silence?
    figure: grid
    answer: 12.5
    unit: '%'
    tolerance: 0.05
    hint: Count the empty cells, and then all the cells.
    why: Beats 8 and 16 are silent, and 2 in 16 is 12.5%. A singer breathes there, and each rhyme word is left ringing.
  sing:
    text: The same frame holds up many hymns and folk songs, so their words and tunes can be swapped. Play the start of the tune of "Amazing Grace", and sing "The ice was here, the ice was there, the ice was all around". The long last note fills the silent beat.
    audio:
      - { label: The tune, alt: 'Eight syllables of melody, then six, ending on a long high note', notes: 'D4 | G4:2 B4:0.5 G4:0.5 | B4:2 A4 | G4:2 E4 | D4:2 D4 | G4:2 B4:0.5 G4:0.5 | B4:2 A4 | D5:5', instrument: flute, tempo: 132 }
  last-line:
    tap: Which line completes this new ballad stanza?
    text: |-
      *She saddled up her father's horse*
      *And rode towards the town.*
      *She had not gone a mile or two*
    answer: When snow came tumbling down.
    wrong:
      When all the snow came tumbling down.: It rhymes, but its four beats leave no room for the rest.
      When snow began to fall.: It has three beats, but nothing answers "town".
      When she was blown off course.: This rhymes with line 1. It is the two short lines that must rhyme.
    hint: You need the right number of beats and the right partner for the rhyme.
    why: When SNOW came TUM-bling DOWN has three beats, and it rhymes with line 2.
  becalmed:
    text: |-
      The Mariner shoots an albatross, and later the wind dies. Often the long line sets something up and the short line delivers the blow, with a silence in which to feel it.

      *Water, water, every where,*
      *And all the boards did shrink;*
      *Water, water, every where,*
      *Nor any drop to drink.*
    figure:
      alt: A ship with limp sails sits on a flat sea under a copper sky and a small red sun.
      drawing:
        height: 160
        svg: |
          <rect w=320 h=112 fill=#E2A063/><rect y=112 w=320 h=48 fill=#3F7474/><circle cx=160 cy=14 r=9 fill=#B5271D/>
          <path d="M128 104 V46 M160 104 V30 M192 104 V50 M208 100 L238 88" stroke=#3B281B sw=2.5/><path d="M160 30 L192 50 L238 88 M160 30 L128 46 L104 92" stroke=#3B281B sw=0.8 fill=none/>
          <g fill=#F4E7CC><path d="M116 56 h24 q-4 16 -1 34 q-11 -5 -22 0 q3 -18 -1 -34Z M146 40 h28 q-4 10 -1 20 h-26 q3 -10 -1 -20Z M144 64 h32 q-4 14 -1 30 q-15 -5 -30 0 q3 -16 -1 -30Z M181 60 h22 q-4 14 -1 32 q-10 -5 -20 0 q3 -18 -1 -32Z"/></g>
          <path d="M102 92 h20 v9 H216 Q210 116 198 120 H114 Q104 110 102 92Z" fill=#4E3220/><path d="M114 122 H198 L210 136 H106Z M126 140 h68 v3 h-68Z M142 148 h36 v3 h-36Z" fill=black opacity=0.22/>
  assemble:
    sort: Rebuild this new ballad stanza. Use the beats, the rhyme and the story.
    answer: [The captain called his daughter in, And handed her the key., She locked him in the cabin then, And took the ship to sea.]
    ends: [Line 1, Line 4]
    hint: Long and short lines take turns, and she cannot lock a door without something first.
    why: The beats run 4, 3, 4, 3, with "key" and "sea" closing the short lines. The surprise lands just before the last silence.
  memory:
    icon: musical-notes
    text: Ballads lived for centuries in people's memories, and it shows. They repeat whole phrases. They sometimes rhyme inside a long line. And they leap from one event to the next without explaining. The Mariner says "I shot the Albatross", and in over 600 lines never tells us why.
  habits:
    match: Match each piece of the Ancient Mariner to the ballad habit that it shows best.
    answer:
      The fair breeze blew, the white foam flew: Rhyme inside a line
      Day after day, day after day: A repeated phrase
      With my cross-bow / I shot the Albatross: A deed with no reason given
    hint: Listen for an echoed sound, then for echoed words.
    why: Rhyme and repetition hand the singer the next words. The missing reason gives listeners something to wonder about.
  fit-the-beat:
    gap: 'Make the second line exactly three beats long. "The king sat down to eat his bread / And ___."'
    answer: found a golden ring
    wrong: [choked, found a ring, found a tiny golden ring]
    hint: Tap the strong syllables, and leave one tap over for the silence.
    why: And FOUND a GOLD-en RING has three. The others give one, two and four.
