takeaway: A plot is a chain of causes that upsets a life, raises a question and settles it at the climax.
keywords: [plot, story arc, Cinderella, climax, inciting incident, fairy tale, story structure, Perrault, beginning middle end]
steps:
  why-midnight:
    title: Why must the clock strike?
    icon: twelve-oclock
    text: A mistreated girl goes to a ball. The prince loves her, and they marry next morning. It has the same start and finish as *Cinderella*. Why would nobody retell it?
    reveal: Nothing is ever **in doubt**. Midnight snatches everything away just when we have seen what she could have.
  fortune-line:
    text: The novelist Kurt Vonnegut liked to draw stories as graphs, with time running along and the hero's luck running up. Try it on *Cinderella*, as Charles Perrault told it in 1697. Step through the tale and watch its shape appear.
    figure:
      alt: Cinderella's fortune starts low, dips when she is left out of the ball, climbs with her godmother's help and the dance, plunges at midnight, and soars when the slipper fits.
      caption: A sketch of one reading, not a measurement.
      drawing:
        height: 250
        sliders:
          scene: { label: Scene, stages: [Ashes, Invitation, Godmother, Ball, Midnight, Slipper test, Wedding] }
        let:
          ys: [148, 164, 112, 62, 142, 50, 26]
          icons: [broom, envelope, magic-wand, woman-dancing, twelve-oclock, high-heeled-shoe, crown]
          notes: [She scrubs floors for her stepfamily, A ball is announced and she is left out, A pumpkin becomes a coach, The prince has eyes for no one else, She runs home in rags and loses a slipper, The slipper fits her alone, She marries and forgives her stepsisters]
        svg: |
          <rect x=4 y=4 w=312 h=94 rx=8 fill=green-soft/><rect x=4 y=100 w=312 h=94 rx=8 fill=blue-soft/>
          <text x=12 y=18 anchor=start bold>Good fortune</text><text x=308 y=181 anchor=end bold>Bad fortune</text>
          <repeat n=6><path if="i < scene" d="M{30 + i*43} {ys[i]} L{73 + i*43} {ys[i + 1]}" color=purple sw=3.5/></repeat>
          <repeat n=7><g if="i <= scene"><circle cx={30 + i*43} cy={ys[i]} r=17 fill=card stroke=purple sw="{i == scene ? 3 : 1}"/><icon name={icons[i]} x={30 + i*43} y={ys[i]} size=23/></g></repeat>
          <box x=160 y=223 w=308 h=42 color=purple>{notes[scene]}</box>
  steepest-fall:
    tap: Step through Cinderella's fortunes to the end. Where has the storyteller put her steepest fall?
    figure: fortune-line
    answer: Just before her biggest rise
    wrong:
      At the very beginning: She starts low, so she has little to lose yet.
      Before she has tasted any happiness: The early dip is small. The big drop needs a height to fall from.
      In the final scene: That would be the shape of a tragedy.
    hint: Find the longest downward stretch and look at its neighbours.
    why: The crash at midnight comes after the ball and before the slipper test. We know exactly what she has lost, so winning it back feels far greater.
  four-parts:
    text: |-
      The invitation is the **inciting incident**. It disturbs ordinary life and raises a question: will she escape the ashes? Gains and setbacks, the **rising action**, keep the question open. The slipper test answers it, which makes that the **climax**. The wedding is the **resolution**, the new ordinary life.
  goat-story:
    match: "Here is a new story, in pieces: Amina and the lost goat. Match each piece to its job."
    answer:
      Amina finds the pen open and her goat gone: Inciting incident
      She follows its tracks until rain erases them: Rising action
      She hauls it from the river with one last pull: Climax
      That night she fits a stronger latch: Resolution
    hint: Decide what question the story asks. Which piece opens it, and which closes it?
    why: The empty pen asks whether she will get the goat back. The rain keeps us unsure, the river settles it, and the latch shows life afterwards.
  because:
    text: A plot is more than one thing after another. She flees **because** the spell is ending. She loses a slipper because she flees. The prince can find her because she lost it. The disaster itself produces the rescue, which is why the ending feels earned.
    figure:
      alt: A chain of four links runs from midnight to flight to the lost slipper to being found. Each causes the next.
      drawing:
        height: 112
        let:
          icons: [twelve-oclock, woman-running, high-heeled-shoe, prince]
          names: [Midnight, She flees, Shoe lost, Found]
        svg: |
          <repeat n=4>
            <rect x={8 + i*78} y=26 w=70 h=54 rx=26 fill=none stroke=yellow-mid sw=6/>
            <icon name={icons[i]} x={43 + i*78} y=53 size=32/>
            <text x={43 + i*78} y=99>{names[i]}</text>
          </repeat>
          <repeat n=3><path d="M{71 + i*78} 53 h22" color=brown sw=7/><text x={82 + i*78} y=14 bold color=brown>so</text></repeat>
  chain-of-causes:
    sort: Rebuild this plot so that each event causes the next.
    answer:
      - A baker oversleeps
      - Rushing, he uses salt instead of sugar
      - The ruined buns are thrown into the yard
      - The queen's runaway horse stops to lick them
      - The baker collects a royal reward
    hint: You should be able to say "and so" between each pair.
    why: Remove any link and the rest cannot happen. As with the lost slipper, the worst moment turns out to cause the happy ending.
  find-the-climax:
    gap: A mystery opens with a stolen ruby and asks who took it. Its climax is the ___.
    answer: unmasking of the thief
    wrong: [car chase halfway through, discovery of the theft, detective's journey home]
    hint: The noisiest scene need not be the one that settles things.
    why: A climax answers the story's main question. A quiet sentence in a drawing room can do that, while a chase only delays the answer.
  ye-xian:
    icon: tropical-fish
    text: Some 800 years before Perrault, a Chinese writer recorded the tale of **Ye Xian**. She has a cruel stepmother, gets fine clothes from magic fish bones, hurries from a festival and loses a golden shoe. A king searches for its owner. The details differ, but you could draw much the same line.
  name-the-shape:
    match: Match each line of fortune to the story that it draws.
    figure:
      alt: Three graphs of fortune over time. A starts high, sinks and recovers. B starts low, climbs and crashes. C rises, falls and rises higher.
      drawing:
        height: 124
        svg: |
          <repeat n=3><rect x={4 + i*106} y=4 w=100 h=46 rx=6 fill=green-soft/><rect x={4 + i*106} y=52 w=100 h=46 rx=6 fill=blue-soft/></repeat>
          <g color=purple sw=3>
            <arrow d="M12 30 C34 30 34 86 54 86 C72 86 78 44 94 22"/>
            <arrow d="M118 78 C140 78 146 14 166 14 C184 14 190 60 198 92"/>
            <arrow d="M224 84 C240 84 244 32 258 32 C270 32 268 78 280 78 C292 78 298 40 306 12"/>
          </g>
          <g bold size=15><text x=54 y=112>A</text><text x=160 y=112>B</text><text x=266 y=112>C</text></g>
    answer:
      Line A: A contented sailor is shipwrecked, then gets home
      Line B: A prisoner escapes on wings, soars and drowns
      Line C: A busker finds fame, loses her voice, then triumphs
    hint: Check where each character starts, and count the changes of luck.
    why: The sailor falls and recovers. The prisoner, Icarus, rises and falls, which is the shape of tragedy. The busker rises, crashes and rises again, just like Cinderella.
