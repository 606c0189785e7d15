takeaway: Once a concrete frame carries the floors, walls can go anywhere, and Le Corbusier's five points turn that freedom into a style.
keywords: [modernism, Le Corbusier, Villa Savoye, five points, pilotis, open plan, flat roof, ribbon window, concrete frame]
steps:
  savoye:
    title: Older than it looks
    text: This house near Paris could pass for new, but the Villa Savoye was finished in 1931. Its architect, Le Corbusier, admired ships and cars, and called a house a machine for living in. Like other **modernists**, he thought that new ways of building should not wear old costumes.
    figure:
      alt: A white box raised on thin columns over a recessed green ground floor. One window runs its whole width, and curved white screens stand on the flat roof.
      drawing:
        height: 170
        svg: |
          <rect x=4 y=4 w=312 h=162 rx=8 fill=#8DB9DD/><rect x=4 y=142 w=312 h=24 fill=#7DB26F/><rect x=92 y=102 w=136 h=41 fill=#2F5443/><repeat n=12><path d="M{122+i*7} 106V142" fill=none stroke=#9CC2C9 sw=4 stroke-linecap=butt/></repeat>
          <path d="M96 58V28Q120 22 146 28V32Q180 26 204 32V58Z" fill=#EFEBE3/><path d="M134 58V26L146 28V58Z" fill=black opacity=0.1/><rect x=30 y=56 w=260 h=48 fill=white/><repeat n=5><rect x={38+i*60} y=104 w=4 h=39 fill=white/></repeat>
          <rect x=35 y=72 w=250 h=16 fill=#34424F/><repeat n=15><path d="M{50+i*15.7} 72v16" fill=none stroke=white sw=0.8/></repeat>
  domino:
    text: Underneath is a very simple thing, flat slabs of reinforced concrete on a few columns. In a brick house, each upstairs wall needs a wall below it, so every floor repeats much the same plan. Here the walls carry **nothing**. Slide them wherever you like.
    figure:
      alt: Three concrete slabs are held apart by slim columns set back from the edges. Coloured partitions on the two floors slide independently of each other and of the columns.
      drawing:
        height: 200
        sliders:
          upper: { label: Upstairs wall, min: 0, max: 10, step: 1, value: 7, unit: m }
          lower: { label: Downstairs wall, min: 0, max: 10, step: 1, value: 3, unit: m }
        svg: |
          <repeat n=3 as=level><g transform="translate(0 {182-level*70})">
            <path d="M20 0L70 -30H300V-23L250 7H20Z" fill=grey-mid/><path d="M20 0L70 -30H300L250 0Z" fill=white opacity=0.4/>
            <g if="level < 2"><repeat n=3><rect x={82+i*92} y=-80 w=5 h=56 fill=muted/></repeat>
            <path d="M{24+22*(level == 0 ? lower : upper)} -1v-63l48 -28v63Z" fill="{level == 0 ? 'teal' : 'orange'}-mid" opacity=0.9/><repeat n=3><rect x={50+i*92} y=-66 w=5 h=61 fill=muted/></repeat></g>
          </g></repeat>
  remove:
    tap: The owner of this house wants one huge room downstairs. What has to stay?
    figure: domino
    answer: Only the columns
    wrong:
      Any wall with another above it: The upstairs partition is light and stands on the slab, wherever it is.
      The four outside walls: This frame is standing without any.
      Nothing at all: The slabs still need something to hold them up.
    hint: Move the lower wall, and see whether anything depends on it.
    why: The load goes from slab to column to ground. This is the free plan, the same idea as in a modern open-plan office.
  five:
    text: In 1927 he listed **five points** that follow from such a frame. Raise the house on slim columns, or *pilotis*. Plan each floor freely. Treat the facade as a free skin. Run windows in long ribbons. Make the flat roof a garden.
  reversals:
    match: Each of the five points overturns an old necessity. Match the old to the new.
    answer:
      A damp ground floor between heavy walls: Pilotis
      The same rooms on every storey: Free plan
      Narrow openings under short lintels: Ribbon window
      A dark attic under sloping tiles: Roof garden
    hint: Pair them by the part of the house concerned.
    why: Each old feature came from building with masonry and timber. The new ones display the fact that those limits have gone.
  ribbon:
    estimate: A brick wall 10 m long has three windows, each 1 m wide and 1.6 m tall. A ribbon window 1.2 m tall runs the whole 10 m. How many times as much glass has the ribbon?
    answer: 2.5
    unit: times
    tolerance: 0.04
    hint: Work out both areas.
    why: The ribbon has 12 m² against 4.8 m². It is also a boast, since an unbroken slot proves that the wall is not holding up the roof.
  ground:
    gap: A 200 m² house stands on pilotis in a 500 m² plot. Only a 50 m² hall touches the ground, and the whole roof is a garden. The outdoor space, covered or open, totals ___ m².
    answer: 650
    hint: Add what is left at ground level to what is gained on top.
    why: There are 450 m² below and 200 m² above, more than the empty plot had. Le Corbusier argued that a house could give back the land that it took.
  legacy:
    text: The Savoyes' roof leaked, and they complained of the cold. Yet the ideas went everywhere, and changed as they travelled. In Rio de Janeiro, a team including Lúcio Costa and Oscar Niemeyer raised a ministry on pilotis, and covered its sunny side with adjustable shades.
    icon: office-building
  ages:
    sort: Order these house fronts by when their style first appeared.
    answer: [A pointed doorway and stone tracery, A calm temple porch with matching wings, A rippling wall with oval windows, A plain white box on thin columns]
    ends: [Earliest, Latest]
    hint: Name each style first.
    why: They are Gothic, Renaissance, Baroque and modernist. The last is the only one that refuses ornament altogether.
