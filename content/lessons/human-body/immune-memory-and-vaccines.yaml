takeaway: A vaccine shows your body a germ's shape in safety, leaving memory cells that respond faster when the real germ arrives.
keywords: [vaccine, immune system, antibody, memory cells, immunity, germs, booster, measles, infection]
steps:
  faroe-islands:
    title: The people whom measles skipped
    text: In 1846, measles swept the remote Faroe Islands and infected about three people in four. Yet a doctor, Peter Panum, found that one group of elderly islanders stayed well. What was special about them?
    reveal: They had caught it in the last outbreak, **65 years earlier**. Their bodies still remembered.
    icon: older-person
  shapes:
    text: Every kind of germ has its own shapes on its surface. Some of your white blood cells make **antibodies**, Y-shaped proteins whose tips fit one shape only. Antibodies that fit will clog the germ and mark it to be eaten. The rest slide off.
    figure:
      alt: A germ is covered in pointed spikes. Antibodies with V-shaped tips lock onto them. An antibody with rounded tips does not fit.
      drawing:
        height: 190
        svg: |
          <repeat n=10><path d="M38 -7 L56 0 L38 7Z" fill=orange-mid transform="translate(84 104) rotate({i*36})"/></repeat>
          <circle cx=84 cy=104 r=41 fill=green-mid/><path d="M56 92 A30 30 0 0 1 78 74" color=white sw=4 opacity=0.4/><text x=84 y=106 bold color=black>Germ</text>
          <repeat n=2><g transform="translate(84 104) rotate({-72 + i*72})" color=blue><path d="M47 -7 L60 0 L47 7 M71 32 L78 19 L85 32" sw=3/><path d="M61 0 H78 V18 M78 0 L94 -16" sw=5/></g></repeat>
          <g transform="translate(264 86)" color=purple><path d="M0 24 V0 L-13 -13 M0 0 L13 -13" sw=5/><path d="M-25 -13 A8 8 0 0 0 -13 -25 M25 -13 A8 8 0 0 1 13 -25" sw=3/></g>
          <text x=170 y=158 bold color=blue>Fits</text><text x=264 y=132 bold color=purple>Does not fit</text>
  chickenpox:
    tap: Mei has had measles, and her blood is rich in antibodies against it. How much do they help when she meets chickenpox?
    answer: Hardly at all
    wrong:
      They stop it completely: Antibodies are not general germ killers. They grip one shape.
      They change shape to fit it: An antibody's shape is fixed. Different cells must make a different one.
    hint: Think of using your door key in a neighbour's lock.
    why: Chickenpox has different surface shapes, so measles antibodies slide off it. Each germ has to be learnt separately.
  the-race:
    text: With a new germ, only a few cells happen to fit. They need a week or two to multiply, and meanwhile you are ill. But afterwards, many stay on as **memory cells**. Move the day, and compare a first meeting with a second.
    figure:
      alt: Antibody levels over two weeks. At a first meeting they reach the level that controls the germ on day 10. At a second meeting they reach it on day 3, and go far higher.
      caption: A sketch. Timings vary from germ to germ.
      plot:
        sliders:
          day: { label: Day, min: 0, max: 14, step: 1, value: 1 }
        readouts:
          First meeting: "{day < 10 ? 'germ spreading' : 'under control'}"
          Second meeting: "{day < 3 ? 'germ spreading' : 'under control'}"
        x: { min: 0, max: 14, step: 2, title: Days since the germ arrived }
        y: { min: 0, max: 11, title: Antibodies, ticks: none }
        series:
          - { y: 4/(1 + exp(-(x - 9.4)*0.85)), label: First, color: orange }
          - { y: 1 + 8.5/(1 + exp(-(x - 4.28)*1.2)), label: Second, color: blue }
        guides: [{ y: 2.5, label: Enough, color: grey }]
        points:
          - { x: day, y: 4/(1 + exp(-(day - 9.4)*0.85)), color: orange }
          - { x: day, y: 1 + 8.5/(1 + exp(-(day - 4.28)*1.2)), color: blue }
  head-start:
    gap: In this sketch, memory cells bring the germ under control ___ days sooner.
    figure: the-race
    answer: 7
    accept: [seven]
    hint: Find the day on which each curve reaches the dashed line.
    why: The second response gets there on day 3 instead of day 10. That is often before you feel anything at all.
  doubling-germs:
    estimate: Suppose that a germ doubles its numbers every day. How many times more germs are there if it is stopped on day 10 rather than day 3?
    answer: 128
    unit: times
    hint: Count the extra days, and double once for each.
    why: Seven more doublings make 128 times as many. Against something that multiplies, a head start is worth far more than it sounds.
  vaccine:
    title: The lesson without the illness
    text: Memory cells learn a **shape**, and the shape alone is harmless. A **vaccine** supplies it, as a dead or weakened germ, a piece of one, or instructions for making that piece. The vaccine is soon cleared away. The memory cells stay.
    icon: syringe
  vaccine-story:
    timeline: Order the events that let a vaccine protect a child.
    answer:
      Harmless pieces of a germ are injected: On the day
      The few matching cells start multiplying: Within days
      Antibodies reach their first peak: After a few weeks
      Memory cells defeat the real germ quickly: Years later
    hint: The vaccine plays the part of the first meeting.
    why: The slow first response happens while nothing dangerous is there. The real germ then meets the fast second response.
  puzzles:
    match: Three vaccinated people still fall ill. Match each story to its reason.
    answer:
      Infected the day after the injection: The matching cells had not multiplied yet
      Caught this year's flu after last year's vaccine: The germ had changed its shapes
      Had one dose decades ago, and skipped the booster: The protection had faded
    hint: Protection needs time to build, a shape that still fits, and sometimes a reminder.
    why: Vaccines take about two weeks to work. Flu keeps altering its surface, and some vaccines need a further dose to keep the defences high.
  smallpox:
    icon: globe-showing-europe-africa
    text: A germ that lives only in people dies out if it cannot find anyone new to infect. Smallpox once killed about three in ten of those who caught it. After a worldwide vaccination campaign, the last natural case was in Somalia in **1977**.
