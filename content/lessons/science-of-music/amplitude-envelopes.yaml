takeaway: A note's envelope, the way its level rises and falls, reveals whether energy was given all at once or supplied continuously.
keywords: [envelope, attack, decay, sustain, release, ADSR, pluck, bow, synthesiser, damping]
steps:
  backwards:
    title: Same harmonics, different instrument
    text: These two sounds have the same pitch and exactly the same recipe of harmonics. One seems to be struck, and the other blown or squeezed. What is the only difference?
    audio:
      - { label: Sound 1, alt: A note starts suddenly and dies away., tempo: 480, instrument: organ, notes: [{ notes: 400Hz:2/2, volume: 0.3 }, { notes: 400Hz:3/2, volume: 0.22 }, { notes: 400Hz:4/2, volume: 0.16 }, { notes: 400Hz:6/2, volume: 0.12 }, { notes: 400Hz:8/2, volume: 0.08 }, { notes: 400Hz:10/2, volume: 0.06 }, { notes: 400Hz:13/2, volume: 0.05 }] }
      - { label: Sound 2, alt: A note swells and stops suddenly., tempo: 480, instrument: organ, notes: [{ notes: r:11/2 400Hz:2/2, volume: 0.3 }, { notes: r:10/2 400Hz:3/2, volume: 0.22 }, { notes: r:9/2 400Hz:4/2, volume: 0.16 }, { notes: r:7/2 400Hz:6/2, volume: 0.12 }, { notes: r:5/2 400Hz:8/2, volume: 0.08 }, { notes: r:3/2 400Hz:10/2, volume: 0.06 }, { notes: 400Hz:13/2, volume: 0.05 }] }
    reveal: One fades and the other swells. The outline of a note's level over time is its **envelope**.
  energy:
    text: A hammer or a plucking finger gives a string all its energy at once, so the note can only fade. A bow or a breath keeps feeding energy in. The note builds until the supply balances the losses, and holds for as long as the player likes.
    figure:
      alt: Two waveforms. The plucked one starts at full size and dies away. The bowed one grows gradually, holds steady and fades when the bow stops.
      drawing:
        height: 170
        svg: |
          <icon name=guitar x=32 y=36 size=42/><text x=32 y=70 size=12 bold>Plucked</text><icon name=violin x=32 y=118 size=42/><text x=32 y=152 size=12 bold>Bowed</text>
          <repeat n=60><path d="M{74+i*4} {44-36*exp(-i/15)}v{72*exp(-i/15)}" color=orange/><path d="M{74+i*4} {126-28*(1-exp(-(i+0.3)/5))*min(1,exp((47-i)/3))}v{56*(1-exp(-(i+0.3)/5))*min(1,exp((47-i)/3))}" color=blue/></repeat>
  swell:
    tap: A composer asks for one long note that grows steadily louder, without being repeated. Who cannot play it?
    answer: A pianist
    wrong:
      A trumpeter: More breath feeds in more energy at any moment.
      A cellist: A faster, heavier bow makes the note grow.
      An accordionist: Squeezing the bellows harder swells a held note.
    hint: Who loses contact with the vibration once it has begun?
    why: The hammer bounces off the string at once. Holding the key only keeps the damper away, and adds no energy.
  exponential:
    text: A freely ringing object loses roughly the same **fraction** of its amplitude in each equal stretch of time. Its decay is exponential, with a half-life. High harmonics usually have the shortest, so a plucked note also grows mellower as it fades.
    formula: A(t) = A_0 \left(\tfrac{1}{2}\right)^{t/h}
    symbols: { A₀: starting amplitude, t: time since the pluck, h: half-life }
    spoken: The amplitude is A nought times one half to the power t over h
  ring-down:
    estimate: A guitar note's amplitude halves every 0.6 seconds. How long does it take to fall to one sixteenth of its starting value?
    answer: 2.4
    unit: s
    tolerance: 0.04
    hint: Count the halvings.
    why: One sixteenth is four halvings, and 4 × 0.6 = 2.4 s.
  adsr:
    title: Four knobs
    text: Synthesisers imitate all this in four stages. **Attack** is the time to reach the peak. **Decay** is the time to fall to the **sustain** level, which lasts while the key is held. **Release** is the fade after you let go. Sustain is a level, while the other three are times.
    figure:
      alt: An envelope rises to a peak, falls to a sustain level, and fades after the key is released at two seconds. Sliders set the attack, sustain and release.
      plot:
        height: 180
        sliders:
          attack: { label: Attack, min: 0, max: 1, step: 0.2, value: 0.4, unit: s }
          sustain: { label: Sustain, min: 0, max: 100, step: 20, value: 60, unit: '%' }
          release: { label: Release, min: 0, max: 1, step: 0.2, value: 0.6, unit: s }
        x: { min: 0, max: 3, unit: s }
        y: [0, 110, Level (%)]
        series:
          - { points: [[0, 0], [attack, 100], [attack+0.5, sustain], [2, sustain], [2+release, 0]], fill: true, color: purple }
        guides: [{ x: 2, label: Key up }]
  patches:
    match: Match each synthesiser setting to the sound that it imitates.
    figure: adsr
    answer:
      Instant attack, no sustain: A xylophone
      Instant attack, full sustain, no release: A door buzzer
      Slow attack, high sustain, slow release: Gently bowed strings
    hint: Set up each shape, and ask how the energy arrives.
    why: A struck bar fades however long you wait. A buzzer is simply on or off. Bowed strings take time to build and to die away.
  one-note:
    timeline: A synthesiser has a 0.2 s attack, a 0.5 s decay and a 0.4 s release. A key is held for 0.9 s. Order what happens.
    answer:
      The level peaks: 0.2 s
      The level settles: 0.7 s
      The final fade begins: 0.9 s
      Silence returns: 1.3 s
    hint: Decay is timed from the peak, and release from the lifting of the key.
    why: The decay ends at 0.2 + 0.5 = 0.7 s. The sustain lasts only 0.2 s, and the release runs from 0.9 to 1.3 s.
  too-fast:
    gap: A soft synthesiser sound rises steadily from silence to full level in 0.8 s. In a fast run each key is held for 0.2 s, so each note reaches only ___% of full level.
    answer: 25
    hint: What fraction of the attack has been completed?
    why: The note is released a quarter of the way up. Rapid passages need a quick attack, or they come out faint and blurred.
