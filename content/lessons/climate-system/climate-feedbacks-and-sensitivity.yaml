takeaway: Doubling carbon dioxide warms Earth by about 1.2 °C directly, and feedbacks from vapour, ice and cloud multiply that to about 3 °C without running away.
keywords: [feedback, climate sensitivity, global warming, water vapour, ice albedo, clouds, doubling CO2, tipping point, Arctic]
steps:
  missing:
    title: The missing degrees
    icon: thermometer
    text: Double the carbon dioxide, hold everything else fixed, and well-tested physics gives about 1.2 °C of warming. Yet scientists expect about 3 °C. What is wrong with the first sum?
    reveal: Everything else **does not stay fixed**. Warming changes the planet in ways that cause more warming.
  ice:
    text: Such a loop is a **feedback**. Snow-covered ice reflects about 80% of sunlight, and open sea 10% or less. So melting ice lets in more heat, which melts more ice. A stronger loop runs through water vapour, a greenhouse gas. Air takes up about 7% more for each degree of warming.
    figure:
      alt: Equal beams of sunlight strike sea ice and open water. Most bounces off the ice. Nearly all enters the water.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=110 w=312 h=56 fill=#1c3f6e/><path d="M4 100H148L156 108L148 124H4Z" fill=#e6f2fa stroke=#9db8cc sw=1/>
          <arrow from=26,12 to=66,94 color=orange sw=7/><arrow from=80,94 to=118,16 color=orange sw=5.5/><text x=138 y=56 bold>80%</text>
          <arrow from=186,16 to=228,104 color=orange sw=7/><arrow from=242,104 to=282,22 color=orange sw=1/><text x=288 y=60 bold>10%</text><arrow from=234,116 to=252,158 stroke=#f2955a sw=6/>
          <text x=76 y=144 fill=white>Ice</text><text x=190 y=144 fill=white>Open sea</text>
  absorbed:
    gap: Sea ice reflects 80% of sunlight, and open water 10%. When the ice melts, that patch absorbs ___ times as much.
    answer: 4.5
    hint: Work with what is not reflected.
    why: Absorption goes from 20% to 90%. This is one reason why the Arctic has warmed about three times as fast as the globe, or more.
  loops:
    match: Match each result of warming to the way that it feeds back.
    answer:
      Snow melts earlier in spring: More sunlight is absorbed
      Frozen soil thaws and rots: More greenhouse gas is released
      The warmer ground glows more strongly: More heat is lost to space
      Some clouds become brighter: More sunlight is reflected
    hint: Two of these amplify the warming, and two damp it.
    why: Amplifying loops are called positive and damping ones negative. The stronger glow is the great stabiliser, and is already counted in the 1.2 °C.
  series:
    text: Does a positive feedback run away? Suppose that each degree of warming causes a further fraction f of a degree. That extra causes f times as much again, and so on. As long as f is below 1, the steps shrink and the total is finite.
    formula: \Delta T = \Delta T_0\,(1 + f + f^2 + \cdots) = \frac{\Delta T_0}{1-f}
    symbols: { ΔT₀: "direct warming, 1.2 °C", f: feedback fraction }
    spoken: Delta T equals delta T nought times the series one plus f plus f squared and so on, which is delta T nought over the difference one minus f
    figure:
      alt: A staircase of ever smaller steps of warming climbs towards a limit. The larger the feedback fraction, the higher the limit.
      drawing:
        height: 190
        sliders:
          fraction: { label: Feedback fraction f, min: 0, max: 0.8, step: 0.05, value: 0.5 }
        let: { total: 1.2/(1-fraction) }
        readouts: { Final warming: '{fixed(total, 1)} °C' }
        svg: |
          <repeat n=4><path d="M42 {164-i*50}H312" color=line sw=1/><text x=36 y={164-i*50} anchor=end size=12 color=muted>{i*2} °C</text></repeat><text x=176 y=180 size=12 color=muted>Times round the loop</text>
          <rect x=46 y=134 w=20 h=30 fill=blue-mid/>
          <repeat n=11><rect x={68+i*22} y={164-25*total*(1-fraction^(i+2))} w=20 h={30*fraction^(i+1)} fill=orange-mid/></repeat><path d="M42 {164-25*total}H312" color=orange dashed sw=1.2/>
  implied:
    estimate: Direct warming of 1.2 °C ends up as 3 °C. What feedback fraction does that imply?
    figure: series
    answer: 0.6
    unit: °C per °C
    tolerance: 0.05
    hint: Slide until the dashed limit reaches the target.
    why: 1.2 ÷ (1 − 0.6) = 3. More than half of the final warming comes from feedbacks.
  lopsided:
    tap: Final warming is 1.2 °C ÷ (1 − f). Suppose that f is 0.6, give or take 0.15. What does that do to the estimate of 3 °C?
    figure: series
    answer: It could be a little lower or a lot higher
    wrong:
      It could be a lot lower or a little higher: Try both ends. The total grows faster and faster as f rises.
      It could be lower or higher by equal amounts: Equal steps in f are not equal steps in warming.
      It could run away without any limit: That needs f to reach 1, and here it is at most 0.75.
    hint: Compare the results for 0.45 and 0.75.
    why: The range is 2.2 to 4.8 °C, or 0.8 below and 1.8 above. This is why very high values are harder to rule out than very low ones.
  sensitivity:
    text: The eventual warming for one doubling is the **climate sensitivity**. Evidence from physics, recent warming and ice ages puts it probably between 2.5 and 4 °C, with clouds the largest uncertainty. Each doubling adds about the same amount, and the slow oceans take centuries to deliver all of it.
  quadruple:
    estimate: Take a climate sensitivity of 3 °C for each doubling. How much would Earth eventually warm if carbon dioxide went from 280 ppm to 1,120 ppm?
    answer: 6
    unit: °C
    tolerance: 0.05
    hint: Count the doublings, not the added ppm.
    why: 280 to 560 to 1,120 is two doublings, so 6 °C. For scale, that is about the difference between the last ice age and the climate of 1850.
