takeaway: Shutter time controls how much movement blurs and aperture controls how much the background blurs, and the two trade off to admit the same light.
keywords: [photography, camera, shutter speed, aperture, blur, depth of field, exposure, f-number, portrait]
steps:
  empty-street:
    title: Where did everyone go?
    icon: camera
    text: Around 1838, Louis Daguerre photographed a busy Paris boulevard. The picture shows it deserted, apart from a man having his boots polished. What happened to the traffic?
    reveal: The plate gathered light for **several minutes**. Only people who stayed in one place left a mark.
  shutter:
    text: A photograph is never an instant. The **shutter** stays open for a set time, and anything that moves is smeared along its path. Photographers choose whether to freeze a movement or to show it as a streak.
    figure:
      alt: A ball flies past a sharp tree. With a longer shutter time, the ball stretches into a faint streak.
      caption: Brightness is kept the same.
      drawing:
        height: 150
        sliders:
          setting: { label: Shutter time, stages: [1/1000 s, 1/250 s, 1/60 s, 1/15 s], value: 2 }
        let: { distances: [1, 4, 17, 67] }
        readouts: { Ball moves: '{distances[setting]} cm' }
        svg: |
          <rect x=0 y=0 w=320 h=150 fill=#cfe4f2/><rect x=0 y=120 w=320 h=30 fill=#8fb872/><icon name=deciduous-tree x=272 y=84 size=84/>
          <repeat n=20><circle cx={130+(i/19-0.5)*distances[setting]*2} cy=58 r=22 fill=#d63a26 opacity=0.16/></repeat>
  cyclist:
    estimate: A cyclist passes at 10 m/s while the shutter is open for 1/50 of a second. How far does she move during the picture?
    answer: 20
    unit: cm
    tolerance: 0.05
    hint: She covers 1,000 cm in a whole second.
    why: She covers 1,000 cm a second, and 1,000 ÷ 50 = 20 cm, enough to wipe out her face. At 1/1000 of a second, she would move just 1 cm.
  aperture:
    text: The other control is the **aperture**, the opening in the lens. A wide one keeps only a thin slice of distance sharp, called a shallow **depth of field**. Its size is written like a fraction, so f/2 is wide and f/16 is narrow.
    figure:
      alt: A sharp tulip in front of distant lights, beside a view of the lens opening. At f/16 the opening is tiny and the lights are points. Each step of the slider doubles the width of the opening, and of the discs into which the lights spread.
      caption: Brightness is kept the same.
      drawing:
        height: 160
        sliders:
          setting: { label: Aperture, stages: [f/16, f/8, f/4, f/2], value: 1 }
        svg: |
          <rect x=0 y=0 w=236 h=160 rx=6 fill=#1f2b3d/><circle cx=280 cy=70 r=34 fill=#4b535e/><text x=280 y=122>Opening</text>
          <circle cx=280 cy=70 r={3.6*2^setting} fill=#f8f0cf/>
          <repeat n=16><circle cx={22+i*12.8} cy={24+noise(i)*90} r={2.4*2^setting} fill="{i%3 == 0 ? '#8fd0e8' : '#ffd677'}" opacity={1/(1+setting*0.9)}/></repeat>
          <icon name=tulip x=118 y=108 size=104/>
  portrait:
    gap: You want a sharp face against a market that melts into soft blur. Try the slider, and choose ___.
    figure: aperture
    answer: f/2
    wrong: [f/8, f/16]
    hint: Find the setting that spreads the distant lights the most.
    why: The widest opening blurs the background most, so the eye has only the face to settle on.
  trade:
    text: Both controls also set how much light gets in, like the width of a tap and the time that it runs. Halve the opening's width, say from f/4 to f/8, and its area falls to a quarter. The shutter must then stay open four times as long.
  same-light:
    sort: Four photographs of one waterfall are equally bright. Order their apertures by how streaky the water looks.
    answer: [f/2, f/4, f/8, f/16]
    ends: [Most frozen, Most streaked]
    hint: A smaller opening has to be paid for with time.
    why: Each step needs four times as long, so f/16 takes 64 times as long as f/2. More depth in focus costs more blur from movement.
  read-photo:
    match: Match each photograph to the choice behind it.
    answer:
      Car lights drawn out into ribbons: A long shutter time
      Every drop of a splash hanging still: A very short shutter time
      Sharp eyes, but already soft ears: A wide aperture
      Near pebbles and far peaks both sharp: A narrow aperture
    hint: Does the blur, or lack of it, depend on movement or on distance?
    why: Blur along a path comes from time. Blur that grows with distance from the subject comes from the opening.
  panning:
    tap: In a photograph, a racing cyclist is sharp but the crowd behind is smeared into level streaks. How was it taken?
    answer: The camera swung to follow her
    wrong:
      The aperture was very wide: That blurs evenly in all directions, with no streaks.
      The shutter time was extremely short: That would freeze the crowd as well.
    hint: What was moving across the picture while the shutter was open?
    why: Following the rider keeps her in one place in the frame, while the background sweeps past. The trick is called panning.
