takeaway: We track things through time both by their material and by their continuous history, and the ship of Theseus shows that the two tests can disagree.
keywords: [ship of Theseus, identity, change, same thing, paradox, planks, replacement, Plutarch, persistence]
steps:
  planks:
    title: A very well-kept ship
    text: The Athenians preserved the ship of their hero Theseus for centuries, says Plutarch, replacing each timber as it rotted. Philosophers argued over whether it was still the same ship. Do the repairs yourself, and watch for the moment at which it stops being his.
    figure:
      alt: A Greek ship has a hull of 20 dark planks. One at a time they are replaced by pale ones, until none of the originals is left.
      drawing:
        height: 180
        sliders:
          replaced: { label: Planks replaced, min: 0, max: 20, step: 1, value: 4 }
        readouts: { Original wood: '{100 - 5*replaced}%' }
        svg: |
          <defs><clipPath id=hull><path d="M30 104 H290 Q280 140 296 156 H84 Q44 150 30 104Z"/></clipPath></defs><rect w=320 h=180 fill=#D5E8F3/><rect y=154 w=320 h=26 fill=#4F94C4/><path d="M160 104 V10 M104 20 H216 M34 108 Q12 66 40 62 M286 106 L294 80" stroke=#5A3D28 sw=5 fill=none/><path d="M108 22 H212 Q224 58 212 88 H108 Q120 58 108 22Z" fill=#FBF3E0/><repeat n=3><path d="M{128 + i*28} 22 h10 q12 36 0 66 h-10 q12 -30 0 -66Z" fill=#C8423B/></repeat><g clip-path="url(#hull)"><repeat n=20><rect x={30 + (i % 5)*53.4} y={104 + floor(i/5)*13} w=53.4 h=13 fill="{(i*7) % 20 < replaced ? '#EBC987' : '#7A5230'}" stroke=#3B281B sw=1/></repeat></g><ellipse cx=268 cy=118 rx=8 ry=5 fill=white/><circle cx=270 cy=118 r=3 fill=black/>
  cut-off:
    gap: Someone says that this is Theseus's ship as long as more than half of the wood is original. By that rule, his ship ceases to exist with replacement number ___.
    figure: planks
    answer: 10
    accept: [ten]
    hint: Exactly half is not more than half.
    why: The tenth repair takes it from 55% to 50%. Yet it is just like the ninth, and the crew notice nothing. Any cut-off makes one routine repair destroy a ship.
  two-sames:
    icon: coin
    text: The word "same" has two senses. Two new coins are **qualitatively** the same, meaning exactly alike. You and a baby in an old photograph are **numerically** the same, meaning one individual, though hardly alike at all. The puzzle is about the second sense.
  which-same:
    match: Match each case to the kind of sameness in it.
    answer:
      Two phones fresh from one production line: Alike, but two things
      A tadpole and the frog that it becomes: Unlike, but one thing
      My mug now and a second ago: Alike, and one thing
    hint: Ask separately whether they match, and how many there are.
    why: Change is possible only because one thing can be unlike its earlier self.
  rebuilt:
    text: So perhaps a ship survives any repairs, provided that they are gradual. Thomas Hobbes added a twist. Suppose that someone saves every discarded plank, and finally puts them all together in their old order. Now there are two ships, each with an excellent claim.
    figure:
      alt: The original dark ship leads to two ships. One is pale, and linked by a continuous history. The other is dark, and linked by the same planks.
      drawing:
        height: 200
        let: { xs: [160, 66, 254], ys: [48, 158, 158], woods: ['#8A5C36', '#EBC987', '#8A5C36'], names: [Original, Repaired, Reassembled] }
        svg: |
          <repeat n=3><g transform="translate({xs[i]} {ys[i]})"><path d="M0 0 V-42" stroke=brown-mid sw=3/><path d="M-20 -38 h40 q5 16 0 30 h-40 q5 -14 0 -30Z" fill=red-mid/><path d="M-50 -14 Q-50 0 -42 0 H44 L50 -10 Q44 10 52 18 H-28 Q-54 14 -50 -14Z" fill={woods[i]} stroke=#5A3D28 sw=1/><path d="M-44 6 H46 M-38 12 H47" stroke=#5A3D28 sw=1/><text x=0 y=31 bold>{names[i]}</text></g></repeat><arrow from=116,78 to=88,112 color=teal sw=3/><arrow from=204,78 to=232,112 color=orange sw=3/><text x=52 y=82 color=teal>continuous<br/>history</text><text x=262 y=82 color=orange>same<br/>planks</text>
  both:
    tap: A repaired ship and a reassembled ship lie side by side. Why can we not say that each is numerically the original?
    answer: Then they would be one ship
    wrong:
      They no longer look exactly alike: Looking alike is the other sense of "same".
      The original has no planks left anywhere: All of its planks are right there, in one of the two.
    hint: If A is B, and A is C, what follows about B and C?
    why: Things identical to the same thing are identical to each other. But you could sink one of these ships and sail the other.
  verdicts:
    match: One ship has been gradually repaired, and another built from its old planks. Match each principle to the ship that it counts as the original.
    answer:
      A thing is its material, suitably arranged: The reassembled ship
      A thing follows its unbroken career: The repaired ship
      A thing ends for good when any part goes: Neither ship
    hint: Apply each rule strictly.
    why: Normally material and career travel together, so we never have to decide which we meant. A thought experiment pulls them apart.
  against-history:
    tap: Which everyday case is the best evidence that sameness sometimes follows the parts, and not an unbroken working life?
    answer: A watch lies in pieces for a year, and is then put together
    wrong:
      A river keeps its name as its water flows away: Here the material changes and the career continues.
      A team outlasts all its founding players: This too favours continuous history.
    hint: Find the case with a gap in the career.
    why: You would say that you had got your own watch back. So if no repairs had been made, the reassembled ship would win easily. It seems odd that a rival elsewhere could change what it is.
  convention:
    text: Perhaps there is no hidden fact to find. In an ancient Buddhist dialogue, the monk Nagasena argues that "chariot" is just a convenient name for parts working together. Once you know where every plank went, you may know everything, and what remains is to decide how to talk.
  purposes:
    gap: If "the same ship" depends on our purposes, then an archaeologist looking for the original builders' tool marks should choose ___.
    answer: the one made of the old planks
    wrong: [the one kept in service, either one equally]
    hint: Where is the evidence now?
    why: The harbour master collecting mooring fees would choose the other. Neither need be making a mistake.
  you:
    icon: bust-in-silhouette
    text: Your body is under repair too. The lining of your gut is replaced within days, and your red blood cells in about four months. Could it be just a matter of words whether tomorrow's person is you?
    reveal: Nagasena thought so. Most of us feel that **here there must be a real answer**.
