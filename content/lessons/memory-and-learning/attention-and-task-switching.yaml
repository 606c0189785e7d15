takeaway: When two tasks both need thought you switch between them, and each switch costs time and weakens what you remember.
keywords: [multitasking, attention, task switching, switch cost, focus, distraction, phone, studying, concentration]
steps:
  try-it:
    title: Race yourself
    text: Follow each path aloud, as fast as you can. Then shut your eyes and do both again, going on to J and 10. Which is slower?
    reveal: For almost everyone, **the zigzag**, by a long way. Yet you said exactly the same letters and numbers. Where did the time go?
    figure:
      alt: The first path runs through A to F and then 1 to 6. The second zigzags A, 1, B, 2 and so on through the same twelve items.
      drawing:
        height: 236
        let: { letters: ['A', 'B', 'C', 'D', 'E', 'F'] }
        svg: |
          <text x=10 y=12 anchor=start bold>One job, then the other</text>
          <path d="M30 40 H290 Q316 64 270 64 H50 Q4 64 30 88 H290" color=muted/>
          <text x=10 y=134 anchor=start bold>Zigzag</text>
          <path d="M30 162 v52 l52 -52 v52 l52 -52 v52 l52 -52 v52 l52 -52 v52 l52 -52 v52" color=muted/>
          <repeat n=2 as=j><repeat n=6>
            <circle cx={30 + i*52} cy={40 + j*122} r=14 color=blue/><text x={30 + i*52} y={40 + j*122} bold>{letters[i]}</text>
            <rect x={16 + i*52} y={74 + j*126} w=28 h=28 rx=6 color=orange/><text x={30 + i*52} y={88 + j*126} bold>{i + 1}</text>
          </repeat></repeat>
  switch-cost:
    text: It went into **switching**. At each change your mind must drop one rule, load the other and find its place again. What feels like doing two things at once is usually taking turns, with a small fee at every turn. Chop up these two jobs and watch the fees mount.
    figure:
      alt: Ten minutes of essay and ten of messages are cut into more and more turns. Every switch adds half a minute, so the bar grows longer.
      caption: An example with 30 seconds lost per switch. Real costs vary widely.
      drawing:
        height: 140
        sliders:
          turns: { label: Turns at each job, min: 1, max: 10, step: 1, value: 2 }
        let: { blockWidth: 96/turns }
        readouts: { Switches: '{2*turns - 1}', Total: '{fixed(20 + (2*turns - 1)/2, 1)} min' }
        svg: |
          <rect x=16 y=10 w=12 h=12 fill=blue-mid/><text x=33 y=16 anchor=start>Essay</text>
          <rect x=96 y=10 w=12 h=12 fill=yellow-mid/><text x=113 y=16 anchor=start>Messages</text>
          <rect x=204 y=10 w=12 h=12 fill=red/><text x=221 y=16 anchor=start>Switching</text>
          <path d="M16 102 H304" color=muted sw=1.5/>
          <repeat n=4><path d="M{16 + i*96} 102 v5" color=muted sw=1.5/><text x={16 + i*96} y=117 size=12 color=muted>{i*10}</text></repeat>
          <text x=160 y=131 size=12 color=muted>Minutes</text>
          <repeat n=20>
            <rect if="i < 2*turns" x={16 + i*(blockWidth + 4.8)} y=44 w={blockWidth} h=44 fill="{i%2 == 0 ? 'blue-mid' : 'yellow-mid'}"/>
            <rect if="i < 2*turns - 1" x={16 + i*(blockWidth + 4.8) + blockWidth} y=38 w=4.8 h=56 fill=red/>
          </repeat>
  deadline:
    gap: In this example, you must finish both jobs within 25 minutes. You can afford at most ___ turns at each.
    figure: switch-cost
    answer: 5
    accept: [five]
    hint: Add turns until the total passes the deadline, then go back one.
    why: Five turns each means nine switches, adding 4.5 minutes to 20 minutes of real work. Six turns would take 25.5 minutes. The work itself never grew.
  walking-and-talking:
    title: But you can walk and talk
    icon: person-walking
    text: True. Long practice has made walking nearly **automatic**, so it needs few decisions. The trouble starts when both tasks need decisions, and is worst when both need the same equipment, such as words. Ask a walking friend for 17 × 24, and they may well slow down.
  rank-the-pairs:
    sort: Order these pairs by how much the two activities get in each other's way.
    answer:
      - Following a podcast while chewing gum
      - Following a podcast while parking in a tight space
      - Following a podcast while reading a novel
    ends: [Least clash, Most clash]
    hint: Does the second activity need attention? Does it also need words?
    why: Chewing is automatic. Parking needs decisions, so it competes for attention. Reading competes for attention and for language too, and almost nobody can follow both streams.
  memory-pays:
    text: Time is only half the bill. In many experiments, people study words either undisturbed or while doing a second task, such as reacting to signals. The divided group reliably remembers less. What gets little attention is stored weakly, even though your eyes passed over it.
    figure:
      alt: A sketch of two beams of light. A single beam lights a book brightly. A beam split between a book and a phone lights each dimly.
      caption: Attention pictured as a limited supply of light.
      drawing:
        height: 180
        svg: |
          <rect x=4 y=4 w=152 h=148 rx=10 fill=#1E2740/><rect x=164 y=4 w=152 h=148 rx=10 fill=#1E2740/>
          <path d="M72 34 H88 L122 136 Q80 150 38 136Z" fill=#FFE27A opacity=0.9/>
          <path d="M232 34 H242 L232 138 Q204 146 174 136Z M238 34 H248 L306 136 Q276 146 248 138Z" fill=#FFE27A opacity=0.3/>
          <repeat n=2><path d="M{80 + i*160} 5 v14" stroke=grey-mid/><path d="M{64 + i*160} 35 a16 16 0 0 1 32 0Z" fill=grey-mid/></repeat>
          <icon name=open-book x=80 y=116 size=46/><icon name=open-book x=208 y=118 size=38 opacity=0.55/><icon name=mobile-phone x=272 y=118 size=34 opacity=0.7/>
          <text x=80 y=167 bold>Strong memory</text><text x=240 y=167 bold>Faint memory</text>
  forgotten-name:
    tap: Tariq is typing a message while a new neighbour tells him her name. A minute later he has no idea what it was. What most likely went wrong?
    answer: He never stored it properly
    wrong:
      He stored it well, but it faded within the minute: A well-stored name lasts longer than that. The failure came earlier.
      His ears did not pick up the sound: His ears worked as usual. Sound can arrive without being attended to.
      His memory was full: Long-term memory does not fill up like a phone.
    hint: Typing and listening both need words. Which one had his attention?
    why: Much everyday "forgetting" is really a failure to take something in. With his attention on the message, the name left almost no trace to find.
  price-of-glances:
    estimate: Lucía checks her phone 12 times while studying. Each check takes 20 seconds, and finding her train of thought takes another 40. How many minutes does she lose?
    answer: 12
    unit: min
    tolerance: 0.05
    hint: Work out the full cost of a single check first.
    why: Each check costs 20 + 40 = 60 seconds, so 12 checks cost 12 minutes. She would probably notice only the 4 minutes spent on the phone.
  best-plan:
    tap: You have a chapter to learn and ten messages to answer. Which plan wastes least?
    answer: Read the chapter, then answer all ten together
    wrong:
      Answer one message after each paragraph: It feels orderly, but it makes about twenty switches.
      Reply quickly whenever one arrives: Even a short reply makes you find your place again.
      Dictate the replies while your eyes keep reading: Your hands are free, but both jobs still need words and decisions.
    hint: Count the changes of task in each plan.
    why: Grouping similar jobs leaves one switch, and gives the chapter your whole attention while you are storing it.
