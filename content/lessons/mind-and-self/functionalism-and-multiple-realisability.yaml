takeaway: Functionalism defines a mental state by what it does, so that creatures made of quite different materials could share it.
keywords: [functionalism, multiple realisability, pain, alien, octopus, robot, identity theory, Hilary Putnam, artificial minds]
steps:
  alien:
    title: A visitor shuts its hand in the door
    icon: alien
    text: It shrieks, nurses the hand, can think of nothing else, and treats doors warily ever after. A scan shows no nerves at all, only tubes of fluid. A scientist says, "Pain is a kind of nerve activity, so it felt nothing." Would you shut the door on it again?
  identity:
    text: The scientist holds the **identity theory**, on which each kind of mental state is a kind of brain state, as water is H₂O. In the 1960s Hilary Putnam objected that pain seems **multiply realisable**. It could be built in many ways. Even on Earth, an octopus's brain is very unlike ours.
  by-job:
    tap: Some things are defined by their material, and others by their job. Which of these is multiply realisable?
    answer: A clock
    wrong:
      A diamond: It must be carbon. A perfect lookalike in glass is a fake.
      Table salt: It must be sodium chloride.
      Gold: It must be one particular element.
    hint: Which could you make from something entirely different, and still have the real thing?
    why: Springs, quartz and dripping water can all keep time. A water clock is not a fake clock.
  role:
    text: "**Functionalism** says that mental states are like clocks. Pain is whatever plays a certain **causal role**. It is caused by damage, it grabs attention and creates a wish for it to stop, and it leads to guarding and avoiding. The thing that fills the role is its **realiser**. Swap the realiser."
    figure:
      alt: Damage leads to a central state, which leads to guarding and to a wish for it to stop. The centre holds a nerve cell, a valve or a chip, while the arrows stay the same.
      drawing:
        height: 186
        sliders:
          creature: { label: Creature, stages: [Human, Alien, Robot] }
        let: { names: [Nerve cells, Fluid valves, Circuits] }
        svg: |
          <box x=40 y=112 color=red>Damage</box><box x=277 y=112 color=blue>Guarding</box><box x=160 y=20 color=purple>Wish for it to stop</box><arrow from=78,112 to=112,112/><arrow from=206,112 to=236,112/><arrow from=160,66 to=160,40/><circle cx=160 cy=112 r=44 color=grey/><text x=160 y=172 bold>{names[creature]}</text><g transform="translate(160 112)"><g if="creature == 0"><path d="M-12 -8 L-30 -16 M-12 -8 L-18 -30 M-12 -8 L2 -28 M-12 -8 L-30 8 M-12 -8 Q6 0 18 18 l14 0 m-14 0 l2 14" stroke=pink-mid sw=4 fill=none/><circle cx=-12 cy=-8 r=11 fill=pink-mid/><circle cx=-12 cy=-8 r=4 fill=black opacity=0.4/></g><g if="creature == 1"><path d="M-34 10 H34" stroke=green-mid sw=12/><path d="M-16 -4 L16 24 V-4 L-16 24Z" fill=teal-mid stroke=black stroke-opacity=0.3/><path d="M0 8 V-22 M-13 -22 H13" stroke=red-mid sw=5/></g><g if="creature == 2"><repeat n=4><path d="M{-15 + i*10} -29 V29 M-29 {-15 + i*10} H29" stroke=yellow-mid sw=3/></repeat><rect x=-21 y=-21 w=42 h=42 rx=4 fill=blue-mid/><rect x=-10 y=-10 w=20 h=20 fill=black opacity=0.3/></g></g>
  count:
    gap: Try all three creatures, and suppose that the arrows capture pain's whole role. A functionalist finds pain in ___.
    figure: role
    answer: all three
    wrong: [the human only, the two living ones, none of them]
    hint: Does the slider change anything that the theory cares about?
    why: The pattern of causes is the same, and for a functionalist the pattern is the pain. An identity theorist would pick only the human.
  not-behaviour:
    icon: performing-arts
    text: The role is more than outward behaviour. An actor screams with no damage and no wish for anything to stop. A proud athlete hides her agony because she wants to stay on the pitch. What a mental state makes you do depends on your **other** mental states.
  roles:
    match: Match each causal role to the state that it defines.
    answer:
      Caused by lack of water, it makes you seek a drink: Thirst
      Caused by signs of danger, it readies you to flee: Fear
      Caused by evidence, it guides how you pursue goals: Belief
      Caused by the unexpected, it makes you look again: Surprise
    hint: Go by what goes in and what comes out.
    why: You identified all four without being told anything about brains. Functionalists take that as a clue to what the words mean.
  gradual:
    text: Here is an argument for the view. Replace one of your neurons with a chip that sends exactly the same signals. Then another, and another. Your behaviour cannot change, so you keep saying that you feel fine. Could your experience really fade away without your noticing?
    figure:
      alt: Three heads hold the same network. Its nodes are all round neurons in the first, half square chips in the second and all chips in the third. Each says "I feel fine".
      drawing:
        height: 146
        svg: |
          <repeat n=3 as=j><g transform="translate({52 + j*106} 56)"><path d="M-24 62 V40 Q-44 26 -44 -2 Q-44 -48 0 -48 Q40 -48 41 -6 L49 12 L41 16 V30 Q41 40 22 39 V62Z" color=grey/><repeat n=6><path d="M{25*cosd(i*60)} {-6 + 25*sind(i*60)} L{25*cosd(i*60 + 60)} {-6 + 25*sind(i*60 + 60)} L0 -6" color=muted sw=1/></repeat><repeat n=6><rect x={25*cosd(i*60) - 6} y={-12 + 25*sind(i*60)} w=12 h=12 rx="{i < j*3 ? 0 : 6}" fill="{i < j*3 ? 'blue-mid' : 'pink-mid'}"/></repeat><text x=0 y=78>“I feel fine”</text></g></repeat>
  report:
    tap: Every one of your neurons has been replaced by a chip that sends identical signals. Suppose that chips cannot feel. What would you say when pinched?
    answer: '"Ouch, that really hurt!"'
    wrong:
      '"How odd, I felt nothing."': Different words would need different signals to your mouth.
      Nothing at all: The same signals still reach the same muscles.
    hint: What drives your speech?
    why: Anyone who denies that chips can feel must accept a being that is wholly wrong about its own experience. Some philosophers do accept that.
  nation:
    text: Ned Block replied that the theory is too generous. Give billions of people radios, and have them signal to each other exactly as the parts of a brain in pain do. The role is filled. Is there now a giant headache, which belongs to none of them but to the **crowd**?
  generosity:
    sort: Order these theories by how many kinds of thing they allow to feel pain.
    answer: [Pain is one type of human brain state, Pain is a role played in any living nervous system, Pain is a role played in anything at all]
    ends: [Fewest, Most]
    hint: Try a person, an octopus and a crowd with radios on each.
    why: The first seems to leave out an octopus, and the last lets in a crowd that mimics a brain by radio. The middle one owes us a reason why being alive should matter.
