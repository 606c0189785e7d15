takeaway: An NMR signal is split into n + 1 lines by n hydrogens on the neighbouring carbons, which shows how the groups are joined.
keywords: [spin-spin splitting, coupling, n+1 rule, doublet, triplet, quartet, NMR, Pascal's triangle, ethyl group]
steps:
  zoom:
    title: The wrong way round?
    text: Look closely at the NMR spectrum of chloroethane, and each signal is a cluster of lines. The CH₂ has four and the CH₃ has three. The lines cannot be counting a group's own hydrogens. What might they count?
    reveal: Its **neighbours**. Each group feels the tiny magnets on the carbon next door.
    figure:
      alt: In CH₃CH₂Cl, the CH₂ signal at 3.5 ppm has four lines and the CH₃ signal at 1.5 ppm has three.
      caption: Line spacing exaggerated.
      drawing:
        height: 176
        svg: |
          <text x=130 y=16 size=17 bold>Cl–<tspan color=orange>CH₂</tspan>–<tspan color=blue>CH₃</tspan></text>
          <path d="M58 148v-17M66 148v-51M74 148v-51M82 148v-17" color=orange sw=3/><path d="M182 148v-51M190 148v-102M198 148v-51" color=blue sw=3/>
          <path d="M20 149H290" color=muted sw=1.5/><repeat n=5><text x={280 - i*60} y=164 size=12 color=muted>{i}</text></repeat><text x=303 y=164 size=12 color=muted>ppm</text><text x=70 y=82 color=orange>Quartet</text><text x=228 y=70 color=blue>Triplet</text>
  coins:
    text: Each neighbouring hydrogen points with the big magnet or against it, like a tossed coin, and nudges the signal one way or the other. Two neighbours can be both up, one of each, or both down. Across many molecules, that makes **three lines**, with the middle one twice as likely.
    figure:
      alt: Every up-and-down arrangement of the neighbours is stacked by its total. One neighbour gives two equal stacks, two give stacks of 1, 2 and 1, and a slider adds more.
      drawing:
        height: 184
        sliders:
          count: { label: Neighbours, min: 1, max: 4, step: 1, value: 2 }
        let:
          downs: [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4]
          rows: [0, 0, 1, 0, 2, 1, 2, 0, 3, 3, 4, 1, 5, 2, 3, 0]
        readouts: { Lines in the signal: '{count + 1}' }
        svg: |
          <path d="M6 176H314" color=muted sw=1.5/>
          <repeat n=16><g if="i < 2^count" transform="translate({160 + (downs[i] - count/2)*61} {160 - rows[i]*28})"><rect x=-27 y=-13 w=54 h=26 rx=6 fill=grey-soft/>
            <repeat n=4 as=j><path if="j < count" d="M0 8V-8M-3.5 -3L0 -8L3.5 -3" color="{floor(i/2^j)%2 == 0 ? 'blue' : 'orange'}" transform="translate({j*12 - (count - 1)*6} 0) rotate({floor(i/2^j)%2*180})"/></repeat></g></repeat>
  quintet:
    gap: A signal is split by four neighbouring hydrogens. Its middle line is ___ times as tall as an outermost line.
    figure: coins
    answer: 6
    accept: [six]
    hint: Each arrangement is equally likely, so count those in each stack.
    why: There are six ways to have two up and two down, but only one way to have all four up. The heights run 1, 4, 6, 4, 1.
  rule:
    text: This is the **n + 1 rule** for simple chains. Count the hydrogens on the carbons directly next door, on both sides. Hydrogens in the same environment do not split each other. An oxygen or a C=O in between puts hydrogens too far apart to count.
    formula: \text{lines} = n + 1
    symbols: { n: hydrogens on neighbouring carbons }
    spoken: The number of lines is n plus one
  methyls:
    match: Match each molecule to the pattern of its CH₃ signal.
    answer:
      CH₃–CCl₃: One line, a singlet
      CH₃–CHCl₂: Two lines, a doublet
      CH₃–CH₂–CCl₃: Three lines, a triplet
    hint: Ignore the group's own three hydrogens.
    why: The carbon next door carries no hydrogen, one and two. The same CH₃ gives a different pattern in each.
  both-sides:
    sort: Order these molecules by the number of lines in their CH₂ signal.
    answer: [CH₃–O–CH₂–Cl, Cl₂CH–CH₂–Cl, CH₃–CH₂–Br, CH₃–CH₂–CH₃]
    ends: [Fewest lines, Most lines]
    hint: Add up the hydrogens on every carbon joined directly to the CH₂.
    why: The CH₂ has 0, 1, 3 and 6 neighbouring hydrogens, giving 1, 2, 4 and 7 lines. In the first, the oxygen keeps the CH₃ at a distance.
  signatures:
    icon: puzzle-piece
    text: Splitting is mutual, so patterns come in pairs. A two-hydrogen quartet with a three-hydrogen triplet is the signature of an **ethyl group**, CH₃CH₂–, with no other neighbours. Shifts and areas list a molecule's pieces. Splitting shows which pieces touch.
  dichloro:
    tap: A compound C₃H₆Cl₂ shows a triplet worth four hydrogens and a five-line signal worth two. Which is it?
    answer: ClCH₂–CH₂–CH₂Cl
    wrong:
      CH₃–CCl₂–CH₃: All six hydrogens are alike and have no neighbours, so this gives one singlet.
      CH₃–CH₂–CHCl₂: This has three environments, worth three, two and one hydrogens.
    hint: Subtract one from each count of lines to find the neighbours.
    why: The two identical ends each see two hydrogens, and give a triplet. The middle CH₂ sees four, and gives five lines.
