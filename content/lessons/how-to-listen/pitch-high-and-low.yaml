takeaway: A note sounds higher when its vibration is faster, which is a different thing from being louder.
keywords: [pitch, high, low, frequency, hertz, vibration, loudness, panpipes, deep]
steps:
  claps-become-a-note:
    title: How fast can you clap?
    text: A computer repeats one clap 5 times a second, then 20 times, then 50, 200 and 400. Guess what the fastest will sound like, and then listen.
    audio:
      - label: Faster and faster
        alt: Separate claps become a rattle, then a rough buzz, then a buzzing note, and then a higher note.
        tempo: 60
        instrument: clap
        notes: (x:1/5)*10 r:0.3 (x:1/20)*30 r:0.3 (x:1/50)*75 r:0.3 mp (x:1/200 x:1/200 x:1/200 x:1/200)*75 r:0.3 p (x:1/400 x:1/400 x:1/400 x:1/400 x:1/400 x:1/400 x:1/400 x:1/400)*75
    reveal: The claps melt into a **note**. Repeat them faster still, and you no longer hear "faster". You hear **higher**.
  frequency:
    text: Every note is a vibration, pushing on your eardrum too quickly to count. The number of vibrations in a second is the **frequency**, measured in hertz (Hz). How high the note sounds is its **pitch**. Raise the frequency and watch the pushes crowd together.
    figure:
      alt: A wave runs from a loudspeaker to an ear. In a hundredth of a second it has two peaks at 200 hertz, and one more peak for each extra 100 hertz.
      drawing:
        height: 140
        sliders:
          frequency: { label: Frequency, min: 200, max: 800, step: 100, value: 200, unit: Hz }
        let: { peakCount: frequency / 100 }
        readouts: { Vibrations shown: '{peakCount}' }
        svg: |
          <rect x=6 y=44 w=14 h=28 rx=3 fill=grey/>
          <path d="M20 46 L42 24 V92 L20 70Z" fill=grey-mid/>
          <ellipse cx=42 cy=58 rx=5 ry=34 fill=grey/>
          <icon name=ear x=292 y=58 size=52/>
          <line x1=58 y1=58 x2=262 y2=58 stroke=line/>
          <path d="M58 104 V110 H262 V104" color=muted sw=1.5/>
          <text x=160 y=125 color=muted>one hundredth of a second</text>
          <curve x="58 + 204*t" y="58 + 34*cos(2*pi*peakCount*t)" color=blue sw=2.5/>
          <repeat n=8><circle if="i < peakCount" cx={58+204*(i+0.5)/peakCount} cy=24 r=4.5 fill=orange-mid/></repeat>
    audio:
      - { label: "200, 400, then 800 Hz", alt: "Three notes: low, middle and high.", instrument: organ, notes: 200Hz:1.5 400Hz:1.5 800Hz:1.5 }
      - { label: Slide from 200 to 800 Hz, alt: One note sweeps upwards like a siren., instrument: organ, notes: 200Hz>800Hz:5 }
  mosquito:
    estimate: A mosquito's wings beat 6 times in a hundredth of a second. What is the frequency of its whine?
    figure: frequency
    answer: 600
    unit: Hz
    tolerance: 0.05
    hint: Find the setting that shows that many peaks, or scale up to a whole second.
    why: A second holds a hundred hundredths, so 6 × 100 = 600 Hz. A honeybee's wings beat about 230 times a second, which is why its hum is lower.
  high-is-not-loud:
    title: Two kinds of "up"
    text: We say "turn it up" for volume and "go up" for pitch, but they are separate things. A **bigger** vibration is louder. A **faster** vibration is higher. A lion's roar is loud and low, while a mouse's squeak is quiet and high.
    figure:
      alt: Three waves over the same length of time. The first has three small peaks. The louder one has three tall peaks. The higher one has six small peaks.
      caption: Each trace covers the same length of time.
      drawing:
        height: 200
        svg: |
          <rect x=4 y=4 w=312 h=50 rx=8 fill=surface/>
          <rect x=4 y=60 w=312 h=80 rx=8 fill=surface/>
          <rect x=4 y=146 w=312 h=50 rx=8 fill=surface/>
          <text x=14 y=29 anchor=start color=blue bold>A note</text>
          <text x=14 y=92 anchor=start color=red bold>Louder</text>
          <text x=14 y=109 anchor=start color=muted size=12>taller peaks</text>
          <text x=14 y=163 anchor=start color=purple bold>Higher</text>
          <text x=14 y=180 anchor=start color=muted size=12>more peaks</text>
          <curve x="96 + 210*t" y="29 + 11*cos(6*pi*t)" color=blue sw=2.5/>
          <curve x="96 + 210*t" y="100 + 32*cos(6*pi*t)" color=red sw=2.5/>
          <curve x="96 + 210*t" y="171 + 11*cos(12*pi*t)" color=purple sw=2.5/>
    audio:
      - { label: "A note, then louder", alt: "A quiet note, then the same note played strongly.", instrument: flute, notes: p 300Hz:2 r:0.5 f 300Hz:2 }
      - { label: "A note, then higher", alt: "A quiet note, then a quiet note far above it.", instrument: flute, notes: p 300Hz:2 r:0.5 600Hz:2 }
  read-two-traces:
    tap: These traces of two notes cover the same length of time. How does the second note compare with the first?
    figure:
      alt: The first trace has eight small peaks. The second has five tall peaks.
      drawing:
        height: 148
        svg: |
          <rect x=4 y=4 w=312 h=50 rx=8 fill=surface/>
          <rect x=4 y=60 w=312 h=84 rx=8 fill=surface/>
          <text x=14 y=29 anchor=start bold>First</text>
          <text x=14 y=102 anchor=start bold>Second</text>
          <curve x="76 + 230*t" y="29 + 9*cos(16*pi*t)" color=blue sw=2.5/>
          <curve x="76 + 230*t" y="102 + 34*cos(10*pi*t)" color=blue sw=2.5/>
    answer: Lower and louder
    wrong:
      Higher and louder: Taller peaks make it louder, but pitch depends on how many there are.
      Higher and quieter: That describes the first note, with its many small peaks.
      Lower and quieter: It does vibrate more slowly, but each swing is much bigger.
    hint: Count the peaks for one half of the answer, and compare their sizes for the other.
    why: Five vibrations in the time of eight means a lower pitch. The much bigger swing means a louder sound.
  follow-the-pitch:
    match: Each clip has two notes. Ignore the loudness. What does the pitch do?
    audio:
      - { label: Clip 1, alt: "A quiet note at 440 Hz, then a loud one at 440 Hz.", notes: p A4:1.5 f A4:2 }
      - { label: Clip 2, alt: "A loud note at 440 Hz, then a quiet one at 587 Hz.", notes: f A4:1.5 p D5:2 }
      - { label: Clip 3, alt: "A quiet note at 440 Hz, then a loud one at 330 Hz.", notes: p A4:1.5 f E4:2 }
    answer: { Clip 1: It stays the same, Clip 2: It rises, Clip 3: It falls }
    hint: Hum both notes gently, and feel whether your voice has to move.
    why: Clip 2 rises as it gets quieter, and clip 3 falls as it gets louder. Clip 1 is one piano key struck twice, the second time harder.
  panpipes:
    title: Long is low
    text: You can often see a pitch before you hear it. In these panpipes from the Andes, a pulse of air bounces up and down each tube. A longer trip means fewer trips each second, so a lower note. Longer strings and longer strips of metal vibrate more slowly too.
    figure:
      alt: Six cane pipes bound side by side. The longest, about 20 centimetres, sounds at 440 hertz. The shortest, about 10 centimetres, sounds at 880 hertz.
      caption: Lengths are rounded.
      drawing:
        height: 216
        let: { frequencies: [440, 523, 587, 659, 784, 880] }
        svg: |
          <repeat n=6>
            <g transform="translate({88+i*24} 14)">
              <path d="M0 0 V{190*440/frequencies[i]-4} q0 6 11.5 6 t11.5 -6 V0Z" fill=yellow-mid stroke=brown-mid sw=1.5/>
              <line x1=6 y1=10 x2=6 y2={190*440/frequencies[i]-16} stroke=white sw=2.5 opacity=0.55/>
              <path d="M0 {190*440/frequencies[i]-12} q11.5 5 23 0" fill=none stroke=brown-mid sw=1/>
              <ellipse cx=11.5 cy=0 rx=11.5 ry=4.5 fill=yellow-mid stroke=brown-mid sw=1.5/>
              <ellipse cx=11.5 cy=0 rx=7.5 ry=2.4 fill=black opacity=0.7/>
            </g>
          </repeat>
          <rect x=84 y=44 w=151 h=20 rx=3 fill=red-mid/>
          <repeat n=12><path d="M{88+i*12} 54 l6 -6 l6 6 l-6 6Z" fill="{i%2 == 0 ? 'white' : 'teal-mid'}"/></repeat>
          <arrow from=74,14 to=74,205 both color=blue sw=1.5/>
          <text x=36 y=110 color=blue><b>Low</b><br/>20 cm<br/>440 Hz</text>
          <arrow from=246,14 to=246,110 both color=purple sw=1.5/>
          <text x=284 y=62 color=purple><b>High</b><br/>10 cm<br/>880 Hz</text>
    audio:
      - { label: Longest pipe to shortest, alt: Six breathy notes climb from low to high., instrument: flute, notes: A4 C5 D5 E5 G5 A5:2 }
  thumb-piano:
    sort: The kalimba descends from the mbira of southern Africa. You pluck its metal keys, which differ only in length. Order the numbered keys by pitch.
    figure:
      alt: A wooden kalimba with seven metal keys. Below the bar that clamps them, key 1 is 5 centimetres long, key 2 is 7, key 3 is 6 and key 4 is 3.5.
      drawing:
        height: 232
        let:
          lengths: [74, 92, 118, 130, 111, 84, 64]
          keyNumbers: [0, 1, 0, 2, 3, 0, 4]
        svg: |
          <path d="M66 6 H254 Q266 6 267 18 L278 210 Q279 226 263 226 H57 Q41 226 42 210 L53 18 Q54 6 66 6Z" fill=brown-mid stroke=brown/>
          <path d="M60 60 Q54 140 62 214 M84 150 Q80 184 86 216 M258 110 Q266 160 260 214 M232 150 Q238 184 232 216" stroke=black fill=none sw=1 opacity=0.15/>
          <circle cx=160 cy=198 r=18 fill=black opacity=0.65/>
          <repeat n=7>
            <path d="M{69+i*27} 18 h20 V{30+lengths[i]} a10 10 0 0 1 -20 0Z" fill=white stroke=black sw=1/>
            <path d="M{83+i*27} 19 h5.5 V{30+lengths[i]} q0 6 -5.5 8.5Z" fill=grey-mid opacity=0.5/>
            <text if="keyNumbers[i] > 0" x={78+i*27} y={25+lengths[i]} color=black bold size=15>{keyNumbers[i]}</text>
          </repeat>
          <rect x=60 y=30 w=200 h=11 rx=5 fill=grey-mid stroke=black sw=1/>
          <repeat n=2><circle cx={65+i*190} cy=35.5 r=2 fill=black/></repeat>
    answer: [Key 2, Key 3, Key 1, Key 4]
    ends: [Lowest, Highest]
    hint: Position tells you nothing here. Which key would wobble most slowly?
    why: The longest key, in the middle, vibrates most slowly and sounds lowest. The shorter the key, the faster it vibrates and the higher it sounds.
  filling-a-bottle:
    gap: As a tap fills a bottle, the air above the water rings with a note. While the water rises, the pitch of that note ___.
    answer: climbs
    wrong: [drops, holds steady]
    hint: The air is what vibrates. What is happening to its length?
    why: The rising water shortens the column of air, like moving to ever shorter panpipes. That is how you can hear that a bottle is nearly full without looking.
