takeaway: A magnetic field pushes sideways on a current, and a motor keeps a coil turning by reversing its current every half turn.
keywords: [electric motor, motor effect, Fleming's left-hand rule, commutator, force, magnet, coil, loudspeaker]
steps:
  jump:
    title: A push in a third direction
    text: Lay a copper wire between the poles of a magnet and switch on a current. The wire is drawn to neither pole. It **jumps out of the gap**, at right angles to both the field and the current. Reverse either of those, and it jumps the opposite way.
    figure:
      alt: A wire is seen end on between a north pole on the left and a south pole on the right. The field points right, the current comes towards you, and the force on the wire is upwards.
      drawing:
        height: 176
        svg: |
          <rect x=4 y=56 w=70 h=84 rx=4 fill=red-mid/><rect x=246 y=56 w=70 h=84 rx=4 fill=blue-mid/>
          <g color=black bold size=20><text x=42 y=98>N</text><text x=280 y=98>S</text></g>
          <repeat n=4><arrow from=80,{65+22*i} to=240,{65+22*i} color=purple sw=1.2/></repeat><text x=218 y=48 color=purple bold>Field</text>
          <arrow from=160,84 to=160,24 color=green sw=5/><text x=160 y=12 color=green bold>Force</text>
          <circle cx=160 cy=98 r=15 fill=orange-mid/><circle cx=160 cy=98 r=4 fill=black/>
          <label x=160 y=162 to=160,114 color=orange bold w=170>Current towards you</label>
  both-reversed:
    tap: A wire between a magnet's poles is pushed upwards. You swap the battery's connections, and also turn the magnet round so that its poles swap. Which way is the wire pushed now?
    answer: Upwards
    wrong:
      Downwards: One reversal would do that, but you have made two.
      Not at all: There is still a current crossing a field, so there is still a force.
      Towards a pole: The force is always at right angles to the field.
    hint: Make the changes one at a time.
    why: Reversing the current turns the force down. Reversing the field turns it up again.
  size:
    text: To find the direction, hold your left thumb and first two fingers at right angles. With the **f**irst finger along the **f**ield and the se**c**ond along the **c**urrent, the thumb gives the force. For a wire square to the field, its size is a simple product.
    formula: F = B\, I\, L
    symbols: { F: force in newtons, B: field in teslas, I: current in amperes, L: length of wire in the field in metres }
    spoken: force equals field times current times length
  speaker:
    estimate: A loudspeaker's coil has 50 turns, each 0.1 m long, all at right angles to a field of 1.2 T. What force drives the cone when 0.5 A flows?
    answer: 3
    unit: N
    tolerance: 0.04
    hint: Every turn feels the force, so use the total length of wire.
    why: There are 5 m of wire, and 1.2 × 0.5 × 5 = 3 N. As the music's current swings back and forth, so does the cone.
  coil:
    text: Now bend the wire into a loop on an axle. The current comes towards you along one side and goes away along the other, so one side is pushed up and the other down. The loop turns. Rotate it and watch the **turning effect**, which depends on the sideways gap between the two arrows.
    figure:
      alt: A coil seen end on between two poles. One side is pushed straight up and the other straight down. As the coil rotates from level towards upright, the two forces keep their size but move closer to one vertical line.
      caption: The current in this coil never reverses.
      drawing:
        height: 216
        sliders:
          turn: { label: Angle turned, min: 0, max: 180, step: 10, value: 20, unit: ° }
        let: { armX: 54*cosd(turn), armY: 54*sind(turn) }
        readouts: { Turning effect: "{round(abs(100*cosd(turn)))}%{turn < 90 ? ' clockwise' : turn > 90 ? ' anticlockwise' : ''}" }
        svg: |
          <path d="M4 52H92Q56 108 92 164H4Z" fill=red-mid/><path d="M316 52H228Q264 108 228 164H316Z" fill=blue-mid/>
          <g color=black bold size=20><text x=38 y=108>N</text><text x=282 y=108>S</text></g>
          <circle cx=160 cy=108 r=54 fill=none stroke=line dashed/>
          <path d="M{160-armX} {108-armY}L{160+armX} {108+armY}" fill=none stroke=orange-mid sw=6/><circle cx=160 cy=108 r=6 fill=grey/>
          <arrow from={160-armX},{108-armY} to={160-armX},{60-armY} color=green sw=4/><arrow from={160+armX},{108+armY} to={160+armX},{156+armY} color=green sw=4/>
          <circle cx={160-armX} cy={108-armY} r=12 fill=orange-mid/><circle cx={160-armX} cy={108-armY} r=3.5 fill=black/>
          <circle cx={160+armX} cy={108+armY} r=12 fill=orange-mid/><path d="M{155+armX} {103+armY}l10 10m0 -10l-10 10" color=black/>
  stuck:
    gap: This coil is released with a steady current that never reverses. After some wobbling, it comes to rest at ___°.
    figure: coil
    answer: 90
    accept: [ninety]
    hint: Look for the angle that it is pushed towards from both sides.
    why: At 90° the forces pull along one line, and only stretch the coil. If it overshoots, they turn it back. So far this is a poor motor.
  commutator:
    text: The cure is to reverse the current just as the coil stands upright. The coil's ends are joined to two halves of a split ring, the **commutator**, which spins between fixed contacts called brushes. Every half turn, the halves swap brushes. Whichever side is on the left is always pushed up.
    figure:
      alt: A copper ring split into two halves turns on an axle between two fixed brushes, one positive and one negative. Each half is joined to one side of the coil.
      drawing:
        height: 150
        svg: |
          <path d="M34 78H90M230 78H286"/><text x=22 y=78 bold size=18 color=red>+</text><text x=298 y=78 bold size=18 color=blue>−</text>
          <rect x=86 y=68 w=34 h=20 rx=2 fill=grey/><rect x=200 y=68 w=34 h=20 rx=2 fill=grey/>
          <g transform="translate(160 78) rotate(25)"><path d="M-4 -40A40.2 40.2 0 0 0 -4 40Z" fill=orange-mid/><path d="M4 -40A40.2 40.2 0 0 1 4 40Z" fill=brown-mid/></g>
          <circle cx=160 cy=78 r=25 fill=surface/><circle cx=160 cy=78 r=7 fill=grey/>
          <arrow d="M128 34Q160 12 192 34" color=green sw=2.5/>
          <label x=62 y=34 to=100,68>Fixed brush</label><label x=250 y=130 to=184,104 w=120>Split ring</label>
  half-turn:
    timeline: A simple motor starts with its coil level, where the turning effect is greatest. Put the next half turn in order.
    answer: { The turning effect weakens as the coil tilts: At 45°, The upright coil coasts as the brushes cross the gaps: At 90°, Current starts the other way round the coil: Just past 90°, The turning effect is back at full strength: At 180° }
    hint: The swap has to come at the point where the coil would otherwise stick.
    why: The coil's own momentum carries it through the dead spot. With the current reversed, the forces drive it on. Real motors use several coils at different angles, so that one is always pulling well.
