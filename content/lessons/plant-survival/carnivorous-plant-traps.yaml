takeaway: Carnivorous plants catch animals mainly for nitrogen and other minerals, which pays only where light and water are plentiful and the soil is poor.
keywords: [Venus flytrap, carnivorous, pitcher plant, sundew, insects, bog, nitrogen, trigger hairs]
steps:
  dark-cupboard:
    title: Could it live on flies alone?
    icon: fly
    text: Put one Venus flytrap in a dark cupboard and feed it flies. Put another in the sun and feed it nothing. Which survives?
    reveal: The one **in the sun**. It gets its energy from light, like other green plants. Flies are its fertiliser, supplying the **nitrogen** that its boggy soil lacks.
  counting:
    text: Each trap is a leaf, and shutting it wastes days of work if the visitor was only a speck of grit. So the trap counts. One touch on a trigger hair does nothing visible. A second within about 20 seconds snaps it shut. Further touches start digestion.
    figure:
      alt: A flytrap leaf seen end on, with two toothed lobes and trigger hairs. It stays open after one touch, closes loosely after two, and is sealed and filled with digestive juice by five.
      drawing:
        height: 200
        sliders:
          touchCount: { label: Touches, min: 0, max: 5, step: 1, value: 0 }
        let:
          angles: [48, 48, 7, 0, 0, 0]
          notes: [Open, Open but primed, Snaps into a cage, Seals its edges, Starts making juice, Digests for days]
        svg: |
          <path d="M130 160V196" stroke=green-mid sw=10/>
          <ellipse if="touchCount > 3" cx=130 cy=108 rx=20 ry=48 fill=yellow-mid opacity={(touchCount-3)*0.4}/>
          <icon name=fly x=130 y="{touchCount == 0 ? 40 : 112}" size=30/>
          <repeat n=2><g transform="translate(130 162) scale({1-2*i} 1) rotate({angles[touchCount]})">
            <path d="M0 4Q66 -48 1 -112Q38 -50 0 -4Z" fill=green-mid/><path d="M0 -4Q38 -50 1 -110" fill=none stroke=red-mid sw=4/>
            <path d="M2 -108l-20 -24M3 -108l-12 -28M4 -108l-4 -28" color=green sw=1.8/><path d="M18 -44l-14 -4M18 -66l-14 -2" sw=1.2/>
          </g></repeat>
          <text x=244 y=178 bold>{notes[touchCount]}</text>
          <label if="touchCount < 2" x=244 y=26 to=184,120>Trigger hair</label>
  when-it-shuts:
    gap: A flytrap shuts on a second touch within about 20 seconds. Its hairs are touched at 0, 60, 130, 140 and 145 seconds. It shuts at ___ seconds.
    answer: 140
    wrong: [60, 130, 145]
    hint: Look at the gap before each touch.
    why: The first two touches are forgotten long before the next arrives. Only 10 seconds separate 130 from 140. A live insect makes quick repeated touches, and a fallen twig does not.
  pebble:
    tap: You tickle a flytrap shut around a small pebble. Why does it reopen in a day or so without digesting?
    answer: Nothing inside keeps touching the hairs
    wrong:
      The pebble is too hard for its juices to soften: The trap never made the juices. It waits for signs of a live catch first.
      A trap can stay shut for only a day: With an insect inside, it stays sealed for a week or so.
    hint: What would a caught beetle do that a pebble does not?
    why: Struggling prey triggers the hairs again and again, and later its chemicals confirm the catch. With neither signal, the plant saves its digestive juices.
  other-traps:
    text: Meat-eating has evolved about ten separate times in plants, nearly always by reshaping a leaf. Sundews hold out drops of glue. The pitcher plants of Borneo offer nectar on a rim that turns slippery when wet, above a pool of digestive fluid.
    figure:
      alt: A sundew leaf covered in stalks tipped with glue, beside a pitcher with a lid, a red rim and a pool of fluid inside.
      drawing:
        height: 200
        svg: |
          <path d="M74 172Q68 130 74 96" fill=none stroke=green-mid sw=6/><circle cx=74 cy=74 r=26 fill=green-mid/>
          <repeat n=14><g transform="translate(74 74) rotate({i*23-150})"><path d="M0 -16V-46" stroke=red-mid sw=1.6/><circle cx=0 cy=-48 r=4 fill=pink-mid/></g></repeat>
          <icon name=fly x=76 y=72 size=26/>
          <path d="M208 58Q216 84 202 116Q190 168 232 170Q274 168 262 116Q250 84 258 50Z" fill=green-mid/>
          <path d="M207 124Q200 163 232 164Q264 163 257 124Z" fill=blue-mid/>
          <path d="M232 170Q292 184 296 110V16" fill=none stroke=green-mid sw=3/>
          <ellipse cx=233 cy=54 rx=26 ry=9 transform="rotate(-10 233 54)" fill=#2c4a22 stroke=red-mid sw=5/>
          <path d="M258 48Q256 10 210 16Q222 38 258 48Z" fill=green-mid/><icon name=ant x=232 y=100 size=22 rotate=60/>
          <text x=74 y=188 bold>Sundew</text><text x=232 y=188 bold>Pitcher</text>
  nitrogen-budget:
    estimate: Suppose a sundew needs 6 mg of nitrogen in a summer and its roots find half. Each midge supplies 0.05 mg. How many midges must it catch?
    answer: 60
    unit: midges
    tolerance: 0.05
    hint: Work out the shortfall first.
    why: The shortfall is 3 mg, and 3 ÷ 0.05 = 60 midges. Wild sundews really do get roughly half of their nitrogen from prey.
  why-rare:
    text: So why don't all plants do it? A trap is a poor solar panel and costs sugar to run. Extra nitrogen repays that only when nitrogen is what holds the plant back. If it is short of light or water instead, flies are little help.
  best-site:
    match: A sundew is planted in three places. Match each to its likely fate.
    answer:
      Sunny, wet bog with poor soil: Its traps give it the edge
      Sunny, wet field with rich soil: Ordinary plants outgrow it
      Bare, wet ground in deep shade: It makes too little sugar to run its traps
    hint: Ask what is in short supply in each place.
    why: Traps pay only where nitrogen is the one thing lacking. This is why fertiliser washing into a bog harms its carnivorous plants, by helping their rivals.
  shrew-lavatory:
    icon: toilet
    text: One mountain pitcher plant in Borneo has nearly given up hunting. Its lid oozes a sweet food for tree shrews, which sit over the opening as they eat. Their droppings supply most of its nitrogen. It was always about the fertiliser.
