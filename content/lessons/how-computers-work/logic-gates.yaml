takeaway: Switches can be wired into gates for AND, OR and NOT, and chains of those gates can make any yes-or-no decision.
keywords: [logic gate, AND, OR, NOT, switch, transistor, circuit, truth table, chip]
steps:
  microwave:
    title: A wire that decides
    text: A microwave oven runs only if you have pressed Start **and** its door is shut. How clever must a circuit be to follow that rule?
    reveal: "**Not clever at all.** Put two switches on one wire, and current flows only when both are closed."
    icon: electric-plug
  two-circuits:
    text: Call a closed switch 1 and an open one 0. With the switches in a row, the lamp needs A **and** B. With the switches side by side, current can take either road, so A **or** B will do. A circuit that follows such a rule is a **logic gate**.
    figure:
      alt: Two circuits with a battery and a lamp. In the AND circuit, switches A and B lie one after the other. In the OR circuit, each is on its own branch.
      drawing:
        height: 226
        sliders:
          a: { label: Switch A, stages: [0 (open), 1 (closed)], value: 1 }
          b: { label: Switch B, stages: [0 (open), 1 (closed)], value: 0 }
        svg: |
          <path d="M30 56V36H96M128 36H176M208 36H280V90H30V66M30 184V156H108M144 136H108V176H144M176 136H212V176H176M212 156H280V218H30V194" color=muted/>
          <repeat n=2><path d="M16 {56+i*128}h28"/><path d="M23 {66+i*128}h14" sw=4/></repeat>
          <text x=76 y=74 bold color=blue>AND</text><text x=76 y=200 bold color=purple>OR</text>
          <text x=88 y=22 bold>A</text><text x=168 y=22 bold>B</text><text x=132 y=124 bold>A</text><text x=132 y=164 bold>B</text>
          <g fill=ink><circle cx=128 cy=36 r=3/><circle cx=208 cy=36 r=3/><circle cx=176 cy=136 r=3/><circle cx=176 cy=176 r=3/></g>
          <path d="M96 36l{27+a*5} {a*18-18}M176 36l{27+b*5} {b*18-18}" color=blue sw=4/>
          <path d="M144 136l{27+a*5} {a*18-18}M144 176l{27+b*5} {b*18-18}" color=purple sw=4/>
          <repeat n=2 as=j><g transform="translate(280 {63+j*124})">
            <circle r=14 fill="{(j == 0 ? a*b : a+b) > 0 ? 'yellow-mid' : 'surface'}" stroke=muted/><path d="M-8 3l4 -7l4 7l4 -7l4 7" color=grey sw=1.2/>
            <repeat n=6><path if="(j == 0 ? a*b : a+b) > 0" d="M19 0h7" transform="rotate({i*60})" color=orange/></repeat>
          </g></repeat>
  both-closed:
    tap: In the OR circuit, both switches are closed at once. What does its lamp do?
    figure: two-circuits
    answer: It lights
    wrong:
      It stays dark: In speech, "or" often means just one of the two. In logic it means at least one.
      It flickers on and off: Nothing in the circuit is changing, so the lamp is steady.
    hint: Close both switches, and look for a complete loop.
    why: Current now has two roads instead of one. An OR gate gives 0 only when both of its inputs are 0.
  symbols:
    text: A third gate, **NOT**, simply gives the opposite of its input. In a chip, the switches are **transistors**, which are flipped by electricity instead of a finger. So one gate's output can work the next gate's input. Engineers draw each gate as a shape, with inputs on the left.
    figure:
      alt: The AND gate is shaped like a D and gives 1 if both inputs are 1. The OR gate is curved and pointed, and gives 1 if at least one is. The NOT gate is a triangle with a small circle and flips its input.
      drawing:
        height: 116
        svg: |
          <path d="M12 24H32M12 48H32M78 36H98M116 24H140M116 48H140M184 36H204M220 36H240M296 36H310" color=muted/>
          <path d="M30 12H56a24 24 0 0 1 0 48H30Z" color=blue/><text x=53 y=36 bold>AND</text>
          <path d="M132 12Q170 12 186 36Q170 60 132 60Q146 36 132 12Z" color=purple/><text x=159 y=36 bold>OR</text>
          <path d="M238 12L290 36L238 60Z" color=teal/><circle cx=294 cy=36 r=4 color=teal/><text x=256 y=36 bold size=12>NOT</text>
          <text x=54 y=90>1 if both<br/>are 1</text><text x=160 y=90>1 if at least<br/>one is 1</text><text x=266 y=90>Swaps<br/>0 and 1</text>
  everyday-rules:
    match: Match each device to the gate that it needs.
    answer:
      A safe that opens only with two keys turned: AND
      A bell that rings from either of two doors: OR
      A street lamp that is on when daylight is off: NOT
    hint: Does it need both inputs, at least one, or the opposite of one?
    why: The safe needs both inputs, the bell is content with either, and the lamp reverses the signal from its light sensor.
  seat-belt:
    text: Joined together, gates follow longer rules. This circuit sounds a car's buzzer. Read it from left to right, working out each gate's output before you move on to the next.
    figure:
      alt: Belt fastened passes through a NOT gate. That result and Door open feed an OR gate. The OR gate's result and Moving feed an AND gate, which works the buzzer.
      drawing:
        height: 164
        svg: |
          <path d="M8 34H100M152 34H160V54H174M8 78H174M216 66H224V90H236M8 136H224V114H236M280 102H292" color=muted/>
          <path d="M98 12L146 34L98 56Z" color=teal/><circle cx=150 cy=34 r=4 color=teal/><text x=115 y=34 bold size=12>NOT</text>
          <path d="M166 44Q202 44 218 66Q202 88 166 88Q180 66 166 44Z" color=purple/><text x=192 y=66 bold>OR</text>
          <path d="M234 80H258a22 22 0 0 1 0 44H234Z" color=blue/><text x=256 y=102 bold>AND</text>
          <icon name=bell x=302 y=102 size=28/>
          <g anchor=start><text x=8 y=22>Belt fastened</text><text x=8 y=66>Door open</text><text x=8 y=124>Moving</text></g>
  buzzer:
    tap: In this car circuit, each input is 1 when its label is true. In which of these cases does the buzzer sound?
    figure: seat-belt
    answer: Moving, belt fastened, door open
    wrong:
      Parked, belt unfastened, door open: The OR gate gives 1, but the AND gate also needs the car to be moving.
      Moving, belt fastened, door shut: NOT turns the belt's 1 into 0, so the OR gate gets two 0s.
    hint: The last gate needs a 1 on both of its wires.
    why: The open door is enough to make the OR gate give 1. The car is moving too, so the AND gate gives 1.
  not-and:
    gap: An AND gate's output is fed into a NOT gate. The pair gives 0 when ___ of the two inputs are 1. Otherwise it gives 1.
    answer: both
    wrong: [neither, one or more]
    hint: For NOT to give 0, what must it be receiving?
    why: NOT gives 0 when it receives 1, and AND sends 1 only for two 1s. This pair is called NAND, and every other gate can be built from copies of it.
  three-sensors:
    estimate: An alarm follows the rule "A or B or C". Its three sensors can be on or off in 8 different patterns. How many of the patterns set it off?
    answer: 7
    unit: patterns
    tolerance: 0
    hint: It is quicker to count the patterns that keep it quiet.
    why: Only all-off keeps it quiet, which leaves 7. With "A and B and C" it would be the other way round, and just one pattern would ring.
