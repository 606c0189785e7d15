takeaway: The operating system gives programs very short turns on the processor, so quickly that they all seem to run at once.
keywords: [operating system, multitasking, time slice, apps, processor, core, scheduler, lag, frozen app]
steps:
  all-at-once:
    title: Three jobs, one worker
    text: A computer of the 1990s could play music, print a letter and follow your mouse, all together. Yet its processor could run only one program at a time. How?
    reveal: "**The programs took turns**, swapping dozens of times a second. Like the frames of a film, the turns blur together."
    icon: person-juggling
  turns:
    text: The turns are handed out by a master program, the **operating system**, such as Android, Windows or Linux. Each turn is a **time slice**, measured in milliseconds (ms), or thousandths of a second. Shorten the slices, and see how long each app has to wait.
    figure:
      alt: Music, a map and a chat app take turns on one processor over 240 milliseconds. Only one runs at any moment. Each waits while the other two have one slice each.
      drawing:
        height: 166
        sliders:
          slice: { label: Time slice, min: 5, max: 80, step: 5, value: 80, unit: ms }
        let: { hues: [purple-mid, green-mid, orange-mid], names: [Music, Map, Chat], icons: [guitar, world-map, speech-balloon] }
        readouts: { Wait between turns: '{slice*2} ms' }
        svg: |
          <repeat n=3><icon name={icons[i]} x=28 y={16+i*44} size=22/><text x=28 y={36+i*44} size=12>{names[i]}</text><rect x=56 y={8+i*44} w=240 h=32 rx=4 fill=surface/></repeat>
          <path d="M56 138H296" color=muted sw=1/><repeat n=4><path d="M{56+i*80} 138v5" color=muted sw=1/><text x={56+i*80} y=154 size=12 color=muted>{i*80} ms</text></repeat>
          <repeat n={ceil(240/slice)}><rect x={56+i*slice} y={8+i%3*44} w="{min(slice, 240-i*slice)}" h=32 rx=2 fill={hues[i%3]}/></repeat>
  stutter:
    gap: Three apps take equal turns. The music stutters if it waits more than 30 ms between turns. The longest slice that avoids this is ___ ms.
    figure: turns
    answer: 15
    hint: How many other apps run while the music waits?
    why: The music sits out two slices, so each can be 15 ms. In its own turn, it prepares enough sound to keep the speaker busy until the next.
  bookmark:
    text: Apps do not have to give way politely. A **timer** interrupts the processor and hands control to the operating system. This saves the app's place, meaning its counter and working numbers, and loads the place of the next app. Each carries on as though it had never been stopped.
    icon: bookmark
  changeover:
    timeline: A game and a chat app share one processor. Put these events in order, starting with the game's turn.
    answer:
      The game starts running: 0 ms
      The timer goes off: 10 ms
      The game's place is saved: 10.001 ms
      The chat app's place is loaded: 10.004 ms
      The chat app carries on: 10.005 ms
    hint: Loading one app's numbers overwrites whatever was in the processor.
    why: The timer ends the turn. The game's place must be saved before the chat app's replaces it, or the game could never resume. The times shown are examples.
  switching-cost:
    title: Why not even shorter?
    text: Each changeover takes a little time, in which no app gets anything done. With long turns that hardly matters. With very short ones, the processor is like a cook who spends the day walking between pans.
    figure:
      alt: Two equal stretches of time. With long turns there are 3 changeovers and most of the time is useful. With very short turns there are 15, which fill half of the time.
      caption: A sketch, with the changeovers exaggerated.
      drawing:
        height: 152
        let: { hues: [purple-mid, green-mid, orange-mid] }
        svg: |
          <text x=10 y=12 anchor=start bold>Long turns</text><text x=10 y=74 anchor=start bold>Very short turns</text>
          <rect x=10 y=32 w=300 h=14 fill=ink/><rect x=10 y=94 w=300 h=14 fill=ink/>
          <repeat n=3><rect x={10+i*100} y=24 w=90 h=30 rx=2 fill={hues[i]}/></repeat>
          <repeat n=15><rect x={10+i*20} y=86 w=10 h=30 rx=2 fill={hues[i%3]}/></repeat>
          <rect x=10 y=130 w=10 h=14 fill=ink/><text x=28 y=137 anchor=start color=muted>One changeover</text>
  wasted:
    estimate: On a slow computer, every turn of 4 ms is followed by a changeover of 1 ms. What percentage of its time goes on changeovers?
    answer: 20
    unit: "%"
    tolerance: 0.03
    hint: Compare the changeover with the whole repeating pattern.
    why: One millisecond in every five is lost, which is 20%. The operating system has to balance quick responses against this waste.
  sleeping:
    text: Two things ease the queue. Most apps spend most of their time waiting for a tap or a message, and they **sleep**, taking no turns until it comes. And modern chips have several **cores**, each a processor in itself, so a few programs really can run at once.
    icon: sleeping-face
  shares:
    sort: A puzzle solver needs one core flat out. Busy programs share the cores equally. Order these cases by how fast the solver runs.
    answer: ["1 core, 9 other busy programs", "2 cores, 7 other busy programs", "1 core, 1 other busy program", "1 core, 50 sleeping programs"]
    ends: [Slowest, Fastest]
    hint: Divide the cores among the programs that want a turn, counting the solver.
    why: The solver gets a tenth, a quarter, a half and the whole of a core. Sleeping programs take up memory, but no processor time.
  stuck-app:
    tap: On a computer with one core and time slicing, a game gets stuck in an endless loop. What happens to the music playing in another app?
    answer: It keeps playing, in its own turns
    wrong:
      It stops until the game gives way: The game has no say. The timer ends its turn regardless.
      It repeats one note: The loop is in the game's instructions. The music app keeps its own place.
    hint: Who decides when a turn is over?
    why: The game wastes only its own slices. The operating system still gets control at every tick of the timer, which is also how it can offer to close the game.
