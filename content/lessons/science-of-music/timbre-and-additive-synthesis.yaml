takeaway: Any steady musical tone is a sum of sine waves at harmonic frequencies, and their relative strengths largely set its timbre.
keywords: [timbre, tone colour, sine wave, Fourier, spectrum, synthesiser, square wave, sawtooth, additive synthesis]
steps:
  three-as:
    title: Same note, different sound
    text: These three tones each repeat 220 times a second, so they have the same pitch. Yet one is pure, one hollow and one buzzy. That quality is **timbre**. What can differ, if the frequency does not?
    audio:
      - { label: Three tones, alt: "A soft pure tone, a hollow one and a buzzy one.", notes: [{ notes: f A3:1.5, instrument: sine }, { notes: r:2 mp A3:1.5, instrument: square }, { notes: r:4 mp A3:1.5, instrument: sawtooth }] }
    reveal: The **shape** of each repeat. They are a sine wave, a square wave and a sawtooth.
  fourier:
    text: Joseph Fourier's insight was that a repeating shape can be built by adding sine waves at 1, 2, 3… times its frequency. Here harmonic n has 1/n of the fundamental's amplitude. Add them one by one, and watch smooth curves build a sharp edge.
    figure:
      alt: A waveform above a bar chart of its harmonics. Sliders set how many harmonics are added, and whether the even ones are included. With all of them, each cycle nears a sudden jump and a long ramp. With only the odd ones, it nears a flat top and a flat bottom joined by steep sides.
      drawing:
        height: 214
        sliders:
          top: { label: Highest harmonic, min: 1, max: 9, step: 1, value: 3 }
          odd: { label: Use, stages: [All harmonics, Odd only], value: 0 }
        let:
          a2: clamp(top-1,0,1)*(1-odd)/2
          a3: clamp(top-2,0,1)/3
          a4: clamp(top-3,0,1)*(1-odd)/4
          a5: clamp(top-4,0,1)/5
          a6: clamp(top-5,0,1)*(1-odd)/6
          a7: clamp(top-6,0,1)/7
          a8: clamp(top-7,0,1)*(1-odd)/8
          a9: clamp(top-8,0,1)/9
        svg: |
          <rect x=8 y=4 w=304 h=116 rx=8 fill=surface/><path d="M14 62H306M14 190H306" color=muted sw=1/>
          <text x=306 y=142 anchor=end color=muted>Amplitude of each harmonic</text>
          <repeat n=9><text x={32+i*32} y=203 size=12>{i+1}</text></repeat>
          <curve to=12.566 x="14+t*23.2" y="62-30*(sin(t)+a2*sin(2*t)+a3*sin(3*t)+a4*sin(4*t)+a5*sin(5*t)+a6*sin(6*t)+a7*sin(7*t)+a8*sin(8*t)+a9*sin(9*t))" color=blue sw=2.5/>
          <repeat n={top}><rect if="odd == 0 or i%2 == 0" x={22+i*32} y={190-58/(i+1)} w=20 h={58/(i+1)} rx=2 fill=orange-mid/></repeat>
  odd-only:
    tap: You add more and more harmonics, giving harmonic n an amplitude of 1/n, but use only the odd ones. Which shape does the wave approach?
    figure: fourier
    answer: A square wave
    wrong:
      A sawtooth ramp: The ramp needs the even harmonics too.
      A taller sine wave: Only sines of the same frequency add up to another sine.
      A shape that never repeats: Every harmonic fits the fundamental's period exactly, so the sum still repeats.
    hint: Leave out the even ones, and look at the top of each hump.
    why: Odd harmonics flatten the peaks and steepen the sides. A sound with weak even harmonics is often described as hollow.
  recipe:
    text: The list of amplitudes is the sound's **spectrum**, and building a tone from such a list is **additive synthesis**. Organists have long done something similar, by pulling out stops that add pipes at the harmonics. Strong high harmonics sound bright, and weak ones mellow.
    formula: 'y(t) = \sum_{n} A_n \sin(2\pi n f t + \varphi_n)'
    symbols: { Aₙ: amplitude of harmonic n, f: fundamental frequency, φₙ: "its phase, or head start" }
    spoken: y of t is the sum over n of A n times the sine of two pi n f t plus phi n
    audio:
      - { label: Adding six harmonics, alt: A pure tone grows reedier as higher tones join it one by one., tempo: 110, instrument: sine, notes: [220Hz:8, { notes: r 440Hz:7, volume: 0.5 }, { notes: r:2 660Hz:6, volume: 0.33 }, { notes: r:3 880Hz:5, volume: 0.25 }, { notes: r:4 1100Hz:4, volume: 0.2 }, { notes: r:5 1320Hz:3, volume: 0.17 }] }
  saw-amplitude:
    estimate: In a sawtooth wave, harmonic n has 1/n of the fundamental's amplitude. The fundamental is 150 Hz. What percentage of its amplitude does the component at 1,200 Hz have?
    answer: 12.5
    unit: '%'
    tolerance: 0.05
    hint: First find which harmonic that is.
    why: 1,200 ÷ 150 = 8, and one eighth is 12.5%.
  where-to-pluck:
    title: A tone control in your fingers
    text: A player mixes harmonics too. Pluck a string at its middle, and you start it in a shape close to the fundamental's single arch. Pluck near the bridge, and the lopsided shape needs many strong harmonics to build it. The note turns bright and nasal.
    figure:
      alt: A string pulled aside at its middle has a strong fundamental, weak odd harmonics and no even ones. Pulled near one end, it has many strong harmonics.
      caption: Harmonics 1 to 7 of the force on the bridge, for an ideal string, relative to the first.
      drawing:
        height: 164
        let: { spots: [0.5, 0.1], names: [At the middle, Near the bridge] }
        svg: |
          <repeat n=2 as=row><g transform="translate(0 {58+row*80})">
            <path d="M14 0H174" color=muted dashed sw=1/><path d="M14 0L{174-160*spots[row]} -34L174 0" color=blue sw=3/><circle cx=14 cy=0 r=4 fill=ink/><circle cx=174 cy=0 r=4 fill=ink/>
            <text x=94 y=14 bold>{names[row]}</text><path d="M196 0H314" color=muted sw=1/>
            <repeat n=7><path d="M{206+i*16.5} 0v{-50*abs(sin((i+1)*pi*spots[row]))/(i+1)/sin(pi*spots[row])}" color=orange-mid sw=11 stroke-linecap=butt/><text x={206+i*16.5} y=13 size=12 color=muted>{i+1}</text></repeat>
          </g></repeat>
  brightness:
    sort: These three tones have the same pitch. Order them by how far up their harmonics reach.
    audio:
      - { label: Tone 1, alt: "A rounded, organ-like tone.", instrument: sine, notes: 260Hz+520Hz+780Hz:2 }
      - { label: Tone 2, alt: A sharp buzz., instrument: sawtooth, notes: 260Hz:2 }
      - { label: Tone 3, alt: "A plain, dull hum.", instrument: sine, notes: 260Hz:2 }
    answer: [Tone 3, Tone 1, Tone 2]
    ends: [Fewest harmonics, Most harmonics]
    hint: Listen for brightness rather than loudness.
    why: Tone 3 is a lone sine wave, tone 1 has three harmonics, and tone 2 is a sawtooth with more than twenty.
  filter:
    gap: A square wave at 200 Hz contains only odd harmonics. A filter removes everything above 1,500 Hz. The number of sine waves left is ___.
    answer: 4
    accept: [four]
    hint: List the odd multiples until you pass the limit.
    why: They are 200, 600, 1,000 and 1,400 Hz. The pitch is unchanged and the tone is mellower. Many synthesisers work by filtering a bright wave like this.
