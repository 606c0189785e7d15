takeaway: A room's reverberation time is proportional to its volume and inversely proportional to its absorption, so both can be chosen to suit speech or music.
keywords: [reverberation, acoustics, echo, Sabine, concert hall, absorption, sound, noisy room, decibel]
steps:
  cushions:
    title: The lecture room where nobody could follow
    text: In 1895 Harvard asked a young physicist, Wallace Sabine, to fix a room in which each word hung on for over five seconds. Night after night, he carried in seat cushions from a nearby theatre, sounded an organ pipe and timed its dying away.
    audio:
      - { label: A dry room, alt: Four short notes with silence between them, notes: "C5:0.5 r:0.5 E5:0.5 r:0.5 D5:0.5 r:0.5 G4:0.5", instrument: flute, tempo: 160 }
      - label: A lingering room
        alt: An imitation in which each note fades slowly and overlaps the next ones
        instrument: flute
        tempo: 160
        notes: ["mf C5 mp C5 p C5 pp C5:2", "r mf E5 mp E5 p E5 pp E5:2", "r:2 mf D5 mp D5 p D5 pp D5:2", "r:3 mf G4 mp G4 p G4 pp G4:2"]
  bounces:
    text: Sound loses a fraction α of its energy at each bounce, about 0.02 on concrete and 0.8 on an audience. So it decays exponentially. The **reverberation time** is how long it takes to fall by 60 decibels, to a millionth. In a bigger room, the bounces come less often.
    figure:
      alt: A slice through a concert hall. A ray of sound from the stage bounces off the ceiling and walls, getting thinner each time, and ends in the audience.
      drawing:
        height: 170
        svg: |
          <path d="M12 12H308V118L100 158H84V144H12Z" fill=surface stroke=brown-mid sw=5/><repeat n=12><circle cx={116+i*16} cy={138-i*3.08} r=3.5 fill=purple-mid/><path d="M{116+i*16} {145-i*3.08}v5" fill=none stroke=purple-mid sw=7/></repeat><icon name=violin x=48 y=122 size=34/>
          <path d="M62 108L226 15" color=orange sw=5/><path d="M226 15L305 60" color=orange sw=3.8/><arrow from=305,60 to=204,117 color=orange sw=2.6/>
          <path d="M38 104L15 70" color=teal sw=5/><path d="M15 70L52 15" color=teal sw=3.8/><arrow from=52,15 to=128,128 color=teal sw=2.6/>
  decay:
    estimate: After a balloon bursts in a hall, the sound level falls steadily by 20 dB in 0.6 s. What is the reverberation time?
    answer: 1.8
    unit: s
    tolerance: 0.03
    hint: An exponential decay loses equal decibels in equal times, and the definition asks for sixty.
    why: Three such drops take 1.8 s. Real measurements are extended like this, since background noise hides the end of the decay.
  sabine:
    text: A ray travels 4V/S between bounces, on average, where S is the room's surface area. Its energy therefore decays at a rate cSα/4V. Setting the total drop to 10⁶, with c = 343 m/s, gives the law that Sabine had found with his cushions.
    formula: T = \frac{0.161\,V}{A} \qquad A = \sum S_i\,\alpha_i
    symbols: { T: seconds, V: volume in m³, A: absorption in m² }
    spoken: T equals nought point one six one V over A, where A is the sum of each area times its absorption coefficient
    figure:
      alt: Sound level falls in a straight line from 90 to 30 decibels. Adding absorbing panels makes the line steeper.
      caption: A 200 m³ classroom with 16 m² of absorption. Each square metre of panel adds 0.8.
      plot:
        sliders:
          panels: { label: Panels, min: 0, max: 80, step: 5, value: 0, unit: m² }
        let: { duration: 32.2/(16 + 0.8*panels) }
        readouts: { Reverberation time: '{fixed(duration, 2)} s' }
        x: { min: 0, max: 2.2, step: 0.5, title: Time (s) }
        y: { min: 30, max: 90, step: 20, title: Level (dB) }
        series: [{ y: 90 - 60*x/duration, to: duration, color: orange }]
  classroom:
    gap: Clear speech in this classroom needs a reverberation time of about 0.5 s. That takes ___ m² of panels.
    figure: sabine
    answer: 60
    wrong: [15, 30, 80]
    hint: A quarter of the time needs four times the absorption.
    why: A must rise from 16 to 64 m², and 48 ÷ 0.8 = 60 m². That is about the whole ceiling.
  scale:
    tap: An architect copies a fine hall at twice the length, width and height, with the same materials. What happens to its reverberation time?
    answer: It doubles
    wrong:
      It stays the same: The shape is the same, but sound now travels twice as far between bounces.
      It is eight times as long: The volume is, but the absorbing area has grown too.
      It halves: There is four times the absorption, but the volume has grown even faster.
    hint: How do volume and area each scale?
    why: V grows eightfold and A fourfold. Acoustics cannot simply be scaled up, which is why cathedrals ring far longer than chapels.
  audience:
    text: Orchestras sound best at about 2 s, which blends notes without smearing them. In a concert hall the audience is most of the absorption, so the designer's real choice is the **volume per seat**. Sabine applied his law to Boston's Symphony Hall, opened in 1900 and still ranked among the finest.
    icon: violin
  per-seat:
    estimate: Each listener, with a share of the room's surfaces, gives 0.8 m² of absorption. What volume per seat makes the reverberation time 2.0 s?
    formula: sabine
    answer: 9.9
    unit: m³
    tolerance: 0.05
    hint: Apply the formula to one person's share of the hall.
    why: V = 2.0 × 0.8 ÷ 0.161, about 10 m³. A seat takes well under 1 m² of floor, so all that empty height overhead is part of the instrument.
  spaces:
    match: Match each room to the use that suits its reverberation.
    formula: sabine
    answer:
      V = 60 m³, A = 48 m²: Recording a podcast
      V = 1,500 m³, A = 300 m²: A lecture to 300 people
      V = 18,000 m³, A = 1,450 m²: A symphony
      V = 12,000 m³, A = 320 m²: Slow, echoing chant
    hint: The largest room need not ring the longest.
    why: The times are 0.2, 0.8, 2.0 and 6.0 s. The faster the details that must be heard, the sooner each sound has to get out of the way.
