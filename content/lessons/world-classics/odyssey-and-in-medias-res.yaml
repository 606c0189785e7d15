takeaway: Beginning in the middle gives a reader two questions at once, what happens next and how things came to this.
keywords: [Odyssey, Homer, Odysseus, in medias res, flashback, opening, Cyclops, Greek epic, Penelope]
steps:
  where-to-start:
    title: Ten years to get home
    icon: sailboat
    text: Odysseus leaves Troy with twelve ships. He blinds a one-eyed giant, visits the dead, loses every sailor and spends seven years held by the goddess Calypso. Where in those ten years does Homer's *Odyssey* begin?
    reveal: "**In the last few weeks.** Its first scene on earth is his house, full of men who want to marry his wife."
  two-orders:
    text: So the poem has two orders, one in which things happen and one in which you hear of them. Step through the telling and watch it jump. Opening when the action is far along is called starting **in medias res**, Latin for "into the middle of things".
    figure:
      alt: Five episodes in order of time are Troy, the wanderings, Calypso, a feast and home. The poem first tells the escape from Calypso, then the feast, then jumps back to the wanderings, then forward to home.
      caption: Odysseus's own thread, not to scale. Books 1 to 4 follow his son.
      drawing:
        height: 196
        sliders:
          part: { label: The telling, stages: [Book 5, Books 6–8, Books 9–12, Books 13–24] }
        let:
          icons: [horse, eye, desert-island, amphora, bow-and-arrow]
          names: [Troy, Monsters, Calypso, Feast, Home]
          positions: [2, 3, 1, 4]
          notes: [He leaves Calypso alone on a raft, Strangers take in the castaway, He tells them how he lost his fleet, He reaches Ithaca and faces the suitors]
        svg: |
          <circle cx={34 + positions[part]*63} cy=74 r=27 color=orange/>
          <repeat n=5><icon name={icons[i]} x={34 + i*63} y=74 size=34/><text x={34 + i*63} y=113 size=12 bold>{names[i]}</text></repeat>
          <arrow from=10,132 to=270,132 color=muted sw=1.5/><text x=294 y=132 color=muted size=12>time</text>
          <arrow if="part > 0" d="M{34 + positions[max(0, part-1)]*63} 44 Q{34 + (positions[max(0, part-1)] + positions[part])*31.5} 0 {34 + positions[part]*63} 44" color=orange sw=3/>
          <box x=160 y=170 w=304 color=orange>{notes[part]}</box>
  told-order:
    sort: Step through the figure. In what order does the poem narrate these events in full?
    figure: { from: two-orders, alt: "In order of time, Troy is followed by the monsters (Books 9 to 12), Calypso (Book 5), a feast (Books 6 to 8) and home (Books 13 to 24)." }
    answer: [Odysseus builds a raft to leave Calypso, Strangers welcome him to a feast, He blinds the one-eyed monster, He fights the suitors at home]
    ends: [Told first, Told last]
    hint: Follow the book numbers, not the arrow of time.
    why: The monster comes first in his life but third in the telling. It reaches us as a story that he tells at the feast.
  flashback:
    text: A jump back to earlier events is a **flashback**. The monsters that everyone remembers fit into this one after-dinner speech. Starting late lets the poem spend most of its length on a different question. Can a man who has been away twenty years get his home back?
    figure:
      alt: Of the poem's books, four follow the son, four cover the raft and feast, four hold the flashback and twelve cover the homecoming.
      bar:
        title: Books of the Odyssey
        horizontal: true
        bars: [[His son’s search, 4], [Raft and feast, 4], [Flashback, 4], [Homecoming, 12]]
        highlight: Flashback
  share:
    estimate: Odysseus's years of wandering fill just 4 of the poem's 24 books. What percentage of the books is left for its last few weeks?
    answer: 83
    unit: '%'
    tolerance: 0.04
    hint: Count the books outside the flashback.
    why: 20 of 24 is about 83%. The space that a story gives to something shows what it cares about.
  who-says:
    tap: Odysseus himself narrates the monsters. His crew are all dead, and he needs his listeners to give him a ship. What does this arrangement allow a reader to wonder?
    answer: Whether he is polishing the tale
    wrong:
      Whether he will survive the one-eyed giant: He is sitting there telling it. A flashback gives up that kind of suspense.
      Whether any of his crew will get home: He arrived alone, so we know from the start that they will not.
    hint: Who could contradict him, and what does he stand to gain?
    why: The poet confirms some of it, such as the blinding. But most details rest on the word of a famous liar with an audience to impress.
  two-questions:
    icon: red-question-mark
    text: An opening at the very beginning mainly makes you ask what comes next. A late opening shows a result without its cause, so you also ask how it came to this. A great commander sits weeping on a beach. Where are his twelve ships?
  pick-opening:
    tap: Amara enters a baking contest, cheats, is found out and runs. Which first sentence starts her story in medias res?
    answer: Amara crouched in the van, still holding the trophy.
    wrong:
      Amara had loved baking since she was four years old.: This is background from before the action starts.
      One morning, Amara noticed a poster for a contest.: This is the first link in the chain, with nothing yet to explain.
      Bang! Amara's alarm clock fell off the shelf.: A loud opening is not the same as a late one.
    hint: Which one makes you ask what has already happened?
    why: Hiding with a trophy is a result without its cause. You want to go backwards and forwards at once.
  untangle:
    timeline: '"Kofi clung to the upturned boat. He had ignored the storm warning, having already promised the island its medicine. Soon a light would find him." Order the events as they happened.'
    answer: { Kofi makes a promise: Morning, He ignores a warning: Afternoon, He clings to the boat: Evening, A light finds him: Night }
    hint: The words "had", "already" and "would" are signposts.
    why: The passage opens on the third event, steps back twice and then points ahead. You rebuilt the true order just as Homer's listeners did.
