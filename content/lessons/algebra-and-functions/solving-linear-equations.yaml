takeaway: An equation stays true when you do the same thing to both sides, so you can undo each operation until the unknown stands alone.
keywords: [equation, solve for x, unknown, balance, both sides, inverse operation, linear, Fahrenheit]
steps:
  sacks:
    title: What is in a sack?
    text: Three identical sacks and 2 kg balance one sack and 10 kg. You have no other weights. How can you find the mass of one sack?
    reveal: Take the **same thing off both pans**, and they stay level. Follow the slider until one sack is left.
    figure:
      alt: Level scales hold three sacks and two 1 kilogram weights against one sack and ten weights. Equal amounts are removed from both pans in stages.
      caption: Each small block is 1 kg.
      drawing:
        height: 178
        sliders:
          s: { label: Step, stages: [Start, Remove a sack, Remove 2 kg, Halve], value: 0 }
        let:
          sackCounts: [3, 2, 2, 1]
          weightCounts: [10, 10, 8, 4]
          equations: [3x + 2 = x + 10, 2x + 2 = 10, 2x = 8, x = 4]
        svg: |
          <defs><path id=sack d="M-13 0Q-22 -22 -5 -38L-10 -47H10L5 -38Q22 -22 13 0Z" fill=orange-mid/></defs>
          <path d="M160 116L138 168H182Z" fill=grey-mid/>
          <path d="M80 102V122H240V102" color=grey sw=5/><circle cx=160 cy=122 r=6 fill=ink/>
          <path d="M8 96H152Q140 108 80 108T8 96ZM168 96H312Q300 108 240 108T168 96Z" fill=grey-mid/>
          <text x=160 y=20 size=18 bold>{equations[s]}</text>
          <repeat n={sackCounts[s]}><use href=#sack transform="translate({104-36*i} 95)"/><text x={104-36*i} y=79 color=black bold size=15>x</text></repeat>
          <g if="s == 0"><use href=#sack transform="translate(194 95)"/><text x=194 y=79 color=black bold size=15>x</text></g>
          <g if="s < 2"><repeat n=2><rect x=127 y={80-17*i} w=15 h=15 rx=2 fill=blue-mid/></repeat></g>
          <repeat n={weightCounts[s]}><rect x={218+17*floor(i/2)} y={80-17*(i%2)} w=15 h=15 rx=2 fill=blue-mid/></repeat>
  on-paper:
    text: An **equation** is a balance written down, with x for the unknown. Add, subtract, multiply or divide **both whole sides** alike, and it stays true. (Never divide by zero.) You can always check the result. With x = 4, both pans began with 14 kg.
    formula:
      - 3x + 2 &= x + 10
      - 2x + 2 &= 10
      - 2x &= 8
      - x &= 4
    spoken: three x plus two equals x plus ten, so two x plus two equals ten, two x equals eight, and x equals four
  crates:
    gap: Five equal crates and 3 kg balance two such crates and 21 kg, so 5x + 3 = 2x + 21. One crate has a mass of ___ kg.
    answer: 6
    accept: [six]
    hint: Remove as many crates and as many kilograms as you can from both sides.
    why: Removing two crates and 3 kg leaves 3x = 18, so x = 6. Both sides then come to 33 kg.
  slip:
    tap: A student divides 2x + 6 = 14 by 2 and writes x + 6 = 7. What went wrong?
    answer: The 6 was not halved
    wrong:
      You must always subtract before you divide: Either order works, provided that each step treats both whole sides alike.
      The 14 should have been doubled: Halving one pan and doubling the other would tip the scales.
      Nothing went wrong, so x is 1: Check it in the original. 2 × 1 + 6 is 8, not 14.
    hint: Picture two sacks and 6 kg on a pan. What is half of that load?
    why: Half of 2x + 6 is x + 3. So x + 3 = 7, and x = 4.
  undo:
    text: To choose your next move, ask what was done to the unknown, and **undo it in reverse order**, like taking off shoes before socks. Celsius becomes Fahrenheit by multiplying by 1.8 and then adding 32. So to solve 1.8C + 32 = 86, subtract first and divide second.
    figure:
      alt: Going forwards, C is multiplied by 1.8 and then 32 is added, giving 86. Going back, subtracting 32 gives 54 and dividing by 1.8 gives 30.
      drawing:
        height: 140
        svg: |
          <box x=44 y=70 w=72 h=38 color=blue bold>C = 30</box><box x=160 y=70 w=56 h=38 color=grey bold>54</box><box x=276 y=70 w=72 h=38 color=orange bold>86 °F</box>
          <g color=orange bold><arrow d="M52 44Q100 14 148 44"/><arrow d="M172 44Q220 14 268 44"/><text x=100 y=15>× 1.8</text><text x=220 y=15>+ 32</text></g>
          <g color=blue bold><arrow d="M148 96Q100 126 52 96"/><arrow d="M268 96Q220 126 172 96"/><text x=100 y=126>÷ 1.8</text><text x=220 y=126>− 32</text></g>
  unwrap:
    sort: I think of a number, add 5, multiply by 3, subtract 4 and then halve the result. I get 16. Order the moves that recover my number.
    answer: [Double it, Add 4, Divide by 3, Subtract 5]
    ends: [First, Last]
    hint: The last thing done is the first thing undone.
    why: Working backwards, 16 becomes 32, then 36, then 12, then 7. Running 7 forwards gives 16 again.
  two-thermometers:
    text: Is there a temperature at which both scales show the **same number**? Call it x. Then 1.8x + 32 = x. No real sack has a negative mass, but the balancing rules work just as well below zero.
    icon: thermometer
  same-reading:
    estimate: Celsius and Fahrenheit agree when 1.8x + 32 = x. At what temperature does that happen?
    text: Solve it, then check with the slider.
    figure:
      alt: Two bars show a Celsius reading and its Fahrenheit equivalent on the same number scale. A slider changes the temperature.
      drawing:
        height: 130
        sliders:
          c: { label: Temperature, min: -60, max: 30, step: 5, value: 20, unit: °C }
        let: { f: 1.8*c + 32 }
        svg: |
          <path d="M160 10V106" color=muted sw=1.5/><text x=160 y=118 color=muted>0</text>
          <rect x={160+min(0,c)} y=22 w={abs(c)} h=30 fill=blue-mid/><rect x={160+min(0,f)} y=64 w={abs(f)} h=30 fill=orange-mid/>
          <text x="{160+c+(c < 0 ? -30 : 28)}" y=37 color=blue bold>{c} °C</text>
          <text x="{160+f+(f < 0 ? -30 : 28)}" y=79 color=orange bold>{f} °F</text>
    answer: -40
    unit: °C
    tolerance: 0.02
    hint: Take x from both sides, then take 32 from both sides.
    why: Taking x and 32 from both sides leaves 0.8x = −32, and dividing by 0.8 gives x = −40. On a bitter Siberian night, it may not matter which thermometer you own.
