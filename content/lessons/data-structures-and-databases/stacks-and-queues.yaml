takeaway: A stack hands back its newest item and a queue its oldest, and choosing between them decides the order in which work gets done.
keywords: [stack, queue, undo, redo, LIFO, FIFO, push, pop, ring buffer, brackets]
steps:
  undo:
    title: Why undo runs backwards
    text: Each edit builds on the ones before, so they must be undone newest first. An editor **pushes** each edit onto a **stack**, and undo **pops** the top one off. Last in, first out. The popped edit goes onto a second stack, ready for redo.
    figure:
      alt: A house is drawn in four edits, walls, roof, door and window. A slider undoes them, moving each from the top of the undo stack to the top of the redo stack.
      drawing:
        height: 166
        sliders:
          undoCount: { label: Undo presses, min: 0, max: 4, step: 1, value: 1 }
        let: { edits: [Walls, Roof, Door, Window], hues: [yellow, red, brown, blue] }
        svg: |
          <path d="M8 14V138H88V14M232 14V138H312V14" color=muted fill=none/><text x=48 y=154 bold>Undo stack</text><text x=272 y=154 bold>Redo stack</text>
          <rect x=102 y=14 w=116 h=124 rx=8 fill=surface/>
          <rect x=122 y=72 w=76 h=54 fill=yellow-mid if="undoCount < 4"/><path d="M112 72L160 30L208 72Z" fill=red-mid if="undoCount < 3"/><rect x=132 y=92 w=20 h=34 fill=brown-mid if="undoCount < 2"/><rect x=164 y=86 w=24 h=22 fill=blue-mid if="undoCount < 1"/>
          <repeat n=4><g transform="translate({i < 4-undoCount ? 48 : 272} {i < 4-undoCount ? 121-i*29 : 34+i*29})"><rect x=-35 y=-13 w=70 h=26 rx=5 fill={hues[i]}-mid/><text x=0 y=0 color=black bold>{edits[i]}</text></g></repeat>
  redo:
    tap: You draw walls, a roof, a door and a window, in that order. You press undo three times, then redo once. What comes back?
    figure: undo
    answer: The roof
    wrong:
      The window: It was undone first, so it lies at the bottom of the redo stack.
      The door: One more edit was pushed on top of it.
      The walls: They were never undone.
    hint: Which edit was pushed onto the redo stack last?
    why: Moving items from one stack to another reverses them. So redo replays the edits in their original order.
  brackets:
    text: A stack suits anything **nested**. To check brackets, push each opener. At each closer, pop, and make sure that the two match. At the end the stack must be empty. The top of the stack is always the bracket that has to close next.
  bracket-faults:
    match: A checker pushes opening brackets and pops one at each closing bracket. Match each input to its outcome.
    answer:
      "`( [ ) ]`": It pops the wrong kind
      "`( [ ] ) )`": It tries to pop an empty stack
      "`( ( [ ] )`": It ends with an item left over
      "`[ ( ) ( ) ]`": It accepts
    hint: Keep a pile of the brackets that are still open.
    why: The first has equal numbers of openers and closers, so counting would pass it. Only the stack notices that the round bracket closes while the square one is on top.
  ring:
    text: A **queue** is first in, first out, as for print jobs or key presses. Removing an array's first item would shift all the rest. A **ring buffer** moves two markers instead, wrapping round at the end. Here three items are waiting, and the queue has already wrapped.
    formula: \text{next free slot} = (h + n) \bmod c
    symbols: { h: index of the head, n: items waiting, c: capacity, mod: remainder after dividing }
    spoken: the next free slot is h plus n, modulo c
    figure:
      alt: Eight slots numbered 0 to 7 form a ring. The head is at slot 6, items fill slots 6, 7 and 0, and the next free slot is 1.
      drawing:
        height: 196
        let: { letters: [A, B, C] }
        svg: |
          <repeat n=8><sector x=160 y=104 r=84 from={45-i*45} to={90-i*45} fill="{i == 0 or i > 5 ? 'teal-mid' : 'grey-soft'}" stroke=card sw=3/></repeat>
          <circle cx=160 cy=104 r=48 fill=card/>
          <repeat n=8><text x={160+35*sind(22.5+i*45)} y={104-35*cosd(22.5+i*45)} color=muted>{i}</text></repeat>
          <repeat n=3><text x={160+66*sind(292.5+i*45)} y={104-66*cosd(292.5+i*45)} color=black size=16 bold>{letters[i]}</text></repeat>
          <text x=36 y=40 color=teal bold>Head:<br/>next out</text><arrow from=44,60 to=80,72 color=teal/>
          <text x=284 y=40 color=orange bold>Next<br/>free slot</text><arrow from=276,60 to=240,72 color=orange/>
  wrap:
    gap: A ring buffer has 10 slots, numbered 0 to 9. Its head is at slot 7, and 6 items are waiting. The next arrival goes into slot ___.
    answer: 3
    accept: [three]
    hint: List the occupied slots, wrapping round after the last.
    why: The items fill 7, 8, 9, 0, 1 and 2, and (7 + 6) mod 10 = 3. Adding and removing are both O(1), since no item ever moves.
  through-both:
    sort: P, Q, R and S join a queue in that order. Three are removed and pushed onto a stack. The stack is then popped back into the queue. Order the queue now.
    answer: [S, R, Q, P]
    ends: [Front, Back]
    hint: One item never leaves. The others return in the order in which the stack releases them.
    why: S is left at the front. The stack takes P, Q, R and gives back R, Q, P. Queues preserve order, and stacks reverse it.
  fairness:
    text: The choice has consequences. A busy printer that used a stack could leave its first job buried all day. And if you give a maze search a queue, it spreads evenly outwards, while with a stack it plunges down one path. The container sets the behaviour.
    icon: printer
