takeaway: Parody copies the habits of a kind of story and puts them where they do not fit, so that you suddenly see them.
keywords: [Don Quixote, Cervantes, parody, windmills, Sancho Panza, knight, spoof, Spain, conventions, comedy]
steps:
  too-many-books:
    title: A fan goes too far
    icon: books
    text: Spanish readers of the 1500s loved romances about wandering knights. In Miguel de Cervantes's novel of 1605, a country gentleman of about fifty reads so many that his brain dries up. He patches a helmet with cardboard, names himself Don Quixote and rides out to find giants.
  windmills:
    text: He finds thirty or forty at once, waving their long arms. His neighbour Sancho Panza, hired as squire, asks, "What giants?" Slide from Sancho's eyes to his master's.
    figure:
      alt: Two white windmills on a dry plain gradually turn into giants, with arms where the sails were.
      drawing:
        height: 190
        sliders:
          books: { label: Romances read, min: 0, max: 100, step: 10, value: 0 }
        svg: |
          <rect w=320 h=190 fill=#BFDDF0/><rect w=320 h=190 fill=#7A4E8C opacity={books/170}/><path d="M0 160 Q160 138 320 154 V190 H0Z" fill=#D6B36A/>
          <icon name=horse x=46 y=152 size=56 flip/><path d="M42 144 V122 M42 144 l4 14" stroke=#59616E sw=7/><circle cx=43 cy=111 r=6 fill=#E5B48F/><path d="M34 108 h18 l-4 -6 h-10Z" fill=#C99A2B/><path d="M30 134 L108 112" stroke=#6B4423 sw=2.5/>
          <repeat n=2 as=j><g transform="translate({176 + j*98} {160 - j*8}) scale({1 - j*0.32})">
            <g opacity={1 - books/100}><path d="M-26 0 L-21 -82 H21 L26 0Z" fill=#FAF6EC/><path d="M-24 -82 L0 -108 L24 -82Z" fill=#4C505A/><rect x=-7 y=-22 w=14 h=22 fill=#6B4423/><repeat n=4><g transform="translate(0 -82) rotate({45 + i*90})"><path d="M0 0 V-66" stroke=#6B4423 sw=3/><rect x=1 y=-66 w=14 h=48 fill=#E8DCC0 stroke=#6B4423 sw=1/></g></repeat></g>
            <g opacity={books/100}><path d="M-13 -34 L-17 -6 M13 -34 L17 -6 M-18 -80 L-40 -96 L-48 -126 M18 -80 L40 -96 L48 -126" stroke=#6F8F55 sw=15 fill=none/><path d="M-24 -88 H24 L27 -28 H-27Z" fill=#6B4423/><rect x=-26 y=-52 w=52 h=7 fill=#2B211A/><circle cy=-104 r=19 fill=#6F8F55/><path d="M-12 -112 l8 4 M12 -112 l-8 4 M-8 -94 q8 -6 16 0" stroke=#1E1512 sw=3 fill=none/></g>
          </g></repeat>
  his-eyes:
    match: Quixote turns each ordinary thing into its nearest match in a romance. What does he see?
    answer:
      A roadside inn: A castle
      Two dusty flocks of sheep: Armies about to clash
      A brass basin on a barber's head: A golden helmet
      A bony old farm horse: A noble steed
    hint: Look for the same shape or use, made grand.
    why: All four are in the novel. He never sees at random. He sees what the books have taught him to expect.
  parody:
    text: The regular habits of a kind of story are its **conventions**. A **parody** copies them faithfully but changes one thing, so that they look absurd. Cervantes keeps the knight's behaviour and swaps the world. The lance goes into a sail, and the sail throws him across the field.
    figure:
      alt: A grid of manner against subject. A grand manner with a grand subject is romance, and a plain manner with an ordinary subject is everyday realism. The two mismatched corners are comic.
      drawing:
        height: 212
        svg: |
          <text x=134 y=14 bold>Grand subject</text><text x=256 y=14 bold>Small subject</text><text x=36 y=72 bold>Grand<br/>manner</text><text x=36 y=164 bold>Plain<br/>manner</text>
          <rect x=76 y=28 w=116 h=86 rx=10 color=grey/><rect x=198 y=28 w=116 h=86 rx=10 color=orange/><rect x=76 y=120 w=116 h=86 rx=10 color=orange/><rect x=198 y=120 w=116 h=86 rx=10 color=grey/>
          <repeat n=2><icon name=dragon x=134 y={58 + i*92}/><icon name=ewe x=256 y={58 + i*92}/></repeat>
          <text x=134 y=97>“Yield, fiend!”</text><text x=256 y=97 bold>“Yield, fiend!”</text><text x=134 y=189 bold>“Go on, shoo.”</text><text x=256 y=189>“Go on, shoo.”</text>
  find-parody:
    tap: Which line parodies a tough detective story?
    answer: The biscuit was gone. In this nursery, nobody talks.
    wrong:
      The banker was dead. In this city, nobody talks.: The manner fits the subject, so this is the real thing.
      Detective stories are silly and all sound the same.: That criticises the style without copying it.
      A toddler took a biscuit and then fell asleep.: A small subject in a plain manner imitates nothing.
    hint: Look for a familiar voice in the wrong place.
    why: The grim voice is copied exactly and spent on a biscuit. The mismatch makes you hear the voice as a set of habits.
  no-money:
    icon: coin
    text: An innkeeper asks whether Quixote has any money. Not a coin, he answers, for he has never read of a knight carrying any. The innkeeper explains that the authors thought money and clean shirts too obvious to mention.
  exposes:
    gap: Parody can expose what stories leave out. A spoof in which a superhero spends a week on insurance forms points out that such films ignore ___.
    answer: the damage done by battles
    wrong: [the hero's secret identity, the villain's evil plan, the hero's special powers]
    hint: Which of these do the films hurry past?
    why: Like the innkeeper's bill, the forms bring in a dull fact that the genre needs you to forget.
  enchanter:
    tap: Flattened by a windmill, Quixote has to explain why it no longer looks like a giant. Which answer would keep him inside his books?
    figure: { from: windmills, values: { books: 50 }, alt: Shapes that are half windmill and half giant stand on a plain. }
    answer: An enchanter changed it to rob me of glory
    wrong:
      The sun was in my eyes, and I made a mistake: That is an everyday explanation, and it admits that there was no giant.
      I knew all along, and did it to amuse you: He is never joking. The comedy depends on his being sincere.
    hint: He needs a convention of romance that can explain away any evidence.
    why: That is just what he says. With wicked enchanters available, every defeat becomes more proof that he lives in a romance.
  beyond:
    icon: sparkling-heart
    text: Then something odd happens. Over hundreds of pages, the fool turns out to be brave and kind, and the sane people who play tricks on him look cruel. By setting bookish dreams against bills and bruises, a joke about old stories helped to start a new kind, the modern novel.
