takeaway: A router compares the start of a packet's address with a table, picks the most specific match and passes the packet one hop on.
keywords: [IP address, routing, router, prefix, hop, IPv4, IPv6, internet, time to live]
steps:
  billions:
    title: Too many to list
    text: Every packet carries the **IP address** of its destination. The classic kind is four numbers, each from 0 to 255. No router could keep track of billions of devices one by one. Luckily, addresses are handed out in blocks, so devices on one network share the same beginning, or **prefix**.
    figure:
      alt: Nested regions. The block 203.0.anything holds the smaller block 203.0.113.anything, which holds three devices whose addresses end in 7, 8 and 9.
      caption: Example addresses. A star stands for any number.
      drawing:
        height: 168
        let: { devices: [laptop, mobile-phone, printer] }
        svg: |
          <rect x=4 y=4 w=312 h=160 rx=18 color=blue/><text x=18 y=22 anchor=start mono color=blue>203.0.*.*</text><text x=302 y=22 anchor=end color=blue>A large block</text>
          <rect x=14 y=40 w=292 h=114 rx=12 color=teal/><text x=26 y=58 anchor=start mono color=teal>203.0.113.*</text><text x=294 y=58 anchor=end color=teal>One school</text>
          <repeat n=3><icon name={devices[i]} x={64+i*96} y=98 size=42/><text x={64+i*96} y=136 size=12>203.0.113.<b>{7+i}</b></text></repeat>
  block-size:
    estimate: Each of an IP address's four numbers runs from 0 to 255. How many addresses are in the block `203.0.*.*`, where each star can be any of them?
    answer: 65536
    unit: addresses
    tolerance: 0.03
    hint: Every choice for the first star goes with every choice for the second.
    why: 256 × 256 = 65,536, all covered by one line in a router's table. Four stars give about 4.3 billion, too few for today's world, so the newer IPv6 uses much longer addresses.
  signpost:
    text: A router works like a signpost. For each prefix it knows only which neighbour to try next. When several prefixes fit, the **longest** wins, just as a sign for your village beats one for "the North". Try each address. The last arm catches whatever is left.
    figure:
      alt: A signpost has four arms. 203.0.113.star points to link A, 203.0.star.star to link B, 198.51.star.star to link C and everything else to link D. A slider picks an address, and the arm that it follows lights up.
      drawing:
        height: 212
        sliders:
          addressIndex: { label: Packet for, stages: [203.0.113.7, 203.0.42.7, 198.51.100.7, 192.0.2.7], value: 0 }
        let: { prefixes: ['203.0.113.*', '203.0.*.*', '198.51.*.*', '*.*.*.*'], links: [A, B, C, D] }
        svg: |
          <ellipse cx=104 cy=202 rx=46 ry=7 fill=green-soft/><rect x=98 y=4 w=12 h=198 rx=4 fill=brown-mid/>
          <repeat n=4>
            <path d="M76 {14+i*42}h152l18 17l-18 17h-152Z" fill="{i == addressIndex ? 'green-mid' : 'grey-mid'}"/>
            <text x=154 y={31+i*42} mono size=15 color=black>{prefixes[i]}</text>
            <text x=280 y={31+i*42} bold color="{i == addressIndex ? 'green' : 'muted'}">Link {links[i]}</text>
            <text x=66 y={31+i*42} anchor=end bold color="{i == addressIndex ? 'green' : 'muted'}" if="i == addressIndex or i == 3 or (i == 1 and addressIndex == 0)">{i == addressIndex ? 'best fit' : 'fits'}</text>
          </repeat>
  route-four:
    match: A router follows the longest prefix on this signpost. Match each destination to its link.
    figure: signpost
    answer:
      203.0.113.198: Link A
      203.0.51.113: Link B
      198.51.113.203: Link C
      203.51.113.9: Link D
    hint: Compare from the left, and stop at the first number that differs.
    why: Only the beginning counts. The address 203.51.113.9 starts promisingly, but its second number fits neither 203.0 sign, so it falls to the catch-all.
  hops:
    text: The next router does the same, and so on, often for 10 to 20 **hops**. Nobody plans the whole journey. Routers keep their signs up to date by telling their neighbours which prefixes they can reach, and those announcements are largely taken on trust.
  false-sign:
    tap: A video site's network announces the prefix `203.0.*.*`. By mistake, a distant network announces `203.0.113.*`, and routers believe both. Where do packets for 203.0.113.5 go?
    answer: To the distant network
    wrong:
      To the video site, which announced first: Age is not compared. The more specific prefix wins.
      To whichever is nearer: Other factors matter only between routes for the same prefix.
      Half go each way: The two signs are not equally good matches, so there is no tie to split.
    hint: Both signs fit. Which rule chooses between them?
    why: The longer prefix wins, true or not. In 2008 a too-specific announcement from a provider in Pakistan cut much of the world off from YouTube for about two hours.
  loop:
    text: Faulty signs can also point in a circle. So each packet carries a counter, its **time to live**, which often starts at 64. Every router subtracts one, and the router that reaches zero throws the packet away.
    figure:
      alt: Routers P, Q and R pass a packet round in a circle, from P to Q to R and back to P.
      cycle: |
        Router P @blue
        Router Q @teal
        Router R @purple
  who-drops:
    gap: A packet arrives at router P with a time to live of 5, and circles P, Q, R, P… Each router subtracts one. It is thrown away at router ___.
    figure: loop
    answer: Q
    wrong: [P, R]
    hint: The first router lowers it to 4. Keep going until it hits zero.
    why: P makes it 4, Q 3, R 2, P 1 and Q 0. Without the counter, lost packets would circle until they clogged the links.
