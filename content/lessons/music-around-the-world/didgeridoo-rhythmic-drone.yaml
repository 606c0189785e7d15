takeaway: A didgeridoo player holds one pitch without a break by circular breathing, and makes rhythm by changing the shape of the mouth.
keywords: [didgeridoo, yidaki, Australia, Aboriginal music, drone, circular breathing, timbre, Arnhem Land]
steps:
  never-stops:
    title: When does he breathe?
    text: The didgeridoo comes from Aboriginal peoples of northern Australia. The Yolŋu of Arnhem Land call theirs *yiḏaki*. It is a eucalyptus trunk hollowed by termites, sounded with buzzing lips. A player can hold its low note, a **drone**, for many minutes. How?
    audio:
      - { label: A plain drone, alt: "A synthesised imitation of a low, steady buzz.", tempo: 60, instrument: sawtooth, notes: 75Hz:2.5 }
    reveal: He breathes **in** through his nose while air is still going **out** of his mouth.
  circular:
    text: Lungs cannot fill and empty at once, so the trick needs a second store of air. The player seals off his mouth at the back, and squeezes out that mouthful with cheeks, jaw and tongue while he sniffs. This is **circular breathing**.
    figure:
      alt: A cutaway of a player. First the lungs blow, then the cheeks fill. Next the mouth is sealed at the back and feeds the tube while air enters the nose. Then the lungs take over again.
      drawing:
        height: 214
        sliders:
          phase: { label: Stage, stages: [Blow, Fill cheeks, Squeeze and sniff, Blow again], value: 2 }
        let:
          lungs: [27, 18, 26, 31]
          cheeks: [9, 17, 11, 9]
        svg: |
          <path d="M14 214Q12 146 58 134V114Q30 96 34 54Q42 8 90 10Q126 12 128 48L142 70L129 75L134 92L128 116Q118 126 98 122V134Q140 146 140 214Z" fill=brown-mid/>
          <circle cx=112 cy=44 r=3 fill=black/>
          <path d="M134 83Q220 92 316 106V146Q220 118 133 103Z" fill=orange-mid/>
          <path d="M250 98l-4 28M262 99l-4 30M274 101l-4 31" color=white sw=4/>
          <path d="M78 170V104Q78 92 96 92H134" color=blue-mid sw=9/>
          <ellipse cx=78 cy=178 rx={lungs[phase]*1.3} ry={lungs[phase]} fill=blue-mid/>
          <text x=78 y=180 color=black size=12>lungs</text>
          <ellipse cx=111 cy=93 rx=17 ry={cheeks[phase]} fill=blue-mid/>
          <g if="phase == 2">
            <path d="M134 70Q80 52 78 104" color=blue-mid sw=9/>
            <arrow d="M128 67Q80 56 78 104V146" color=black sw=1.6/>
            <path d="M92 82V104" color=black sw=5/>
            <text x=152 y=58 anchor=start color=blue bold>sniff in</text>
          </g>
          <arrow if="phase != 2" d="M78 150V106Q78 93 100 93" color=black sw=1.6/>
          <arrow from=116,93 to=214,104 color=black sw=2/>
          <text x=232 y=166 bold>The note continues</text>
  diagnose:
    tap: A learner's drone cuts out each time she sniffs. What is the most likely reason?
    figure: circular
    answer: Her mouth is not pushing out air
    wrong:
      Her lungs stop blowing while she breathes in: Everyone's do. Something else has to cover that moment.
      She takes her sniffs too quickly and too often: Quick sniffs help, because a mouthful of air is soon spent.
      Her lungs are too small for the tube: Bigger lungs would only postpone the gap.
    hint: What is feeding the tube during the sniff?
    why: While the lungs refill, the mouth is the only supply. If it does not squeeze, the lips stop buzzing.
  mouthful:
    estimate: Suppose a drone uses 160 mL of air each second, and a player can squeeze 80 mL from his mouth. How long does he have for a sniff?
    answer: 0.5
    unit: s
    tolerance: 0.05
    hint: What fraction of one second's supply is stored?
    why: 80 ÷ 160 = 0.5 s. Players take many quick sniffs, and time them to be part of the rhythm.
  colour:
    title: Vowels without a voice
    text: There are no finger holes, so the interest lies in tone colour, or **timbre**. A buzz is a low note plus many fainter, higher ones. Moving the tongue, as if from "oo" to "ee", changes which of those stand out. The lowest, which sets the pitch, stays put.
    figure:
      alt: Bars show the ingredients of the drone from low to high. The lowest bar never changes, while a hump of stronger bars moves higher as the mouth goes from oo to ee.
      caption: A sketch, not a measurement.
      drawing:
        height: 160
        sliders:
          tongue: { label: From oo to ee, min: 0, max: 10, step: 1, value: 2 }
        readouts: { Pitch: 75 Hz }
        svg: |
          <rect x=16 y=28 w=9 h=100 rx=2 fill=orange-mid/><text x=8 y=14 anchor=start color=orange bold>drone</text>
          <arrow from=12,132 to=310,132 color=muted sw=1.3/><text x=160 y=149 color=muted>higher ingredients of the sound</text>
          <repeat n=22><rect x={29+i*12.5} y={128-(8+36/(i+1)+62*exp(-((i-5-tongue*1.4)^2)/5))} w=9 h={8+36/(i+1)+62*exp(-((i-5-tongue*1.4)^2)/5)} rx=2 fill=blue-mid/></repeat>
    audio:
      - { label: "Oo-ee, oo-ee", alt: One low pitch turns dull and bright in a lilting rhythm., tempo: 110, notes: [{ notes: 75Hz:8, instrument: sawtooth }, { notes: (450Hz+525Hz:1 1500Hz+1575Hz:0.5 900Hz+975Hz:0.5)*4, instrument: sine, volume: 0.35 }] }
  cause-effect:
    match: Match each thing that a didgeridoo player does to what you hear.
    answer:
      Moves his tongue from oo to ee: The same pitch turns brighter
      Picks up a longer instrument: The drone is lower
      Sniffs while squeezing his cheeks: The drone carries on unbroken
      Calls out while still buzzing: A second pitch joins the drone
    hint: Separate the tube, the mouth, the air supply and the voice.
    why: The tube sets the pitch, the mouth colours it and the stored air sustains it. The vocal folds are a second source of sound, used for growls and calls.
  in-song:
    text: In its homeland the instrument usually accompanies a singer, who leads with a pair of clapsticks. The drone player drives the rhythm underneath. These songs belong to particular clans and places, so the clips here are only invented patterns on a synthesiser.
  which-drone:
    tap: Which clip makes its pattern in the way that a didgeridoo mainly does?
    audio:
      - { label: Clip 1, alt: A low buzz walks up and down a scale., tempo: 120, instrument: sawtooth, notes: D2 E2 F#2 G2 F#2 E2 }
      - { label: Clip 2, alt: A low buzz holds its pitch while its colour pulses., tempo: 120, notes: [{ notes: 70Hz:6, instrument: sawtooth }, { notes: (1400Hz+1470Hz:0.5 490Hz+560Hz:1)*4, instrument: sine, volume: 0.35 }] }
      - { label: Clip 3, alt: Short low buzzes with silence between them., tempo: 120, instrument: sawtooth, notes: (70Hz:0.5 r:0.5)*5 }
    answer: Clip 2
    wrong:
      Clip 1: That walks through a scale, which would need finger holes or a slide.
      Clip 3: That makes rhythm from silences, which circular breathing removes.
    hint: Decide what changes in each clip, and what stays the same.
    why: The pitch is fixed and the sound never stops. All of the rhythm comes from changing timbre.
