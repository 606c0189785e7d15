takeaway: A differential equation gives a quantity's rate of change from its present value, and with a starting value it yields a forecast.
keywords: [differential equation, cooling, slope field, "Euler's method", equilibrium, forecast, tea, exponential decay]
steps:
  tea:
    title: A rule for right now
    icon: teacup-without-handle
    text: Hot tea cools quickly, and lukewarm tea slowly. To a good approximation, the rate is proportional to how much hotter it is than the room. This **differential equation** says so for a room at 20 °C. Its unknown is a whole function, the temperature at every future time.
    formula: \frac{dT}{dt} = -0.1\,(T - 20)
    symbols: { T: temperature in °C, t: time in minutes }
    spoken: d T by d t equals minus 0.1 times the difference T minus twenty
  two-steps:
    estimate: Tea obeys dT/dt = −0.1(T − 20), in °C per minute. From 90 °C, one minute at the starting rate brings it to 83 °C. Recalculate the rate and step one more minute. What do you get?
    answer: 76.7
    unit: °C
    tolerance: 0.005
    hint: The tea is now closer to room temperature, so it cools less quickly.
    why: The new rate is −0.1 × 63 = −6.3 °C a minute, giving 76.7 °C. Stepping forward like this is Euler's method. Shorter steps make it more accurate.
  field:
    text: The equation sets a gradient at every point, drawn here as a **slope field**. A solution is a curve that follows the dashes everywhere. There are endlessly many, and the starting temperature picks out one. Try an iced drink as well as a hot one.
    figure:
      alt: Short dashes show the gradient at each time and temperature. A curve follows them from a starting temperature set by a slider.
      drawing:
        height: 216
        sliders:
          start: { label: Start, min: 0, max: 100, step: 5, value: 90, unit: °C }
        readouts: { Rate at the start: '{(20-start)/10} °C a minute' }
        svg: |
          <path d="M48 8V186H312" color=muted sw=1.5/>
          <g size=12 color=muted><repeat n=6><text x=42 y={186-34*i} anchor=end>{20*i} °C</text></repeat><repeat n=4><text x={48+80*i} y=203>{10*i} min</text></repeat></g>
          <g stroke=grey-mid sw=1.5><repeat n=10 as=j><repeat n=12><path transform="translate({62+21.5*i} {169-17*j}) rotate({deg(atan(0.2125*(j-1)))})" d="M-6 0H6"/></repeat></repeat></g>
          <curve x="48+8*t" y="152-1.7*(start-20)*exp(-0.1*t)" to=32.5 color=orange sw=3/>
          <circle cx=48 cy={186-1.7*start} r=4.5 fill=orange/>
  iced:
    tap: A drink obeys dT/dt = −0.1(T − 20) and starts at 5 °C. What does the equation predict?
    figure: field
    answer: It warms ever more slowly towards 20 °C
    wrong:
      It cools further, as the sign is negative: The bracket is negative too, so the rate comes out positive.
      It warms at a steady rate up to 20 °C: The rate shrinks as the gap closes.
      It passes 20 °C and then drops back: At 20 °C the rate is zero, so nothing carries it across.
    hint: Work out the rate at 5 °C, and again at 15 °C.
    why: The rate starts at +1.5 °C a minute and fades with the gap. A value where the rate is zero, here 20 °C, is called an equilibrium.
  exact:
    text: We can also solve it exactly. The gap T − 20 changes at −0.1 times its own size, and that is just what an exponential does. The gap starts at 70 °C, which fixes the multiplier. It halves whenever 0.1t grows by ln 2, about **every 7 minutes**.
    formula: T(t) = 20 + 70\, e^{-0.1\, t}
    spoken: T of t equals twenty plus seventy times e to the minus 0.1 t
  three-cups:
    timeline: Three drinks are put in a 20 °C room together. Each one's gap from room temperature halves every 7 minutes. Order these events.
    answer:
      Tea from 100 °C reaches 60 °C: 7 min
      Juice from 4 °C reaches 16 °C: 14 min
      Milk from 36 °C reaches 22 °C: 21 min
    hint: Turn each temperature into a gap from 20 °C, and count the halvings.
    why: The tea's gap goes from 80 to 40, one halving. The juice's goes from 16 to 4, two halvings. The milk's goes from 16 to 2, three halvings.
  equilibria:
    icon: parachute
    text: Often you can forecast the ending without solving anything. Find where the rate is zero, then check its sign on either side. If values below rise and values above fall, the equilibrium is **stable** and draws solutions in. If they move away, it is a tipping point.
  skydiver:
    gap: A skydiver's speed v, in m/s, obeys dv/dt = 10 − 0.004v². In a long fall, her speed levels off at ___ m/s.
    answer: 50
    accept: [fifty]
    hint: Levelling off means that the rate of change has dropped to zero.
    why: The rate is zero when v² = 10 ÷ 0.004 = 2,500, so v = 50 m/s. Any slower and she speeds up. Any faster and she slows down.
  fates:
    match: Each quantity starts at y = 3. Match its equation to its future.
    answer:
      dy/dt = 5 − y: Rises and levels off
      dy/dt = y − 1: Rises ever faster
      dy/dt = −2y: Falls and levels off
      dy/dt = y − 5: Falls ever faster
    hint: Find the starting rate. Does moving that way make the rate larger or smaller in size?
    why: The first and third move towards their equilibria, 5 and 0, and slow down. The other two move away from theirs, 1 and 5, so their rates keep growing in size.
