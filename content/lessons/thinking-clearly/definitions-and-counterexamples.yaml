takeaway: Test a definition by hunting for a clear case that it wrongly lets in or wrongly leaves out.
keywords: [definition, counterexample, meaning, too broad, too narrow, hot dog, sandwich, Plato, Diogenes]
steps:
  plucked:
    title: Plato's human
    icon: rooster
    text: An ancient story says that Plato defined a human being as "an animal with two legs and no feathers", and was much admired for it. Then Diogenes walked into the school carrying something. What was it?
    reveal: "**A plucked chicken.** It fitted the definition perfectly, and was clearly not a human."
  net:
    text: A case that proves a general claim wrong is a **counterexample**. A definition can meet two kinds. If it lets in something that does not belong, it is **too broad**. If it leaves out something that does, it is **too narrow**. Try these definitions of "bird".
    figure:
      alt: An eagle, a duck and a penguin are birds, and a bat, a bee and a turtle are not. "Lays eggs" catches all but the bat. "Has a hooked beak and flies" catches only the eagle. "Flies" catches all but the penguin and turtle. "Has feathers" catches the three birds.
      drawing:
        height: 206
        sliders:
          s: { label: A bird is an animal that, stages: [lays eggs, has a hooked beak and flies, flies, has feathers], value: 0 }
        let:
          animals: [eagle, duck, penguin, bat, honeybee, turtle]
          names: [Eagle, Duck, Penguin, Bat, Bee, Turtle]
          caught: [1, 1, 1, 0, 1, 1, 1, 0, 0, 0, 0, 0, 1, 1, 0, 1, 1, 0, 1, 1, 1, 0, 0, 0]
        svg: |
          <text x=32 y=44 bold>Birds</text><text x=32 y=136 bold>Not<br/>birds</text><path d="M8 90H312" color=line/>
          <rect x=84 y=187 w=14 h=14 rx=4 color=teal/><text x=106 y=194 anchor=start color=muted>Fits the definition</text>
          <repeat n=6><g transform="translate({106+i%3*84} {44+floor(i/3)*92})">
            <rect if="caught[s*6+i] == 1" x=-37 y=-38 w=74 h=76 rx=14 color=teal/>
            <icon name={animals[i]} x=0 y=-9 size=42/><text x=0 y=25 size=12>{names[i]}</text>
          </g></repeat>
  flying:
    tap: What is wrong with defining a bird as "an animal that flies"?
    figure: net
    answer: It is both too broad and too narrow
    wrong:
      It is only too broad: It does let in bats and bees. Now check whether every bird gets in.
      It is only too narrow: It does miss the penguin. Now check the lower row.
    hint: Set the slider, then look for mistakes in each row.
    why: It lets in the bat and leaves out the penguin. The two faults are separate, so a definition can have both at once.
  hunt:
    match: Match each definition to the counterexample that sinks it.
    answer:
      A chair is anything that you sit on: A saddle
      A chair is a seat with a back and four legs: An office chair on one column
      A clock is anything that shows the time: A train ticket with the hour stamped on it
      A clock tells the time with moving hands: A digital alarm
    hint: Some of these let too much in, and some keep too much out.
    why: The saddle and the ticket fit the words without being the thing. The office chair and the alarm are the thing without fitting the words.
  lying:
    title: Repair and try again
    text: Each counterexample shows you what to fix. Is lying "saying something false"? Then a pupil who gets a sum wrong is a liar. Is it "saying what you **believe** is false"? Better, but actors do that every night. Step by step, you discover what you meant all along.
    figure:
      alt: A mistaken pupil, an actor and a swindler all say something false. Only the actor and swindler believe it false. Only the swindler is lying.
      table: |
        _ | Says a false thing | Believes it false | Lying?
        Pupil | Yes | No | No
        Actor | Yes | Yes | No @orange
        Swindler | Yes | Yes | Yes @orange
  repair:
    gap: To leave out actors but keep swindlers, define lying as saying what you believe is false, in order to ___.
    answer: deceive someone
    wrong: [earn some money, stir up feelings, hold people's attention]
    hint: Test each ending on both of them. It must fit only one.
    why: Actors also earn money, stir feelings and hold attention. But they do not expect to be believed. Philosophers still debate whether even this definition covers every lie.
  widths:
    sort: Order these definitions of "sandwich" by how much they let in.
    answer: [Cheese between two slices of bread, Any filling between two slices of bread, Any filling held in bread, Any food that includes bread]
    ends: [Narrowest, Broadest]
    hint: Each should include everything in the one before, and more.
    why: A hot dog in its hinged bun first gets in at "any filling held in bread". By the last definition, even bread pudding is a sandwich.
  hot-dog:
    text: So is a hot dog a sandwich? People who know all about hot dogs still disagree, which makes it a **borderline case**. Many everyday words have blurred edges. A counterexample has force only when it is a clear case, one that your opponent will accept too.
    icon: hot-dog
  clear-case:
    tap: Someone defines a sport as "any activity with winners and losers". Which counterexample is strongest?
    answer: An election
    wrong:
      A chess match: People disagree about chess, so your opponent can simply call it a sport.
      A tennis final: That fits the definition and is a sport, so it does no damage.
      An afternoon nap: It is not a sport, but the definition does not claim that it is.
    hint: You need something that fits the words, and that nobody would call a sport.
    why: An election has winners and losers and is clearly no sport. So the definition is too broad.
