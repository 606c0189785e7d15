takeaway: Light leaves a mirror at the angle at which it arrived, so it seems to come from a point as far behind the glass as the object is in front.
keywords: [reflection, mirror, image, angle of incidence, ray, normal, periscope, light]
steps:
  bounce:
    title: A room that is not there
    text: A mirror shows a whole room behind a solid wall. The trick needs just one rule. Light travels in straight **rays**, and bounces off a mirror at the same angle as it came in. Both angles are measured from the **normal**, a line square to the surface.
    figure:
      alt: A torch shines on a flat mirror. The incoming and outgoing rays make equal angles on either side of a dashed upright line, the normal.
      drawing:
        height: 190
        sliders:
          incidence: { label: Angle from the normal, min: 20, max: 75, step: 5, value: 50, unit: ° }
        svg: |
          <rect x=24 y=168 w=272 h=6 fill=blue-mid/><rect x=24 y=174 w=272 h=7 fill=grey-mid/>
          <path d="M160 168V26" color=muted dashed sw=1.5/><text x=160 y=14 color=muted>Normal</text>
          <angle x=160 y=168 r=62 from=90 to={90+incidence} color=blue/>
          <angle x=160 y=168 r=62 from={90-incidence} to=90 color=teal/>
          <text x={160-96*sind(incidence/2)} y={168-96*cosd(incidence/2)} color=blue bold>{incidence}°</text>
          <text x={160+96*sind(incidence/2)} y={168-96*cosd(incidence/2)} color=teal bold>{incidence}°</text>
          <g transform="translate(160 168) rotate({-incidence})"><path d="M0 0V-116" color=orange sw=3/><path d="M-10 -114h20l-4 -12v-24h-12v24Z" fill=grey/></g>
          <arrow from=160,168 to={160+140*sind(incidence)},{168-140*cosd(incidence)} color=orange sw=3/>
  periscope:
    gap: A periscope's mirror must turn a ray through a right angle. The ray has to arrive at ___° from the normal.
    figure: bounce
    answer: 45
    hint: The normal splits the corner between the two rays into equal parts.
    why: 45° in and 45° out make 90° in all. A second mirror at the foot of the periscope turns the light level again.
  image:
    text: Your eye cannot tell that a ray has bounced. It assumes that the light came straight. Trace the reflected rays backwards and they all meet at one point, the **image**. It lies exactly as far behind the mirror as the object is in front. No light ever goes there.
    figure:
      alt: Two rays from a candle flame bounce off a mirror towards two eyes. Dashed lines continue them backwards to meet at an image of the candle, equally far behind the mirror.
      drawing:
        height: 220
        sliders:
          distance: { label: Candle to mirror, min: 40, max: 120, step: 10, value: 100, unit: cm }
        let: { eyeX: [36, 90], eyeY: [150, 192] }
        svg: |
          <rect x=164 y=6 w=152 h=208 fill=surface/><rect x=160 y=6 w=5 h=208 fill=blue-mid/>
          <text x=242 y=200 color=muted>Behind the mirror</text>
          <icon name=eye x=22 y=156 size=26/><icon name=eye x=78 y=202 size=26/>
          <repeat n=2>
            <g transform="translate({160+(2*i-1)*distance} 44)" opacity={1-0.5*i}><rect x=-7 y=10 w=14 h=38 rx=2 fill=red-mid/><path d="M0 -14Q13 6 0 9Q-13 6 0 -14Z" fill=yellow-mid/></g>
            <arrow d="M{160-distance} 44L160 {44+(eyeY[i]-44)*distance/(distance+160-eyeX[i])}L{eyeX[i]} {eyeY[i]}" color=orange/>
            <path d="M{160+distance} 44L160 {44+(eyeY[i]-44)*distance/(distance+160-eyeX[i])}" color=muted dashed sw=1.5/>
          </repeat>
          <text x={160-distance} y=18 bold>Candle</text><text x={160+distance} y=18 bold color=muted>Image</text>
  optician:
    estimate: In a small eye clinic you sit 2.5 m from a mirror. The letter chart hangs just behind you, 3.5 m from the mirror. How far away from you do the letters appear?
    answer: 6
    unit: m
    tolerance: 0.03
    hint: Place the chart's image first, then measure from your chair.
    why: The image is 3.5 m behind the mirror, and you are 2.5 m in front, which makes 6 m. Opticians use this to fit a long test into a short room.
  full-length:
    text: How much mirror do you need to see all of yourself? Equal angles mean that light from your shoes must bounce halfway between the floor and your eyes. Light from your hair bounces halfway between it and your eyes. The glass that you use is **half your height**.
    figure:
      alt: A person faces a wall mirror. Rays from the feet and from the top of the head reflect into the eye. The two bounce points are half the person's height apart.
      drawing:
        height: 220
        svg: |
          <rect x=4 y=204 w=312 h=10 rx=4 fill=brown-soft/><rect x=226 y=6 w=10 h=198 fill=grey-soft/>
          <path d="M54 122L52 198M64 122L66 198" fill=none stroke=blue-mid sw=12/>
          <path d="M48 201h12M62 201h14" color=ink sw=6/>
          <rect x=45 y=52 w=28 h=74 rx=11 fill=teal-mid/><path d="M58 64L60 118" fill=none stroke=black opacity=0.2 sw=9/>
          <circle cx=60 cy=35 r=15 fill=brown-mid/><path d="M45 38a15 15 0 0 1 26 -13q-14 0 -18 14Z" fill=black opacity=0.65/><circle cx=69 cy=34 r=2 fill=black/>
          <rect x=221 y=27 w=6 h=92 fill=blue-mid/>
          <arrow d="M76 204L221 119L79 36" color=orange/>
          <arrow d="M72 20L221 27L84 33.5" color=purple sw=1.5/>
          <arrow from=248,27 to=248,119 both sw=1.5/><text x=284 y=73 bold>Half<br/>your<br/>height</text>
  step-back:
    tap: A flat, upright wall mirror shows you from the top of your head to your waist. You step twice as far back. How much of yourself do you see?
    answer: Still head to waist
    wrong:
      Head to knees: Your image looks smaller, but the mirror looks smaller by the same amount.
      Your whole body, head to toe: Light from your shoes must still bounce at half your eye height, where there is no glass.
      Only your head and shoulders: Light from your waist still bounces at the mirror's bottom edge.
    hint: Does the halfway height between your waist and your eyes depend on where you stand?
    why: Each ray bounces halfway between its starting height and your eyes, at any distance. It is hard to believe until you try it.
  rough:
    text: White paper reflects about as much light as a mirror does, so why can't you see your face in it?
    reveal: Close up, paper is a tangle of fibres facing every way. The rays leave in **all directions**, so they no longer trace back to one point.
    icon: page-facing-up
  lake:
    match: Mount Fuji stands beyond a lake. Match the state of the surface to what you see in it.
    answer:
      Perfectly calm: A sharp, upside-down mountain
      Gently rippled: A wobbling, smeared mountain
      Frozen and covered in snow: Plenty of light, but no mountain
    hint: How much does the direction of the normal vary from place to place?
    why: Calm water has one normal everywhere, so the rays keep their arrangement. Ripples tilt it a little. Snow reflects the most light of all, but scrambles the directions completely.
