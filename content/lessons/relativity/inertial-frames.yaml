takeaway: The laws of physics are the same in every steadily moving frame, so velocity is always relative to something, while acceleration can be felt.
keywords: [inertial frame, principle of relativity, relative velocity, Galileo, train, reference frame, at rest]
steps:
  station:
    title: A moment of doubt
    text: You wake on a perfectly smooth, silent train. Through the window you can see only another train, sliding steadily past. You have a whole laboratory with you. Which experiment will tell you whose train is moving?
    reveal: "**None.** Galileo made the point in 1632, with butterflies and dripping water in a ship's cabin. No exception has ever been found."
    icon: high-speed-train
  toss:
    text: A passenger tosses a ball straight up, on a train doing 4 m/s. Change the speed of the camera that films it. Each viewpoint, with its own rulers and clocks, is a **frame of reference**. The paths differ, but in every one the ball obeys the same law of falling.
    figure:
      alt: Successive positions of a tossed ball above a railway wagon. A camera at rest on the track sees an arc to the right. As the camera speeds up, the arc narrows to a vertical line and then opens to the left.
      caption: The faint wagon shows the throw, and the solid one the catch a second later.
      drawing:
        height: 186
        sliders:
          camera: { label: Camera's speed along the track, min: 0, max: 8, step: 0.5, value: 0, unit: m/s }
        let: { travel: 46*(4-camera) }
        readouts: { Ball's sideways velocity: '{4-camera} m/s', Time in the air: 1 s }
        svg: |
          <path d="M4 178H316" color=grey sw=3/>
          <repeat n=2>
            <g transform="translate({160+travel*(i-0.5)} 0)" opacity={0.3+0.7*i}>
              <rect x=-50 y=152 w=90 h=13 rx=3 fill=teal-mid/><circle cx=-32 cy=169 r=7 fill=grey/><circle cx=22 cy=169 r=7 fill=grey/>
              <circle cx=-22 cy=88 r=8 fill=muted/><path d="M-22 104V122" color=muted sw=12/><path d="M-25 124V150M-19 124V150M-20 104L-10 114L1 112" color=muted sw=4.5/>
            </g>
          </repeat>
          <repeat n=11><circle cx={160+travel*(i/10-0.5)} cy={103-340*(i/10)*(1-i/10)} r=6 fill=orange-mid opacity={0.3+0.07*i}/></repeat>
  mast:
    tap: A dhow sails at a steady speed on calm water. A stone is dropped from the top of its upright mast. Ignoring the air, where does it land?
    answer: Right at the foot of the mast
    wrong:
      Well behind the mast: The stone does not lose the boat's forward velocity when it is released.
      A little ahead of the mast: Nothing speeds it up forwards, so it cannot gain on the boat.
    hint: What would happen if the boat were tied up in harbour?
    why: In the boat's frame the stone simply falls from rest. From the shore it follows an arc, keeping pace with the mast. Both agree on the plank that it hits.
  walker:
    estimate: You walk forwards at 2 m/s in a train going east at 30 m/s. Another train passes, going west at 25 m/s. What is your speed in that train's frame?
    answer: 57
    unit: m/s
    tolerance: 0.01
    hint: Find your speed along the track, then allow for the track's own motion in the other frame.
    why: 2 + 30 + 25 = 57 m/s. You are also doing 2 m/s and 32 m/s, in other frames, and none of these is your true speed.
  inertial:
    text: Acceleration is different, because you can detect it with the blinds down. A frame in which an object with no net force keeps a steady velocity is **inertial**. The **principle of relativity** says that the laws of physics are identical in all such frames.
    figure:
      alt: Three carriages, each with a hanging lamp and a tank of water. Parked and at a steady 300 kilometres an hour, the lamp hangs straight and the water is level. Speeding up to the right, the lamp swings left and the water piles up at the left.
      drawing:
        height: 160
        let: { names: [Parked, Cruising, Speeding up] }
        svg: |
          <repeat n=3>
            <g transform="translate({54+106*i} 0)">
              <rect x=-47 y=24 w=94 h=84 rx=10 fill=surface stroke=grey/><circle cx=-26 cy=113 r=6 fill=grey/><circle cx=26 cy=113 r=6 fill=grey/>
              <g transform="translate(0 25) rotate({i == 2 ? 18 : 0})"><path d="M0 0V24" sw=1.5/><path d="M-5 24h10l8 13h-26Z" fill=yellow-mid/></g>
              <path d="M-24 {i == 2 ? 80 : 88}L24 {i == 2 ? 96 : 88}V105H-24Z" fill=blue-mid/><path d="M-24 74V105H24V74" sw=1.5/>
              <text x=0 y=140 w=90 bold>{names[i]}</text>
            </g>
          </repeat>
          <arrow from=140,12 to=180,12 color=muted/><arrow from=238,12 to=294,12 color=orange sw=3.5/>
  which-frame:
    gap: With the windows covered, a pendulum and a glass of water could reveal that you were not parked if your coach were ___.
    answer: rounding a bend at 20 km/h
    wrong: [going straight at 120 km/h, reversing steadily at 10 km/h]
    hint: Velocity includes direction as well as speed.
    why: Turning is an acceleration, even at a steady speed, so the pendulum swings outwards. Steady motion in a straight line leaves no trace, however fast it is.
  collision:
    match: On the track, wagon A rolls east at 6 m/s into an identical, stationary wagon B. They couple and roll on at 3 m/s. Match each frame to its account.
    answer:
      At rest on the track: A hits B, and both roll east
      Moving east at 3 m/s: They meet head on and stop
      Moving east at 6 m/s: B hits A, and both roll west
    hint: Subtract the frame's velocity from every velocity in the story.
    why: The three accounts disagree on who was moving. Yet momentum is conserved in each, and the bump is equally hard, so no measurement can favour one of them.
  earth:
    text: This is why you do not feel the Earth carrying you round the Sun at 30 km/s. Einstein's bold step was to insist that the principle covers *every* law, including the laws of light.
    icon: globe-showing-asia-australia
