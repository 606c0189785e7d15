takeaway: A cylinder closed at one end sounds about an octave lower than an open one of the same length, and resonates only at odd harmonics.
keywords: [flute, clarinet, organ pipe, wind instrument, standing wave, odd harmonics, air column, overblow]
steps:
  twins:
    title: Twins that disagree
    text: A flute and a clarinet are both roughly cylindrical tubes, about two thirds of a metre long. The flute's lowest note is 262 Hz. The clarinet reaches 147 Hz, nearly an octave lower. Where does it find the extra depth?
    audio:
      - { label: The two lowest notes, alt: "A clear middle C, then a much lower, hollow note.", notes: [{ notes: C4:2, instrument: flute }, { notes: r:2 D3:2, instrument: square, volume: 0.6 }] }
    reveal: At the mouth. A flute's blowhole is **open** to the air, while a clarinet's reed all but **closes** that end.
  ends:
    text: Air swings freely in and out at an open end, but cannot move at a closed one. So a standing wave must be widest at an open end and zero at a closed end. The longest wave that fits is **half** a wavelength in an open pipe, but a **quarter** in a closed one.
    figure:
      alt: Two equal pipes with curves showing how far the air swings. In the open pipe the swing is greatest at both ends. In the other it is zero at the closed end and greatest at the open end. The lowest resonance fits two quarter-waves into the open pipe and one into the closed pipe. Each higher resonance adds two more.
      caption: The curves show the size of the swing. The air itself moves along the pipe.
      drawing:
        height: 180
        sliders:
          mode: { label: Resonance, min: 1, max: 4, step: 1, value: 1 }
        svg: |
          <path d="M20 30H300M20 80H300M300 120H20V170H300" color=grey-mid sw=5/>
          <text x=18 y=14 anchor=start bold color=blue>Open</text><text x=18 y=104 anchor=start bold color=orange>Closed at one end</text>
          <curve x="22+278*t" y="55-20*cos(mode*pi*t)" color=blue sw=2.5/><curve x="22+278*t" y="55+20*cos(mode*pi*t)" color=blue opacity=0.4/>
          <curve x="22+278*t" y="145-20*sin((mode-0.5)*pi*t)" color=orange sw=2.5/><curve x="22+278*t" y="145+20*sin((mode-0.5)*pi*t)" color=orange opacity=0.4/>
          <text x=302 y=14 anchor=end>{2*mode} quarter-waves</text><text x=302 y=104 anchor=end>{2*mode-1} quarter-wave{mode > 1 ? 's' : ''}</text>
  second-resonance:
    gap: A pipe closed at one end has its lowest resonance at 100 Hz. Its next resonance is at ___ Hz.
    figure: ends
    answer: 300
    hint: Frequency is proportional to the number of quarter-waves that fit.
    why: Two quarter-waves would leave still air at the open end, which is impossible. The next fit is three, so the frequency triples.
  formulas:
    text: Frequency is speed divided by wavelength, which gives two series. The open pipe has every harmonic. The closed pipe starts an octave lower and has only the **odd** ones, which helps to give a low clarinet note its hollow sound.
    formula:
      - 'f_{\text{open}} &= \frac{n v}{2L}, \quad n = 1, 2, 3 \ldots'
      - 'f_{\text{closed}} &= \frac{n v}{4L}, \quad n = 1, 3, 5 \ldots'
    symbols: { v: "speed of sound, about 340 m/s", L: length of the pipe, n: harmonic number }
    spoken: For an open pipe f is n v over two L, for any whole n. For a closed pipe it is n v over four L, for odd n
  panpipe:
    estimate: A panpipe tube is 17 cm long and closed at the bottom. Sound travels at 340 m/s. What is its lowest frequency?
    answer: 500
    unit: Hz
    tolerance: 0.04
    hint: Convert to metres. How many tube lengths make one wavelength?
    why: The wavelength is 4 × 0.17 = 0.68 m, and 340 ÷ 0.68 = 500 Hz.
  organ-rank:
    sort: Order these cylindrical organ pipes by their lowest note.
    answer: ["Closed, 1 m", "Open, 1.5 m", "Open, 1 m", "Closed, 0.25 m"]
    ends: [Lowest, Highest]
    hint: Compare wavelengths, which are twice or four times the length.
    why: The wavelengths are 4, 3, 2 and 1 m. Organ builders cap pipes to get deep notes under a low ceiling.
  overblow:
    title: Why a clarinet needs extra keys
    text: Opening finger holes shortens the pipe. When the holes run out, the player jumps to the second resonance and starts again. A flute jumps an octave, 12 semitones. A clarinet jumps to three times the frequency, 19 semitones, leaving a much longer gap to fill with holes.
    audio:
      - { label: An open pipe jumps, alt: A note leaps an octave., instrument: flute, notes: 262Hz:1.5 524Hz:1.5 }
      - { label: A closed pipe jumps, alt: A hollow note leaps an octave and a fifth., instrument: square, notes: mp 262Hz:1.5 786Hz:1.5 }
  fingerprints:
    match: Sound travels at 340 m/s. Match each cylinder to its first three resonances.
    answer:
      Open, 85 cm: 200, 400, 600 Hz
      Closed, 85 cm: 100, 300, 500 Hz
      Open, 170 cm: 100, 200, 300 Hz
      Closed, 42.5 cm: 200, 600, 1,000 Hz
    hint: The pattern of multiples tells you the ends. The first number then tells you the length.
    why: Series that go 1, 3, 5 belong to closed pipes, and those that go 1, 2, 3 to open ones. In each pair, the longer pipe is lower.
  cones:
    text: These rules are for cylinders. An oboe or a saxophone is also closed by a reed, but its bore is a **cone**, and a cone resonates at all the harmonics. That is why both jump an octave, like the flute.
  warm-up:
    tap: Sound travels faster in warm air. As a player's breath warms a cold flute, what happens to its pitch?
    answer: It rises, since the same wavelength is covered more quickly
    wrong:
      It falls, since the metal tube expands: The tube grows by only about 0.02% for 10 °C, while the speed rises by nearly 2%.
      It stays put, since the length is what sets the pitch: Length sets the wavelength. Frequency also depends on the speed.
    hint: Which quantity in f = v ÷ 2L changes most?
    why: A rise of 10 °C adds nearly 2% to the frequency, over a quarter of a semitone. Wind players warm up before they tune.
