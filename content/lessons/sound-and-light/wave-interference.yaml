takeaway: Overlapping waves add up, so they strengthen each other when crest meets crest and cancel when crest meets trough.
keywords: [interference, noise cancelling, headphones, beats, superposition, tuning, silence, waves]
steps:
  headphones:
    title: Fighting noise with noise
    text: You switch on noise-cancelling headphones in an aircraft, and the drone of the engines fades. The padding has not grown any thicker. What are the headphones doing?
    reveal: "**Playing a second drone**, just as loud as the first. Whenever the noise pushes on your eardrum, the copy pulls."
    icon: headphone
  adding:
    text: Where two waves overlap, their pushes and pulls simply add. This is **interference**. Crest on crest makes a wave twice as tall. Now slide the second wave along, and watch what happens to the total.
    figure:
      alt: Two equal waves and their sum. A slider shifts the second wave. The sum is tallest when crests line up with crests, and flat when crests line up with troughs.
      drawing:
        height: 216
        sliders:
          shift: { label: Shift in wavelengths, min: 0, max: 2, step: 0.05, value: 0.1 }
        svg: |
          <rect x=4 y=122 w=312 h=90 rx=10 fill=surface/>
          <path d="M66 32H306M66 88H306M66 167H306" color=line sw=1/>
          <g bold><text x=32 y=32 color=blue>First</text><text x=32 y=88 color=orange>Second</text><text x=32 y=167 color=purple>Total</text></g>
          <curve x="66+80*t" y="32-18*sin(2*pi*t)" to=3 color=blue sw=2.5/>
          <curve x="66+80*t" y="88-18*sin(2*pi*(t-shift))" to=3 color=orange sw=2.5/>
          <curve x="66+80*t" y="167-18*sin(2*pi*t)-18*sin(2*pi*(t-shift))" to=3 color=purple sw=3.5/>
  shifts:
    sort: Two equal tones overlap. Order these shifts between them by the loudness of the result.
    figure: adding
    answer: [0.5 wavelengths, 1.4 wavelengths, 0.25 wavelengths, 1 wavelength]
    ends: [Quietest, Loudest]
    hint: Try each shift and compare the heights of the total.
    why: Half a wavelength puts crests on troughs. A whole one brings the waves back into step. The pattern then repeats, so 1.4 is close to the next silence, at 1.5.
  paths:
    text: Distance can supply the shift. These two loudspeakers push and pull together, but one is farther from the listener, so its crests arrive late. An extra path of 1, 2 or 3 wavelengths gives a loud spot. An extra ½, 1½ or 2½ gives a quiet one.
    figure:
      alt: Two loudspeakers send the same wave to one ear. One path holds 4 wavelengths and the other 3 and a half, so a crest from one arrives with a trough from the other.
      drawing:
        height: 196
        svg: |
          <g transform="translate(274 98) rotate(15)">
            <path d="M-240 0H0" color=line sw=1/>
            <curve x="-240+60*t" y="-10*cos(2*pi*t)" to=4 color=blue sw=2.5/>
            <path d="M-264 -8h9l13 -12v40l-13 -12h-9Z" fill=grey-mid/>
          </g>
          <g transform="translate(274 98) rotate(-17)">
            <path d="M-210 0H0" color=line sw=1/>
            <curve x="-210+60*t" y="-10*cos(2*pi*t)" to=3.5 color=orange sw=2.5/>
            <path d="M-234 -8h9l13 -12v40l-13 -12h-9Z" fill=grey-mid/>
          </g>
          <icon name=ear x=298 y=98 size=34/>
          <text x=176 y=32 color=blue bold>4 wavelengths</text>
          <text x=196 y=166 color=orange bold>3½ wavelengths</text>
  quiet-seat:
    tap: Two outdoor loudspeakers play a tone in step, with a wavelength of 2 m. You stand 20 m from one. At which distance from the other is the tone quietest?
    answer: 23 m
    wrong:
      20 m: Equal paths bring crests together, which makes a loud spot.
      22 m: The extra 2 m is one whole wavelength, so the waves are back in step.
      20.5 m: That is a shift of a quarter of a wavelength, which weakens the sound only a little.
    hint: Work out each extra distance as a number of wavelengths.
    why: The extra 3 m is 1½ wavelengths, so crests meet troughs. The energy is not destroyed. It turns up in the loud spots nearby.
  unplug:
    gap: You stand where the tones from two loudspeakers cancel. A friend unplugs one of them, and the sound at your ear gets ___.
    answer: louder
    wrong: [quieter, higher in pitch, lower in pitch]
    hint: What was keeping the other wave from moving your eardrum?
    why: The quiet needed both waves. With one gone, nothing cancels the other.
  beats:
    text: Two tones of slightly different frequency drift in and out of step, so the sound swells and fades. These throbs are **beats**. A 442 Hz tone gains two whole waves on a 440 Hz tone every second, which gives two beats a second.
    audio:
      - { label: 440 Hz alone, alt: A smooth steady tone, notes: '440Hz:2', instrument: sine, tempo: 60 }
      - { label: 440 and 442 Hz, alt: One tone that throbs twice a second, notes: '440Hz+442Hz:4', instrument: sine, tempo: 60 }
      - { label: 440 and 446 Hz, alt: One tone that flutters six times a second, notes: '440Hz+446Hz:3', instrument: sine, tempo: 60 }
  gamelan:
    estimate: Balinese gamelan instruments are tuned in pairs, slightly apart, so that they shimmer. One bar rings at 280 Hz and its partner at 287 Hz. How many beats sound in 3 s?
    answer: 21
    unit: beats
    tolerance: 0.02
    hint: How many waves does the higher bar gain on the lower in each second?
    why: 287 − 280 = 7 beats a second, which makes 21 in three seconds.
  tuning:
    tap: A guitar string and a tuning fork give three beats a second. You tighten the string a little, raising its pitch, and the beats speed up. What should you do?
    answer: Loosen it until the beats die away
    wrong:
      Tighten it until the beats die away: Faster beats mean a wider gap, so tightening is taking you the wrong way.
      Go back to three beats a second: That leaves the string 3 Hz too high.
    hint: Do faster beats mean that the two frequencies are closer or farther apart?
    why: Raising the pitch widened the gap, so the string was already too high. As you loosen it the beats slow, and they stop when the frequencies match.
