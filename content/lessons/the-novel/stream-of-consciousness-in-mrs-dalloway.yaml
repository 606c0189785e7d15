takeaway: Stream of consciousness follows thought by association, so a moment of clock time can hold years, and a shared sight can carry us into another mind.
keywords: [stream of consciousness, Virginia Woolf, Mrs Dalloway, modernism, memory, association, Big Ben, inner life, time]
steps:
  plunge:
    title: Thirty years in one breath
    icon: bouquet
    text: Virginia Woolf's novel of 1925 opens with Clarissa Dalloway, in her fifties, going out to buy flowers for a party. "The doors would be taken off their hinges". A few lines later she is eighteen, at a country house called Bourton. No chapter break warns you. How did she get there?
  hinge:
    text: '"What a lark! What a plunge! For so it had always seemed to her, when, with a little squeak of the hinges, which she could hear now, she had burst open the French windows and plunged at Bourton into the open air." This is **stream of consciousness**, narration that moves by association.'
    figure:
      alt: A line of thought runs along the present, past flowers, hinges and fresh air. It dives to the past at Bourton, where there are also hinges and fresh air, and Peter. Then it resurfaces at Peter's return from India.
      drawing:
        height: 176
        svg: |
          <rect w=320 h=78 rx=8 fill=surface/><rect y=84 w=320 h=92 rx=8 fill=blue-soft/><text x=8 y=14 anchor=start bold>London, now</text><text x=8 y=162 anchor=start bold color=blue>Bourton, at 18</text><arrow d="M12 56 H124 C160 56 60 120 104 120 H226 C262 120 236 56 268 56 H312" color=purple sw=3/>
          <g fill=purple><circle cx=32 cy=56 r=5/><circle cx=226 cy=120 r=5/><circle cx=274 cy=56 r=5/></g><g fill=orange-mid><circle cx=82 cy=56 r=6/><circle cx=108 cy=120 r=6/></g><g fill=teal-mid><circle cx=126 cy=56 r=6/><circle cx=166 cy=120 r=6/></g><g size=12><text x=32 y=40>flowers</text><text x=82 y=40>hinges</text><text x=134 y=40>fresh air</text><text x=108 y=138>hinges</text><text x=166 y=138>fresh air</text><text x=226 y=138>Peter</text><text x=268 y=31>Peter is due<br/>back from India</text></g>
  bridge:
    gap: 'In this new passage, the bridge from present to past is "___".'
    text: '"He must sign by noon. Someone was peeling an orange. How cold the ward had been, and his father''s thumbs working at the peel. Where was that pen?"'
    answer: an orange
    wrong: [by noon, the ward, that pen]
    hint: What is present in both times?
    why: A smell in the office opens a hospital years ago. The jump is not random, though no "this reminded him" marks it.
  chain:
    sort: Rebuild this stream of thought. Each link should suggest the next.
    answer: ['The kettle was starting to whistle', 'like the guard on the platform at Lagos', 'where Ada had waved her yellow scarf', 'and yellow would do nicely for the kitchen']
    hint: Start with something that is really happening, and look for a shared sound, place or colour.
    why: A sound leads to a place, the place to a person, and a colour back to the present. It has an order, though not that of an argument.
  aeroplane:
    text: Woolf also flows between minds. She puts something in public view, such as a backfiring car or an aeroplane writing an advertisement in smoke. The narration rises out of one watcher and comes down in another. One is Septimus, a former soldier broken by the war.
    figure:
      alt: Three people watch the same smoke letters. Mrs Bletchley reads a brand name, Kreemo. Mr Bowley reads toffee. Septimus thinks that they are signalling to him.
      drawing:
        height: 216
        sliders:
          watcher: { label: Mind, stages: [Mrs Bletchley, Mr Bowley, Septimus] }
        let: { thoughts: ['“Kreemo”', '“It’s toffee”', '“they are signalling to me”'], coats: ['#A9472F', '#3F5F45', '#6B5A48'] }
        svg: |
          <rect w=320 h=176 fill=#8FBFE3/><rect y=156 w=320 h=20 fill=#7FA05A/><path d="M74 20 V60 M98 20 L76 42 L100 62 M144 22 H120 V60 H146 M120 41 H138 M180 22 a18 20 0 1 0 4 0 M204 46 Q226 52 244 36" stroke=white sw=6 opacity=0.8 fill=none stroke-dasharray="14 8"/><icon name=small-airplane x=270 y=30 size=38 flip/>
          <path d="M{64 + watcher*96} 114 L70 66 H200Z" fill=#FFF3C4 opacity=0.55/><repeat n=3><circle cx={64 + i*96} cy=120 r=9 fill=#E5B48F/><path d="M{51 + i*96} 166 q0 -36 13 -36 t13 36Z" fill={coats[i]}/></repeat><box x=160 y=197 w=280 color=blue bold>{thoughts[watcher]}</box>
  what-it-shows:
    tap: Enter each watcher's mind. What does the aeroplane let Woolf show?
    figure: aeroplane
    answer: People share a moment while living in different worlds
    wrong:
      Advertising makes everybody think exactly the same thing: The same smoke gives these three people three different thoughts.
      The watchers are able to sense each other's thoughts: Only the narration crosses between them.
    hint: What is the same for all three, and what is not?
    why: The object joins them and their readings divide them. Septimus's illness appears as an extreme form of what everyone is doing.
  clock:
    icon: mantelpiece-clock
    text: Against this inner time stands Big Ben. "First a warning, musical; then the hour, irrevocable." The whole novel covers one June day, and Woolf's working title was *The Hours*. The chimes pull each mind back to the surface, and tell the reader where everyone is.
  pace:
    estimate: Mrs Dalloway has about 64,000 words. They cover one day. At that rate, how many words would a single week need?
    answer: 448000
    unit: words
    tolerance: 0.05
    hint: Each waking day takes one whole novel.
    why: 7 × 64,000 = 448,000, far longer than Middlemarch, which covers nearly three years. Attention to thought slows the clock enormously.
  jobs:
    match: Match each device in a stream-of-consciousness novel to its job.
    answer:
      A smell recalls a childhood room: Moving through time within one mind
      Two strangers hear the same siren: Moving between minds at one time
      A clock strikes in the middle of a daydream: Returning to the public present
    hint: Ask what stays fixed in each, and what changes.
    why: With these three moves Woolf can go anywhere in London or in the past without a narrator's "meanwhile" or "years before".
  never-meet:
    tap: Clarissa and Septimus never meet. She merely hears of his death at her party, and feels "somehow very like him". Why can that serve as a climax?
    answer: We have lived inside both minds
    wrong:
      It reveals that the two were secretly related all along: There is no hidden fact of that kind. The link is inward.
      It makes her abandon the party and her marriage: She goes back to her guests. Outwardly nothing changes.
    hint: What does the reader have that no character has?
    why: All day their thoughts have shared fears, images and even a line of Shakespeare. The plot is a pattern between minds that only the reader can see.
