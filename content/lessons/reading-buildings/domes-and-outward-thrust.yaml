takeaway: A dome works as both arches and rings, with its upper rings squeezed and its lower ones stretched, so its base needs a belt or a heavy wall.
keywords: [dome, Pantheon, oculus, thrust, ring, St Peter's, cracks, hoop, cupola]
steps:
  spin:
    title: One arch, many directions
    text: Turn an arch about its centre and it sweeps out a **dome**, which can roof a great room without a single column. An arch pushes outwards at two feet. A dome pushes outwards all the way round.
    figure:
      alt: Copies of one arch are turned about a vertical axis until they form a dome. Arrows point outwards from every foot.
      drawing:
        height: 190
        sliders:
          archCount: { label: Arches, min: 1, max: 10, step: 1, value: 1 }
        svg: |
          <ellipse cx=160 cy=132 rx=112 ry=34 fill=grey-soft/>
          <repeat n=10><g if="i < archCount">
            <curve x="160 + 112*cos(t)*cosd(i*18)" y="132 - 110*sin(t) + 34*cos(t)*sind(i*18)" from=0 to=3.1416 color=brown-mid sw=5/>
            <repeat n=2 as=j><arrow from="{160 + 116*cosd(i*18 + j*180)},{132 + 36*sind(i*18 + j*180)}" to="{160 + 154*cosd(i*18 + j*180)},{132 + 52*sind(i*18 + j*180)}" color=red/></repeat>
          </g></repeat>
  missing-keystone:
    title: Where is the keystone?
    icon: classical-building
    text: Take the top stone from an arch and it falls. Yet Rome's Pantheon has had a hole over 8 m wide at the top of its dome for 1,900 years. How?
    reveal: A dome is also a stack of **rings**. The rim of the hole tries to fall inwards from every side, and jams.
  no-frame:
    tap: A mason in Iran builds a brick dome in level rings, with no frame underneath. When is it safest to stop for the night?
    answer: Just after closing a ring
    wrong:
      Halfway round a ring: An open ring has loose ends, with nothing to press against.
      Only when the top is closed: That is true of an arch. A dome can stand with its top open.
      After raising one side to the top: One side alone is half an arch, and would fall inwards.
    hint: What stops a leaning brick from tipping into the room?
    why: A complete ring cannot move inwards without getting smaller, so its bricks lock. The unfinished dome is simply a dome with a large hole.
  hoops:
    text: Not every ring is squeezed. Press on half an orange peel, dome upwards, and its rim splits. As a dome's crown sinks, its lower part tries to **bulge**, which stretches the rings there. Slide the ring down this dome.
    figure:
      alt: A half-sphere dome with one level ring marked. It is squeezed hard at 30 degrees from the top and barely at 50, then stretched slightly at 55 and hard at 90.
      caption: A thin half-sphere carrying its own weight.
      drawing:
        height: 176
        sliders:
          angle: { label: Angle down from the top, min: 15, max: 90, step: 5, value: 30, unit: ° }
        let:
          hoopForce: 1/(1 + cosd(angle)) - cosd(angle)
          radius: 112*sind(angle)
          ringY: 132 - 112*cosd(angle)
          hue: "hoopForce > 0 ? 'red' : 'blue'"
          arrowLength: 10 + 30*abs(hoopForce)
        readouts: { This ring is: "{hoopForce > 0 ? 'stretched' : 'squeezed'}" }
        svg: |
          <path d="M48 132 v22 a112 16 0 0 0 224 0 v-22Z" fill=#B8965E/>
          <path d="M48 132 a112 112 0 0 1 224 0 a112 16 0 0 1 -224 0Z" fill=#E8CD9B/>
          <path d="M160 20 A112 112 0 0 1 272 132 Q262 142 226 145 Q226 50 160 20Z" fill=black opacity=0.1/>
          <path d="M160 20 A80 123 0 0 0 80 143 M160 20 A30 127 0 0 0 130 147 M160 20 A30 127 0 0 1 190 147 M160 20 A80 123 0 0 1 240 143" fill=none stroke=#B8965E sw=1/>
          <path d="M{160 - radius} {ringY} a{radius} {radius/7} 0 0 0 {2*radius} 0" fill=none stroke={hue}-mid sw=6/>
          <repeat n=2><arrow from="{160 + (2*i - 1)*(radius + 6 + (hoopForce > 0 ? 0 : arrowLength))},{ringY}" to="{160 + (2*i - 1)*(radius + 6 + (hoopForce > 0 ? arrowLength : 0))},{ringY}" color={hue} sw=3/></repeat>
  changeover:
    estimate: At roughly what angle from the top do this dome's rings change from squeezed to stretched?
    figure: { from: hoops, alt: "A half-sphere dome with one level ring marked. A slider moves the ring down from the top, and a read-out says whether it is squeezed or stretched." }
    answer: 52
    unit: degrees
    tolerance: 0.08
    hint: Move the ring until its arrows turn round.
    why: The change comes at about 52°. Below that the rings are pulled, and brick or stone can take very little pulling.
  crack-direction:
    gap: When the stretched rings near the base of a stone dome give way, the cracks run ___.
    answer: up and down
    wrong: [level all the way round, in a spiral, only across the crown]
    hint: A crack opens across the direction of the pull.
    why: The pull runs round the dome, so the splits run upwards from the base, like the gaps between orange segments. The Pantheon has just such cracks.
  belt-or-bulk:
    icon: chains
    text: There are two cures. One is a **belt**. When St Peter's in Rome cracked, extra iron hoops were fitted round it in the 1740s. The other is **bulk**. The Pantheon's wall is 6 m thick, too heavy to push over, and its dome gets thinner and lighter as it rises.
  pantheon-mix:
    sort: The Pantheon's builders varied the rubble in their concrete. Order these mixes as you would use them, from the ground up.
    answer: [Dense limestone, Broken brick of middling weight, Pumice so light that it floats]
    ends: [Base, Crown]
    hint: Weight low down steadies the wall. What does weight high up do?
    why: Every tonne saved near the crown reduces the thrust, and every tonne in the wall helps to resist it.
  read-the-dome:
    match: You are visiting an old dome. Match each thing that you notice to its job.
    answer:
      An iron chain round the base: Takes the pull in the lower rings
      A brick rim round a hole at the top: Takes the squeeze in the highest ring
      Hollow pots built into the shell: Cuts the weight that causes thrust
    hint: Recall which part of a dome is stretched and which is squeezed.
    why: Iron goes where there is tension and brick where there is compression. A lighter shell eases both.
