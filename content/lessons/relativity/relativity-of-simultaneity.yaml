takeaway: Two separated events that are simultaneous in one frame happen at different times in a frame moving along the line between them.
keywords: [simultaneity, now, same time, train, light flash, synchronised clocks, order of events, Einstein]
steps:
  aboard:
    title: One flash, two doors
    text: A lamp flashes in the exact middle of a very fast train. When its light reaches the door at either end, that door opens. For Mei, on board, the light travels equal distances at equal speeds. The doors open **at the same time**. Will Kofi, on the platform, agree?
    figure:
      alt: In the train's own frame, two light pulses travel equal distances from a central lamp and reach the rear and front doors together.
      caption: Mei's frame.
      drawing:
        height: 116
        svg: |
          <rect x=36 y=28 w=248 h=58 rx=10 color=teal/>
          <repeat n=4><circle cx={64+24*i+(i > 1 ? 120 : 0)} cy=93 r=7 fill=grey/></repeat><path d="M8 102H312" color=grey/>
          <rect x=34 y=36 w=8 h=42 rx=2 fill=green-mid/><rect x=278 y=36 w=8 h=42 rx=2 fill=green-mid/>
          <icon name=light-bulb x=160 y=57 size=30/>
          <arrow from=144,57 to=46,57 color=orange sw=3/><arrow from=176,57 to=274,57 color=orange sw=3/>
          <text x=46 y=14 bold>Rear</text><text x=274 y=14 bold>Front</text>
  platform:
    text: Kofi also finds that light goes at c in both directions, spreading from the spot where the flash happened. But for him, the rear door rushes to meet the light while the front door runs away from it. Run his clock, in millionths of a second (µs).
    figure:
      alt: In the platform's frame the train moves right at half the speed of light. One pulse meets the rear door after 1 microsecond. The other catches the front door after 3 microseconds.
      caption: Kofi's frame. The train moves at 0.5c. Each dot stops where its light met a door.
      drawing:
        height: 146
        sliders:
          time: { label: Kofi's clock, min: 0, max: 4, step: 0.2, value: 0.4, unit: µs }
        readouts: { Rear door: "{time > 0.99 ? 'open' : 'shut'}", Front door: "{time > 2.99 ? 'open' : 'shut'}" }
        svg: |
          <path d="M4 102H316" color=grey/><path d="M104 106l-6 12h12Z" fill=orange/><text x=104 y=132 color=orange bold>Flash happened here</text>
          <g transform="translate({104+28*time} 0)">
            <rect x=-84 y=28 w=168 h=58 rx=10 color=teal/><arrow from=-20,14 to=20,14 color=teal/>
            <repeat n=4><circle cx={-66+18*i+(i > 1 ? 78 : 0)} cy=93 r=7 fill=grey/></repeat>
            <rect x=-88 y=36 w=8 h=42 rx=2 fill="{time > 0.99 ? 'green-mid' : 'red-mid'}"/><rect x=80 y=36 w=8 h=42 rx=2 fill="{time > 2.99 ? 'green-mid' : 'red-mid'}"/>
            <icon name=light-bulb x=0 y=44 size=24/>
          </g>
          <path d="M{104-56*min(time, 1)} 64H{104+56*min(time, 3)}" color=orange dashed/>
          <circle cx={104-56*min(time, 1)} cy=64 r=6 fill=orange/><circle cx={104+56*min(time, 3)} cy=64 r=6 fill=orange/>
  delay:
    estimate: Light from one flash opens both doors of this train. In the platform's frame, how long after the rear door does the front door open?
    figure: platform
    answer: 2
    unit: µs
    tolerance: 0.11
    hint: Note the clock's reading as each door changes.
    why: The rear opens at 1 µs and the front at 3 µs. The same two events are simultaneous on the train and 2 µs apart on the platform.
  illusion:
    tap: A passenger finds that a fast train's two end doors open together. Synchronised clocks on the platform, right beside each door as it opens, record different times. What explains this?
    answer: Simultaneity depends on the frame
    wrong:
      Light took time to reach the platform clocks: Each clock was right beside its door, so there was no delay to correct.
      The passenger is wrong, because she is moving: In her frame it is the platform that moves, and neither frame is special.
      One platform clock is faulty: Perfect clocks give this result, because light has the same speed in both frames.
    hint: Has either of them any ground for calling the other's frame the moving one?
    why: Both have measured correctly. There is no universal "now" that stretches across space for everyone.
  overtaking:
    match: A central flash opens both end doors of a train heading east. Match each observer to what happens in their frame.
    answer:
      Standing by the track: The west door opens first
      Flying east, level with the train: The doors open together
      Flying east, overtaking the train: The east door opens first
    hint: In each frame, which way is the train moving, and which door heads towards the flash?
    why: To the overtaking pilot the train is moving west, so its east door runs into the light. All three orders are equally valid.
  clocks:
    text: Suppose that Mei uses the flash to start a clock at each door. She calls them synchronised. For Kofi, the rear one started first, and stays ahead for ever. Along any moving row of clocks, **the trailing clock is ahead**, by more the longer the row is.
    formula: \Delta t = \frac{v\, L}{c^2}
    symbols: { Δt: lead of the trailing clock, v: speed of the row, L: distance between the clocks in their own frame }
    spoken: the lead equals v times L over c squared
    figure:
      alt: Three clocks on a train that moves to the right, at one instant in the platform's frame. The rear clock reads 4, the middle one 3 and the front one 2.
      caption: Example readings, at one instant for Kofi.
      drawing:
        height: 124
        svg: |
          <rect x=50 y=26 w=220 h=76 rx=10 color=teal/><arrow from=136,13 to=184,13 color=teal/>
          <repeat n=4><circle cx={76+20*i+(i > 1 ? 108 : 0)} cy=109 r=7 fill=grey/></repeat><path d="M8 118H312" color=grey/>
          <repeat n=3>
            <circle cx={86+74*i} cy=56 r=21 fill=card stroke=ink/><sector x={86+74*i} y=56 r=18 from={-30+30*i} to=90 fill=orange-mid/>
            <path d="M{86+74*i} 56l{18*cosd(30-30*i)} {18*sind(30-30*i)}"/><text x={86+74*i} y=89 bold>{4-i} µs</text>
          </repeat>
  offsets:
    sort: Each vehicle has a clock at each end, synchronised on board. Order them by how far the clocks disagree in your frame.
    formula: clocks
    answer: ["900 m long, parked beside you", "100 m long, passing at 0.9c", "300 m long, passing at 0.5c", "3,000 m long, passing at 0.1c"]
    ends: [Least, Most]
    hint: Compare speed × length.
    why: The leads are 0, 0.3, 0.5 and 1 µs. Even a low speed matters if the distance is great enough.
  causes:
    text: Could some observer find that a door opened *before* the lamp flashed? No. Frames disagree about order only when not even light could get from one event to the other. Neither can then have caused the other, so causes always come before their effects.
    icon: link
