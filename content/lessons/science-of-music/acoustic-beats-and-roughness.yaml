takeaway: Two close frequencies swell and fade at a rate equal to their difference, which lets you tune by ear and turns into roughness as the gap grows.
keywords: [beats, tuning, wobble, interference, out of tune, roughness, dissonance, tuning fork]
steps:
  wobble:
    title: Who is turning the volume knob?
    text: One tone is at 440 Hz and the other at 443 Hz. Each is perfectly steady, and it is hard to tell them apart. What happens when they sound together?
    audio:
      - { label: "One, the other, both", alt: "Two almost identical tones, then one tone that throbs three times a second.", tempo: 60, instrument: sine, notes: 440Hz:0.8 r:0.2 443Hz:0.8 r:0.2 440Hz+443Hz:2.5 }
    reveal: You hear one note that throbs **three** times a second. These throbs are called **beats**.
  drift:
    text: The faster wave keeps gaining on the slower one. When their peaks line up, they add. Half a cycle of gain later, peak meets trough and they cancel. Each time the faster wave pulls one whole cycle ahead, you hear one beat.
    figure:
      alt: One second of a 12 hertz wave, a second wave of adjustable frequency, and their sum, which swells and shrinks.
      caption: One second of two very slow waves, and their sum.
      drawing:
        height: 182
        sliders:
          second: { label: Second wave, min: 9, max: 15, step: 0.5, value: 14, unit: Hz }
        svg: |
          <text x=28 y=24 bold color=blue>12 Hz</text><text x=28 y=134 bold>Sum</text>
          <curve x="60+252*t" y="24-15*cos(24*pi*t)" color=blue sw=1.5/>
          <text x=28 y=64 bold color=orange>{second} Hz</text><curve x="60+252*t" y="64-15*cos(2*second*pi*t)" color=orange sw=1.5/>
          <curve x="60+252*t" y="134-32*abs(cos((second-12)*pi*t))" y2="134+32*abs(cos((second-12)*pi*t))" fill=purple-soft/>
          <curve x="60+252*t" y="134-15*cos(24*pi*t)-15*cos(2*second*pi*t)" color=purple sw=1.8/>
    formula: f_{\text{beat}} = |f_1 - f_2|
    spoken: The beat frequency is the size of the difference between the two frequencies
  mirror:
    gap: Against a 12 Hz wave, a 14 Hz wave beats twice a second. So does a wave of ___ Hz.
    figure: drift
    answer: 10
    accept: [ten]
    hint: Try the other side.
    why: Only the size of the difference matters. Beats tell you how far out of tune you are, but not in which direction.
  which-way:
    tap: A string beats 4 times a second against a 440 Hz fork. You tighten it very slightly, and the beats speed up. What was its frequency before?
    answer: 444 Hz
    wrong:
      436 Hz: Tightening raises the pitch, which would bring this closer and slow the beats.
      442 Hz: That would beat only twice a second.
      448 Hz: That would beat eight times a second.
    hint: There are two candidates. Which moves further from the fork as it rises?
    why: The string was 4 Hz away, and raising it made things worse, so it was already sharp. Loosen it until the beats stop.
  precision:
    text: This turns a hard judgement of pitch into easy counting. As a string nears its target, the beats slow down and finally stop. Sometimes they are wanted. Balinese gamelan instruments are made in pairs, tuned several hertz apart, so that the whole orchestra shimmers.
    audio:
      - { label: Coming into tune, alt: A fast wobble slows down and becomes a steady tone., tempo: 60, instrument: sine, notes: 440Hz+432Hz>440Hz:5 }
  slow-beat:
    estimate: A piano tuner hears two strings of one note swell together once every 4 seconds. How far apart are their frequencies?
    answer: 0.25
    unit: Hz
    tolerance: 0.04
    hint: How many beats is that in one second?
    why: One beat in 4 s is 0.25 Hz. Played one after the other, the two strings would seem identical.
  roughness:
    title: Too fast to count
    text: Widen the gap beyond about 15 Hz, and the beats blur into a rasp called **roughness**. It arises when two tones shake overlapping parts of the inner ear. Wider still, the ear separates them, and you hear two smooth notes. Roughness is one ingredient of dissonance.
    figure:
      alt: Roughness against the gap between two pure tones near 440 hertz. It rises from zero to a peak near 27 hertz and then falls away.
      caption: A sketch for pure tones near 440 Hz.
      plot:
        height: 170
        x: [0, 150, Gap (Hz)]
        y: { min: 0, max: 1.25, title: Roughness, ticks: none }
        series: [{ y: (x/27*exp(1-x/27))^1.5, fill: true, color: red }]
    audio:
      - { label: A widening gap, alt: "A throb speeds up to a rasp, then clears into two notes.", tempo: 60, instrument: sine, notes: 440Hz+440Hz>570Hz:6 }
  sweep:
    timeline: One pure tone stays at 440 Hz. Another starts there too, and rises by 10 Hz each second. Order what you hear.
    answer:
      One steady note: 0 s
      A throb that you could count: 0.4 s
      A harsh rasp: 3 s
      Two separate, smooth notes: 14 s
    hint: Follow the size of the gap as it grows.
    why: The gaps at those moments are 0, 4, 30 and 140 Hz. The physics is the same throughout, and the changes are in your ear.
  muddy-bass:
    tap: A major third is a ratio of 5 to 4. Why does it sound clear at 800 and 1,000 Hz, but muddy at 80 and 100 Hz?
    answer: The low pair is too few hertz apart for the ear to separate
    wrong:
      The ratio becomes less simple for low notes: Both pairs are exactly 5 to 4.
      Low notes travel more slowly and arrive out of step: All audible frequencies travel through air at practically the same speed.
    hint: Subtract the frequencies in each pair.
    why: A 20 Hz gap is rough, and a 200 Hz gap is not. That is why composers space their chords widely in the bass.
