takeaway: Substances spread down a concentration gradient for free if the membrane lets them through, but moving them uphill costs the cell energy.
keywords: [cell membrane, diffusion, osmosis, active transport, channel, pump, concentration gradient, ATP, salt]
steps:
  film:
    title: A wall made of oil
    text: A cell's membrane is an oily film, two molecules thick. Small, uncharged molecules such as oxygen slip straight through. Charged ions and bulky sugars cannot cross the oil, and need a protein doorway. There are three ways in.
    figure:
      alt: A double layer of molecules with round heads and oily tails. Oxygen passes straight through, ions pass through a channel from the crowded side, and a pump uses ATP to move particles towards the crowded side.
      drawing:
        height: 210
        svg: |
          <repeat n=26><path d="M{8+i*12} 86v14m4 -14v14m-4 4v14m4 -14v14" color=yellow-mid sw=1.6/><circle cx={10+i*12} cy=82 r=5.5 fill=orange-mid/><circle cx={10+i*12} cy=122 r=5.5 fill=orange-mid/></repeat>
          <rect x=144 y=72 w=32 h=60 fill=card/><rect x=134 y=68 w=18 h=68 rx=9 fill=blue-mid/><rect x=168 y=68 w=18 h=68 rx=9 fill=blue-mid/><rect x=238 y=68 w=52 h=68 rx=18 fill=purple-mid/>
          <repeat n=8><circle cx={22+i*9} cy={14+(i%3)*13} r=4 fill=red-mid/><circle cx={128+i*9} cy={14+(i%3)*13} r=4 fill=teal-mid/><circle cx={234+i*9} cy={160+(i%2)*12} r=4 fill=green-mid/></repeat>
          <circle cx=40 cy=166 r=4 fill=red-mid/><circle cx=148 cy=166 r=4 fill=teal-mid/><circle cx=256 cy=32 r=4 fill=green-mid/>
          <repeat n=3><arrow from={56+i*104},52 to={56+i*104},152/></repeat><text x=298 y=144 color=purple bold>ATP</text>
          <g bold><text x=56 y=196>Through the oil</text><text x=160 y=196>Channel</text><text x=264 y=196>Pump</text></g>
  diffusion:
    text: Molecules jiggle at random. More leave a crowded side than return, simply because more are there. So the net flow runs from high concentration to low, down the **gradient**. This is **diffusion**, and it costs the cell nothing. Through a protein doorway it is called **facilitated diffusion**.
  net-flow:
    estimate: Equal spaces on the two sides of a membrane hold 900 and 300 oxygen molecules. In one moment, a tenth of those on each side cross. What is the net number that moves?
    answer: 60
    unit: molecules
    tolerance: 0.02
    hint: Traffic runs both ways.
    why: 90 go one way and 30 come back, a net flow of 60. Once both sides hold 600, molecules still cross, but the two flows cancel.
  osmosis:
    text: If salt cannot cross but water can, the water moves instead, towards the saltier side. This is **osmosis**. Here is a red blood cell in salt water. Change the saltiness of its surroundings.
    figure:
      alt: A red blood cell in salt solution. In weak solutions water enters and it swells or bursts. In strong ones water leaves and it shrivels. At 0.9 per cent it is unchanged.
      drawing:
        height: 190
        sliders:
          salt: { label: Salt outside, min: 0.3, max: 1.8, step: 0.1, value: 0.6, unit: '%' }
        let: { radius: 52*cbrt(0.9/salt), crinkle: 'max(0, salt - 0.95)*5' }
        readouts: { Net flow of water: "{salt < 0.85 ? 'inwards' : salt > 0.95 ? 'outwards' : 'none'}" }
        svg: |
          <rect x=4 y=4 w=312 h=182 rx=12 fill=blue-soft/>
          <repeat n=72><circle if="i < salt*40" cx={12+296*noise(i)} cy={12+166*noise(i+100)} r=2.2 fill=blue/></repeat>
          <curve x="160 + (radius + crinkle*sin(12*t))*cos(t)" y="95 + (radius + crinkle*sin(12*t))*sin(t)" to=6.2832 fill=red-mid opacity="{salt < 0.45 ? 0.3 : 1}"/>
          <circle if="salt > 0.75 and salt < 1.15" cx=160 cy=95 r=22 fill=white opacity=0.25/>
          <text if="salt < 0.45" x=160 y=95 bold>Burst</text>
          <g if="salt < 0.85" color=blue sw=4><arrow from=36,95 to=80,95/><arrow from=284,95 to=240,95/></g>
          <g if="salt > 0.95" color=blue sw=4><arrow from=98,95 to=54,95/><arrow from=222,95 to=266,95/></g>
  drip:
    gap: A hospital drip must neither swell nor shrink red blood cells. It should contain ___% salt.
    figure: { from: osmosis, alt: "A red blood cell in salt solution, with a slider for the salt and a read-out of the net flow of water." }
    answer: 0.9
    hint: Find the setting with no net flow.
    why: At 0.9%, dissolved particles are as concentrated outside the cell as inside. That is the strength of standard medical saline.
  potato:
    sort: Equal strips of raw potato soak in three liquids for an hour. Order them by their final mass.
    answer: [In thick sugar syrup, In slightly sugary water, In pure water]
    ends: [Lightest, Heaviest]
    hint: Water moves towards the side with more dissolved in it.
    why: Syrup draws water out of the potato's cells. In pure water the cells are the more concentrated side, so they take water in.
  pumps:
    text: Diffusion can only even things out. Yet your cells hold about 30 times the potassium concentration of the fluid around them. Protein **pumps** haul it in, against the gradient, using energy from ATP. This is **active transport**.
  poison:
    tap: A poison stops a cell from making ATP. Which movement fails first?
    answer: Calcium going out, to where it is more concentrated
    wrong:
      Oxygen coming in, to where it is scarcer: That is diffusion, driven by the molecules' own motion.
      Sodium leaking in through an open channel: A channel is only a doorway, and uses no ATP.
      Water going out, towards a saltier fluid: Osmosis needs no energy from the cell.
    hint: Which movement would never happen unaided?
    why: Only movement against a gradient has to be paid for. Without ATP the pumps stop, and the cell's gradients slowly leak away.
  routes:
    match: Match each observation to the process behind it.
    answer:
      Seaweed gathers far more iodine than seawater holds: Active transport
      Salted cucumber slices turn wet and limp: Osmosis
      Carbon dioxide escapes through a bare oily film: Simple diffusion
      Glucose flows downhill, but only through a protein: Facilitated diffusion
    hint: Ask what moves, in which direction, and whether it needs help.
    why: Iodine goes uphill, so it is pumped. Salt draws out water. Carbon dioxide and glucose both go downhill, but only glucose needs a doorway.
