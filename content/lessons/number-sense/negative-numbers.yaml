takeaway: Negative numbers carry the number line on past zero, so adding and subtracting become moves and gaps along it.
keywords: [negative numbers, minus, below zero, number line, temperature, debt, subtraction, sea level]
steps:
  cold-night:
    title: Taking 8 from 3
    text: You cannot take eight apples from a bowl of three. Yet on an autumn evening in Ulaanbaatar it is 3 °C, and the night will be eight degrees colder. Where does the thermometer end up?
    reveal: Three degrees take it to zero, and five more to **−5 °C**. Here zero is a landmark, with room on both sides.
    icon: thermometer
  mirror-line:
    text: Lay the thermometer on its side and you have a **number line**. The **negative** numbers mirror the positive ones. Farther left always means lower, so −8 is less than −2, even though 8 is more than 2.
    figure:
      alt: A number line from minus 10 to 10. A jump of eight to the left goes from 3, through zero, to minus 5.
      numberline:
        min: -10
        max: 10
        step: 2
        points: [[3, "3", orange], [-5, "−5", blue]]
        jumps: [[3, -5, 8 colder, blue]]
  coldest-first:
    sort: Order these example temperatures for a January morning.
    answer: ["Yakutsk, −38 °C", "Winnipeg, −19 °C", "Seoul, −4 °C", "Paris, 3 °C", "Lima, 22 °C"]
    ends: [Coldest, Warmest]
    hint: Picture each one on a thermometer.
    why: Below zero, bigger digits mean farther down. So −38 is the lowest of all, and any positive temperature beats any negative one.
  lift:
    text: Adding moves you up the line, and subtracting moves you down. Try it in a lift, where the ground floor is 0. When a trip crosses zero, split it in two, with one part **to zero** and the rest **beyond**.
    figure:
      alt: A building with floors numbered from minus 6 underground to 6 at the top. An arrow follows a lift from its starting floor through the chosen move.
      drawing:
        height: 256
        sliders:
          start: { label: Starting floor, min: -2, max: 2, step: 1, value: 1 }
          move: { label: Move, min: -4, max: 4, step: 1, value: 3 }
        readouts: { Trip: "{start} {move < 0 ? '−' : '+'} {abs(move)} = {start + move}" }
        svg: |
          <rect x=4 y=140 w=312 h=114 rx=8 fill=brown-soft/><path d="M6 140 H314" color=green sw=3/>
          <icon name=deciduous-tree x=280 y=116 size=48/>
          <rect x=84 y=8 w=152 h=7 rx=2 fill=grey/>
          <repeat n=13>
            <rect x=90 y={14 + i*18} w=140 h=18 fill=surface stroke=line sw=1/>
            <text x=114 y={23 + i*18} anchor=end size=12 bold color="{i > 6 ? 'blue' : 'ink'}">{6 - i}</text>
            <g if="i < 7" fill=blue-mid><rect x=192 y={18 + i*18} w=12 h=9 rx=1/><rect x=210 y={18 + i*18} w=12 h=9 rx=1/></g>
          </repeat>
          <rect x=124 y=14 w=30 h=234 fill=grey-soft/>
          <text x=44 y=128 color=muted>Ground</text>
          <rect x=127 y={123 - start*18} w=24 h=16 rx=2 fill=none stroke=muted dashed sw=1/>
          <path d="M139 14 V{123 - (start + move)*18}" color=muted sw=1/>
          <rect x=127 y={123 - (start + move)*18} w=24 h=16 rx=2 fill=orange-mid/>
          <arrow if="move != 0" from=170,{131 - start*18} to=170,{131 - (start + move)*18} color=orange sw=3/>
  where-from:
    gap: A lift goes down 4 floors and arrives at floor −3. It started at floor ___.
    figure: lift
    answer: "1"
    wrong: ["−1", "−7", "7"]
    hint: Run the trip backwards from where it ended.
    why: Going back up from −3, three floors reach the ground and the fourth reaches floor 1. So 1 − 4 = −3.
  gap-across-zero:
    title: Subtracting a negative
    text: Subtraction also measures a gap. A bird at 5 m is 5 − 2 = 3 m above a deck at 2 m. How far is it above a fish at −3 m? Five down to the surface, then three **more**. Subtracting a negative number adds.
    formula: 5 - (-3) = 5 + 3 = 8
    spoken: Five minus negative three equals five plus three, which is eight
    figure:
      alt: A bird is 5 metres above the sea and a fish is 3 metres below it. The gap between them is 8 metres.
      drawing:
        height: 190
        svg: |
          <rect x=56 y=114 w=260 h=74 rx=6 fill=blue-soft/><path d="M56 114 H316" color=blue/>
          <path d="M48 18 V176" color=muted sw=1.5/><repeat n=9><path d="M44 {24 + i*18} h8" color=muted sw=1/></repeat>
          <g anchor=end bold><text x=39 y=24>5 m</text><text x=39 y=78>2 m</text><text x=39 y=114>0</text><text x=39 y=168 color=blue>−3 m</text></g>
          <path d="M54 24 H262 M54 168 H262" color=muted dashed sw=1/>
          <rect x=84 y=58 w=34 h=20 rx=2 color=grey sw=1.5/><rect x=102 y=63 w=10 h=8 fill=blue-mid/><path d="M64 78 H160 L140 122 H72Z" fill=red-mid/>
          <icon name=dove x=200 y=24 size=38/><icon name=fish x=200 y=168 size=36/>
          <arrow from=262,26 to=262,166 both color=orange sw=3/><text x=288 y=92 bold color=orange>8 m</text>
  dead-sea:
    estimate: You drive from a hill in Amman, at 900 m, to the shore of the Dead Sea, at −430 m. How far do you descend?
    answer: 1330
    unit: m
    tolerance: 0.02
    hint: Go down to sea level first, then keep going.
    why: You drop 900 m to sea level and another 430 m below it. 900 − (−430) = 1,330 m.
  debts:
    icon: coin
    text: In 628 CE, the Indian mathematician Brahmagupta set out these rules as **fortunes and debts**. A debt of 20 counts as −20. Take on that debt and you are poorer. Have it taken away and you are richer, without being handed a coin.
  money-stories:
    match: Cash counts as positive and a debt as negative. In all, you are worth 10 coins. Match each event to the sum that shows what is added or taken away.
    answer:
      You are given 30: 10 + 30
      You pay out 30 in cash: 10 − 30
      A new debt of 30 is added: 10 + (−30)
      An old debt of 30 is removed: 10 − (−30)
    hint: Ask two things. Is something added or removed, and is it cash or a debt?
    why: Gaining cash and losing a debt both lift you to 40. Losing cash and gaining a debt both drop you to −20.
  biggest-result:
    tap: Which of these gives the highest result?
    answer: −2 − (−7)
    wrong:
      −2 + (−7): Adding a debt takes you lower, to −9. Two minus signs do not always make a plus.
      −7 − (−2): This does move up, but only by 2, which leaves you at −5.
      2 − 7: This starts highest but then drops by 7, to −5.
    hint: For each, find the starting point and decide which way you move.
    why: Removing a debt of 7 moves you seven steps up, from −2 to 5. All the others end below zero.
