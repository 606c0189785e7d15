takeaway: Nature's large carbon flows nearly cancel, so our smaller one-way flow accumulates, with about half staying in the air and the rest entering the ocean and land.
keywords: [carbon cycle, CO2, Keeling curve, emissions, fossil fuels, Mauna Loa, net zero, carbon sink, ppm]
steps:
  keeling:
    title: The planet breathes
    text: In 1958 Charles Keeling began measuring carbon dioxide on a Hawaiian mountain. He found that it falls every northern summer, as forests grow, and rises every winter as leaves rot. He also found that each year ended higher than the last.
    figure:
      alt: Carbon dioxide rises ever faster from 315 parts per million in 1958 to about 425 in 2024, with a small yearly zigzag.
      caption: A smooth fit to the Mauna Loa record, in parts per million.
      drawing:
        height: 200
        svg: |
          <repeat n=4><path d="M40 {172-i*50}H312" color=line sw=1/><text x=34 y={172-i*50} anchor=end size=12 color=muted>{310+i*40}</text><text x={52+i*80} y=190 size=12 color=muted>{1960+i*20}</text></repeat>
          <repeat n=66><path d="M{44+i*4} {172-1.25*(8+0.76*i+0.0135*i^2)}l1.6 7.5L{48+i*4} {172-1.25*(8+0.76*(i+1)+0.0135*(i+1)^2)}" color=teal sw=1.3/></repeat>
  flows:
    text: Plants and oceans swap about 200 billion tonnes of carbon with the air each year. We add only about 11, by burning fossil fuels and clearing forests. But the natural flows run both ways, and for thousands of years they cancelled, holding the air near 280 ppm. Ours runs one way.
    figure:
      alt: Each year land gives the air about 120 billion tonnes of carbon and takes back 123. The ocean gives about 80 and takes back 83. People give 11 and take back none.
      caption: Billions of tonnes of carbon a year, rounded.
      drawing:
        height: 190
        svg: |
          <rect x=4 y=4 w=312 h=30 rx=10 fill=grey-soft/><text x=160 y=19 bold>Atmosphere</text>
          <rect x=4 y=164 w=206 h=22 fill=brown-mid/><rect x=210 y=160 w=106 h=26 fill=blue-mid/><icon name=factory x=38 y=144 size=42/><icon name=deciduous-tree x=122 y=144 size=42/><icon name=evergreen-tree x=156 y=144 size=42/><icon name=water-wave x=260 y=146 size=34/>
          <arrow from=38,116 to=38,40 color=red sw=2/><text x=22 y=80 bold color=red>11</text>
          <arrow from=126,116 to=126,40 color=green sw=7/><arrow from=152,40 to=152,116 color=green sw=7/><text x=102 y=80 bold>120</text><text x=176 y=80 bold>123</text>
          <arrow from=248,116 to=248,40 color=blue sw=5/><arrow from=272,40 to=272,116 color=blue sw=5/><text x=230 y=80 bold>80</text><text x=291 y=80 bold>83</text>
  yearly-rise:
    estimate: We emit 11 billion tonnes of carbon a year. Land and ocean each absorb a net 3 billion. Every 2.1 billion tonnes left in the air adds 1 ppm. How fast does the concentration rise?
    answer: 2.4
    unit: ppm a year
    hint: Find what stays in the air, then convert it.
    why: (11 − 6) ÷ 2.1 ≈ 2.4 ppm a year, which is the recent slope of Keeling's curve.
  natural:
    tap: The air gains about 5 billion tonnes of carbon a year, while people emit about 11. Could nature be the real source of the rise?
    answer: No, nature must be removing carbon overall
    wrong:
      Yes, since its flows are twenty times larger: Large flows that cancel add nothing. The net flow is what counts.
      Yes, volcanoes could be supplying it: They emit about 1% as much as we do, and any extra source makes the sum fit worse.
      Nobody can tell without measuring every forest: Two totals are enough, as with a bank balance.
    hint: If you pay in 11 and the balance rises by 5, what is everyone else doing?
    why: The air gains less than we add, so everything else put together is a sink. The ocean's share is making seawater measurably more acidic.
  fingerprints:
    match: Several clues show where the air's extra carbon dioxide comes from. Match each observation to what it shows.
    answer:
      Oxygen falls as carbon dioxide rises: Something is being burnt
      The added carbon has no radioactive carbon-14: It is very old
      The added carbon is poor in carbon-13, as leaves are: It was once plant matter
      The rise appears first in the north: It comes from where industry is
    hint: Carbon-14 decays away within about 50,000 years.
    why: Ancient plant matter, being burnt, mostly in the northern hemisphere, is a description of fossil fuel.
  bath:
    text: Emissions are a flow, and the concentration is a stock, like the tap and the level in a bath. The drain into land and ocean depends mainly on how high the level already is, not on this year's tap. Turn the tap down.
    figure:
      alt: A bath with a tap running at 11 billion tonnes a year and a drain taking 6. An arrow shows whether the level is rising or falling as the tap is turned down.
      caption: The first few years only. The drain slows as land and ocean catch up.
      drawing:
        height: 180
        sliders:
          cut: { label: Emissions cut by, min: 0, max: 100, step: 5, value: 0, unit: "%" }
        let: { inflow: 11*(1-cut/100), change: (inflow-6)/2.1 }
        readouts: { Level changes by: '{fixed(change, 1)} ppm a year' }
        svg: |
          <path d="M52 92H268L262 116Q256 138 230 138H90Q64 138 58 116Z" fill=blue-mid/><path d="M38 62H46L58 116Q64 138 90 138H230Q256 138 262 116L274 62H282M88 140l-8 14M232 140l8 14" fill=none stroke=grey-mid sw=6/>
          <path d="M40 20H86Q98 20 98 34" fill=none stroke=grey-mid sw=15/><path d="M66 12V5m-9 0h18" stroke=grey-mid sw=4/><rect x=186 y=138 w=7 h=38 fill=blue-mid/><text x=178 y=164 anchor=end bold>Out 6.0</text>
          <rect x={98-inflow*0.6} y=42 w={inflow*1.2} h=52 fill=blue-mid/><text x=114 y=50 anchor=start bold>In {fixed(inflow, 1)}</text>
          <arrow from=220,92 to=220,{92-change*14} sw=3 if="abs(change) > 0.4"/>
  small-cut:
    gap: In the pandemic year of 2020, the world's emissions fell by about 5%. The concentration of carbon dioxide ___.
    figure: bath
    answer: rose almost as usual
    wrong: [fell by about 5%, stayed level, fell very slightly]
    hint: Is the tap still running faster than the drain?
    why: A slightly slower tap still fills the bath. Halving emissions would hold the level only for a while, because the drain then slows.
  net-zero:
    text: The sinks take the first half quickly and the rest ever more slowly. Roughly a fifth of a large release is still in the air after thousands of years. So warming depends on the **total** ever emitted, and it stops rising at about the time that net emissions reach zero.
    icon: hourglass-not-done
  removal:
    timeline: Order the processes that remove a pulse of carbon dioxide, from quickest to slowest.
    answer:
      It dissolves in the sea's surface layer: about a year
      Currents carry it into the deep ocean: centuries
      Chalky mud on the sea bed neutralises it: thousands of years
      Weathering mountains lock it into new rock: hundreds of thousands of years
    hint: Ask how far the carbon must travel, and how fast each material can react.
    why: The fast stores are small and the large ones are slow. We are returning in centuries what geology took millions of years to bury.
