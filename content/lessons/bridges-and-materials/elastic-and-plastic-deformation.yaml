takeaway: Below its yield point a metal springs back, but above it layers of atoms slip and the change stays, which gives warning long before it breaks.
keywords: [elastic, plastic, yield, stretch, bend, paperclip, ductile, brittle, spring back, strain]
steps:
  paperclip:
    title: Two paperclips in one
    icon: paperclip
    text: Slide a paperclip over three sheets and it springs back flat afterwards. Force it over fifty and it gapes for ever. The wire is the same, so somewhere between the two it must start to do something different.
  atoms:
    text: A gentle load only stretches the bonds between atoms, and they pull back when it goes. That is **elastic**. A harder load makes whole layers slip along and bond to new neighbours. They are just as comfortable there, so they stay. That is **plastic**, meaning mouldable.
    figure:
      alt: Four rows of atoms. A gentle sideways push leans them over, and they straighten on release. A hard push slides the top two rows one atom along, and that step remains on release.
      drawing:
        height: 170
        sliders:
          stage: { label: Stage, stages: [At rest, Gentle push, Let go, Hard push, Let go again], value: 3 }
        let:
          leans: [0, 5, 0, 5, 0]
          slips: [0, 0, 0, 30, 30]
          notes: [Rows lined up, Bonds stretch, Back as before, Two rows slip along, The step stays]
        svg: |
          <rect x=52 y=128 w=200 h=7 rx=3 fill=grey-mid/>
          <repeat n=4 as=row><repeat n=6><circle cx={76+i*30+row*leans[stage]+(row > 1 ? slips[stage] : 0)} cy={113-row*29} r=13 fill="{i == 2 ? 'orange' : 'blue'}-mid"/></repeat></repeat>
          <arrow if="leans[stage] > 0" from=24,28 to={72+slips[stage]},28 color=red sw=4/>
          <text x=160 y=154 bold>{notes[stage]}</text>
  spring-scale:
    estimate: While it stays elastic, a metal stretches in proportion to its load. A long steel wire stretches 2 mm under 100 N. It is still elastic at 350 N. How far does it stretch then?
    answer: 7
    unit: mm
    tolerance: 0.03
    hint: How many times bigger is the new load?
    why: The load is 3.5 times as big, so the stretch is 3.5 × 2 = 7 mm. This proportion is Hooke's law, and it is how a spring balance works.
  graph:
    text: Here a steel bar 1 m long is stretched, then released. The line climbs steeply until the **yield point**, where slipping begins. After that, very little extra stress gives a lot more stretch. Pull further and watch the orange arrow, which shows the way back.
    figure:
      alt: Stress against stretch for a one-metre bar. It rises straight to 400 newtons per square millimetre at 2 mm, then almost levels off. The release path runs down parallel to the first straight part.
      caption: A simplified curve for one kind of steel.
      plot:
        sliders:
          stretch: { label: Stretch it by, min: 0.5, max: 10, step: 0.5, value: 5, unit: mm }
        let:
          stress: min(200*stretch, 398 + stretch)
          permanent: stretch - stress/200
        readouts: { Left after release: '{fixed(permanent, 1)} mm' }
        x: { min: 0, max: 11, step: 2, title: Stretch (mm) }
        y: { min: 0, max: 500, title: Stress (N/mm²) }
        series:
          - { points: [[0, 0], [2, 400], [11, 409]], color: blue }
          - { points: [[stretch, stress], [permanent, 0]], color: orange, arrow: true }
        points: [[2, 400, Yield point, blue], { x: stretch, y: stress, color: orange }]
  overshoot:
    gap: You want this 1 m bar to end up 6 mm longer for good. You must stretch it by ___ mm before letting go.
    figure: graph
    answer: 8
    accept: [eight]
    hint: Part of any stretch is elastic and comes back. How much?
    why: The bar always gives back its elastic 2 mm, so it needs 6 + 2 mm. Metalworkers call this springback, and they bend parts a little too far on purpose.
  warning:
    text: Building steel can stretch by about a fifth before it snaps, so it is called **ductile**. An overloaded steel beam usually sags for all to see. Glass and old cast iron are **brittle**. Their atoms can hardly slip, so they look perfect right up to the moment that they break.
  materials:
    match: Each object is loaded hard and then released. Match it to its behaviour.
    answer:
      A diving board: Large elastic bend
      A lump of modelling clay: Almost all plastic
      A stick of chalk: Snaps with no plastic stage
      A wire coat hanger: Springy at first, then plastic
    hint: Ask whether each comes back, stays bent or breaks first.
    why: The board recovers fully and the clay hardly at all. Chalk is brittle. The hanger springs back from a small bend but keeps a large one.
  load-test:
    tap: Heavy lorries park on a new steel bridge, and its middle sinks 60 mm. When they leave, it rises only 35 mm. Its supports have not moved. What should the engineer suspect?
    answer: Some of the steel went past its yield point
    wrong:
      The steel is brittle and has not yielded: Brittle parts either spring back fully or crack. They do not keep a smooth sag.
      Nothing, since every bridge sags under load: Sagging under load is normal. Staying down afterwards is the worry.
      It will rise the rest of the way overnight: Steel's elastic recovery is immediate. Slipped layers have no reason to go back.
    hint: Which kind of change remains after the load has gone?
    why: The 25 mm that stayed is plastic. Bridges are designed to remain elastic under traffic, so that the millionth lorry finds them the same shape as the first did.
  barrier:
    tap: Roadside crash barriers are made to yield and stay bent. Why would a perfectly elastic barrier be worse?
    answer: It would fling the car back
    wrong:
      It could not bend at all: Elastic things can bend a long way, as a trampoline does.
      It would shatter into pieces: That describes a brittle barrier. An elastic one recovers.
      It would need replacing more often: It would need replacing less often, because it would regain its shape.
    hint: What does a stretched spring do with the energy that it has stored?
    why: An elastic barrier would hand the crash energy back and bounce the car into the traffic. Slipping layers of atoms turn that energy into heat instead.
