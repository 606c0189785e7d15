takeaway: An igloo keeps its occupants' warmth because snow is mostly trapped air, and because its door lies below the level where people sleep.
keywords: [igloo, snow house, Inuit, Arctic, insulation, cold trap, warm air, shelter, winter]
steps:
  forty-degrees:
    title: Forty degrees warmer, with no fire
    icon: snowflake
    text: On the winter sea ice of Arctic Canada, Inuit families built homes from the only material there. With −40 °C outside, bodies and one small oil lamp could lift the room to around freezing or above. How can something frozen keep you warm?
    reveal: A blanket makes no heat either. It only **slows the escape** of yours.
  air:
    text: Heat creeps very slowly through air that cannot move. Wind-packed snow is about **60% air**, locked in tiny pockets between grains of ice. It is firm enough to saw into blocks, yet it lets heat through about seven times more slowly than solid ice does.
  blocks:
    sort: Four walls are equally thick, and made only of frozen water and air. Order them by how well they keep heat in.
    answer: ["Lake ice, 920 kg per m³", "Old icy snow, 600 kg per m³", "Wind-packed snow, 350 kg per m³", "Fresh powder, 100 kg per m³"]
    ends: [Worst, Best]
    hint: What fills the rest of a cubic metre that weighs less?
    why: The lighter the snow, the more still air it holds. Powder would be warmest of all, but it cannot be cut into blocks, so builders probe for a wind-packed drift.
  trap:
    text: Now the harder problem, which is the door. Warm air is lighter than cold, so it collects under the dome like air in an upturned cup under water. It fills the room down to the **top of the doorway**, and there it spills out. Try moving the doorway.
    figure:
      alt: A slice through an igloo with a person on a raised sleeping platform. Warm air fills the dome down to the top of the entrance, whose height is set by a slider. Cold air lies below that.
      caption: A simplified picture. The boundary is really gradual.
      drawing:
        height: 210
        sliders:
          door: { label: Top of door above the bed, min: -20, max: 100, step: 10, value: 70, unit: cm }
        let: { lintel: 136 - door*0.62 }
        svg: |
          <defs><clipPath id=room><path d="M104 136A96 100 0 0 1 296 136H176V190H104Z"/></clipPath></defs>
          <rect x=4 y=4 w=312 h=202 rx=8 fill=#6F9FCF/><path d="M4 136H88A112 116 0 0 1 312 136H316V206H4Z" fill=#F2F7FB/>
          <repeat n=11><path d="M{200+96*cosd(15+i*15)} {136-100*sind(15+i*15)}l{16*cosd(15+i*15)} {-16*sind(15+i*15)}" fill=none stroke=#A9C2D9 sw=1.2/></repeat>
          <text x=40 y=24 color=black bold>−40 °C</text>
          <g clip-path="url(#room)"><rect x=100 y=30 w=200 h=162 fill=#6F9FCF/><rect x=100 y=30 w=200 h={lintel-30} fill=#F8C78E/></g>
          <path d="M4 100H26L56 {lintel}H140V{lintel+40}H50L4 140Z" fill=#6F9FCF/><path d="M56 {lintel-7}H{97+max(0,door)^2/400}" fill=none stroke=#F2F7FB sw=14 stroke-linecap=butt/>
          <rect x=180 y=131 w=110 h=5 rx=2 fill=#7A5230/><circle cx=196 cy=123 r=8 fill=#4A3421/><path d="M214 123H274" fill=none stroke=#A87B4F sw=15/>
          <text x=200 y=58 color=black bold>Warm</text><text x=146 y=176 color=black bold>Cold</text>
  dig:
    tap: Where should the entrance be, for the sleeper to lie wholly in warm air?
    figure: trap
    answer: Sunk below the level of the bed
    wrong:
      High up, like a window: Warm air would pour out of it, and cold air would fill the room up to that height.
      On the same floor as the bed: Cold air then reaches the top of the doorway, well over the sleeper's head.
    hint: Move the doorway and watch the bottom edge of the warm air.
    why: With the door's top below the bed, warm air would have to sink to escape. The low passage is called a cold trap. A small vent in the roof keeps the air fresh.
  platform:
    gap: An entrance tunnel is 70 cm high. The bed should be 15 cm above the tunnel's roof. It must then stand ___ cm above the tunnel's floor.
    answer: 85
    hint: Sketch the floor, the roof of the tunnel and the bed, one above another.
    why: 70 + 15 = 85 cm. Builders get this drop for nothing, by cutting their blocks from what will become the floor and the tunnel.
  spiral:
    text: Most domes need a frame to hold them up until they are finished. An igloo's first row is trimmed into a ramp, so that the blocks wind upwards in one **spiral**. Each new block rests on the row below and against the block before, and stays put even when leaning far in.
    figure:
      alt: A half-built igloo. Its rows of snow blocks slope gently, forming a spiral that ends in a step at the open top.
      drawing:
        height: 160
        svg: |
          <rect x=4 y=4 w=312 h=152 rx=8 fill=#6F9FCF/><rect x=4 y=116 w=312 h=40 fill=#DCE8F3/>
          <ellipse cx=160 cy=44 rx=60 ry=13 fill=#A9C2D9/><path d="M56 130Q58 70 100 42Q128 54 172 50L175 74Q214 72 238 60Q262 88 264 130Q160 166 56 130Z" fill=#F2F7FB/><path d="M172 50L175 74Q214 72 238 60L220 43Z" fill=#A9C2D9/>
          <path d="M78 64Q120 80 175 74M64 90Q160 116 252 80M57 118Q160 142 260 102M128 51L120 74M100 71L90 96M148 76L146 101M204 70L212 93M118 100L114 128M180 99L184 126M236 86L244 108M78 94L72 121M150 129V148M216 118L220 142M92 125L90 140" fill=none stroke=#8FB0CF sw=1.5/>
          <path d="M188 16L226 12L238 32L191 39Z" fill=#F2F7FB stroke=#8FB0CF/><arrow from=208,42 to=188,64 color=black/>
  balloon:
    tap: Which of these holds its warm air by the same trick as an igloo with a sunken, open door?
    answer: A hot-air balloon
    wrong:
      A mug of tea with no lid: Its opening is at the top, so warm air rises straight out.
      A sealed vacuum flask: That has no opening at all. The igloo's door can stay open.
      A fireplace chimney: A chimney is built to let warm air out at the top.
    hint: Look for something that is closed above and open below.
    why: A balloon has a huge hole, but it is at the bottom, where the lighter air inside will not go.
