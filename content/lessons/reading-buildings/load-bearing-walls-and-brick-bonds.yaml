takeaway: Overlapping bricks spread a load along a wall, and bricks laid crosswise tie its layers together, so the pattern shows how the wall is built.
keywords: [brick, wall, bond, load-bearing, header, stretcher, Flemish bond, bricklaying, mortar]
steps:
  why-stagger:
    title: Why are bricks never simply stacked?
    text: Well, hardly ever. Mortar is a good cushion but a poor glue, so a stacked wall acts like a row of thin, separate towers. Here a roof beam presses on one brick. Shift every other row and watch who shares the load.
    figure:
      alt: A beam presses on the top of a wall six rows high. With no overlap, one brick in each row carries it. With overlap, each loaded brick rests on two below, so the load spreads in a triangle.
      caption: Bright bricks carry some of the beam's load.
      drawing:
        height: 176
        sliders:
          overlap: { label: Shift, stages: [None, Quarter brick, Half brick] }
        svg: |
          <rect y=50 w=320 h=120 fill=#CFC6B6/><rect x=146 y=24 w=28 h=27 fill=#7A5230/><arrow from=160,2 to=160,22 color=red sw=4/>
          <repeat n=6 as=row><repeat n=9>
            <rect x={-55 + i*48 + (row%2)*overlap*12} y={51 + row*20} w=46 h=18 rx=1.5 fill="{(overlap == 0 ? i == 4 : i >= 4 - ceil(row/2) and i <= 4 + floor(row/2)) ? '#F7A23B' : '#8F4A36'}"/>
          </repeat></repeat>
  count-carriers:
    gap: Shift this wall's rows by half a brick. The beam's load is now shared by ___ bricks in the bottom row.
    figure: why-stagger
    answer: 6
    accept: [six]
    hint: Each brick passes its load to both of those beneath it.
    why: The load reaches one more brick in every row, so six share it at the bottom. Overlapping also leaves no straight joint for a crack to run down.
  headers:
    text: The overlapping pattern is the **bond**. A brick showing its long side is a **stretcher**. What looks like a half brick is usually a whole one turned to point into the wall. This **header** ties the front and back layers together, so that they cannot peel apart.
    figure:
      alt: One row of a thick wall seen from above and in front. Pairs of stretchers lie one behind the other, and between them headers run through the whole thickness.
      drawing:
        height: 136
        svg: |
          <g stroke=#EFE5D3 sw=2>
            <repeat n=2><g transform="translate({14 + i*126} 62)">
              <path d="M0 0 h84 v26 h-84Z" fill=#B95F3E/><path d="M0 0 l18 -22 h84 l-18 22Z M18 -22 l18 -22 h84 l-18 22Z" fill=#DB8B68/>
              <path d="M84 0 h42 v26 h-42Z" fill=#D9951F/><path d="M84 0 l36 -44 h42 l-36 44Z" fill=#F7C25B/>
            </g></repeat>
            <path d="M266 62 l36 -44 v26 l-36 44Z" fill=#AE7410/>
          </g>
          <label x=56 y=120 to=56,78 bold>Stretcher</label><label x=245 y=120 to=245,78 bold>Header</label>
  name-the-bond:
    match: Match each wall to the description of its bond.
    figure:
      alt: In wall A every row runs long, short, long, short. In wall B every brick is long. In wall C a row of long bricks alternates with a row of short ones.
      drawing:
        height: 200
        svg: |
          <repeat n=3><rect x=28 y={4 + i*66} w=288 h=56 fill=#B95F3E/></repeat>
          <g stroke=#EFE5D3 sw=2 stroke-linecap=butt>
            <repeat n=3 as=j><repeat n=3><path d="M28 {18 + j*66 + i*14} h288"/></repeat></repeat>
            <repeat n=4 as=row>
              <repeat n=5><path d="M{32 + i*60 + (row%2)*30} {4 + row*14} v14"/><path if="i < 4 or row%2 == 0" d="M{52 + i*60 + (row%2)*30} {4 + row*14} v14"/></repeat>
              <repeat n=7><path d="M{44 + i*40 + (row%2)*20} {70 + row*14} v14"/></repeat>
              <repeat n=14><path if="row%2 == 1 or i%2 == 0" d="M{48 + i*20 - (row%2)*10} {136 + row*14} v14"/></repeat>
            </repeat>
          </g>
          <g bold size=15><text x=12 y=32>A</text><text x=12 y=98>B</text><text x=12 y=164>C</text></g>
    answer:
      Wall A: "Flemish bond: headers and stretchers in every row"
      Wall B: "Running bond: no headers at all"
      Wall C: "English bond: whole rows of headers"
    hint: A header looks half as long as a stretcher.
    why: Flemish and English bonds are two ways of stitching a thick wall together. In running bond, no brick reaches back into a second layer.
  thin-skin:
    tap: A 30-storey tower is covered in brickwork with no headers anywhere. What is the likeliest explanation?
    answer: The brick is a thin skin on a frame
    wrong:
      The walls are solid brick, many layers thick: Thick brickwork normally shows headers tying its layers together.
      Modern mortar lets one layer carry the tower: A wall 10 cm thick would buckle, whatever the mortar.
      The bricks were too short to turn crosswise: A brick is twice as long as it is wide precisely so that it can be turned.
    hint: What job do headers do, and when is there no need for it?
    why: With only one layer, there is nothing for headers to tie. Hidden steel or concrete carries the floors, and the brick keeps out the weather.
  load-bearing:
    icon: brick
    text: A **load-bearing** wall holds up floors and roof as well as itself. Each storey carries everything above, so the wall thickens towards the ground. Chicago's Monadnock Building of 1891 reached 16 storeys this way, with walls 1.8 m thick at the bottom. Deep window openings give such walls away.
  wall-load:
    estimate: In a six-storey mud-brick house in Yemen, each storey adds 4 tonnes to every metre of wall. What does one metre of wall carry at the very bottom?
    answer: 24
    unit: tonnes
    tolerance: 0.05
    hint: No weight disappears on the way down.
    why: 6 × 4 = 24 tonnes, against only 4 at the foot of the top storey. The tower houses of Shibam taper upwards for this reason.
  guess-the-floor:
    sort: You measure the wall's thickness at three windows of an old, load-bearing warehouse. Order the windows from the street upwards.
    answer: [A sill deep enough to sit in with your legs out, A sill as deep as your forearm, A sill one hand deep]
    ends: [Ground floor, Top floor]
    hint: Where does the wall have most to carry?
    why: The lowest wall carries every floor above it, so it is thickest. Builders stepped the wall back as they rose, saving both bricks and weight.
