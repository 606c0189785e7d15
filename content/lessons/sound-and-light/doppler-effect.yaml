takeaway: A moving source crowds its waves together in front and spreads them out behind, so it sounds higher coming and lower going.
keywords: [Doppler effect, siren, ambulance, pitch, sonic boom, speed camera, redshift, passing car]
steps:
  listen:
    title: Who changed the note?
    text: A car races past with its horn blaring, and the note sags as it goes by. What does the driver hear?
    reveal: "**One steady note.** The horn never changes. The drop happens only for someone whom the car passes."
    audio:
      - { label: From the roadside, alt: A horn holds a high note then slides quickly down and holds a lower one, instrument: sawtooth, tempo: 60, notes: 'p 440Hz:1.5 mf 440Hz>367Hz:0.6 p 367Hz:1.5' }
  rings:
    text: Each crest spreads as a circle from the spot where it was made. But the car has moved on before it makes the next. It chases the crests in front and leaves the others behind. Crowded crests reach your ear more often, and so sound higher. This is the **Doppler effect**.
    figure:
      alt: Circular wave crests around a 400 hertz source that moves to the right. They crowd together ahead and spread out behind, more strongly at higher speed. At 170 metres per second the spacing ahead has halved.
      caption: The source sounds at 400 Hz. Sound travels at 340 m/s.
      drawing:
        height: 220
        sliders:
          speed: { label: Speed of the source, min: 0, max: 300, step: 10, value: 100, unit: m/s }
        readouts: { Heard behind: '{round(400*340/(340+speed))} Hz', Heard ahead: '{round(400*340/(340-speed))} Hz' }
        svg: |
          <icon name=ear x=28 y=110 size=30 flip/><icon name=ear x=292 y=110 size=30/>
          <text x=28 y=140 color=muted>Behind</text><text x=292 y=140 color=muted>Ahead</text>
          <repeat n=5><circle cx={160+20*i*speed/340} cy=110 r={100-20*i} fill=none stroke=blue sw=2/></repeat>
          <arrow from={160+100*speed/340},110 to={184+100*speed/340},110 color=orange sw=3 if="speed > 0"/>
          <circle cx={160+100*speed/340} cy=110 r=6 fill=orange/>
  double:
    estimate: How fast must a 400 Hz source come towards you for you to hear 800 Hz?
    figure: { from: rings, alt: "Circular wave crests around a moving source. The faster it moves, the more they crowd together ahead. A slider sets its speed, and read-outs give the frequency heard ahead and behind." }
    answer: 170
    unit: m/s
    tolerance: 0.05
    hint: Twice the frequency needs the crests ahead to be half as far apart.
    why: At 170 m/s, half the speed of sound, the source covers half the gap to the last crest before making the next one.
  listeners:
    sort: A train sounds its horn as it speeds along a straight track. Order these listeners by the pitch that they hear.
    answer: [A farmer whom it has just passed, The train's driver, A woman waiting at a crossing ahead, The driver of an oncoming train]
    ends: [Lowest, Highest]
    hint: For each person, is the gap to the horn growing, steady or shrinking, and how fast?
    why: A growing gap lowers the note and a steady one leaves it alone. The oncoming driver meets the crowded crests even more often, by rushing into them.
  profile:
    text: Many people remember the pitch rising as a car approaches. It is only the *loudness* that rises. Pitch depends on how fast the gap is closing, and not on how small it is. At a steady speed the note stays high, drops as the car passes, then stays low.
    figure:
      alt: Pitch against time for a 400 hertz horn passing at 30 metres per second. It holds near 439 hertz, falls rapidly through 400 as the car passes, and holds near 368.
      caption: A car at 30 m/s, passing 8 m from you.
      plot:
        x: { min: -3, max: 3, step: 1, title: Seconds after passing }
        y: { min: 350, max: 450, step: 25, title: Frequency heard (Hz) }
        series:
          - { y: '400*340/(340+900*x/sqrt(64+900*x^2))', color: purple }
        guides: [{ y: 400, label: True note }]
  braking:
    tap: A car far down the road drives straight towards you with its 400 Hz horn on. It brakes to a halt before reaching you. What happens to the pitch as it brakes?
    answer: It falls to 400 Hz
    wrong:
      It rises to 400 Hz: While the car was approaching, the note was already above its true pitch.
      It falls below 400 Hz: That needs a growing gap, and this car never moves away.
      It keeps rising: Getting nearer makes the horn louder. Only speed shifts the pitch.
    hint: What happens to the crowding of the crests as the speed drops?
    why: The shift comes from the speed of approach. As that shrinks to nothing, the raised note sinks back to the horn's own pitch.
  light:
    text: Light and radio waves do it too. A radar speed camera bounces radio waves off your car and measures how much their frequency has shifted. Light from an approaching star is squeezed towards blue, and light from a receding one is stretched towards red.
    icon: telescope
  stars:
    match: An astronomer in Chile compares starlight with the same pattern of colours from a lamp. Match each result to the star's motion.
    answer:
      Waves slightly shortened: Approaching us
      Waves slightly lengthened: Receding slowly
      Waves greatly lengthened: Receding quickly
      Shorter and longer by turns: Circling with a partner
    hint: The direction of a shift shows which way, and its size shows how fast.
    why: A star in orbit swings towards us and away again. Tiny, regular shifts of this kind have revealed hundreds of unseen planets tugging on their stars.
  boom:
    gap: Sound travels at 340 m/s. When a jet reaches that speed, the gap between the crests in front of it becomes ___.
    answer: zero
    wrong: [half as big, twice as big, 340 m]
    hint: Can a crest pull ahead of the jet before the next is made?
    why: The jet keeps pace with its own sound, so the crests pile up into a shock wave. Any faster, and it drags that shock behind it as a cone, heard as a sonic boom.
