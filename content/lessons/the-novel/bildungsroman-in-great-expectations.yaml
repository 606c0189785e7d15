takeaway: A bildungsroman follows a young person's formation, and Dickens makes it turn on losing illusions, told by an older self who can judge the younger.
keywords: [bildungsroman, coming of age, Great Expectations, Dickens, Pip, growing up, class, retrospective narrator]
steps:
  hands:
    title: The day he notices his hands
    icon: raised-hand
    text: Pip, an orphan, expects to become a blacksmith like kind Joe, who is raising him. He is sent to play cards with a rich girl, Estella. "And what coarse hands he has!" she says. "And what thick boots!" They are the same hands. What has changed?
    reveal: He has seen himself **through society's eyes**, and home will never fit again.
  pattern:
    text: Charles Dickens's *Great Expectations*, of 1861, is a **bildungsroman**, German for a novel of formation. A young person outgrows home, tries out a self in the wider world, is proved wrong and finds some place in society. The real plot is the making of a mind.
  new-life:
    timeline: Order the stages of this new bildungsroman.
    answer:
      A visitor laughs at Nia's village accent: Age 11
      She leaves for the capital and stops writing home: Age 18
      The mentor whom she copies proves to be a fraud: Age 24
      She begins a book in her mother's language: Age 30
    hint: An illusion has to be acquired and lived in before it can be lost.
    why: Shame, departure, disillusion and a new settlement. She cannot become the village child again, but she can choose what to keep.
  two-lines:
    text: A secret benefactor pays for Pip to become a London gentleman. He assumes that it is Estella's guardian, Miss Havisham. In fact it is Magwitch, an escaped convict whom he once fed, and who has made a fortune in Australia. Trace Pip's two kinds of progress.
    figure:
      alt: Pip's social standing climbs to a peak in London and then collapses. His kindness moves the opposite way, lowest in London and highest once he has lost the money.
      caption: A sketch of the usual reading.
      drawing:
        height: 228
        sliders:
          stage: { label: Stage, stages: [The marshes, Estella, London, The truth, The prison] }
        let:
          ranks: [134, 116, 34, 52, 130]
          kindness: [58, 84, 134, 122, 34]
          notes: ['Terrified, he still pities a starving convict.', He grows ashamed of the forge., 'Rich and idle, he dreads a visit from Joe.', He learns who paid and recoils from him., 'Penniless, he holds the dying convict’s hand.']
        svg: |
          <path d="M{32 + stage*64} 24 V158" color=line sw=22/><path d="M10 170 H310" color=muted sw=1/><repeat n=4><path d="M{32 + i*64} {ranks[i]} L{96 + i*64} {ranks[i+1]}" color=blue sw=3/><path d="M{32 + i*64} {kindness[i]} L{96 + i*64} {kindness[i+1]}" color=red sw=3/></repeat><text x=160 y=10 bold color=blue>Social standing</text><text x=44 y=32 bold color=red>Kindness</text><icon name=top-hat x={32 + stage*64} y={ranks[stage]} size=28/><icon name=red-heart x={32 + stage*64} y={kindness[stage]} size=24/><box x=160 y=202 w=312 h=42 color=grey>{notes[stage]}</box>
  relation:
    tap: Step through Pip's life. What do the two lines suggest about the usual story of rags to riches?
    figure: two-lines
    answer: Getting on is not the same as growing up
    wrong:
      Wealth slowly gives people the freedom to be generous: Pip is at his meanest when he is richest.
      Character is fixed in childhood and never alters: The red line falls a long way and then recovers.
    hint: Where is one line when the other peaks?
    why: Pip thinks that he is in a fairy tale with a godmother. His education begins when he finds that his gentility rests on a convict's labour.
  two-pips:
    text: Pip tells the story himself, many years later, so every "I" is two people. The **experiencing self** lives the moment, and the **narrating self** judges it. Of Joe's visit he writes, "If I could have kept him away by paying money, I certainly would have paid money."
    figure:
      alt: An older Pip writes at a desk. In his thought, a young Pip in a top hat turns his back on Joe.
      drawing:
        height: 184
        svg: |
          <rect x=140 y=4 w=174 h=150 rx=36 color=blue/><circle cx=122 cy=52 r=8 color=blue/><circle cx=98 cy=60 r=5 color=blue/>
          <path d="M58 118 H112 M106 118 V154 M26 100 V154 M26 134 H50" stroke=brown-mid sw=5 fill=none/><path d="M44 126 H68 V152" stroke=grey-mid sw=9 fill=none/><path d="M50 94 L42 122" stroke=purple-mid sw=20/><path d="M54 98 L78 111" stroke=purple-mid sw=7/><circle cx=54 cy=70 r=12 fill=grey-mid/><circle cx=58 cy=73 r=10 fill=#E5B48F/><path d="M82 114 l8 -20" color=ink/><text x=66 y=171 bold color=purple>Narrating self</text>
          <path d="M180 104 V128 M192 104 V128 M254 104 L250 128 M262 104 L270 128" stroke=grey-mid sw=7/><rect x=171 y=62 w=30 h=48 rx=9 fill=brown-mid/><circle cx=187 cy=49 r=11 fill=#E5B48F/><path d="M198 72 L220 82" stroke=#E5B48F sw=6/><path d="M250 62 h18 l2 44 h-26Z" fill=blue-mid/><circle cx=260 cy=50 r=10 fill=#E5B48F/><path d="M268 46 l7 1 l-6 6Z" fill=#E5B48F/><icon name=top-hat x=257 y=32 size=26 rotate=-12/><text x=186 y=142 size=12>Joe</text><text x=260 y=142 size=12>Pip</text><text x=228 y=171 bold color=blue>Experiencing self</text>
  which-self:
    tap: These sentences come from an imagined memoir. In which does the older, narrating self speak most clearly?
    answer: I called it ambition, having no better word yet for shame.
    wrong:
      I hid my mother's letter under the plate before my friends could see.: This gives the action just as it was lived.
      How I wished that she would stop writing!: This is the young self's feeling, with no later judgement.
    hint: Which needs knowledge that the young person lacked?
    why: '"Yet" looks back from a time when the right word has been learned. The distance between the two selves measures the growth.'
  converge:
    icon: handshake
    text: Late in the book, beside the captured Magwitch, Pip sees "a much better man than I had been to Joe". For once the young man on the spot passes the same verdict as the old one at the desk. He ends up working for his living as a clerk, and then a partner, abroad.
  when-ends:
    gap: A bildungsroman told in the first person is ready to end when the gap in understanding between its two selves has ___.
    answer: nearly closed
    wrong: [grown widest, first appeared, been hidden]
    hint: Who is the young character slowly turning into?
    why: The story is over when the hero has become someone capable of telling it.
  expectations:
    match: Growing up means rereading your own life. Match each of Pip's beliefs to its correction.
    answer:
      A grand lady is making my fortune: The money comes from an outcast
      Joe is an embarrassment: The blacksmith is the true gentle man
      Convicts have nothing to do with me: One of them has loved me like a son
    hint: Each correction concerns the same person or thing as the belief.
    why: All three mistakes come from one, which is judging worth by rank.
