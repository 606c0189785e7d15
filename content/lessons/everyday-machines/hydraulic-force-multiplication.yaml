takeaway: Trapped liquid presses equally on every square centimetre, so a piston with more area gets more force but moves less far.
keywords: [hydraulics, piston, pressure, digger, brakes, syringe, oil, Pascal, car lift]
steps:
  syringe:
    title: Try to squash water
    text: Block the nozzle of a syringe full of air, and you can still push the plunger halfway in. Now fill it with water and try again.
    reveal: "**It will not budge.** Liquids can hardly be squashed. So a pipe of liquid passes on a push like a steel rod, but one that can go round corners."
    icon: syringe
  two-pistons:
    text: Press on trapped oil, and it presses back equally on **every square centimetre** that it touches. Here you put 10 N on a piston of 1 cm². Each square centimetre of the other piston then gets 10 N of its own. Make that piston bigger, and then push.
    figure:
      alt: Two pistons are joined by oil. A push of 10 newtons on 1 square centimetre gives 10 newtons on each square centimetre of the larger piston. The larger it is, the less it rises.
      drawing:
        height: 204
        sliders:
          area: { label: Big piston, min: 1, max: 8, step: 1, value: 3, unit: cm² }
          down: { label: Push down, min: 0, max: 12, step: 2, value: 0, unit: cm }
        let: { leftY: 100 + down*6, rightY: 100 - down*6/area, wide: area*24 }
        readouts: { Lifting force: '{area*10} N', Rises: '{fixed(down/area, 1)} cm' }
        svg: |
          <path d="M36 {leftY}h24V180H108V{rightY}h{wide}V198H36Z" fill=yellow-mid/>
          <path d="M35 84V199H{109+wide}V22M61 84V179H107V22" color=grey sw=2.5/>
          <path d="M37 {leftY}v-9h8v-24h6v24h8v9Z" fill=orange-mid/><arrow from=48,{leftY-62} to=48,{leftY-36} color=orange sw=3/><text x=48 y=22 bold color=orange>10 N</text>
          <rect x=109 y={rightY-14} w={wide-2} h=14 rx=2 fill=blue-mid/>
          <repeat n={area}><arrow from={120+i*24},{rightY+28} to={120+i*24},{rightY+2} color=black sw=2.5/></repeat>
  how-far:
    gap: You push the 1 cm² piston down by 12 cm. If the other piston gives six times your force, it rises ___ cm.
    figure: two-pistons
    answer: 2
    accept: [two]
    hint: The oil that leaves one side must spread out under the other.
    why: You move 12 cm³ of oil. Spread over 6 cm², that makes a layer 2 cm deep. Six times the force comes with a sixth of the distance.
  pressure:
    text: The force on each square centimetre is called the **pressure**. Machines that use a liquid to carry it are **hydraulic**. To find what a piston does, work out the pressure at the small end, and multiply by the area of the big one.
    formula: \text{force} = \text{pressure} \times \text{area}
    spoken: Force equals pressure times area
  garage:
    estimate: A mechanic presses with 200 N on a piston of 4 cm². Oil links it to a piston of 240 cm² under a car. What force lifts the car?
    answer: 12000
    unit: N
    tolerance: 0.05
    hint: How many newtons does each square centimetre get?
    why: The pressure is 200 ÷ 4 = 50 N on each cm². Then 50 × 240 = 12,000 N, enough for a car of about 1,200 kg.
  digger:
    title: Steel muscles
    text: A digger's engine drives a pump, whose tiny pistons make thousands of strokes a minute. Valves steer the oil through hoses to big pistons, called **rams**, one at each joint. Many small pushes add up to one slow, enormous one.
    figure:
      alt: A digger with three rams. One raises the boom, one swings the arm and one tips the bucket. Each is a blue cylinder with a shiny rod sliding out of it.
      drawing:
        height: 196
        svg: |
          <rect x=4 y=176 w=312 h=8 rx=4 fill=brown-soft/>
          <rect x=16 y=148 w=124 h=28 rx=14 fill=#4A5160/><repeat n=5><circle cx={31+i*23.5} cy=162 r=8 fill=grey-mid/></repeat>
          <path d="M112 132L142 56L234 44L236 58L156 76L128 138Z" fill=yellow-mid stroke=#A87A10 sw=1/>
          <path d="M224 26L240 26L282 128L270 134L224 58Z" fill=yellow-mid stroke=#A87A10 sw=1/>
          <path d="M270 126L292 124Q304 166 264 172L234 166L246 160Z" fill=#697386/>
          <path d="M16 144V114q0 -6 6 -6H66V78h34l18 36v30Z" fill=yellow-mid stroke=#A87A10 sw=1/><path d="M73 85H96l13 28H73Z" fill=#BFE3F7/>
          <path d="M126 140L160 70M166 44L228 28M254 44L289 122" color=#AEB6C4 sw=4/>
          <path d="M126 140L145 101M166 44L201 35M254 44L274 88" color=#2563C9 sw=9/><path d="M166 44v9M254 44l-7 4" color=#A87A10 sw=4/>
          <g fill=black><circle cx=160 cy=70 r=2.5/><circle cx=228 cy=28 r=2.5/><circle cx=232 cy=52 r=3/><circle cx=275 cy=129 r=3/></g>
          <label x=196 y=124 to=141,110>Ram</label><label x=42 y=56 to=40,120 w=76>Engine and pump</label>
  rams:
    sort: Each ram is described by its area and the oil pressure inside it. Order them by their push.
    answer: ["100 cm², 200 N on each cm²", "10 cm², 3,000 N on each cm²", "50 cm², 1,000 N on each cm²", "40 cm², 2,000 N on each cm²"]
    ends: [Weakest, Strongest]
    hint: Multiply the two numbers.
    why: The forces are 20,000, 30,000, 50,000 and 80,000 N. High pressure lets a slim ram beat a fat one, which is why diggers need such tough hoses.
  spongy:
    tap: A car's brakes are hydraulic. After a repair, the pedal sinks softly and the brakes barely grip, though nothing is leaking. What is the likely fault?
    answer: A bubble of air is trapped in the pipe
    wrong:
      The new pipe has too many bends: Pressure passes round bends unchanged.
      The new pipe is a little longer: Liquid hardly squashes, so a longer pipe passes on the push just as well.
    hint: Something is soaking up the pedal's movement.
    why: Air squashes easily. The pedal's travel is used up in shrinking the bubble instead of moving the brakes, so mechanics bleed all the air out.
