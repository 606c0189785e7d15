takeaway: Radio carries sound by varying the height or the frequency of a fast carrier wave, and each station occupies a band of frequencies around its carrier.
keywords: [radio, AM, FM, carrier, modulation, aerial, antenna, bandwidth, static, tuning]
steps:
  aerial:
    title: Why not just broadcast the voice?
    icon: radio
    text: You could wire a microphone's amplified signal straight to an aerial. But a good aerial is about a quarter of a wavelength long, and radio waves travel at 300,000 km/s. How long would it be for a 1,000 Hz tone?
    reveal: "**75 km.** Worse, every station would use the same frequencies, and you would hear them all at once."
  whip:
    estimate: Radio waves travel at 300 million m/s. How long is a quarter-wave aerial for a station at 100 MHz?
    answer: 0.75
    unit: m
    tolerance: 0.04
    hint: Wavelength is speed divided by frequency.
    why: The wavelength is 3 m, and a quarter of that is 75 cm, the length of an old car aerial.
  carrier:
    text: So each station sends a fast wave of its own, the **carrier**, and lets the sound reshape it. In **amplitude modulation**, AM, the sound sets the carrier's height. In **frequency modulation**, FM, it nudges the carrier's frequency up and down.
    figure:
      alt: A slow sound wave above two carriers. The AM carrier swells and shrinks with the sound. The FM carrier keeps its height but bunches and spreads. Sliders set the sound's loudness and pitch.
      caption: Real carriers are hundreds or thousands of times faster than the sound.
      drawing:
        height: 220
        sliders:
          loudness: { label: Loudness, min: 0, max: 90, step: 15, value: 60, unit: "%" }
          pitch: { label: Pitch, min: 1, max: 3, step: 1, value: 2, unit: kHz }
        let: { depth: loudness/100 }
        svg: |
          <g bold size=12 anchor=start><text x=4 y=32 color=orange>Sound</text><text x=4 y=106 color=blue>AM</text><text x=4 y=184 color=teal>FM</text></g>
          <curve x="50+264*t" y="32-26*depth*sin(2*pi*pitch*t)" color=orange sw=2.5/>
          <repeat n=3>
            <curve x="50+264*t" y="106-20*(1+depth*sin(2*pi*pitch*t))*sin(42*pi*t)" from={i/3} to={(i+1)/3} color=blue sw=1.5/>
            <curve x="50+264*t" y="184-22*sin(42*pi*t+14*depth*(1-cos(2*pi*pitch*t))/pitch)" from={i/3} to={(i+1)/3} color=teal sw=1.5/>
          </repeat>
  changes:
    match: Match each change in a singer's note to its effect on the radio wave.
    figure: carrier
    answer:
      Louder, on AM: The height swings further
      Higher, on AM: The height swings more often
      Louder, on FM: The frequency swings further
      Higher, on FM: The frequency swings more often
    hint: Move one slider at a time.
    why: In both systems, loudness sets how far the carrier is pushed, and pitch sets how often. A higher note does not move an FM station up the dial.
  receiver:
    text: An AM receiver needs only parts that you have met. A tuned filter picks out one carrier. That wave averages to zero, so a diode cuts off its lower half. A low-pass filter then smooths away the carrier, leaving the outline of its peaks, which is the sound.
  detector:
    tap: An AM receiver's filter must smooth away a 1,000,000 Hz carrier but follow sound of up to 5,000 Hz. Which cut-off suits it?
    answer: 10 kHz
    wrong:
      100 Hz: That removes the carrier, and most of the speech with it.
      1 MHz: At its cut-off a filter still passes 71%, so the carrier would remain.
      10 MHz: Everything would pass, carrier included.
    hint: Keep the sound below the cut-off and the carrier far above it.
    why: The sound passes almost whole, while the carrier is 100 times above the cut-off and shrinks to 1%.
  sidebands:
    text: A wave whose height changes is no longer one pure frequency. Modulating a carrier with a tone creates two **sidebands**, at the carrier's frequency plus and minus the tone's. So a station needs a band twice as wide as its highest note.
    figure:
      alt: A spectrum has a tall line at a 900 kilohertz carrier, and shorter lines at 897 and 903 kilohertz.
      caption: A 900 kHz carrier, modulated by a 3 kHz tone.
      plot:
        height: 160
        x: { min: 894, max: 906, ticks: [897, 900, 903], title: Frequency (kHz) }
        y: { min: 0, max: 1.3, ticks: none }
        series:
          - { points: [[900, 0], [900, 1]], color: blue }
          - { points: [[897, 0], [897, 0.4]], color: orange }
          - { points: [[903, 0], [903, 0.4]], color: orange }
        points: [[900, 1, Carrier, blue], [897, 0.4, Sideband, orange], [903, 0.4, Sideband, orange]]
  stations:
    gap: An AM band is 1,080 kHz wide. If each station carries sound of up to 4.5 kHz, there is room for ___ stations without overlap.
    answer: 120
    hint: Each station spreads to both sides of its carrier.
    why: Each takes 9 kHz, and 1,080 ÷ 9 = 120. AM sounds muffled because its treble is cut to fit more stations in.
  lightning:
    tap: Lightning adds sudden spikes to the height of a radio wave. Why does it disturb FM so much less than AM?
    answer: An FM receiver can clip off changes of height
    wrong:
      FM waves travel too fast to be affected: All radio waves travel at the speed of light.
      FM stations use a narrower band of frequencies: They use a far wider one, about 200 kHz each.
    hint: Where does each system keep its message?
    why: FM's message is in the timing, so the receiver can trim the wave to a constant height and lose nothing. In AM the height is the message. Lightning is also weaker at FM's frequencies.
