takeaway: When one narrator's story sits inside another's, every voice reaches you through people with their own interests, and you must weigh the whole chain.
keywords: [Frankenstein, Mary Shelley, nested narrators, frame narrative, creature, monster, Walton, testimony, point of view]
steps:
  letters:
    title: Wrong book?
    icon: ship
    text: You open Mary Shelley's *Frankenstein*, of 1818, expecting a laboratory and a grunting monster. You get letters from an Arctic explorer to his sister. And at the centre of the book, who talks for six chapters, quoting Milton?
    reveal: "**The creature.** But his words have a long way to travel."
  boxes:
    text: The explorer, Walton, rescues Victor Frankenstein and writes down his story. Victor repeats what the creature told him. The creature recounts the history of a family whom he watched through a chink in a wall. Each narrator is **nested** in another. Move through the book.
    figure:
      alt: Four stacked bands, each shorter than the one beneath. Walton spans the whole book, Victor most of it, the creature the middle, and the family's history the very centre. The creature recalls his first days in Chapter 11, and boards Walton's ship in the last pages.
      caption: Chapters as numbered in the 1831 edition.
      drawing:
        height: 190
        sliders:
          part: { label: Reading, stages: [Opening letters, Chapter 5, Chapter 11, Chapter 14, Last pages] }
        let: { positions: [24, 82, 136, 166, 298], depths: [1, 2, 3, 4, 1], notes: [A stranger is found on the ice, The creature comes to life, The creature recalls his first days, How the family lost its fortune, The creature boards the ship and speaks] }
        svg: |
          <rect x=8 y=122 w=304 h=28 rx=5 color=blue/><rect x=40 y=91 w=244 h=28 rx=5 color=purple/><rect x=130 y=60 w=74 h=28 rx=5 color=green/><rect x=159 y=29 w=14 h=28 rx=4 color=orange/><text x=166 y=136 bold>Walton</text><text x=166 y=105 bold>Victor</text><text x=167 y=74 bold>Creature</text><text x=180 y=42 anchor=start color=orange bold>Family</text><arrow from={positions[part]},{127 - depths[part]*31} to={positions[part]},{151 - depths[part]*31} color=red sw=3/><text x=160 y=172>{notes[part]}</text>
  chain:
    sort: The family's history finally reaches Walton's sister in England. Order those who pass it along.
    answer: [The family in the cottage, The creature, Victor, Walton]
    ends: [Source, Last link]
    hint: Start with the innermost story and work outwards.
    why: Each tells or is overheard by the next. By the time that Margaret reads it, it has crossed three other minds.
  hand:
    text: Victor recalls waking on the night of the creation. The creature "muttered some inarticulate sounds, while a grin wrinkled his cheeks", and "one hand was stretched out, seemingly to detain me". Victor ran. Six chapters later, the creature describes his first days as cold, confused and tearful.
    figure:
      alt: The same outstretched hand appears twice. Lit in lurid green against black it suggests a threat. Lit warmly it suggests an appeal.
      drawing:
        height: 160
        let: { grounds: ['#17151C', '#F6E2B3'], skins: ['#9DB56A', '#C9A468'], names: [After Victor’s account, After the creature’s] }
        svg: |
          <repeat n=2><g transform="translate({i*164} 0)"><rect w=156 h=132 rx=8 fill={grounds[i]}/><path d="M0 76 L50 62 L58 92 L0 110Z" fill={skins[i]}/><ellipse cx=70 cy=73 rx=27 ry=22 fill={skins[i]}/><path d="M62 58 L72 36 L84 28 M86 58 L112 44 L128 44 M92 69 L122 62 L138 65 M92 80 L120 80 L134 85 M84 89 L106 96 L118 102" stroke={skins[i]} sw=10 fill=none/><path d="M54 76 Q70 74 76 60" stroke=black opacity=0.2 fill=none/><text x=78 y=147 size=12 bold>{names[i]}</text></g></repeat>
  reread:
    match: Victor Frankenstein describes fleeing from his creature, who is only hours old. Match each of Victor's phrases to a kinder reading.
    answer:
      Inarticulate sounds: A baby's babble
      A grin: A first smile
      A hand to detain me: Reaching for a parent
      I escaped: I abandoned him
    hint: Keep each action, and change only the assumption behind it.
    why: No fact has changed. Victor's "seemingly" marks the exact point at which he stopped observing and began interpreting.
  editor:
    icon: fountain-pen
    text: Can the inner story be trusted, then? Victor warns that the creature "is eloquent and persuasive", and he has killed several people. Yet Walton lets slip that Victor read his notes and "corrected and augmented them in many places", above all the conversations with his enemy.
  against-interest:
    tap: Victor hates the creature and has edited the record. Yet the creature's speeches still make Victor look cruel. What is the most reasonable inference?
    answer: Those parts are unlikely to be Victor's invention
    wrong:
      Everything that the creature claims must be true: It may be faithfully reported and still be self-serving.
      Nothing in the book can be given any weight: Bias has a direction, so you can allow for it.
    hint: Which way would you expect Victor's changes to lean?
    why: Testimony that damages the person passing it on gains credit. Courts and historians reason in the same way.
  direct:
    gap: Move through the book. The only place where the creature's voice reaches Walton without passing through Victor is in ___.
    figure: boxes
    answer: the last pages
    wrong: [the opening letters, Chapter 11, Chapter 14]
    hint: Find him speaking where only the bottom band lies under the marker.
    why: He steps out of the inner story and into the frame. Walton hears for himself that he is eloquent, and finds him grieving over Victor's body.
  mirrors:
    icon: mirror
    text: The frames also mirror each other. Walton, like Victor, risks lives for glory. Like the creature, he longs for a friend. And each inner narrator wants something from his listener. The creature wants Victor to make him a mate, and Victor wants Walton to kill the creature. No narrator stands above them to judge.
  new-nest:
    tap: In a new novel, a journalist records a widow, who repeats her late husband's tale of being cheated by his partner. Which addition would best test that tale?
    answer: The partner speaks to the journalist
    wrong:
      The widow recalls the tale in much more detail: That is more from the same chain.
      The husband's tale quotes the partner confessing: The confession would sit inside the very story that is in doubt.
    hint: Look for a route that avoids the interested parties in the middle.
    why: A voice that enters at the outer level is independent of the inner tellers. That is why the creature's last visit matters so much.
