takeaway: Braudel divided history into fast events, cycles lasting decades and almost motionless structures, and which causes you can see depends on the timescale that you choose.
keywords: [Annales, Braudel, longue durée, Mediterranean, structure, timescale, moving average, prices, microhistory]
steps:
  late-king:
    title: The king comes last
    icon: water-wave
    text: Fernand Braudel set out to write a thesis on the diplomacy of Philip II of Spain. He drafted it in German prison camps and published it in 1949. The king's wars and treaties fill only its last part. What is the first chapter about?
    reveal: "**Mountains**, followed by plateaux and plains."
  three-speeds:
    text: Braudel, a leader of the French **Annales** school, saw three speeds of change. **Events** pass in days. **Conjunctures**, such as swings in population or prices, take decades. Beneath them lies the **longue durée**, structures such as terrain, diet and the speed of travel, which limit what anyone can do for centuries.
    figure:
      alt: A slice through the sea. Small, quick waves on the surface stand for events, a long swell beneath for conjunctures, and the still depths for structures.
      caption: Braudel compared events to foam on the tides.
      drawing:
        height: 190
        svg: |
          <curve x="4+312*t" y="26-7*abs(sin(t*44))" y2="186" fill=#a8d8f0/>
          <curve x="4+312*t" y="72+11*sin(t*12)" y2="186" fill=#3f83c0/>
          <curve x="4+312*t" y="136-8*t" y2="186" fill=#1c3f6e/>
          <text x=160 y=44 fill=black><b>Events</b>, days to years</text><text x=160 y=106 fill=white><b>Conjunctures</b>, decades</text><text x=160 y=161 fill=white><b>Structures</b>, centuries</text>
  classify:
    sort: Order these features of Indian Ocean history by Braudel's timescales.
    answer: [The Portuguese storm Malacca, Pepper prices drift down for two generations, Monsoon winds dictate the sailing seasons]
    ends: [Event, Structure]
    hint: Ask how long each took, or lasted.
    why: The conquest took weeks in 1511, and a price trend takes decades. The monsoon governed Arab, Chinese and Portuguese sailors alike until the steamship.
  smoothing:
    text: Slow change is invisible in any one document, so Annales historians built long series from market and parish records. A series can be treated as a sum of components, and averaging over a moving window filters out the faster ones. Widen the window.
    formula: \bar p_t = \frac{1}{w}\int_{t-w/2}^{t+w/2} p(u)\,du
    symbols: { p: price, w: width of the window in years }
    spoken: The smoothed price at time t is the mean of p over a window of width w centred on t
    figure:
      alt: A jagged price series over 200 years. A 10-year average removes the jags and shows five long waves. A wider window flattens those too and leaves a steady rise.
      caption: An invented grain price.
      plot:
        height: 180
        sliders:
          windowYears: { label: Window, min: 0, max: 50, step: 5, value: 0, unit: years }
        let: { halfAngle: "pi*max(windowYears, 0.01)" }
        x: { min: 0, max: 200, step: 40, title: Years }
        y: { min: 0, max: 200, step: 50 }
        series:
          - { y: 70+0.35*x + 22*sin(2*pi*x/40)*sin(halfAngle/40)/(halfAngle/40) + 14*sin(2*pi*x*0.175)*sin(halfAngle*0.175)/(halfAngle*0.175) + 11*sin(2*pi*x/8+1)*sin(halfAngle/8)/(halfAngle/8) }
  cancel:
    gap: In this price series, the long waves vanish completely and leave a straight line when the window is ___ years wide.
    figure: smoothing
    answer: 40
    hint: The window must always hold as much crest as trough.
    why: An average over exactly one period cancels a cycle. The choice of window decides what you see, and smoothing pure noise can even create apparent cycles, so such waves need independent support.
  inflation:
    estimate: Spanish prices roughly quadrupled over the 1500s, in what historians call the price revolution. What steady yearly rate does that imply?
    answer: 1.4
    unit: "%"
    hint: Quadrupling in a century means doubling every fifty years.
    why: ln 4 ÷ 100 ≈ 1.4% a year. A bad harvest could move grain prices by 50%, so the trend was drowned out from year to year, yet it ruined anyone on a fixed rent.
  lepanto:
    text: Take the battle of Lepanto in 1571, where a Christian alliance destroyed the Ottoman fleet. Within a year the Ottomans had built another, and they kept Cyprus, the prize at stake. Their forests, tax system and dockyards were untouched, and galleys could not stay at sea through winter to press a victory.
  braudel-reading:
    tap: The Ottomans lost about 200 ships at Lepanto, and replaced them within a year. Which conclusion is most in Braudel's spirit?
    answer: Resources and distance set the balance more than battles did
    wrong:
      A bolder admiral would have changed the whole century: That explains by individuals and events, the level that he thought most superficial.
      The battle must have been much smaller than was reported: He accepted that it was huge. His point concerns how little it altered.
      The sultan's personal determination saved the empire: Determination builds no ships without timber, taxes and shipwrights.
    hint: Which explanation would still hold with different people in charge?
    why: If a system returns to its old path after a large shock, the path was being set by something slower. Braudel did grant that the victory mattered for morale.
  critics:
    text: Critics reply that people vanish from such history, and that some events break structures. The Black Death and the voyage of 1492 did not wash out. Later Annales historians turned to beliefs, or *mentalités*, while Italian **microhistory** went to the other extreme and studied a single miller or village.
  sources:
    match: Match each question to the evidence that suits its timescale.
    answer:
      Why was war declared that week?: Ambassadors' dispatches
      Why did wages buy less by 1600 than in 1550?: Yearly market prices
      Why have herders used this route since antiquity?: Maps of relief and rainfall
      How did one villager picture the universe?: The transcript of his trial
    hint: Match how fast the evidence changes to how fast the subject does.
    why: A constant cannot explain a sudden change, and an accident cannot easily explain a lasting regularity. Cause and effect usually need to move at comparable speeds.
