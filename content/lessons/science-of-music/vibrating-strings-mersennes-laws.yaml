takeaway: A string's frequency is inversely proportional to its length, and goes as the square root of its tension divided by its mass per metre.
keywords: [string, guitar, piano, tension, frequency, Mersenne, pitch, frets, tuning peg]
steps:
  same-length:
    title: Same length, two octaves apart
    text: A guitar's highest and lowest strings are equally long, and pulled about equally tight. Yet one vibrates 330 times a second, and the other only 82. What is left to make the difference?
    audio:
      - { label: Top and bottom strings, alt: "A high pluck, then one two octaves lower.", instrument: pluck, notes: E4:2 E2:3 }
    reveal: Their **mass**. The low string is wrapped in wire to make it heavy, and a heavy string responds sluggishly.
  round-trip:
    text: Pluck a string, and a kink races to the far end and back. One round trip, a distance of 2L, is one vibration. The kink's speed rises with the tension that snaps the string straight, and falls with the mass to be moved. Marin Mersenne published the resulting laws in 1636.
    formula:
      - v = \sqrt{\frac{T}{\mu}}
      - f = \frac{v}{2L} = \frac{1}{2L}\sqrt{\frac{T}{\mu}}
    symbols: { v: wave speed, T: tension in newtons, μ: mass per length in kg/m, L: vibrating length, f: frequency }
    spoken: v is the square root of T over mu, and f is v over two L
  compute:
    estimate: A string 0.5 m long has a mass of 0.0025 kg per metre and a tension of 64 N. Using f = √(T/μ) ÷ 2L, what is its frequency?
    answer: 160
    unit: Hz
    tolerance: 0.03
    hint: Find the wave speed, then the number of round trips in a second.
    why: The speed is √(64 ÷ 0.0025) = 160 m/s. A round trip is 1 m, so there are 160 each second.
  monochord:
    text: This is a **monochord**, one string with a sliding bridge, tightened by a hanging weight. Try to double its frequency, raising it an octave, first with the bridge alone and then with the weight alone.
    figure:
      alt: A string runs along a wooden box, over a movable bridge and a pulley, to a weight. At 80 cm and 25 newtons it sounds 100 hertz.
      drawing:
        height: 176
        sliders:
          span: { label: Length, min: 20, max: 80, step: 5, value: 80, unit: cm }
          tension: { label: Tension, min: 25, max: 125, step: 5, value: 25, unit: N }
        let: { bridge: 24+span*2.8, side: 8*cbrt(tension) }
        readouts: { Frequency: '{round(1600*sqrt(tension)/span)} Hz' }
        svg: |
          <rect x=10 y=66 w=266 h=42 rx=5 fill=brown-mid/><rect x=10 y=98 w=266 h=10 rx=4 fill=black opacity=0.2/><ellipse cx=130 cy=83 rx=22 ry=9 fill=black opacity=0.5/>
          <path d="M16 66L24 46L32 66Z" fill=grey-mid/><path d="M268 74L284 58" color=grey-mid sw=5/><circle cx=284 cy=58 r=12 fill=grey-mid/><circle cx=284 cy=58 r=3 fill=black/>
          <path d="M24 46Q{(24+bridge)/2} 20 {bridge} 46Q{(24+bridge)/2} 72 24 46Z" color=blue/>
          <path d="M{bridge} 46H284A12 12 0 0 1 296 58V126" sw=1.5/><path d="M{bridge-9} 66l9 -20l9 20Z" fill=orange-mid/>
          <rect x={296-side/2} y=126 w={side} h={side} rx=4 fill=grey-mid/><text x=268 y=142 anchor=end bold>{tension} N</text>
          <text x={(24+bridge)/2} y=16 bold color=blue>{span} cm</text>
  octave-by-tension:
    gap: To raise a string by an octave using only the tuning peg, you must multiply its tension by ___.
    figure: monochord
    answer: 4
    accept: [four]
    hint: Leave the length alone, and find the tension that gives 200 Hz.
    why: Frequency follows the square root of tension, and √4 = 2. Most real strings would snap first, so players change notes by changing the length.
  rank-changes:
    sort: A string sounds 200 Hz. Order these single changes by the frequency that results.
    answer: [Double its length, Double its mass per metre, Double its tension, Halve its length]
    ends: [Lowest, Highest]
    hint: Two of the three quantities sit under a square root.
    why: They give 100, 141, 283 and 400 Hz. Length acts in full, while tension and mass act only through √2.
  piano:
    title: Why a piano fits in a room
    text: A piano's top string is about 5 cm long. Its lowest note is about 150 times lower in frequency, so with the same wire and tension that string would need to be over 7 m. Makers wind copper round the bass strings instead, adding mass without much stiffness.
    figure:
      alt: A plain thin steel wire, and a steel core with a thick coil of copper wound round it.
      drawing:
        height: 124
        svg: |
          <text x=12 y=14 anchor=start bold>Treble: plain steel</text><path d="M14 34H306" color=grey-mid sw=5/>
          <text x=12 y=64 anchor=start bold>Bass: copper round a steel core</text><path d="M14 98H306" color=grey-mid sw=7/>
          <repeat n=25><path d="M{72+i*9.5} 85l5 26" color=orange-mid sw=8.5/><path d="M{71+i*9.5} 86l2 10" color=white opacity=0.5 sw=2/></repeat>
  heavy-string:
    tap: Two guitar strings have the same length and tension. One sounds two octaves below the other, at a quarter of the frequency. How many times as heavy is it?
    answer: 16 times
    wrong:
      4 times: That would only halve the frequency, because of the square root.
      2 times: That takes the square root where you need to square.
      8 times: Each octave multiplies the mass by four, and the factors multiply.
    hint: What number has a square root of four?
    why: Frequency goes as 1/√μ, so a quarter of the frequency needs 4² times the mass.
  fret:
    estimate: A guitar string is 66 cm long. A fret raises its frequency by a factor of 1.5. How long is the part that still vibrates?
    answer: 44
    unit: cm
    tolerance: 0.02
    hint: Frequency and length are inversely proportional.
    why: 66 ÷ 1.5 = 44 cm. That is the seventh fret, a third of the way along the string.
