takeaway: "A processor repeats one short routine, billions of times a second: fetch an instruction from memory, work out what it means, and do it."
keywords: [processor, CPU, instruction, program, fetch, decode, execute, gigahertz, loop, chip]
steps:
  clerk:
    title: A very fast clerk
    text: Your phone can translate Swahili and beat you at chess. Yet its **processor** can do only tiny jobs, such as "copy this number" or "add these two". Where does the cleverness come from?
    reveal: "**From the list of jobs**, called a program, and from getting through billions of them a second."
    icon: gear
  toy-computer:
    text: Here is a toy computer. Its **memory** is a row of numbered cells, holding both instructions and data. Its processor has a **counter**, which says which cell to read next, and a **notepad** for one number. Step through the program. Note that `ADD 6` means "add the number in cell 6".
    figure:
      alt: Cells 1 to 4 hold LOAD 5, ADD 6, STORE 7 and STOP. Cell 5 holds 20 and cell 6 holds 3. The notepad becomes 20, then 23, and then 23 is copied into cell 7.
      drawing:
        height: 240
        sliders:
          s: { label: Progress, stages: [Start, After LOAD 5, After ADD 6, After STORE 7], value: 0 }
        let:
          cells: [LOAD 5, ADD 6, STORE 7, STOP, 20, 3, 0]
          pad: [0, 20, 23, 23]
          notes: [The counter points at cell 1, Cell 5 was copied to the notepad, Cell 6 was added to the notepad, The notepad was copied to cell 7]
        svg: |
          <text x=70 y=12 bold>Processor</text><text x=250 y=12 bold>Memory</text>
          <repeat n=8><path d="M6 {52+i*18}H134" color=grey-mid sw=4/></repeat><repeat n=5><path d="M{34+i*18} 28V202" color=grey-mid sw=4/></repeat>
          <rect x=14 y=36 w=112 h=158 rx=10 fill=#39445A/>
          <text x=70 y=56 color=white>Counter</text><text x=70 y=128 color=white>Notepad</text>
          <repeat n=7><text x=308 y={38+i*26} color=muted>{i+1}</text><box x=250 y={38+i*26} w=92 h=23 rx=4 mono color="{i == s ? 'blue' : s > 0 and i == s+3 ? 'orange' : 'grey'}">{i == 6 and s == 3 ? 23 : cells[i]}</box></repeat>
          <box x=70 y=84 w=64 h=32 mono size=18 color=blue>{s+1}</box><box x=70 y=156 w=64 h=32 mono size=18 color=orange>{pad[s]}</box>
          <arrow from=140,84 to=200,{38+s*26} color=blue dashed/>
          <arrow if="s == 1 or s == 2" from=200,{116+s*26} to=140,156 color=orange sw=3/><arrow if="s == 3" from=140,160 to=200,194 color=orange sw=3/>
          <text x=160 y=226 bold>{notes[s]}</text>
  add-twice:
    gap: In this toy computer, cell 5 holds 20 and cell 6 holds 3. You change the second instruction from ADD 6 to ADD 5, and run it again. Cell 7 ends up holding ___.
    figure: toy-computer
    answer: 40
    hint: The number in an instruction names a cell. It is not the amount to add.
    why: LOAD 5 copies 20 to the notepad, and cell 5 keeps its 20. ADD 5 then adds that 20 again, so 40 is stored.
  the-cycle:
    text: Every instruction gets the same treatment. The processor **fetches** it and moves the counter on. An instruction is really a pattern of bits, so gates **decode** it, switching on the right circuit, such as the adder. That circuit **executes** it. Then the cycle starts again.
    figure:
      alt: A loop of three stages. Fetch reads the next cell, decode picks the circuit, and execute does the job.
      cycle: |
        Fetch | read the next cell @inbox-tray @blue
        Decode | pick the circuit @magnifying-glass-tilted-left @purple
        Execute | do the job @gear @orange
  slow-motion:
    timeline: A processor is slowed down to one stage a second. Its counter points at an ADD, and the next cell holds a STORE. Put the events in order.
    answer:
      The bits for ADD arrive from memory: 1 s
      Gates select the adder: 2 s
      The notepad shows the total: 3 s
      The bits for STORE arrive from memory: 4 s
      The total appears in a memory cell: 6 s
    hint: One instruction goes through its whole cycle before the next begins.
    why: ADD is fetched, decoded and executed. Only then is STORE fetched. It is decoded at 5 seconds and executed at 6.
  jumps:
    title: Going round again
    text: A processor that only moved forwards would finish any program in a blink. So one instruction, `JUMP`, changes the counter itself. Jumping back repeats some steps, making a **loop**. Other jumps happen only if a test is passed, and that is how programs make choices.
    icon: repeat-button
  loop:
    gap: LOAD, ADD and JUMP each name a cell, and SHOW puts the notepad's number on the screen. Starting at cell 1, the third number that this program shows is ___.
    figure:
      alt: Cell 1, LOAD 5. Cell 2, ADD 6. Cell 3, SHOW. Cell 4, JUMP 2. Cell 5 holds 10 and cell 6 holds 4.
      code:
        numbers: true
        source: |
          LOAD 5
          ADD 6
          SHOW
          JUMP 2
          10
          4
    answer: 22
    hint: Keep a notepad of your own. Notice which cell the jump returns to.
    why: The notepad starts at 10, and each trip round the loop adds 4. It shows 14, 18 and 22, and would go on for ever.
  frozen:
    tap: By mistake, cell 8 of a program holds JUMP 8. What does a processor do when it gets there?
    answer: It repeats that instruction endlessly
    wrong:
      It sees the mistake and goes on to cell 9: A processor has no idea what the programmer wanted. It only obeys.
      It stops, since its work is done: Nothing told it to stop. It is as busy as ever.
    hint: Where does the counter point after the jump?
    why: The jump sets the counter to 8, so the same jump is fetched again. A frozen app is often working flat out, in a loop with no exit.
  gigahertz:
    text: A clock keeps all this in step. A processor rated at 3 **gigahertz** ticks three billion times a second. If you acted out one tick each second, without ever sleeping, you would need 95 years to get through one second of its work.
    icon: stopwatch
