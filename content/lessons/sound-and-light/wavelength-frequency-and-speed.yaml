takeaway: A wave carries a pattern and its energy while the material stays put, and it advances one wavelength for every vibration.
keywords: [wave, wavelength, frequency, hertz, pitch, ripple, sound, vibration]
steps:
  duck:
    title: The duck that goes nowhere
    text: Ripples are crossing a pond from left to right. Run the clock, and watch the marked crest and then the duck. The crest travels, but the water only bobs. A **wave** is a movement handed from neighbour to neighbour. It carries energy along, and leaves the material behind.
    figure:
      alt: Waves on a pond. As time runs, a marked crest moves steadily to the right while a duck rises and falls in one place. Crests are 1 metre apart, and the duck bobs once a second.
      drawing:
        height: 180
        sliders:
          time: { label: Time, min: 0, max: 2, step: 0.1, value: 0, unit: s }
        svg: |
          <repeat n=3><path d="M{40+120*i} 150v8" color=muted sw=1.5/><text x={40+120*i} y=169 color=muted>{i} m</text></repeat>
          <path d="M100 30V150" color=line dashed/>
          <icon name=duck x=100 y={80-16*cos(2*pi*(0.5-time))} size=38/>
          <curve x="t" y="92-16*cos(2*pi*((t-40)/120-time))" y2="150" from=4 to=316 fill=blue-mid/>
          <arrow from={40+120*time},36 to={40+120*time},70 color=orange sw=3/>
          <text x={40+120*time} y=22 color=orange bold>Crest</text>
  lost-ball:
    tap: Your ball is floating in the middle of a still pond. You slap the water to send gentle ripples towards the far bank. What does the ball do?
    answer: It bobs about where it is
    wrong:
      It rides a crest to the far bank: The crest is only a moving shape. The water under the ball is not going with it.
      It stays perfectly motionless: Each patch of water rises and falls as a ripple passes, and lifts the ball too.
    hint: Does the water itself cross the pond?
    why: The ball does what the water beneath it does. It moves round a small loop and ends up almost exactly where it began.
  equation:
    text: The distance from crest to crest is the **wavelength**. The number of bobs each second is the **frequency**, in hertz (Hz). During each bob, the pattern moves on by exactly one wavelength. So speed works as it does in walking, where it is strides each second times stride length.
    formula: v = f \times \lambda
    symbols: { v: wave speed in m/s, f: frequency in hertz, λ: wavelength in metres }
    spoken: wave speed equals frequency times wavelength
  swell:
    estimate: Off Tahiti, the crests of a swell are 150 m apart. A canoe rises on one every 10 s. How fast is the swell travelling?
    answer: 15
    unit: m/s
    tolerance: 0.03
    hint: How far does the pattern move between one lift and the next?
    why: One wavelength passes in 10 s, so the frequency is 0.1 Hz, and 0.1 × 150 = 15 m/s. That is 54 km/h, though the canoe goes nowhere.
  sound:
    text: Sound is a wave in air. A loudspeaker pushes and pulls, sending out bands of slightly squeezed air, while each particle only shuffles to and fro. We hear frequency as **pitch**. Every pitch travels at about 340 m/s, so faster vibration packs the bands closer together.
    figure:
      alt: A loudspeaker sends bands of crowded air particles to the right. The bands move closer together as the frequency rises.
      caption: The squeezing is hugely exaggerated.
      drawing:
        height: 160
        sliders:
          frequency: { label: Frequency, min: 200, max: 600, step: 20, value: 300, unit: Hz }
        let: { spacing: 30600/frequency }
        readouts: { Wavelength: '{fixed(340/frequency, 2)} m' }
        svg: |
          <rect x=6 y=52 w=16 h=32 rx=3 fill=grey/><path d="M22 54L46 20V116L22 82Z" fill=grey-mid/>
          <repeat n=42><path d="M{54+6.2*i+0.11*spacing*sin(2*pi*6.2*i/spacing)} {18+8*noise(i)}v96" fill=none stroke=blue sw=3 stroke-dasharray="0.1 8" stroke-linecap=round/></repeat>
          <arrow from={54+spacing/2},130 to={54+1.5*spacing},130 both color=orange sw=2/>
          <text x={54+spacing} y=148 color=orange bold>One wavelength</text>
    audio:
      - { label: 300 Hz, alt: A fairly low steady tone, notes: '300Hz:2', instrument: sine }
      - { label: 600 Hz, alt: A steady tone one octave higher, notes: '600Hz:2', instrument: sine }
  octave:
    gap: A singer jumps from 200 Hz to 400 Hz. The wavelength of her note ___.
    figure: sound
    answer: halves
    wrong: [doubles, stays the same, falls to a quarter]
    hint: Compare the spacing of the bands at the two settings.
    why: The speed is set by the air and cannot change. Twice as many waves must fit into each 340 m, so the wavelength goes from 1.7 m to 0.85 m.
  animals:
    match: Sound travels at 340 m/s. Match each call to its wavelength.
    answer:
      Elephant's rumble, 20 Hz: 17 m, as long as a lorry
      Human voice, 200 Hz: 1.7 m, as long as a person
      Bird's whistle, 2,000 Hz: 17 cm, as long as a hand
      Bat's squeak, 50,000 Hz: 7 mm, as long as a fly
    hint: Divide the speed by the frequency.
    why: The higher the frequency, the shorter the wave. A bat needs such tiny waves because longer ones would slip round an insect with hardly an echo.
  distant-band:
    tap: A band is playing 300 m away. Which observation shows that high and low notes travel at the same speed?
    answer: The flute and tuba still sound in time
    wrong:
      The tuba is easier to hear than the flute: That shows how much of each sound survives, not when it arrives.
      The drummer's arm moves before each beat: That compares sound with light, not one note with another.
      The tune is quieter than it is close up: Spreading out makes every sound quieter, whatever its speed.
    hint: What would happen to the music if one pitch outran another?
    why: The sound travels for nearly a second. If high notes were even a tenth faster, the flute would arrive noticeably ahead of the beat.
