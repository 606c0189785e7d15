takeaway: A harmless cue comes to trigger fear when it predicts something bad, through strengthened connections in the amygdala, and the fear spreads to similar cues.
keywords: [fear, phobia, classical conditioning, Pavlov, amygdala, generalisation, learning, anxiety]
steps:
  drill:
    title: A sound that cannot hurt
    text: The whine of a dentist's drill can tighten your stomach from the waiting room. No baby is born fearing it. Ivan Pavlov showed that a signal for food comes to make a dog drool. A signal for pain is learnt in the same way, sometimes in a single trial.
    icon: tooth
  circuit:
    text: In rats, the pathways for a tone and a mild shock meet on the same neurons in the **amygdala**, deep in the brain. The tone's synapse starts too weak to fire them. But a synapse that is active while its cell is firing gets stronger. Add some pairings.
    figure:
      alt: A tone pathway and a shock pathway end on one amygdala neuron, which drives freezing. With each pairing, the tone's connection thickens, until the tone alone is enough.
      caption: A simplified circuit.
      drawing:
        height: 180
        sliders:
          pairings: { label: Pairings, min: 0, max: 6, step: 1, value: 0 }
        let: { strength: 1 - 0.6^pairings }
        readouts: { Tone alone causes: "{pairings == 0 ? 'curiosity' : pairings < 3 ? 'some freezing' : 'strong freezing'}" }
        svg: |
          <ellipse cx=168 cy=90 rx=56 ry=62 fill=pink-soft/><text x=168 y=166 bold color=pink>Amygdala</text>
          <icon name=bell x=28 y=36 size=36/><text x=28 y=66>Tone</text><icon name=high-voltage x=28 y=134 size=36/><text x=28 y=164>Shock</text>
          <path d="M52 136Q112 138 144 112" fill=none stroke=orange-mid sw=9/><circle cx=146 cy=110 r=11 fill=orange-mid/>
          <circle cx=176 cy=90 r=22 fill=purple-mid/><circle cx=176 cy=90 r=7 fill=black opacity=0.25/><arrow from=196,90 to=252,90 color=purple sw=4/>
          <icon name=rat x=284 y=86 size=48/><text x=284 y=122>Freeze</text>
          <path d="M52 40Q112 40 146 70" fill=none stroke=blue-mid sw={1+8*strength}/><circle cx={151-5*strength} cy={73-3*strength} r={4+7*strength} fill=blue-mid/>
  unpaired:
    tap: A tone's synapse strengthens only if it is active while the amygdala neuron fires, as it does to a shock. A rat hears six tones on Monday and gets six shocks on Tuesday. Does it learn to fear the tone?
    answer: No, because the two inputs were never active together
    wrong:
      Yes, because it has had six of each: The synapse responds to timing, and keeps no totals.
      Yes, because the tones came first: A day later, the tone pathway has long been silent.
    hint: What was the tone pathway doing when the shocks made the neuron fire?
    why: The synapse was silent whenever the cell fired, so it stays weak. Experimenters use unpaired groups like this to show that an association is what is learnt.
  terms:
    text: The shock is the **unconditioned stimulus**, since it needs no learning, and the reaction to it is the unconditioned response. The tone becomes a **conditioned stimulus**, and the fear that it now evokes is the conditioned response.
  wasp:
    match: A boy hears buzzing, is stung by a wasp and yelps. Now buzzing makes him tense. Match each part of the story to its role.
    answer:
      The sting: Unconditioned stimulus
      The yelp: Unconditioned response
      The buzzing: Conditioned stimulus
      Tensing up: Conditioned response
    hint: Separate events from reactions, then ask which needed learning.
    why: The sting hurt without any training. The buzz gained its power by coming first, and the tensing prepares him for what it predicts.
  prediction:
    text: Is pairing enough? In 1968 Robert Rescorla gave groups of rats the same chance of a shock during a tone. Some also got shocks during silence. The more shocks came in silence, the less the rats feared the tone. A cue is feared when it **predicts** danger.
  contingency:
    sort: Each pair gives the chance of a shock during a tone, and during an equal spell of silence. Order the groups by their fear of the tone.
    answer: ["Tone 40%, silence 40%", "Tone 40%, silence 20%", "Tone 40%, silence 0%"]
    ends: [Least fear, Most fear]
    hint: How much does hearing the tone change the odds?
    why: All three get the same pairings. For the first group the tone carries no news, so they learn nothing about it, although they may fear the cage.
  spread:
    text: No two wasps buzz alike, so useful fear must spread to similar cues. This is **generalisation**. Fear is greatest at the trained cue and falls away on each side. People with anxiety disorders tend to show a wider spread, so more harmless things set off the alarm.
    audio:
      - { label: Trained tone, alt: "A steady tone of 1,000 Hz", notes: "1000Hz:1", instrument: sine }
      - { label: Similar tone, alt: A slightly higher tone, notes: "1100Hz:1", instrument: sine }
      - { label: Distant tone, alt: A much lower tone, notes: "500Hz:1", instrument: sine }
    figure:
      alt: Fear peaks at the trained pitch of 1,000 hertz and falls away on both sides. A slider widens the curve.
      caption: A sketch.
      plot:
        height: 180
        sliders:
          spread: { label: Spread, min: 100, max: 500, step: 50, value: 150, unit: Hz }
        x: [400, 1600, Pitch of test tone (Hz)]
        y: [0, 100, Fear (% of peak)]
        series:
          - { y: 100*exp(-((x - 1000)^2)/(2*spread^2)), fill: true, color: purple }
  best-probe:
    gap: Two people learnt to fear a 1,000 Hz tone. The fear extends to nearby pitches, with a spread of 100 Hz in one and 500 Hz in the other. Their reactions will differ most to a tone of ___ Hz.
    figure: spread
    answer: 1,300
    wrong: ["1,000", "1,050", "950"]
    hint: Compare the narrowest and widest curves at each pitch.
    why: Both fear the real signal and its close neighbours. At 1,300 Hz one is calm and the other still at over 80%. What sets them apart is their response to safe things.
  two-memories:
    text: Feeling a fear and remembering its source are separate. Memory for facts and events depends on the **hippocampus**. In a 1995 study, a colour was paired with a blast from a horn. A patient with amygdala damage could say which colour it was, but did not sweat on seeing it.
  other-patient:
    tap: A blue slide is repeatedly followed by a deafening horn. What should happen in a patient with a healthy amygdala but a damaged hippocampus?
    answer: He sweats at blue but cannot say why
    wrong:
      He names blue as the warning but stays calm: That is the pattern after amygdala damage.
      He neither sweats nor knows: The circuit that links cue to alarm is still intact.
    hint: Which structure stores the fact, and which the reaction?
    why: That is what the study found. Each kind of learning can survive without the other, which helps to explain why knowing that something is safe may not stop the fear.
