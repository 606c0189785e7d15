takeaway: A habit is an action that a familiar cue sets off automatically, so you build or break one by managing cues and repeating.
keywords: [habit, routine, cue, willpower, 21 days, automatic, break a habit, repetition, resolution]
steps:
  popcorn:
    title: Week-old popcorn
    icon: popcorn
    text: Researchers gave cinema-goers free popcorn, either fresh or a week old. Nobody much liked the stale kind, and occasional popcorn eaters left more of it. What about people who always have popcorn at the cinema?
    reveal: They ate **about as much stale as fresh**. But when the test was moved to a meeting room, they too ate less of it.
  shortcut:
    text: At first you do something because you want the result. Repeat it in the same setting, and the setting itself starts to set it off. That trigger is a **cue**, and the short cut is a **habit**. It can keep running after the wanting has gone.
    figure:
      alt: At first, the route from a cinema to eating popcorn passes through the question "Do I want some?". With repetition a direct arrow from cinema to popcorn grows thick, and the question fades.
      drawing:
        height: 164
        sliders:
          s: { label: Visits, stages: [The first, A dozen, A hundred], value: 0 }
        svg: |
          <icon name=clapper-board x=42 y=112 size=48/><text x=42 y=152 bold>Cue</text><icon name=popcorn x=278 y=112 size=50/><text x=278 y=152 bold>Action</text>
          <g opacity={1-s*0.38}><icon name=thinking-face x=160 y=46 size=40/><text x=160 y=13>Do I want some?</text><arrow d="M56 82Q80 48 132 46" color=blue sw=3/><arrow d="M188 46Q240 48 264 82" color=blue sw=3/></g>
          <arrow if="s > 0" from=78,116 to=244,116 color=orange sw={s*s*1.7}/><text if="s > 0" x=160 y=138 bold color=orange>Habit</text>
  is-it-habit:
    tap: Which of these is the clearest sign of a habit?
    answer: Pressing the light switch during a power cut
    wrong:
      Choosing a birthday present every year: It is repeated, but it takes fresh thought each time.
      Drinking water when you are thirsty: That serves a goal that you have right now, so it need not be a habit.
    hint: Look for an action that goes ahead even when you know that it is pointless.
    why: You know that the switch will do nothing. Entering a dark room triggers the movement before that knowledge gets a say.
  how-long:
    title: Does it take 21 days?
    text: That popular figure has no good evidence behind it. In a London study, volunteers repeated a new action daily, and rated how automatic it felt. Among those who showed a clear pattern, the typical time to level off was **66 days**, with estimates ranging from 18 to 254. Missing a single day made little difference.
    figure:
      alt: Three curves of how automatic an action feels. Each rises steeply at first and then levels off, one after about 18 days, one after about 66, and one still rising at 100 days.
      caption: A sketch of the pattern.
      plot:
        x: { min: 0, max: 100, title: Days of repeating, step: 20 }
        y: { min: 0, max: 115, title: How automatic it feels, ticks: none }
        series:
          - { y: 100*(1 - exp(-x/6)), label: Quick, color: teal }
          - { y: 100*(1 - exp(-x/22)), label: Typical, color: blue }
          - { y: 100*(1 - exp(-x/85)), label: Slow, color: orange }
  which-weeks:
    sort: Follow the typical curve. Order these stretches by how much the habit strengthens during each.
    figure: how-long
    answer: [Days 80 to 100, Days 40 to 60, Days 20 to 40, Days 0 to 20]
    ends: [Smallest gain, Biggest gain]
    hint: Look at the steepness, not the height.
    why: Early repetitions add the most. The weeks in which a habit takes the greatest effort are also those in which it grows fastest.
  best-plan:
    gap: You want flashcards to become a habit. The most promising plan is to do five ___.
    answer: as I sit down on my daily bus
    wrong: [whenever I feel inspired, at a different time each day, if I have a spare moment]
    hint: Which one gives the action the same trigger every time?
    why: A habit needs a cue that is specific and keeps coming round. Moods and spare moments are too vague for a link to form.
  breaking:
    text: To break a habit, work on the same machinery. Resisting the cue every time is tiring. It is easier to **remove** the cue, to put an **obstacle** in the way so that you have time to think, or to **replace** the action with another.
    icon: construction
  tactics:
    match: Match each change to the way in which it fights a habit.
    answer:
      Keep the biscuit tin out of sight: Removes the cue
      Make the app ask for a long password: Slows the action down
      Make tea at the usual cigarette break: Gives the cue a new action
    hint: In each case, does the trigger still occur? If so, what happens next?
    why: All three change the situation once, instead of relying on willpower every day. Moving house or changing job shakes habits loose for the same reason.
  small-sums:
    estimate: You tie one four-minute lesson to your morning drink, every day for a year. About how many hours of learning is that?
    answer: 24
    unit: hours
    tolerance: 0.08
    hint: Find the minutes in a year of lessons, then convert.
    why: 4 × 365 = 1,460 minutes, or just over 24 hours. And it is all spaced out, with a night's sleep after every session.
