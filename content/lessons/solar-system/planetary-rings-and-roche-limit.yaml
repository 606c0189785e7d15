takeaway: Close to a planet, tides overpower the gravity that would gather loose pieces into a moon, so they stay spread out as rings.
keywords: [Saturn, rings, Roche limit, tides, moons, ice, Phobos, tidal force, orbit]
steps:
  pieces:
    title: A moon that never forms
    icon: ringed-planet
    text: Saturn's rings are countless pieces of ice, from crumbs to boulders, each on its own orbit. They bump together gently all the time. Elsewhere, gravity gathers such pieces into moons. Why not here?
    reveal: They are **too close to Saturn**. It pulls clumps apart as fast as they form.
  contest:
    text: A heap of rubble is held together by its own weak gravity. Saturn pulls harder on its near side than its far side, and that difference, the **tide**, stretches it. Bring this heap closer. The distance at which the tide wins is the **Roche limit**.
    figure:
      alt: A ball of icy rubble lies beside Saturn. As a slider brings it closer it stretches, and finally it is drawn out into an arc of separate pieces.
      caption: Distance is from Saturn's centre. The heap is enlarged.
      drawing:
        height: 190
        sliders:
          distance: { label: Distance in Saturn radii, min: 1.6, max: 4.4, step: 0.2, value: 4 }
        let: { tide: (2.21/distance)^3 }
        readouts: { Tide ÷ own gravity: '{fixed(tide, 2)}' }
        svg: |
          <rect width=320 height=190 rx=12 fill="#101833"/><circle cx=58 cy=95 r=52 fill="#E6CD96"/><path d="M15 74h86M11 100h94M21 124h74" stroke="#C9A968" sw=7/>
          <repeat n=37>
            <circle if="tide < 1" cx={58+52*distance+2.8*sqrt(i)*cos(i*2.4)*(1+0.8*tide)} cy={95+2.8*sqrt(i)*sin(i*2.4)/(1+0.3*tide)} r=2.6 fill="#DDF3FF"/>
            <circle if="tide >= 1" cx={58+(52*distance+(i-18)*0.5+8*noise(i))*cosd((i-18)*2.4)} cy={95+(52*distance+8*noise(i))*sind((i-18)*2.4)} r=2.2 fill="#DDF3FF"/>
          </repeat>
  find-limit:
    estimate: Find where this icy heap first breaks up. Saturn's radius is about 60,000 km. How far from Saturn's centre is that?
    figure: contest
    answer: 132000
    unit: km
    tolerance: 0.07
    hint: Move inwards until the read-out reaches 1, then convert the distance.
    why: It breaks up at about 2.2 radii, or 132,000 km. Saturn's bright rings end at 137,000 km.
  map:
    text: The real Saturn fits the prediction. The main rings lie inside the limit or close to it, and all of the large moons lie outside. Jupiter, Uranus and Neptune have fainter rings, and their main ones also huddle near the planet.
    figure:
      alt: Saturn from above. Its rings reach to a dashed Roche limit at about 2.3 radii. The moons Mimas and Enceladus orbit beyond it, at about 3 and 4 radii.
      drawing:
        height: 220
        svg: |
          <rect width=320 height=220 rx=12 fill="#101833"/><circle cx=108 cy=110 r=42 fill="#E6CD96"/>
          <g fill=none><circle cx=108 cy=110 r=58 stroke="#5D5A5C" sw=12/><circle cx=108 cy=110 r=73 stroke="#DDD0B4" sw=18/><circle cx=108 cy=110 r=90 stroke="#ADA38F" sw=10/><circle cx=108 cy=110 r=98 stroke="#FF8A65" dashed sw=1.5/></g>
          <circle cx=237 cy=110 r=3 fill=white/><circle cx=268 cy=152 r=3.5 fill=white/><g color=white><text x=242 y=96>Mimas</text><text x=272 y=168>Enceladus</text></g><text x=218 y=32 color="#FF8A65" bold>Roche limit</text>
  station:
    tap: The International Space Station orbits well inside Earth's Roche limit. Why is it not torn apart?
    answer: It is held together by metal, not by its gravity
    wrong:
      It moves too fast for tides to act on it: Ring particles move even faster, and tides still act on them.
      There is no gravity at that height: Gravity is what keeps it in orbit.
    hint: What was holding the heap of rubble together?
    why: The limit applies to things bound only by their own gravity. Bolts, bones and single blocks of ice are far stronger than the tide across them.
  steep:
    gap: A tide grows eightfold each time that the distance halves. At a quarter of the distance, it is ___ times as strong.
    answer: 64
    hint: How many halvings make a quarter?
    why: Two halvings give 8 × 8 = 64. The tide rises so steeply that a moon can be safe in one orbit and doomed a little closer in.
  spreading:
    text: Once a heap comes apart, its inner pieces orbit faster than its outer ones. They draw ahead until the rubble circles the planet. Collisions then flatten it, and Saturn's rings are mostly only about 10 m thick. They may be the wreck of a moon, though their origin and age are disputed.
  phobos:
    sort: Phobos, a rubbly moon of Mars, is slowly spiralling inwards. Order its likely future.
    answer: [The growing tide stretches it, Loose rocks drift off its ends, Inner pieces pull ahead into a long arc, A thin ring surrounds Mars]
    hint: The pieces must come free before they can follow their own orbits.
    why: Phobos sinks about 2 m every century. In a few tens of millions of years, Mars may have a ring of its own.
