takeaway: In a story built on an epiphany, the climax is a change in what someone sees, set off by a trivial detail for which the whole story has prepared.
keywords: [epiphany, James Joyce, Dubliners, Araby, The Dead, short story, realisation, ending, insight]
steps:
  nothing-happens:
    title: A boy does not buy a vase
    icon: amphora
    text: A Dublin boy adores his friend's sister, and promises to bring her something from a bazaar called Araby. His uncle comes home late with the money. By the time he arrives, the stalls are closing. He buys nothing. That is the whole plot of James Joyce's "Araby". Where is the climax?
    reveal: "**Inside him**, in the last sentence."
  bazaar:
    text: For days the name has cast "an Eastern enchantment" over him, and he has pictured himself as a knight bearing a chalice through foes. Now he hears coins being counted, and a stallholder flirting with two men. "O, I never said such a thing!" "O, but you did!" Walk him in.
    figure:
      alt: A golden palace of domes under stars fades into a dim hall with shuttered stalls, two jars and a very small boy.
      drawing:
        height: 186
        sliders:
          distance: { label: Steps inside, min: 0, max: 10, step: 1, value: 0 }
        readouts: { He feels like: "{distance < 4 ? 'a knight on a quest' : distance < 8 ? 'a late customer' : 'a fool'}" }
        svg: |
          <rect w=320 h=186 fill=#2B2B30/><rect y=152 w=320 h=34 fill=#45423F/><path d="M10 152 V60 Q160 -30 310 60 V152 M10 60 H310" stroke=#55565E sw=3 fill=none/><repeat n=3><rect x={26 + i*96} y=92 w=76 h=60 fill="{i == 2 ? '#8C8062' : '#4E4B4A'}"/><path d="M{22 + i*96} 92 l8 -14 h68 l8 14Z" fill=#6B5550/></repeat><text x=64 y=120 size=12 color=white>Closed</text><repeat n=2><path d="M{232 + i*38} 118 h10 q-2 6 4 12 q4 12 -4 22 h-10 q-8 -10 -4 -22 q6 -6 4 -12Z" fill=#C9D1DC/></repeat>
          <g opacity={1 - distance/10}><rect w=320 h=186 fill=#43287A/><repeat n=20><circle cx={noise(i)*320} cy={noise(i+40)*70} r=1.3 fill=white/></repeat><repeat n=3><g transform="translate({70 + i*90} 152) scale({i == 1 ? 1.25 : 0.9})"><path d="M-28 -60 C-50 -90 -8 -96 0 -114 C8 -96 50 -90 28 -60Z" fill=#F2C14E/><rect x=-42 y=-60 w=84 h=60 fill=#F6E2B3/><path d="M-16 0 V-30 Q-16 -42 0 -50 Q16 -42 16 -30 V0Z" fill=#D9564A/></g></repeat></g>
          <g transform="translate(160 180) scale({1.25 - distance*0.06})"><path d="M-4 -16 V0 M4 -16 V0" stroke=#8D9AC0 sw=5/><rect x=-9 y=-38 w=18 h=26 rx=6 fill=#8D9AC0/><circle cy=-46 r=8 fill=#9C6B3F/></g>
  why-chatter:
    tap: Walk the boy into the bazaar. He thinks of his love as a holy quest. Why might overhearing some silly flirting shake him so badly?
    figure: bazaar
    answer: It looks like his own romance, seen from outside
    wrong:
      It tells him that the girl loves someone else: The speakers are strangers, and say nothing about her.
      It shows that he has come to the wrong bazaar: It is the right place. That is the trouble.
    hint: What is he doing there, in plain words?
    why: Joyce does not explain, but this is the usual reading. The boy is one more male hoping to impress a girl, in a shop.
  epiphany:
    icon: light-bulb
    text: '"Gazing up into the darkness I saw myself as a creature driven and derided by vanity; and my eyes burned with anguish and anger." Joyce called such a moment an **epiphany**, borrowing the church''s word for a showing of the divine. In *Dubliners*, of 1914, the trigger is usually something small and ordinary.'
  real-epiphany:
    tap: Which ending is an epiphany in Joyce's sense?
    answer: Hearing herself scold, a woman recognises her mother's voice
    wrong:
      Opening a letter, a woman learns that she is rich: Her circumstances change, but not her understanding of herself.
      Comparing two alibis, a detective identifies the thief: That solves a puzzle that she was already working on.
    hint: Look for a trivial cause and an unsought change of view.
    why: Nothing has happened that a camera would notice, yet her whole life looks different.
  the-dead:
    text: The small trigger works because the story has loaded it. In "The Dead", Gabriel spends a party worrying about the impression that he makes. He sees his wife on the stairs, rapt by a song, and glows with desire. Later he learns that she was remembering a boy who, she thinks, died for her.
    figure:
      alt: Through the story, outward action stays low and flat. Gabriel's opinion of himself wobbles, climbs through his speech and the song, and plunges at the hotel.
      caption: A sketch of “The Dead”.
      plot:
        height: 180
        x: { min: 0, max: 10, ticks: [[1, Arrival], [4.5, Speech], [7, Song], [9.3, Hotel]] }
        y: { min: 0, max: 11, ticks: none }
        series:
          - { points: [[0, 6], [1, 4.5], [2, 6], [3, 4.6], [4.5, 7.5], [7, 9], [8.6, 10], [9.3, 3], [10, 2.4]], smooth: true, label: His self-regard, color: purple }
          - { y: 1.2 + 0.2*sin(2*x), label: Outward drama, color: grey }
  load-it:
    sort: Order these parts of a new story so that they build to an epiphany.
    answer: [A retired boss tells everyone that the office needs him, He drops in to offer advice, A receptionist asks him how to spell his name, He sits for a long time in the car park]
    hint: Set up the illusion before you puncture it, and then leave a silence.
    why: The receptionist's question would be nothing in another story. Here it meets the one belief that he lives by.
  triggers:
    match: Match each illusion to the trivial thing that could break it.
    answer:
      My son still needs me: He has sewn on his own button
      I am still young: Someone offers me a seat on the tram
      I am only staying here for a while: The sapling that I planted shades the roof
    hint: The detail must quietly contradict the belief.
    why: None of these is news, exactly. Each makes visible something that the person has managed not to see.
  snow:
    icon: snowflake
    text: Gabriel ends at the window, hearing the snow fall "upon all the living and the dead". Is he newly humble and joined to everyone, or just defeated? Joyce stops before we can find out. An epiphany is a character's experience, and it may be partial or even one more pose.
  doubt:
    gap: The boy in "Araby" goes from holy knight to "a creature driven and derided by vanity". A sceptical reader might note that his new view of himself is just as ___ as the old.
    answer: theatrical
    wrong: [cheerful, modest, practical]
    hint: Listen to the style of the sentence, and remember what has really happened.
    why: A child has been late for a bazaar, and describes it like a damnation. He may have swapped one grand role for another.
