takeaway: Many dopamine neurons signal the difference between the reward received and the reward expected, an error that the brain uses to learn.
keywords: [dopamine, reward, prediction error, pleasure, surprise, learning, motivation, addiction, Schultz]
steps:
  juice:
    title: The pleasure chemical?
    text: Give a thirsty monkey an unexpected drop of juice, and neurons that release **dopamine** fire a burst. That looks like pleasure. Now flash a light before every drop, until the monkey knows what is coming. It still likes the juice. What do the neurons do when it arrives?
    reveal: "**Nothing special.** They tick along as usual."
  recordings:
    text: Wolfram Schultz recorded this in the 1990s. The burst had moved to the light. And if the promised juice failed to come, the neurons fell silent at just the moment when it was due. Compare the three cases.
    figure:
      alt: Dopamine firing over time. Unexpected juice causes a burst. After learning, the burst comes at the light and not the juice. If the juice is withheld, firing dips when it was due.
      caption: A sketch of the recordings.
      drawing:
        height: 180
        sliders:
          condition: { label: Juice is, stages: [Unexpected, Predicted, Withheld], value: 0 }
        let: { cuePeaks: [0, 70, 70], rewardPeaks: [70, 0, -28] }
        svg: |
          <arrow from=24,156 to=312,156 color=muted sw=1.2/><text x=290 y=170 color=muted size=12>Time</text><text x=12 y=104 rotate=-90 color=muted size=12>Firing rate</text>
          <path d="M96 44V156M226 44V156" color=muted dashed sw=1/>
          <icon name=light-bulb x=96 y=22 size=34 opacity="{condition > 0 ? 1 : 0.12}"/><icon name=droplet x=226 y=22 size=32 opacity="{condition < 2 ? 1 : 0.12}"/>
          <curve x="t" y="124 - cuePeaks[condition]*exp(-((t-108)^2)/90) - rewardPeaks[condition]*exp(-((t-238)^2)/110) + 1.5*sin(t/3)" from=26 to=306 color=purple sw=2.5/>
  not-juice:
    gap: Suppose that dopamine neurons simply reported how much juice arrives. At the moment juice is due, their firing should then be the same in the ___ cases. It is not.
    figure: recordings
    answer: unexpected and predicted
    wrong: [predicted and withheld, unexpected and withheld]
    hint: In which two cases does the monkey drink the same amount?
    why: The same drop produces a burst in one case and nothing in the other. The signal must depend on what the monkey knew beforehand.
  error:
    text: One subtraction explains all three. The neurons report a **reward prediction error**. They fire above their usual rate when things turn out better than expected, and below it when things are worse. The light earns a burst because it is itself unexpected good news.
    formula: \delta = r - V
    symbols: { δ: prediction error, r: reward received, V: reward expected }
    spoken: Delta equals r minus V
  drops:
    sort: A monkey is rewarded with drops of juice. Order these outcomes by its dopamine response at the moment the juice arrives.
    answer: ["Expects 8 drops, gets 5", "Expects 6 drops, gets 6", "Expects 3 drops, gets 4", "Expects nothing, gets 2"]
    ends: [Deepest dip, Biggest burst]
    hint: Subtract the expectation from the reward.
    why: The errors are −3, 0, +1 and +2. The smallest reward gives the biggest burst, and five drops can be a disappointment.
  late-juice:
    timeline: A trained monkey expects juice one second after a light. Today the juice comes a second late. Order what its dopamine neurons do.
    answer: { A burst for good news to come: 0 s, A dip below the usual rate: 1 s, A burst for an unexpected reward: 2 s }
    hint: At each moment, compare what happens with what was predicted for that moment.
    why: The light is good news, the empty moment is worse than expected, and the late juice is now a surprise. The prediction includes the timing.
  learning:
    text: An error is just what you need for learning. After each trial, move the expectation a fraction α of the way towards what happened. As the prediction improves, the error shrinks, and learning stops when nothing is left to explain.
    formula: V_{\text{new}} = V + \alpha\,\delta
    spoken: The new V equals V plus alpha times delta
    figure:
      alt: Ten trials each deliver 10 drops. The expected part of each reward grows from nothing, and the surprising part shrinks. A higher learning rate makes this happen sooner.
      drawing:
        height: 184
        sliders:
          learningRate: { label: Learning rate α, min: 0.1, max: 0.9, step: 0.1, value: 0.3 }
        svg: |
          <text x=30 y=12 anchor=start bold color=orange>Error δ</text><text x=312 y=12 anchor=end bold color=blue>Expected V</text>
          <repeat n=3><text x=22 y={146-i*60} anchor=end size=12 color=muted>{i*5}</text></repeat>
          <repeat n=10><rect x={30+i*28.5} y=26 w=24 h=120 fill=orange-mid/><text x={42+i*28.5} y=158 size=12 color=muted>{i+1}</text></repeat><text x=170 y=175 size=12 color=muted>Trial</text>
          <repeat n=10><rect x={30+i*28.5} y={26+120*(1-learningRate)^i} w=24 h={120-120*(1-learningRate)^i} fill=blue-mid/></repeat>
  third-trial:
    estimate: A monkey starts by expecting nothing and gets 10 drops on every trial. After each, its expectation moves halfway towards 10, so α = 0.5. What is the prediction error on the third trial?
    figure: learning
    answer: 2.5
    unit: drops
    tolerance: 0.05
    hint: Update the expectation twice, then subtract.
    why: The expectation goes from 0 to 5 to 7.5, so the third error is 10 − 7.5 = 2.5.
  coin-flip:
    gap: A machine pays 10 coins on a random 20% of plays and otherwise nothing. Once a player's expectation has settled at the average, each win gives a prediction error of ___ coins.
    answer: 8
    accept: [eight, "+8"]
    hint: Work out the average payout first.
    why: The expectation settles at 2, so every win is 8 better than expected. A random reward can never be learnt away, which may be part of gambling's grip.
  wanting:
    text: Pleasure itself seems to lie elsewhere. Rats with almost no dopamine still lick their lips at sugar, but will not cross a cage for it. Dopamine also has other jobs, including movement, and researchers still debate how much of its activity prediction error explains.
  drug:
    tap: Cocaine raises dopamine chemically, however well its arrival was predicted. If the brain reads that as a prediction error, what should happen to the learnt value of cues for the drug?
    answer: It keeps on growing
    wrong:
      It settles at the pleasure actually felt: That needs the error to fall to zero, and the drug prevents this.
      It fades once the drug is expected: Only a negative error lowers a value.
    hint: What normally brings learning to a stop?
    why: Every dose says "better than expected", so the value is revised upwards again. This is one theory of how craving can grow while enjoyment does not.
