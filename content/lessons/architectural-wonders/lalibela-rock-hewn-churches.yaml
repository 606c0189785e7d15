takeaway: Lalibela's churches were carved from the top down out of solid rock, so the builders made only the empty space and could never put a piece back.
keywords: [Lalibela, Ethiopia, rock-hewn, church, carved, monolith, Saint George, stone, Africa]
steps:
  roof-at-your-feet:
    title: The roof is level with your feet
    text: Cross a bare hillside at Lalibela, in Ethiopia, and a pit opens before you. In it stands the Church of Saint George, about 12 m tall. It is one of eleven churches here, traditionally credited to King Lalibela around 1200. How many stones is it made of?
    reveal: "**One.** It is the part of the hill that was not removed."
    figure:
      alt: Looking down into a square pit in red rock. A tall cross-shaped church stands in it, with nested crosses carved on its flat roof.
      drawing:
        height: 210
        svg: |
          <rect x=4 y=4 w=312 h=202 rx=10 fill=#C98A6B/><path d="M58 18H262L276 196H44Z" fill=#5E3628/><path d="M58 18H262L250 100H70Z" fill=#83503B/>
          <path d="M104 76H216V156H104Z" fill=#A9684C/><path d="M139 100H181V182H139Z" fill=#BC7A5A/><path d="M98 156H139V182H181V156H222V164H187V190H133V164H98Z" fill=#D9A283/>
          <path d="M139 26H181V50H216V78H181V102H139V78H104V50H139Z" fill=#E2B192/><path d="M147 32H173V56H207V72H173V96H147V72H113V56H147ZM160 39V89M122 64H198" fill=none stroke=#83503B sw=2.5/>
          <path d="M104 106H139M181 106H216M104 132H139M181 132H216M139 130H181M139 154H181" fill=none stroke=black opacity=0.25/>
          <path d="M155 124v-9l5 -7l5 7v9ZM117 100v-8l4 -6l4 6v8ZM195 100v-8l4 -6l4 6v8ZM153 182V161H167V182Z" fill=#3A2018/>
  carve:
    text: Most buildings are made by adding. This one was made by **subtracting**. The rock is volcanic, and soft enough for iron picks. Masons sank a trench around a block, shaping its outside as they went down. Then they tunnelled in and hollowed out the room.
    figure:
      alt: A slice through a hill in four stages. Solid rock is cut by two trenches, which deepen to leave a free-standing block. The block is then hollowed into a room.
      caption: The likely method. No builders' records survive.
      drawing:
        height: 176
        sliders:
          stage: { label: Stage, stages: [Bare rock, Trench begun, Block freed, Hollowed out], value: 1 }
        let: { depths: [0, 50, 116, 116], floorY: '36 + depths[stage]' }
        svg: |
          <path d="M4 36H50V{floorY}H108V36H212V{floorY}H270V36H316V172H4Z" fill=#C98A6B/>
          <path if="stage > 1" d="M98 153v-6h5v-6h114v6h5v6Z" fill=#C98A6B/>
          <path if="stage > 2" d="M107 140V114H120V74H107V62H120Q130 46 142 62Q160 40 178 62Q190 46 200 62H213V74H200V140Z" fill=#5E3628/>
          <g transform="translate(72 {floorY})"><circle cx=0 cy=-24 r=4 fill=ink/><path d="M0 -18V-9L-4 0M0 -9L4 0M0 -17L9 -14" sw=3/><path d="M7 -12L16 -22M11 -26Q18 -24 20 -17" color=muted/></g>
  order:
    timeline: In an imagined ten-year project, a church is carved downwards out of a hill. Order these parts by when they first appear.
    answer:
      The cross on the roof: Year 1
      The frames of the upper windows: Year 3
      The top of the main door: Year 6
      The steps up to the door: Year 9
    hint: The masons stand on rock that they have not yet removed.
    why: The roof comes first and the base last, the reverse of ordinary building. The outside needs no scaffolding, because the ground sinks with the work.
  rubble:
    estimate: A pit is 25 m long, 24 m wide and 12 m deep. A block of 1,200 m³ is left standing in it. How much rock was carried away?
    answer: 6000
    unit: m³
    tolerance: 0.04
    hint: Find the volume of the whole pit, then take off what stayed.
    why: 25 × 24 × 12 = 7,200 m³, less 1,200. Five times as much rock was removed as was kept, before any work on the inside.
  mistake:
    tap: A mason is unsure how thick a rock-cut pillar should be. What is the sensible way to start?
    answer: Leave it too thick
    wrong:
      Cut it thin, and build it up if needed: Added pieces would not be part of the living rock. What is cut is gone.
      Clear the room, and put it in afterwards: The pillar is rock that was never removed, so it must be planned from the start.
    hint: Which kind of error can still be corrected?
    why: You can always take more away, but never put it back. Every pillar, step and ornament had to be foreseen before the rock around it was touched.
  rain:
    text: A pit has another problem. These highlands get months of heavy rain, and a hole in solid rock is a well. So the masons cut long trenches out through the hillside, which also serve as sunken paths for the pilgrims who still come.
    icon: cloud-with-rain
  drain:
    gap: A pit's floor is 12 m below the hilltop. Its drain runs 50 m and must fall 1 m in every 25. The outlet must be ___ m below the hilltop.
    answer: 14
    accept: [fourteen]
    hint: The drain starts at the floor and keeps going down.
    why: It falls 2 m more on the way, making 14 m. A sunken church therefore needs a slope nearby, and would flood on a flat plain.
  memory:
    text: One church, Bete Amanuel, has walls carved in bands that stick out and sink back. They copy the layers of timber and stone used centuries earlier in the Ethiopian kingdom of Aksum. Elsewhere, square beam ends are carved at the corners of windows, where there are no beams.
  copies:
    tap: Lalibela has stone "beam ends" that do no work, but recall an older way of building. Which of these is the same kind of thing?
    answer: An electric bulb shaped like a candle flame
    wrong:
      A steel beam hidden above a plaster ceiling: That works without being seen. The beam ends are seen without working.
      A gutter that carries rain off a roof: Its shape comes from the job that it does now.
    hint: Look for a shape that has outlived its original reason.
    why: Both keep a familiar form after the technique has changed. At Lalibela, the borrowed look probably linked new rulers with a revered past.
