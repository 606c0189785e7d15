takeaway: The internet cuts messages into small addressed packets, so that many people can share each cable and every link along a route can work at once.
keywords: [internet, packet, network, router, packet switching, header, download, sending a photo]
steps:
  shared-cable:
    title: Stuck behind a film
    icon: film-frames
    text: Your neighbour starts a download that will keep the street's cable busy for ten minutes. A second later, a friend sends you "hello" down the same cable. Why don't you wait ten minutes for it?
    reveal: The film travels as millions of small pieces, called **packets**. Your message slips in between two of them.
  packets:
    text: A packet usually holds at most about 1,500 bytes. Each must find its own way, so it begins with a **header** saying where it is going, where it came from and which part of the message it carries. Machines called **routers** pass packets from one cable to the next.
    figure:
      alt: Blue film packets and one orange message packet travel in single file along a cable. The orange packet is enlarged to show a header with destination, sender and part number, followed by the word hello.
      drawing:
        height: 184
        svg: |
          <path d="M166 52L24 104H296L198 52Z" fill=orange-soft opacity=0.6/>
          <rect x=0 y=20 w=276 h=40 fill=grey-soft/><path d="M0 20H276M0 60H276" stroke=grey-mid sw=3/>
          <repeat n=7><rect x={6+i*39} y=29 w=34 h=22 rx=4 fill="{i == 4 ? 'orange-mid' : 'blue-mid'}"/><rect x={30+i*39} y=29 w=10 h=22 rx=3 fill=black opacity=0.3/></repeat>
          <icon name=houses x=297 y=38 size=38/>
          <arrow from=20,74 to=84,74 color=muted/>
          <rect x=24 y=104 w=272 h=60 rx=8 fill=orange-mid/><rect x=176 y=104 w=120 h=60 rx=8 fill=white opacity=0.45/>
          <text x=100 y=134 color=black size=20 bold>hello</text>
          <text x=188 y=134 color=black anchor=start>To: you<br/>From: a friend<br/>Part: 1</text>
          <text x=100 y=175 color=muted>Data</text><text x=236 y=175 color=muted>Header</text>
  photo-packets:
    estimate: A photo takes up 3,000,000 bytes. About how many packets does it need, if each carries 1,500 bytes of it?
    answer: 2000
    unit: packets
    hint: How many times does one packet's load fit into the photo?
    why: 3,000,000 ÷ 1,500 = 2,000. If one is damaged on the way, only that two-thousandth of the photo needs sending again.
  pipeline:
    text: Cutting a message up even makes it faster. A router must receive a whole packet before passing it on. Suppose a file takes 12 s to cross each of three links. In one lump it needs 36 s, because two links always stand idle. Split it, and watch the links work **at the same time**.
    figure:
      alt: A chart of when each of three links is busy. A slider cuts a file, which takes 12 seconds per link, into more packets. Each link starts one packet later than the link before, and a marker shows the finishing time.
      caption: An example that ignores headers and signal travel time.
      drawing:
        height: 170
        sliders:
          packetCount: { label: Packets, min: 1, max: 12, step: 1, value: 1 }
        let: { packetWidth: 81/packetCount, finishTime: 12 + 24/packetCount }
        readouts: { Delivered after: '{fixed(finishTime, 1)} s' }
        svg: |
          <repeat n=3><text x=28 y={32+i*40}>Link {i+1}</text><rect x=56 y={17+i*40} w=243 h=30 rx=3 fill=surface/></repeat>
          <path d="M56 138H299" color=muted sw=1/><repeat n=4><path d="M{56+i*81} 138v5" color=muted sw=1/><text x={56+i*81} y=155 color=muted>{i*12} s</text></repeat>
          <repeat n=3 as=link><repeat n=12><rect x={56+(link+i)*packetWidth} y={17+link*40} w={packetWidth-1} h=30 rx=2 fill="{i % 2 == 0 ? 'blue-mid' : 'orange-mid'}" if="i < packetCount"/></repeat></repeat>
          <path d="M{56+finishTime*6.75} 8V138" color=green sw=2.5/>
  halve-time:
    gap: In one lump, a file takes 36 s to cross three links, at 12 s each. Cutting it into ___ equal packets halves that time.
    figure: pipeline
    answer: 4
    accept: [four]
    hint: The first link always needs 12 s. After that, the last packet still has two links to cross.
    why: Each quarter crosses a link in 3 s. The last one clears the first link at 12 s and needs 6 s more, making 18 s.
  too-small:
    tap: Packets are not made as tiny as possible, say one byte of data each. What would go wrong?
    answer: Headers would fill most of the cable
    wrong:
      Small packets would travel more slowly: Signals move along a cable at the same speed, whatever they carry.
      Nobody else could share the cable: Small packets make taking turns easier.
      Each loss would destroy more data: A smaller packet has less in it to lose.
    hint: What must every packet carry, however little it holds?
    why: With 40 bytes of headers on every byte of data, over 97% of the traffic would be labels. Packet size is a compromise.
  no-promises:
    text: Sharing has a price. Nothing is reserved for you, so when packets reach a router faster than it can send them on, they **queue**. If the queue is full, the router throws packets away. And if a route changes partway through a message, later packets may overtake earlier ones.
  symptoms:
    match: Match each thing that happens to a stream of packets to its likeliest cause.
    answer:
      All arrive in order, but late: A long queue, with room left
      Some never arrive: A queue with no room left
      Packet 9 arrives before packet 8: A switch to a quicker route
    hint: Follow one packet into a router in each situation.
    why: A queue delays packets but keeps their order. An overflowing one drops them. Overtaking happens when packets take different paths.
