takeaway: Sleepiness is the gap between a pressure that builds while you are awake and a daily alerting rhythm, and jet lag pulls the two out of step.
keywords: [sleep, jet lag, body clock, circadian rhythm, sleep pressure, caffeine, melatonin, night shift, tired]
steps:
  second-wind:
    title: The second wind
    text: Stay up all night and you feel dreadful at 5 am. By 11 am you have gone six more hours without sleep, yet you feel noticeably better. If tiredness were a tank that simply fills, this could not happen. There must be a second process.
    icon: sunrise
  pressure:
    text: The first process is **sleep pressure**. It builds while you are awake and drains during sleep, fastest at the start. One of its signals is a chemical called adenosine. In the standard model, each three hours or so of sleep halves the pressure.
    formula: S = S_0 \left(\tfrac12\right)^{t/3}
    symbols: { S: sleep pressure, S₀: pressure at bedtime, t: hours asleep }
    spoken: S equals S nought times one half to the power t over three
  long-night:
    estimate: Sleep pressure halves every 3 hours of sleep. You normally go from 60 units to your waking level in 8 hours. After a sleepless night, suppose that you start at 120. How long do you need to reach the same level?
    answer: 11
    unit: hours
    tolerance: 0.03
    hint: How long does it take to get down to your usual starting point?
    why: Three hours bring 120 down to 60, and the usual eight do the rest. You recover by sleeping more deeply, and do not need to repay every lost hour.
  clock:
    text: The second is the **circadian clock**, a cluster of neurons that keeps a roughly 24-hour rhythm whether you sleep or not. Its alerting signal is strongest in the early evening and weakest before dawn. Sleepiness is the gap between the two curves. Follow a night without sleep.
    figure:
      alt: From 7 am, sleep pressure rises for 40 hours while the clock's alerting signal rises and falls daily. The gap is small on the first day, wide at about 5 am, and narrower again the next afternoon.
      caption: A sketch of the two-process model.
      plot:
        sliders:
          hoursAwake: { label: Awake for, min: 0, max: 40, step: 2, value: 10, unit: h }
        let: { pressure: 100 - 78*exp(-hoursAwake/18), alerting: 32 + 18*cos((hoursAwake - 11)*pi/12) }
        readouts: { Time: '{(7 + hoursAwake) % 24}:00', Sleepiness: '{round(pressure - alerting)}' }
        x: { min: 0, max: 40, ticks: [[0, 7 am], [12, 7 pm], [24, 7 am], [36, 7 pm]] }
        y: { min: 0, max: 105, ticks: none }
        series:
          - { y: 100 - 78*exp(-x/18), label: Sleep pressure, color: purple }
          - { y: 32 + 18*cos((x - 11)*pi/12), label: Alerting signal, color: orange }
          - { points: [[hoursAwake, alerting], [hoursAwake, pressure]], color: teal, dots: true }
  drive-home:
    sort: A doctor gets up at 7 am and stays awake through the night and the next day. Order these moments by how sleepy the model says she is.
    figure: { from: clock, alt: Sleep pressure and the clock's alerting signal over 40 hours awake. }
    answer: [After 10 hours awake, After 34 hours awake, After 24 hours awake]
    ends: [Least sleepy, Most sleepy]
    hint: Compare the gap between the curves at each time.
    why: At 34 hours it is 5 pm, and the clock is near its peak, masking some of the pressure. At 24 hours it is giving almost no help.
  flight:
    text: Normally the two cooperate. The clock props you up through the evening, then stands aside so that you stay asleep as pressure drains. A flight breaks the partnership. Pressure follows your actual sleep, but the clock stays on home time and shifts by only about an hour a day.
  tokyo:
    gap: Your alerting signal is lowest at 5 am home time. You fly from Lagos to Tokyo, where clocks are 8 hours ahead. On your first day, the low point comes at ___ Tokyo time.
    answer: 1 pm
    wrong: [9 pm, 5 am, 8 am]
    hint: What do Tokyo's clocks read when it is 5 am in Lagos?
    why: 5 am plus 8 hours is 1 pm. And at midnight in Tokyo your body is at 4 pm, near peak alertness, so you lie awake although exhausted.
  light:
    text: Light resets the clock, and timing decides the direction. Light in the hours **after** your low point acts as an early dawn and moves the clock earlier. Light in the hours **before** it acts as a late dusk and moves the clock later. Caffeine mainly works elsewhere, by blocking adenosine's receptors.
  which-process:
    match: Match each action to its main effect.
    answer:
      A long nap after dinner: Drains sleep pressure
      A strong coffee: Hides sleep pressure
      Bright lights at midnight: Moves the clock later
      A sunny walk on waking: Moves the clock earlier
    hint: Only sleep removes pressure, and light is what shifts the clock.
    why: The nap spends pressure that you need at bedtime. Coffee blocks the signal while pressure keeps building. Light pulls the clock one way or the other.
  night-shift:
    tap: After her first night shift, an exhausted nurse falls asleep at 8 am in a dark, silent room. She wakes at 1 pm and cannot drop off again. Why?
    answer: Pressure has fallen while her alerting signal has risen
    wrong:
      Her clock has already adjusted to working at night: It moves about an hour a day, so it is still on day time.
      Five hours of sleep must be all that her body needs: At night, with the clock's signal low, she would have slept on.
    hint: Follow both curves through her morning.
    why: High pressure gets her to sleep, but most of it drains in five hours. By then the clock is calling for daytime, and nothing is left to hold her under.
