takeaway: Hits and false alarms together separate how well someone can detect a signal from how willing they are to say yes.
keywords: [signal detection, d prime, false alarm, hit rate, criterion, ROC curve, phantom vibration, sensitivity, bias]
steps:
  phantom:
    title: The phantom buzz
    text: You feel your phone vibrate, but there is no message. A friend boasts that she never misses a real buzz. Does she have a more sensitive leg?
    reveal: You cannot tell. Someone who checks at every twitch scores 100% **hits**. You also need her rate of **false alarms**.
    icon: vibration-mode
  model:
    text: Even with no signal, your nerves report a varying amount of evidence. A real signal shifts that distribution up by **d′** standard deviations, your sensitivity. You say yes whenever the evidence exceeds a **criterion**. Because the curves overlap, no criterion avoids both misses and false alarms.
    figure:
      alt: Two overlapping bell curves show evidence with noise alone and with a signal. The areas to the right of a movable criterion are the false-alarm rate and the hit rate.
      drawing:
        height: 186
        sliders:
          sensitivity: { label: Sensitivity d′, min: 0, max: 3, step: 0.5, value: 1.5 }
          criterion: { label: Criterion, min: -1, max: 3, step: 0.25, value: 1 }
        let: { hitZ: sensitivity - criterion }
        readouts: { Hits: '{round(50 + 50*tanh(0.7979*(hitZ + 0.0447*hitZ^3)))}%', False alarms: '{round(50 - 50*tanh(0.7979*(criterion + 0.0447*criterion^3)))}%' }
        svg: |
          <line x1=6 y1=146 x2=314 y2=146 color=muted sw=1/><repeat n=8><text x={42+i*34} y=158 size=12 color=muted>{i-2}</text></repeat><text x=160 y=176 color=muted>Evidence</text>
          <text x=34 y=80 bold color=orange>Noise<br/>alone</text><text x=286 y=80 bold color=blue>With<br/>signal</text>
          <curve x="110+34*t" y="146-110*exp(-((t-sensitivity)^2)/2)" y2="146" from={criterion} to=6 fill=blue-mid opacity=0.35/>
          <curve x="110+34*t" y="146-110*exp(-t*t/2)" y2="146" from={criterion} to=6 fill=orange-mid opacity=0.7/>
          <curve x="110+34*t" y="146-110*exp(-t*t/2)" from=-3 to=6 color=orange/><curve x="110+34*t" y="146-110*exp(-((t-sensitivity)^2)/2)" from=-3 to=6 color=blue/>
          <path d="M{110+34*criterion} 6V146" dashed/><text x={102+34*criterion} y=14 anchor=end bold>No</text><text x={118+34*criterion} y=14 anchor=start bold>Yes</text>
  changes:
    match: Match each change to its effect in the signal detection model.
    answer:
      You are waiting for urgent news: Criterion falls
      Checking your phone would be rude: Criterion rises
      You set a stronger vibration: d′ rises
      You board a rattling bus: d′ falls
    hint: Does it alter the evidence, or what you do with the evidence?
    why: Stakes and expectations move the criterion. A stronger signal pulls the curves apart, while added noise widens them and increases their overlap.
  z-scores:
    text: Two observed rates recover d′. Let z(p) be the point below which a standard normal curve has area p. The criterion lies −z(F) above the noise mean, and the signal mean lies z(H) above the criterion. Add the two distances. This assumes normal curves of equal width.
    formula: d' = z(H) - z(F)
    symbols: { H: hit rate, F: false-alarm rate }
    spoken: d prime equals z of the hit rate minus z of the false-alarm rate
    figure:
      alt: Rates of 2, 7, 16, 31, 50, 69, 84, 93 and 98 per cent have z-scores from minus 2 to 2 in steps of a half.
      table: |
        Rate | z | Rate | z
        2% | −2.0 | 69% | 0.5
        7% | −1.5 | 84% | 1.0
        16% | −1.0 | 93% | 1.5
        31% | −0.5 | 98% | 2.0
        50% | 0.0 | _ | _
  screener:
    estimate: A baggage screener flags 93% of bags that contain a knife and 16% of bags that do not. What is her d′?
    figure: z-scores
    answer: 2.5
    unit: standard deviations
    tolerance: 0.04
    hint: Convert both rates, and take care with the minus sign.
    why: d′ = 1.5 − (−1.0) = 2.5.
  radiologists:
    sort: Order these radiologists by sensitivity.
    figure: z-scores
    answer: ["98% hits, 84% false alarms", "50% hits, 7% false alarms", "84% hits, 16% false alarms", "69% hits, 2% false alarms"]
    ends: [Lowest d′, Highest d′]
    hint: Subtract z-scores, and not percentages.
    why: Their d′ values are 1.0, 1.5, 2.0 and 2.5. The one with the most hits sees least, and simply says yes to nearly everything.
  roc:
    text: Sweep the criterion from strict to lax, and plot hits against false alarms. The path is the **ROC curve**. A change of attitude only moves you along your curve. Reaching a higher one takes better evidence.
    figure:
      alt: Hit rate against false-alarm rate. With d prime of zero the curve is the diagonal. With 1 and 2 it bows further towards the top left corner.
      plot:
        x: { min: 0, max: 100, title: False alarms, unit: '%' }
        y: { min: 0, max: 100, title: Hits, unit: '%' }
        series:
          - { y: x, dashed: true, color: grey, label: d′ = 0 }
          - { x: 50 + 50*tanh(0.7979*(t + 0.0447*t^3)), y: 50 + 50*tanh(0.7979*(t + 1 + 0.0447*(t + 1)^3)), from: -5, to: 3, label: d′ = 1, color: teal }
          - { x: 50 + 50*tanh(0.7979*(t + 0.0447*t^3)), y: 50 + 50*tanh(0.7979*(t + 2 + 0.0447*(t + 2)^3)), from: -5, to: 3, label: d′ = 2, color: purple }
  line-up:
    tap: A new police line-up cuts identifications of innocent suspects from 16% to 7%. Identifications of guilty ones fall from 69% to 50%. What has it done to witnesses?
    figure: z-scores
    answer: Made them more cautious, and no more sensitive
    wrong:
      Made them better at telling the two apart: That would raise d′, which is 1.5 both before and after.
      Made them worse at telling the two apart: Hits fell, but false alarms fell by just as much in z units.
    hint: Compute d′ before and after.
    why: 0.5 + 1.0 and 0 + 1.5 both give 1.5. Witnesses have slid along one ROC curve. Whether that is better depends on the cost of each error.
  rare-signal:
    gap: A screener has 84% hits and 16% false alarms. Of 10,100 bags, 100 contain a knife. To the nearest whole number, ___% of the bags that he flags contain one.
    answer: 5
    accept: [five]
    hint: Count the flagged bags of each kind.
    why: He flags 84 knives and 1,600 harmless bags, and 84 ÷ 1,684 is 5%. When signals are rare, observers tend to raise their criterion, and then miss more.
