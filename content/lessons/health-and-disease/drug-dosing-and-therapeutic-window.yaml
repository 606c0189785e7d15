takeaway: A dosing schedule balances a drug's half-life against the gap between the level that works and the level that harms.
keywords: [dose, half-life, therapeutic window, medicine, steady state, pharmacokinetics, tablets, kidneys, toxicity]
steps:
  label:
    title: Why not all at breakfast?
    icon: pill
    text: The label says one tablet every eight hours. Three at once would be the same daily amount, and easier to remember. What would go wrong?
    reveal: You might have **too much** in your blood all morning, and **too little** all night.
  half-life:
    text: For most drugs, the liver and kidneys remove a fixed **fraction** of what is present each hour. So the concentration always takes the same time to halve, whatever it starts from. That time is the drug's **half-life**.
    formula: C = C_0 \left(\tfrac{1}{2}\right)^{t/T}
    symbols: { C: concentration now, C₀: starting concentration, t: time elapsed, T: half-life }
    spoken: C equals C nought times one half to the power t over T
  coffee:
    estimate: You take in 200 mg of caffeine at 1 pm. If its half-life is 5 hours, how much is still in your body at 11 pm?
    answer: 50
    unit: mg
    tolerance: 0.03
    hint: Count the half-lives that pass.
    why: Ten hours is two half-lives, so 200 falls to 100 and then to 50. Two half-lives leave a quarter, not nothing.
  window:
    text: Below one concentration a drug does little, and above another it is toxic. Between them lies the **therapeutic window**. This imaginary drug has a half-life of 8 hours. The daily total stays the same as you change how it is divided.
    figure:
      alt: Drug concentration over three days rises at each dose and decays between doses. A green band from 8 to 22 milligrams per litre marks the window. A slider sets the hours between doses.
      caption: A model with instant absorption. The band is the window.
      plot:
        sliders:
          interval: { label: Hours between doses, min: 4, max: 24, step: 4, value: 24 }
        let: { jump: 1.25*interval, kept: 0.5^(interval/8) }
        readouts: { Settled peak: '{fixed(jump/(1 - kept), 1)}', Settled low: '{fixed(jump*kept/(1 - kept), 1)}' }
        x: { min: 0, max: 72, step: 24, title: Hours }
        y: { min: 0, max: 40, step: 10, title: Concentration (mg/L) }
        series:
          - { y: 22, fill: 8, color: green, line: false }
          - { y: jump*(1 - kept^(floor(x/interval) + 1))/(1 - kept)*0.5^((x % interval)/8), to: 71.9, color: purple }
  longest-gap:
    gap: This drug must settle between 8 and 22 mg/L. The longest interval on the slider that achieves this is ___ hours.
    figure: window
    answer: 8
    accept: [eight]
    hint: Shorten the interval until both read-outs are inside the limits.
    why: Dosing once every half-life swings the level twofold, from 10 to 20. At 12 hours the peaks pass 23. A narrow window or a short half-life means frequent doses.
  steady-state:
    text: Each dose lands on what is left of the earlier ones, so the level climbs at first. But the more there is, the more is removed. After four or five half-lives, removal matches intake, in a **steady state**. When that is too long to wait, doctors start with a larger **loading dose**.
  settle:
    sort: Each drug is started at a regular dose. Order them by how long they take to reach a steady state.
    answer: ["Half-life 2 minutes, given by drip", "Half-life 3 hours, 1,000 mg doses", "Half-life 36 hours, 5 mg doses", "Half-life 7 days, 0.1 mg doses"]
    ends: [Soonest, Latest]
    hint: Only one of the numbers given matters.
    why: The dose sets how high the plateau is, and the half-life alone sets how soon it comes. With a seven-day half-life, as for thyroid hormone, it takes over a month.
  kidneys:
    tap: A drug is removed only by the kidneys. A patient's kidneys start to clear it half as fast, but the tablets continue unchanged. What happens to the average level?
    answer: It settles at twice the previous level
    wrong:
      It rises without any limit: Removal still grows with the concentration, so a new balance is reached.
      It stays the same: The intake is unchanged, but less is now removed at the old level.
      It falls to half: Slower removal leaves more in the body.
    hint: At what level would removal match intake again?
    why: With half the fraction removed each hour, twice as much must be present to remove the same amount. That is why prescribers check kidney function.
  remedies:
    match: Match each difficulty with a drug to the usual solution.
    answer:
      Its half-life is only two hours: A tablet that releases it slowly
      It takes a week to build up, but is needed today: A larger first dose
      Its window is narrow, and patients vary: Blood tests to adjust the dose
    hint: Think about what each solution does to the curve.
    why: Slow release smooths the peaks, a loading dose jumps straight to the plateau, and measurement tailors the level. All three are decisions for a prescriber.
